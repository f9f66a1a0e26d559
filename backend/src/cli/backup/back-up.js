import { constants, existsSync } from 'node:fs';
import { access, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { OperatorError } from '../../shared/config/operator-error.js';
import { unlessMissing } from '../../shared/errors.js';
import { PRIVATE_FILE, takeLock } from '../../shared/files/data-folder.js';
import { moveIntoPlace } from '../../shared/files/durable.js';
import { fileKeysIn } from '../../shared/files/file-keys.js';
import { pack } from './archive.js';
import { describeDatabase, manifestEntry, readManifest } from './manifest.js';
import { rowEntries } from './rows.js';
import { withScratch } from './scratch.js';
import { withSnapshot } from './snapshot.js';
import { Tally } from './tally.js';

/** A file is stored before its row, so listing them after the snapshot misses none that it names. */
const fileEntries = (dataDir) =>
  Readable.from(fileKeysIn(dataDir))
    .map(
      async (name) => ({ name, bytes: await unlessMissing(readFile(path.join(dataDir, name))) }),
      { concurrency: 4 },
    )
    .filter(({ bytes }) => bytes);

async function* entriesOf(connection, { manifest, dataDir, tally }) {
  yield manifestEntry(manifest);
  for await (const entry of rowEntries(connection)) {
    yield entry;
    tally.add(entry);
  }
  for await (const entry of fileEntries(dataDir)) {
    yield entry;
    tally.add({ files: 1 });
  }
}

/** Typing `backup` for `restore` on a new server must not destroy the only copy. */
async function requireReplaceable(file, { epoch }) {
  if (!(await unlessMissing(stat(file)))?.size) return;
  const earlier = await readManifest(file).catch(() => null);
  if (earlier?.epoch === epoch) return;
  throw new OperatorError(
    `${file} exists, and is not an earlier backup of this data. Choose another name.`,
  );
}

const wrongFolder = (dataDir) =>
  new OperatorError(`The photos are not in ${dataDir}. Check LANETEND_DATA_DIR.`);

/** Nothing else ties a PostgreSQL database to its data folder. */
async function requirePhotos(connection, dataDir) {
  const { rows } = await connection.query('select file_key as key from photos limit 10');
  const isHere = ({ key }) => existsSync(path.join(dataDir, key));
  if (rows.length > 0 && !rows.some(isHere)) throw wrongFolder(dataDir);
}

/** Writes the archive whole or not at all, and returns its tally. */
export async function backUp(settings, file, progress) {
  const { dataDir } = settings;
  await access(path.dirname(file), constants.W_OK).catch(({ code }) => {
    throw new OperatorError(`Cannot write to the folder ${path.dirname(file)} (${code}).`);
  });
  if (!existsSync(dataDir)) throw wrongFolder(dataDir);
  const unlock = takeLock(path.join(dataDir, 'backup.lock'));
  if (!unlock) throw new OperatorError('Another backup of this data is still running.');

  const tally = new Tally(progress);
  await withSnapshot(settings, async (connection) => {
    const manifest = await describeDatabase(connection);
    await requireReplaceable(file, manifest);
    if (settings.databaseUrl) await requirePhotos(connection, dataDir);
    await withScratch(`${file}.partial`, async (draft) => {
      const bytes = pack(entriesOf(connection, { manifest, dataDir, tally }));
      await writeFile(draft, bytes, { flag: 'wx', mode: PRIVATE_FILE, flush: true });
      await moveIntoPlace(draft, file);
    });
  }).finally(unlock);
  return tally;
}
