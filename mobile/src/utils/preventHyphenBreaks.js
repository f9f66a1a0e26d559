const WORD_JOINER = '\u2060';

/** Keeps a unit such as `3-1202`, or an order number, from wrapping at its hyphen. */
export const preventHyphenBreaks = (text) => text.replace(/\b-(?=\d)/g, `-${WORD_JOINER}`);
