import { readdir } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { backUpUnderLoad, expectRestored } from '../process/backup-under-load.js';
import { dataFolderForThisFile, expectRefusal } from '../process/data-folder.js';
import { onPostgres } from './installation.js';

const base = await dataFolderForThisFile();
const archive = `${base}.tar`;
const movedUp = await onPostgres(`${base} moved up`);

test('an office moves up from the embedded database with all that it has', async () => {
  await expectRestored(movedUp, await backUpUnderLoad({ LANETEND_DATA_DIR: base }, archive));
});

test('restore refuses a database that holds data, and leaves no files', async () => {
  const env = { ...movedUp, LANETEND_DATA_DIR: `${base} refused` };
  await expectRefusal(['restore', archive], env, 'DATABASE_URL is not empty');
  expect(await readdir(env.LANETEND_DATA_DIR)).toEqual(['lock']);
});

test('backup refuses an empty database, and a folder that lacks the photos', async () => {
  const backup = ['backup', `${base} refused.tar`];
  await expectRefusal(backup, await onPostgres(base), 'holds no Lanetend data');
  const elsewhere = { ...movedUp, LANETEND_DATA_DIR: `${base} refused` };
  await expectRefusal(backup, elsewhere, 'The photos are not in');
});

test('a backup of PostgreSQL taken during writes restores, into the embedded database too', async () => {
  const backup = await backUpUnderLoad(await onPostgres(`${base} busy`), `${base} busy.tar`);
  await expectRestored({ LANETEND_DATA_DIR: `${base} moved down` }, backup);
});
