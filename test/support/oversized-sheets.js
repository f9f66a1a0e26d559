import { constants, deflateRawSync } from 'node:zlib';

import { LIMITS } from '@lanetend/rules';

import { csvOf, manyRows, workbookOf } from './imports.js';

const MB = 2 ** 20;

/** A zip of 4 MB whose one entry states no size, and unpacks to 4 GB. */
function endlessZip() {
  const name = Buffer.from('xl/worksheets/sheet1.xml');
  const header = Buffer.alloc(30);
  header.write('504b0304140008000800', 'hex');
  header.writeUInt16LE(name.length, 26);
  const megabyte = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_SYNC_FLUSH });
  const ending = Buffer.from('0300504b0708'.padEnd(36, '0'), 'hex');
  return Buffer.concat([header, name, ...Array(4096).fill(megabyte), ending]);
}

const tooManyRows = () => manyRows('properties', LIMITS.importRows + 1);

/** Files that are past one of the import's limits, with the `code` and `words` of each refusal. */
export const OVERSIZED_SHEETS = [
  ['a byte too many', () => Buffer.alloc(LIMITS.importBytes + 1, 'a'), 'too_large', '10 MB'],
  ['a row too many in CSV', () => csvOf(tooManyRows()), 'sheet_too_long', '20,000'],
  ['a row too many in a workbook', () => workbookOf(tooManyRows()), 'sheet_too_long', '20,000'],
  [
    'millions of short rows',
    () => Buffer.from('code,name'.padEnd(LIMITS.importBytes, '\na,b')),
    'sheet_too_long',
    '20,000',
  ],
  [
    'millions of empty rows',
    () => Buffer.from('code,name'.padEnd(LIMITS.importBytes, '\n')),
    'sheet_too_long',
    '20,000',
  ],
  [
    'millions of empty columns',
    () => Buffer.alloc(LIMITS.importBytes, ','),
    'sheet_no_headings',
    'Code, Name',
  ],
  ['a zip that unpacks to 4 GB', endlessZip, 'sheet_too_large', 'Copy just the rows'],
  [
    'a workbook with one cell far to the right',
    () => workbookOf([[...Array(16_000).fill(null), 'x'], ...Array(20_000).fill(['x'])]),
    'sheet_too_large',
    'Copy just the rows',
  ],
].map(([name, make, code, words]) => ({ name, make, code, words }));
