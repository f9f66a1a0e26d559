/** Marks that come along unseen when text is copied from a chat or a contact card. */
const UNSEEN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LIST_MARKS = /[,，、;；|/／\n]/;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[,. ]\d{3})+)(?:[.,]00?)?$/;

/** `problem` names an entry of `CELL_PROBLEMS`, which `values` fill. */
export class CellProblem {
  constructor(problem, values) {
    Object.assign(this, { problem, values });
  }
}

export const textOf = (cell) =>
  cell instanceof Date
    ? (cell.toJSON() ?? '?').slice(0, 10)
    : String(cell ?? '')
        .replace(UNSEEN, '')
        .replaceAll('\u00A0', ' ')
        .normalize()
        .trim();

export const isBlank = (cell) => cell == null || cell === '' || textOf(cell) === '';

/** A line break in a cell only fits its text to the column. */
export const oneLine = (text) => text.replace(/\s+/g, (gap) => (/[\t\n\r]/.test(gap) ? ' ' : gap));

/** Undoes what spreadsheets and exports do to a code, an account name or a phone number. */
export function identifierOf(text) {
  const bare = text.normalize('NFKC').replace(/^="(.*)"$|^'(?=[\d+])/, '$1');
  const [, whole] = WHOLE_NUMBER.exec(bare) ?? [];
  if (whole) return whole.replace(/\D/g, '');

  const [, first, rest, exponent] = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i.exec(bare) ?? [];
  if (!first) return oneLine(bare);
  if (rest?.length !== Number(exponent)) throw new CellProblem('rounded_number');
  return first + rest;
}

/**
 * The words of a list. A name may itself hold a comma or a space, so the text is split only as far
 * as it takes for `isKnown(word)` to hold.
 */
export function splitList(text, isKnown) {
  if (isKnown(text)) return [text];
  const words = text
    .split(LIST_MARKS)
    .map((piece) => piece.trim())
    .filter(Boolean)
    .flatMap((piece) => {
      const parts = piece.split(/\s+/);
      return !isKnown(piece) && parts.every(isKnown) ? parts : [piece];
    });
  return [...new Set(words)];
}

/** 0 → `A`, 26 → `AA` */
export const columnLetters = (place) =>
  (place < 26 ? '' : columnLetters(Math.floor(place / 26) - 1)) +
  String.fromCharCode(65 + (place % 26));
