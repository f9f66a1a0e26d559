const DEFAULT_FONT_SIZE = 16;
const CHINESE_FACES = '"PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif';

/** The weight is for the Chinese faces; index.html keeps it from thickening Inter twice. */
export const typeface = (fontFamily, fontWeight) => ({
  fontFamily: `${fontFamily}, ${CHINESE_FACES}`,
  fontWeight,
});

/** Follows the browser's font size setting. */
export const textLength = (points) => `${points / DEFAULT_FONT_SIZE}rem`;

const readTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

// Reading forces a style recalculation. The setting changes only while the page has no focus.
let cachedTextScale = readTextScale();
window.addEventListener('focus', () => {
  cachedTextScale = readTextScale();
});

export const textScale = () => cachedTextScale;

export const scaledLength = (length) => length;
