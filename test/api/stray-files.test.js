import { existsSync } from 'node:fs';

import { DAY, HOUR } from '@lanetend/rules';
import { expect, test, vi } from 'vitest';

import { fileKeysIn } from '#backend/shared/files/file-keys.js';
import { FileStore } from '#backend/shared/files/file-store.js';

import { uploadFile, uploadPhoto } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const store = server.app.get(FileStore);

async function storedKeys() {
  const keys = [];
  for await (const key of fileKeysIn(server.dataDir)) keys.push(key);
  return keys.sort();
}

test('a file that a crash left with no row goes after a day, and no other does', async () => {
  await uploadPhoto(admin, property.id);
  await uploadFile(admin, property.id);
  expect(await store.unconfirmed.markedBefore(Infinity)).toEqual([]);

  const crashAfterTheRow = vi.spyOn(store, 'confirm').mockResolvedValue();
  await uploadPhoto(admin, property.id);
  await uploadFile(admin, property.id);
  crashAfterTheRow.mockRestore();

  const ofAnotherDatabase = new FileStore({ dataDir: server.dataDir, databaseUrl: 'another' });
  await ofAnotherDatabase.onModuleInit();
  await ofAnotherDatabase.store('photos', 'bytes');

  const kept = await storedKeys();
  const strays = [await store.store('photos', 'bytes'), await store.store('files', 'bytes')];
  const sweepAfter = (time) => {
    server.clock.advance(time);
    return server.runJobs('remove stray photos', 'remove stray files');
  };

  await sweepAfter(HOUR);
  expect(strays.map((key) => existsSync(store.pathOf(key)))).toEqual([true, true]);
  await sweepAfter(DAY);
  expect(kept).toHaveLength(7);
  expect(await storedKeys()).toEqual(kept);
  expect(await store.unconfirmed.markedBefore(Infinity)).toEqual([]);
});
