import { CELL_PROBLEMS, cutText, LIMITS, phrase, Refusal } from '@lanetend/rules';

const excerpt = (text) => (text ? cutText(text.slice(0, 2 * LIMITS.name), LIMITS.name) : null);

/** The refusal that lists a sheet's problems from the top, each under the sheet's own heading. */
export function rowRefusal(found, headings, locale) {
  const problems = found
    .toSorted((a, b) => a.row - b.row)
    .slice(0, LIMITS.importProblems)
    .map(({ row, column, value, problem, values }) => ({
      row,
      column: headings[column] ?? column,
      value: excerpt(value),
      message: phrase(CELL_PROBLEMS[problem], locale, { ...values, word: excerpt(values?.word) }),
    }));
  return new Refusal('sheet_problems', { extra: { problems, problemCount: found.length } });
}
