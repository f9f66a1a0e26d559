const ONE_TO_NINE = '一二三四五六七八九';

// Only before a word that counts parts of a site: 二期 is a number, and 三里屯 is not.
const COUNTING = /[一二三四五六七八九十]+(?=[期区号栋幢座])/g;

function digitsOf(numeral, index, run) {
  if (numeral !== '十') return String(ONE_TO_NINE.indexOf(numeral) + 1);
  return `${index === 0 ? '1' : ''}${index === run.length - 1 ? '0' : ''}`;
}

/** The digits that Chinese numerals stand for, by character position: 十二期 gives ['1', '2']. */
export function digitsByPosition(text) {
  const digits = [];
  for (const { 0: run, index } of text.matchAll(COUNTING)) {
    const start = [...text.slice(0, index)].length;
    [...run].map(digitsOf).forEach((each, offset) => (digits[start + offset] = each));
  }
  return digits;
}

export const withDigits = (text) =>
  text.replace(COUNTING, (run) => [...run].map(digitsOf).join(''));
