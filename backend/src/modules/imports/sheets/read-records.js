import { IMPORT_COLUMNS, LIMITS, Refusal } from '@lanetend/rules';

import { CELL_READERS } from './cell-readers.js';
import { CellProblem, columnLetters, isBlank, oneLine, textOf } from './cells.js';
import { csvTables } from './csv-tables.js';
import { formatOf } from './formats.js';
import { chooseTable } from './headings.js';

/** What offices and exports write in a cell that has no value. */
const NOTHING = /^([-–—/／]+|无|暂无|n\/a|N\/A|null|NULL|NaN)$/;
const CONTROL_CHARACTER = /[^\P{Cc}\t\n\r]/u;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|SPILL|VALUE)!)$/;

async function tablesIn(bytes, kind) {
  const format = formatOf(bytes);
  if (format === 'compound') throw new Refusal('sheet_unreadable');
  if (format === 'text') return csvTables(bytes, kind);
  const { workbookTables } = await import('./workbook-tables.js');
  return workbookTables(bytes, kind);
}

/** A row of a CSV file whose cells may have slipped from under their headings. */
function misalignment({ cells, hasOpenQuote }, headings) {
  const place = hasOpenQuote
    ? cells.findIndex((cell, at) => cell.includes('"') || at === cells.length - 1)
    : cells.findIndex((cell, at) => at >= headings.cells.length && !isBlank(cell));
  return (
    place >= 0 && {
      column: columnLetters(place),
      problem: hasOpenQuote ? 'open_quote' : 'stray_cell',
    }
  );
}

function readCell(cell, { kind, column, locale }) {
  if (cell instanceof Date) throw new CellProblem('date_cell');
  const text = textOf(cell);
  // A workbook's merged cells and failed formulas also read as empty, so that must clear nothing.
  if (text === '' && IMPORT_COLUMNS[kind][column].optional) return {};
  if (FORMULA_ERROR.test(text)) throw new CellProblem('formula_error');
  if (CONTROL_CHARACTER.test(text)) throw new CellProblem('bad_character');
  const isLeftOut = column !== 'name' && NOTHING.test(text);
  return CELL_READERS[kind][column](isLeftOut ? '' : text, locale);
}

/**
 * Reads a file as far as that can be done without the database. A record has its `row` and the
 * fields of its good cells. `headings` says what the file calls each column.
 */
export async function readRecords({ bytes, kind, locale }) {
  const { headings, rows } = chooseTable(await tablesIn(bytes, kind), kind, locale);
  const places = headings.places.map(([column, [place]]) => [column, place]);
  const titles = headings.cells.slice(0, LIMITS.importColumns).map((cell) => oneLine(textOf(cell)));
  const [records, problems] = [[], []];

  function readRow({ number: row, cells }) {
    const record = { row };
    for (const [column, place] of places) {
      try {
        Object.assign(record, readCell(cells[place], { kind, column, locale }));
      } catch (problem) {
        if (!(problem instanceof CellProblem)) throw problem;
        problems.push({ row, column, value: textOf(cells[place]), ...problem });
      }
    }
    records.push(record);
  }

  // Sheets that were pasted together, or laid out for printing, repeat their headings.
  const isHeadings = ({ cells }) =>
    places.every(([, place]) => oneLine(textOf(cells[place])) === titles[place]);

  for (const row of rows) {
    const slip = misalignment(row, headings);
    if (slip) problems.push({ row: row.number, ...slip });
    else if (!isHeadings(row)) readRow(row);
  }

  return {
    records,
    problems,
    headings: Object.fromEntries(places.map(([column, place]) => [column, titles[place]])),
    ignoredColumns: titles.filter(
      (title, at) => title && places.every(([, place]) => place !== at),
    ),
  };
}
