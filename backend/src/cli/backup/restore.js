import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../../shared/config/operator-error.js';
import { MIGRATIONS } from '../../shared/db/database.js';
import { openEmbedded } from '../../shared/db/embedded.driver.js';
import { isFromNewerRelease } from '../../shared/db/migration-history.js';
import { openPostgres } from '../../shared/db/postgres.driver.js';
import {
  EMBEDDED_DATABASE,
  lockDataFolder,
  prepareDataFolder,
} from '../../shared/files/data-folder.js';
import { moveIntoPlace } from '../../shared/files/durable.js';
import { isIntact } from './archive.js';
import { loadArchive } from './load-archive.js';
import { FORMAT, readManifest } from './manifest.js';
import { listTables } from './rows.js';
import { withScratch } from './scratch.js';
import { UnpackedFiles } from './unpacked-files.js';

const SCRATCH = 'restore.partial';
const NOT_DATA = [SCRATCH, 'lock', 'lost+found', '.DS_Store'];

async function requireUnused(dataDir) {
  // A folder that cannot be read is reported when it is prepared.
  const names = await readdir(dataDir).catch(() => []);
  if (names.every((name) => NOT_DATA.includes(name))) return;
  throw new OperatorError(
    `The folder ${dataDir} already holds data. Move it aside, or set LANETEND_DATA_DIR to a new one.`,
  );
}

async function checkArchive(file, migrations) {
  const intact = await isIntact(file).catch(({ code }) => {
    throw new OperatorError(`Cannot read ${file} (${code}).`);
  });
  const manifest = intact && (await readManifest(file));
  if (!manifest) throw new OperatorError(`${file} is damaged, cut short or not a Lanetend backup.`);
  if (manifest.format > FORMAT || isFromNewerRelease(manifest.migrations, migrations)) {
    throw new OperatorError(
      `${file} is from a newer release. Restore it with Lanetend ${manifest.release} or later.`,
    );
  }
  return manifest;
}

async function moveAll(names, from, to) {
  for (const name of names) await moveIntoPlace(path.join(from, name), path.join(to, name));
}

async function intoEmbedded({ dataDir }, files, load) {
  const driver = await openEmbedded(files.root, { migrate: false });
  const tally = await driver.transaction(load).finally(() => driver.close());
  await moveAll([...files.areas, EMBEDDED_DATABASE], files.root, dataDir);
  return tally;
}

async function intoPostgres({ dataDir, databaseUrl }, files, load) {
  const driver = await openPostgres(databaseUrl, { migrate: false });
  try {
    return await driver.transaction(async (connection) => {
      if ((await listTables(connection)).length > 0) {
        throw new OperatorError('The database of DATABASE_URL is not empty. Create a new one.');
      }
      const tally = await load(connection);
      await moveAll(files.areas, files.root, dataDir);
      return tally;
    });
  } catch (error) {
    for (const area of files.areas) {
      await rm(path.join(dataDir, area), { recursive: true, force: true });
    }
    throw error;
  } finally {
    await driver.close();
  }
}

/** Makes a new installation from an archive, whole or not at all, and returns what it held. */
export async function restore(settings, file, { progress, migrations = MIGRATIONS }) {
  const { dataDir, databaseUrl } = settings;
  await requireUnused(dataDir);
  progress('Checking the archive…');
  const manifest = await checkArchive(file, migrations);

  await prepareDataFolder(dataDir);
  const unlock = lockDataFolder(dataDir);
  const tally = await withScratch(path.join(dataDir, SCRATCH), async (scratch) => {
    // Checking a large archive takes long enough for a server to have come and gone.
    await requireUnused(dataDir);
    await prepareDataFolder(scratch);
    const files = new UnpackedFiles(scratch);
    return (databaseUrl ? intoPostgres : intoEmbedded)(settings, files, (connection) =>
      loadArchive(connection, { file, manifest, migrations, files, progress }),
    );
  }).finally(unlock);
  return { tally, createdAt: manifest.createdAt };
}
