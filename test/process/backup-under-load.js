import { expect } from 'vitest';

import { freePort } from '../support/free-port.js';
import { furnishOffice } from '../support/furnished-office.js';
import { orderIn, signInAs } from '../support/index.js';
import { WriteLoad } from '../support/write-load.js';
import { lanetend, serverForThisTest } from './data-folder.js';
import { expectKept } from './kill-rounds.js';

async function* allOrders(person) {
  let cursor;
  do {
    const page = await person.get('/orders', { cursor });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Sets up an office with the settings `env`, and backs it up to `file` while orders pour in. */
export async function backUpUnderLoad(env, file) {
  const PORT = await freePort();
  const server = await serverForThisTest({ ...env, PORT });
  const office = await furnishOffice(server);
  const records = await office.readAll(office.admin);
  const load = new WriteLoad(office.admin);

  load.start();
  await load.untilMore(20);
  const earlier = load.acknowledged.map((write) => ({ ...write }));
  await lanetend(['backup', file], env);
  expect(load.acknowledged.length).toBeGreaterThan(earlier.length);
  expect(await load.stop()).toEqual([]);
  await server.stop();
  return { file, PORT, office, records, earlier };
}

/** Restores such a backup with the settings `env`. All must be there, and work must go on. */
export async function expectRestored(env, { file, PORT, office, records, earlier }) {
  await lanetend(['restore', file], env);
  const server = await serverForThisTest({ ...env, PORT });
  const admin = await signInAs(office.admin);

  expect(await office.readAll(admin)).toEqual(records);
  await expectKept(admin, earlier);
  for await (const { photos } of allOrders(admin)) {
    expect(photos).not.toEqual([]);
    const paths = photos.flatMap(({ remoteUrl }) => [remoteUrl, `${remoteUrl}/thumbnail`]);
    await Promise.all(paths.map((path) => admin.get(path)));
  }
  await orderIn({ admin }, 'closed');
  await server.stop();
}
