import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '#backend/shared/db/open-database.js';

import { callerOf, openOffice, raiseOrder, uploadPhoto } from '../support/index.js';
import { dataFolderForThisFile, serverForThisTest } from './data-folder.js';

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
  let server = await serverForThisTest(env);
  let { admin } = await openOffice(server);
  const acknowledged = [];

  async function writeAndKillAt(count) {
    for (;;) {
      const photo = await uploadPhoto(admin, admin.propertyIds[0]);
      acknowledged.push(await raiseOrder(admin, { photoIds: [photo.id] }));
      if (acknowledged.length >= count) await server.stop('SIGKILL');
    }
  }

  for (const count of [10, 25, 40]) {
    await Promise.allSettled([1, 2, 3, 4].map(() => writeAndKillAt(count)));
    expect(acknowledged.length).toBeGreaterThanOrEqual(count);
    server = await serverForThisTest(env);
    admin = { ...admin, ...callerOf(server.url, admin.token) };
  }

  for (const order of acknowledged) {
    expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
    expect(await admin.get(order.photos[0].remoteUrl)).toBeInstanceOf(Buffer);
  }
  expect(new Set(acknowledged.map(({ number }) => number)).size).toBe(acknowledged.length);
});
