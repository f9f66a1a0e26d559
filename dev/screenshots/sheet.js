import sharp from 'sharp';

const GAP = 12;
const WIDEST_ROW = 3000;

/** Lays pictures out in rows, the narrowest first, and saves them as one. */
export async function joinPictures(inputs, sheetFile) {
  const pictures = await Promise.all(
    inputs.map(async (input) => ({ input, ...(await sharp(input).metadata()) })),
  );
  const placed = [];
  const sheet = { width: 0, height: 0, channels: 3, background: 'grey' };
  let [left, top] = [0, 0];
  for (const { input, width, height } of pictures.sort((a, b) => a.width - b.width)) {
    if (left + width > WIDEST_ROW) [left, top] = [0, sheet.height + GAP];
    placed.push({ input, left, top });
    sheet.width = Math.max(sheet.width, left + width);
    sheet.height = Math.max(sheet.height, top + height);
    left += width + GAP;
  }
  await sharp({ create: sheet }).composite(placed).toFile(sheetFile);
}
