import { mkdir, rm, writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { freePort } from '../support/free-port.js';
import { openOffice, outcomeOf, raiseOrder } from '../support/index.js';
import { dataFolderForThisFile, expectRefusal, serverForThisTest } from './data-folder.js';

const dataDir = await dataFolderForThisFile();
const env = {
  PORT: await freePort(),
  LANETEND_DATA_DIR: dataDir,
  FULL_DISK: `${dataDir}.full`,
  NODE_OPTIONS: `--import=${new URL('full-disk.js', import.meta.url)}`,
};
const fillDisk = (affectedPaths = '') => writeFile(env.FULL_DISK, affectedPaths);
const freeDisk = () => rm(env.FULL_DISK);

test('a full disk is named wherever it strikes, and nothing is lost', async () => {
  await mkdir(dataDir, { recursive: true });
  await fillDisk();
  await expectRefusal(['serve'], env, 'The disk is full');
  await freeDisk();
  const server = await serverForThisTest(env);
  const { admin } = await openOffice(server);

  await fillDisk('database/base');
  expect(await outcomeOf(raiseOrder(admin))).toBe('disk_full');
  expect((await admin.get('/orders')).items).toEqual([]);
  await freeDisk();
  const order = await raiseOrder(admin);

  // A backup ends the log's current file, so the next write needs a new one.
  await fillDisk('database/pg_wal');
  await expectRefusal(['backup', `${dataDir}.tar`], env, 'The server stopped');
  expect(await server.ended).toEqual({ code: 1, output: expect.stringContaining('No space left') });
  await expectRefusal(['serve'], env, 'No space left');

  await freeDisk();
  await serverForThisTest(env);
  expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
  expect(await outcomeOf(raiseOrder(admin))).toBe('ok');
});
