const DEFAULT_FONT_SIZE = 16;
const CHINESE_FACES = '"PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif';

/** The weight is for the Chinese faces; index.html keeps it from thickening Inter twice. */
export const typeface = (fontFamily, fontWeight) => ({
  fontFamily: `${fontFamily}, ${CHINESE_FACES}`,
  fontWeight,
});

/** Follows the browser's font size setting. */
export const textLength = (points) => `${points / DEFAULT_FONT_SIZE}rem`;

export const textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const scaledLength = (length) => length;
