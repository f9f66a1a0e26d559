import { Readable } from 'node:stream';

import { LIMITS, Refusal } from '@lanetend/rules';
import readExcelFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

import { isBlank } from './cells.js';
import { findHeadings } from './headings.js';

/** The reader unpacks everything into memory. Stated sizes can be wrong, so the bytes are counted. */
async function unpacksTooLarge(bytes) {
  let room = LIMITS.importUnpackedBytes;
  for await (const part of Readable.from(bytes).pipe(Parse({ forceStream: true }))) {
    if (part.vars.uncompressedSize > room) return true;
    for await (const chunk of part) {
      room -= chunk.length;
      if (room < 0) return true;
    }
  }
  return false;
}

const refuseAsUnreadable = () => Promise.reject(new Refusal('sheet_unreadable'));

/** A table for each of the workbook's sheets that has headings. */
export async function workbookTables(bytes, kind) {
  if (await unpacksTooLarge(bytes).catch(refuseAsUnreadable)) throw new Refusal('sheet_too_large');
  const sheets = await readExcelFile(bytes).catch(refuseAsUnreadable);

  return sheets.flatMap(({ sheet: name, data }) => {
    const headings = findHeadings(data, kind);
    if (!headings) return [];
    const rows = data.flatMap((cells, index) =>
      index <= headings.index || cells.every(isBlank) ? [] : [{ number: index + 1, cells }],
    );
    return [{ name, headings, rows }];
  });
}
