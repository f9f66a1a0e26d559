import { LIMITS, Refusal } from '@lanetend/rules';
import readExcelFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

import { isBlank } from './cells.js';
import { findHeadings } from './headings.js';

/** The reader unpacks everything into memory. Stated sizes can be wrong, so bytes are counted too. */
const unpacksTooLarge = (bytes) =>
  new Promise((resolve, reject) => {
    const parts = [];
    let [stated, counted] = [0, 0];
    const isOver = () => Math.max(stated, counted) > LIMITS.importUnpackedBytes;

    async function measure(part) {
      stated += part.vars.uncompressedSize;
      for await (const { length } of part) {
        counted += length;
        if (isOver()) return resolve(true);
      }
    }

    Parse()
      .on('entry', (part) => parts.push(measure(part).catch(reject)))
      .on('error', reject)
      .on('finish', () => Promise.all(parts).then(() => resolve(isOver())))
      .end(bytes);
  });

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
