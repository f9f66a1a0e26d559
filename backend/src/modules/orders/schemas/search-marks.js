export const MARK_COUNT = 256;

const SPREAD = 0x9e3779b1;

/** One of 256 places. Stored marks depend on it. */
const placeOf = (first, second) => Math.imul(Math.imul(first, SPREAD) ^ second, SPREAD) >>> 24;

/**
 * A Bloom filter of a text's characters and pairs of characters, as a string of bits. A text has
 * every mark of each text that it contains. Trigram indexes are no help with two-character words.
 */
export function searchMarksOf(text) {
  const marks = Buffer.alloc(MARK_COUNT, '0');
  const set = '1'.charCodeAt(0);
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charCodeAt(index);
    marks[placeOf(0, character)] = set;
    if (index > 0) marks[placeOf(text.charCodeAt(index - 1), character)] = set;
  }
  return marks.toString();
}
