import { afterAll, expect, test } from 'vitest';

import { dataFolderForThisFile, expectRefusal, serverForThisTest } from '../process/data-folder.js';
import { expectKept } from '../process/kill-rounds.js';
import { act, listenAs, openOffice, orderIn, outcomeOf } from '../support/index.js';
import { WriteLoad } from '../support/write-load.js';
import { onPostgres } from './installation.js';
import { startPostgres } from './throwaway-postgres.js';

// A database that is set to acknowledge early, which the server must override.
const postgres = await startPostgres({ synchronous_commit: 'off' });
afterAll(() => postgres.stop());
const dataDir = await dataFolderForThisFile();
const PATIENTLY = { timeout: 60_000 };

/** Connects again whenever the stream ends, as the app does. */
async function hear(person, order, resumption) {
  for (;;) {
    const stream = await listenAs(person, resumption);
    const message = await stream.messageAbout(order).catch(() => null);
    stream.close();
    if (message) return message;
  }
}

test.each([
  ['restart', 'fast'],
  ['crash', 'immediate'],
])('the server rides out a database %s in the midst of writes', async (_kind, mode) => {
  const server = await serverForThisTest(await onPostgres(dataDir, postgres.url));
  const office = await openOffice(server);
  const { admin } = office;
  const assignee = await office.addPerson('field');
  const stream = await listenAs(assignee);
  const before = await stream.messageAbout(await orderIn(office, 'assigned', { assignee }));
  const load = new WriteLoad(admin);
  load.start();
  await load.untilMore(20);

  await postgres.pause(mode);
  await stream.ended;
  expect(await outcomeOf(admin.get('/health'))).toBe('unavailable');
  expect((await load.stop()).filter(({ code }) => code !== 'unavailable')).toEqual([]);

  await postgres.resume();
  await expect.poll(() => outcomeOf(admin.get('/health')), PATIENTLY).toBe('ok');
  await expectKept(admin, load.acknowledged);
  const order = await orderIn(office, 'pending');
  const heard = hear(assignee, order, { device: stream.device, lastEventId: before.id });
  await act(admin, order, 'dispatch', { assigneeId: assignee.id });
  expect(await heard).toMatchObject({ orderId: order.id });
  expect((await server.stop()).code).toBe(0);
});

test('a database that is away at the start is named, without its password', async () => {
  const env = await onPostgres(dataDir, postgres.url);
  await postgres.pause();
  const output = await expectRefusal(['serve'], env, 'Cannot use the database of DATABASE_URL');
  expect(output).not.toContain(new URL(postgres.url).password);
});
