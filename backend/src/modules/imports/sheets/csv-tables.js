import { isUtf8 } from 'node:buffer';

import { LIMITS, Refusal } from '@lanetend/rules';
import Papa from 'papaparse';

import { isBlank } from './cells.js';
import { findHeadings, tooManyRows } from './headings.js';

const DELIMITERS = [',', ';', '\t', '|', '，'];
/** A spreadsheet may save its empty rows too, but has no more than this. */
const SPREADSHEET_ROWS = 2 ** 20;

/** The fast mode would split the whole file into lines before it stopped at any limit. */
const parse = (text, options) => Papa.parse(text, { newline: '\n', fastMode: false, ...options });

function rowsUnder({ index }, text, delimiter) {
  const rows = [];
  let number = 0;
  parse(text, {
    delimiter,
    step({ data: cells, errors }, parser) {
      if (number > SPREADSHEET_ROWS) throw tooManyRows();
      number += 1;
      if (number <= index + 1 || cells.every(isBlank)) return;
      rows.push({ number, cells, hasOpenQuote: errors.length > 0 });
      if (rows.length > LIMITS.importRows) parser.abort();
    },
  });
  return rows;
}

/** The file's table, if it has one. Its delimiter is the one under which headings appear. */
export function csvTables(bytes, kind) {
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Refusal('sheet_not_utf8');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');

  for (const delimiter of DELIMITERS) {
    const top = parse(text, { delimiter, preview: LIMITS.importTitleRows + 1 });
    const headings = findHeadings(top.data, kind);
    if (headings) return [{ headings, rows: rowsUnder(headings, text, delimiter) }];
  }
  return [];
}
