import { foldText, IMPORT_COLUMNS, IMPORT_KINDS, LIMITS, Refusal } from '@lanetend/rules';

/** `*Property_code (required):` → `propertycode` */
const headingKey = (cell) =>
  foldText(String(cell ?? '').slice(0, LIMITS.name)).replace(/\([^)]*\)|[^\p{L}\p{N}]/gu, '');

/** For each of a kind's columns that this row names, the places of its best heading. */
function placesIn(keys, kind) {
  const found = {};
  for (const [name, { heading, aliases, optional }] of Object.entries(IMPORT_COLUMNS[kind])) {
    const best = [heading.zh, heading.en, ...aliases]
      .map(headingKey)
      .find((key) => keys.includes(key));
    if (best) found[name] = keys.flatMap((key, place) => (key === best ? [place] : []));
    else if (!optional) return {};
  }
  return found;
}

/**
 * Looks for the row of headings, which may stand under titles. Returns its `index`, its `cells`,
 * the `kind` of sheet that it fits best, and the `places` of that kind's columns.
 */
export function findHeadings(rows, wanted) {
  for (const [index, cells] of rows.slice(0, LIMITS.importTitleRows + 1).entries()) {
    const keys = cells.slice(0, LIMITS.importColumns).map(headingKey);
    // An equipment sheet has a property code and a name too, and must not rename properties.
    const [best] = [wanted, ...IMPORT_KINDS]
      .map((kind) => ({ kind, places: Object.entries(placesIn(keys, kind)) }))
      .sort((a, b) => b.places.length - a.places.length);
    if (best.places.length > 0) return { index, cells, ...best };
  }
  return null;
}

/** The one of `tables` that holds rows of this kind. */
export function chooseTable(tables, kind, locale) {
  const fitting = tables.filter(({ headings }) => headings.kind === kind);
  if (fitting.length === 0) {
    if (tables.length > 0) throw new Refusal('sheet_other_kind');
    const headings = Object.values(IMPORT_COLUMNS[kind])
      .filter(({ optional }) => !optional)
      .map(({ heading }) => heading[locale]);
    throw new Refusal('sheet_no_headings', { values: { headings: listed(headings, locale) } });
  }

  const filled = fitting.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal('sheet_empty');
  if (filled.length > 1) {
    const sheets = listed(
      filled.map(({ name }) => name),
      locale,
    );
    throw new Refusal('sheet_several', { values: { sheets } });
  }

  const [table] = filled;
  for (const [, [place, another]] of table.headings.places) {
    const heading = table.headings.cells[place];
    if (another) throw new Refusal('sheet_heading_twice', { values: { heading } });
  }
  if (table.rows.length > LIMITS.importRows) throw tooManyRows();
  return table;
}

export const tooManyRows = () =>
  new Refusal('sheet_too_long', { values: { limit: LIMITS.importRows.toLocaleString('en') } });

export const listed = (words, locale) => words.join(locale === 'zh' ? '、' : ', ');
