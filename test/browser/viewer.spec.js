import { PDFDocument, PDFHexString } from 'pdf-lib';

import { addEquipment, makePdf, makePhoto } from '../support/index.js';
import { button, expect, openFile, shown, signIn, test, viewerOf } from './support/index.js';

const TITLE = '消防泵说明书（第2版）.pdf';

/** Signs a worker in on the page of equipment that has this one file. */
async function besideFile(page, office, file) {
  const equipment = await addEquipment(office.admin, office.property.id, {
    documents: [{ title: TITLE, file }],
  });
  await signIn(page, await office.addPerson('field'), `/equipment/${equipment.id}`);
  await page.getByTestId('file-row').waitFor();
  return equipment;
}

const darkPixelsOf = (canvas) =>
  canvas.evaluate((drawn) => {
    const { data } = drawn.getContext('2d').getImageData(0, 0, drawn.width, drawn.height);
    return data.filter((level, index) => index % 4 === 0 && level < 160).length;
  });

async function alteredPdf(pages, alter) {
  const pdf = await PDFDocument.load(await makePdf(pages));
  alter(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

const lockedPdf = () =>
  alteredPdf([['Locked']], ({ context }) => {
    const key = PDFHexString.of('5a'.repeat(32));
    const lock = { Filter: 'Standard', V: 1, R: 2, O: key, U: key, P: -4 };
    context.trailerInfo.Encrypt = context.register(context.obj(lock));
  });

/** Chromium embeds the glyphs that it prints. */
async function printedPdf(pages, printer) {
  await printer.setContent(
    pages.map(([line]) => `<h1 style="break-before: page">${line}</h1>`).join(''),
  );
  return printer.pdf();
}

for (const [font, make] of [
  ['embeds', printedPdf],
  ['only names', makePdf],
]) {
  test(`Chinese text in a font that the PDF ${font} is drawn, and can be read out`, async ({
    page,
    office,
    t,
  }) => {
    await besideFile(page, office, await make([['一一一一'], ['警示标牌']], page));
    await openFile(page, TITLE);

    const pages = viewerOf(page).locator('canvas');
    await expect(pages).toHaveText(['一一一一', '警示标牌']);
    await expect(shown(page, TITLE)).toBeVisible();
    await expect(shown(page, t('documents.position', { page: 1, pageCount: 2 }))).toBeVisible();

    // Blanks, or boxes in place of the characters, would ink both pages alike.
    const singleStrokes = await darkPixelsOf(pages.first());
    expect(singleStrokes).toBeGreaterThan(0);
    expect(await darkPixelsOf(pages.last())).toBeGreaterThan(2 * singleStrokes);
  });
}

test('pdf.js comes only with the first PDF, from our own server, and no address holds the sign-in', async ({
  page,
  context,
  office,
}) => {
  const addresses = [];
  context.on('request', (request) => addresses.push(request.url()));
  await besideFile(page, office, await makePdf([['巡检']]));
  expect(addresses.filter((address) => /viewer|pdf/.test(address))).toEqual([]);

  const [download] = await Promise.all([
    page.waitForRequest('**/api/files/*'),
    openFile(page, TITLE),
  ]);
  await expect(viewerOf(page).locator('canvas')).toHaveText('巡检');

  const [, token] = (await download.headerValue('authorization')).split(' ');
  expect(addresses).toContain(`${office.url}/viewer/pdfjs/legacy/build/pdf.min.mjs`);
  expect(addresses.filter((address) => address.includes(token))).toEqual([]);
  const fetched = addresses.filter((address) => address.startsWith('http'));
  expect(new Set(fetched.map((address) => new URL(address).origin))).toEqual(new Set([office.url]));
});

test('of 300 pages only those near the screen are drawn, and enlarging keeps the place and sharpens it', async ({
  page,
  office,
  t,
}) => {
  const pageCount = 300;
  await besideFile(
    page,
    office,
    await makePdf(Array.from({ length: pageCount }, (_, index) => [`第${index + 1}章`])),
  );
  await openFile(page, TITLE);
  const drawn = viewerOf(page).locator('canvas');
  const chapter = (number) => drawn.filter({ hasText: `第${number}章` });
  const atPage200 = shown(page, t('documents.position', { page: 200, pageCount }));
  await expect(chapter(2)).toBeAttached();

  await viewerOf(page)
    .locator('section')
    .nth(199)
    .evaluate((sheet) => sheet.scrollIntoView({ block: 'center' }));
  await expect(chapter(200)).toBeInViewport();
  await expect(atPage200).toBeVisible();
  await expect(chapter(1)).toHaveCount(0);
  expect(await drawn.count()).toBeLessThanOrEqual(5);

  const pixelsAcross = async () => Number(await chapter(200).getAttribute('width'));
  const before = await pixelsAcross();
  await button(page, t('documents.zoomIn')).click();
  await button(page, t('documents.zoomIn')).click();
  await expect.poll(pixelsAcross).toBeGreaterThan(1.9 * before);
  await expect(chapter(200)).toBeInViewport();
  await expect(atPage200).toBeVisible();
});

test('an image is shown upright, and can be enlarged', async ({ page, office, t }) => {
  await besideFile(page, office, await makePhoto({ width: 800, height: 600, orientation: 6 }));
  await openFile(page, TITLE);
  const image = viewerOf(page).getByRole('img', { name: TITLE });
  await expect(image).toBeVisible();

  const { width, height } = await image.boundingBox();
  expect(height / width).toBeCloseTo(800 / 600);
  await button(page, t('documents.zoomIn')).click();
  await expect.poll(async () => (await image.boundingBox()).width / width).toBeCloseTo(1.5);
});

const UNREADABLE = [
  ['a PDF that was cut short', 'damaged', async () => (await makePdf()).subarray(0, 200)],
  ['a PDF with a password', 'locked', lockedPdf],
];

for (const [kind, reason, make] of UNREADABLE) {
  test(`${kind} gives a message`, async ({ page, office, t }) => {
    await besideFile(page, office, await make());
    await openFile(page, TITLE);
    await expect(shown(page, t(`documents.failure.${reason}`))).toBeVisible();
  });
}

test('a page that is damaged says so, and the others are shown', async ({ page, office, t }) => {
  const file = await alteredPdf([['完好'], ['缺损'], ['末页']], (pdf) =>
    pdf.context.assign(pdf.getPage(1).ref, pdf.context.obj(7)),
  );
  await besideFile(page, office, file);
  await openFile(page, TITLE);
  await expect(viewerOf(page).locator('section')).toContainText([
    '完好',
    t('documents.damagedPage'),
  ]);
});

test('a file that has been taken off says so', async ({ page, office, t }) => {
  const { id } = await besideFile(page, office, await makePdf());
  await office.admin.patch(`/admin/equipment/${id}`, { fileIds: [] });
  await openFile(page, TITLE);
  await expect(shown(page, t('documents.failure.refused'))).toBeVisible();
});

test('with no connection the viewer says so, and opens the file on another try', async ({
  page,
  context,
  office,
  t,
}) => {
  await besideFile(page, office, await makePdf([['保养记录']]));
  await context.setOffline(true);
  await openFile(page, TITLE);
  await expect(shown(page, t('common.offlineLine'))).toBeVisible();

  await context.setOffline(false);
  await button(page, t('common.retry')).click();
  await expect(viewerOf(page).locator('canvas')).toHaveText('保养记录');
});
