import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '#backend/shared/db/open-database.js';

import { dataFolderForThisFile } from './data-folder.js';
import { expectKept, killUnderLoad } from './kill-rounds.js';

const dataDir = await dataFolderForThisFile();
const env = { LANETEND_DATA_DIR: dataDir };

test('each commit of the embedded database syncs its log before it returns', async () => {
  const database = await openDatabase({ dataDir });
  const { fsyncSync } = fs;
  const syncedInodes = new Set();
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    syncedInodes.add(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
    return database.close();
  });

  const logFolder = path.join(dataDir, 'database/pg_wal');
  const wasSynced = (name) => syncedInodes.has(fs.statSync(path.join(logFolder, name)).ino);
  for (let commit = 0; commit < 20; commit += 1) {
    syncedInodes.clear();
    await database.transaction(() =>
      database.orm.execute("insert into write_receipts values (gen_random_uuid(), '')"),
    );
    expect(fs.readdirSync(logFolder).some(wasSynced)).toBe(true);
  }
});

test('kill -9 in the midst of writes loses none that was acknowledged', async () => {
  const { admin, acknowledged } = await killUnderLoad(env, 3);
  await expectKept(admin, acknowledged);
});
