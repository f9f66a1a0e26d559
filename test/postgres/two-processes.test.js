import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { dataFolderForThisFile, serverForThisTest } from '../process/data-folder.js';
import { expectKept } from '../process/kill-rounds.js';
import {
  addRoute,
  callerOf,
  listenAs,
  openOffice,
  orderBody,
  orderIn,
  outcomeOf,
  tasksOf,
} from '../support/index.js';
import { WriteLoad } from '../support/write-load.js';
import { onPostgres } from './installation.js';

const dataDir = await dataFolderForThisFile();
const startTwo = (env) => Promise.all([env, env].map(serverForThisTest));
const through = (server, person) => ({ ...person, ...callerOf(server.url, person.token) });

/** Both start at once on an empty database, and the second's setup link works on the first. */
async function officeOnTwo() {
  const env = await onPostgres(dataDir);
  const [first, second] = await startTwo(env);
  const office = await openOffice({ url: first.url, setupCode: second.setupCode });
  return { ...office, env, first, second, worker: await office.addPerson('field') };
}

test('a write through one reaches a stream on the other, and sign-out ends it there', async () => {
  const { admin, worker, second } = await officeOnTwo();
  const stream = await listenAs(through(second, worker));
  const order = await orderIn({ admin }, 'assigned', { assignee: worker });

  expect(await stream.messageAbout(order)).toMatchObject({ propertyId: order.propertyId });
  await stream.until(({ changes }) => changes.some(({ revision }) => revision === order.revision));

  await worker.post('/auth/logout');
  await stream.ended;
  expect(await outcomeOf(through(second, worker).get('/me'))).toBe('unauthenticated');
});

test('writes through both share one run of numbers, and a repeat makes one order', async () => {
  const { admin, property, second } = await officeOnTwo();
  const admins = [admin, through(second, admin)];
  const loads = admins.map((person) => new WriteLoad(person));
  for (const load of loads) load.start();
  await Promise.all(loads.map((load) => load.untilMore(30)));

  const body = orderBody(property.id);
  const [order, repeat] = await Promise.all(admins.map((person) => person.post('/orders', body)));
  expect(repeat).toEqual(order);

  expect(await Promise.all(loads.map((load) => load.stop()))).toEqual([[], []]);
  const acknowledged = loads.flatMap((load) => load.acknowledged);
  await expectKept(admin, acknowledged);
  expect((await admin.get('/properties')).items[0].openCount).toBe(acknowledged.length + 1);
});

test('no task or overdue message is made twice when both set out to make it', async () => {
  const { env, admin, worker, first, second } = await officeOnTwo();
  await addRoute(admin, worker);
  const order = await orderIn({ admin }, 'assigned', { assignee: worker });
  await Promise.all([first.stop(), second.stop()]);

  const pool = new pg.Pool({ connectionString: env.DATABASE_URL });
  onTestFinished(() => pool.end());
  await pool.query(`update orders set due_at = now() - interval '1 minute';
    update inspection_tasks set due_date = due_date - 2;
    update inspection_routes set next_due_date = next_due_date - 2`);

  // The jobs run at start-up. Holding the property lines up both jobs of both processes.
  const holder = await pool.connect();
  await holder.query('begin; select from properties for update');
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const rivals = await startTwo(env);
  await expect
    .poll(async () => (await pool.query(waiting)).rowCount, { timeout: 60_000 })
    .toBe(4)
    .finally(() => holder.release(true));
  for (const rival of rivals) expect((await rival.stop()).output).not.toContain('failed');

  const reader = through(await serverForThisTest(env), worker);
  expect(await tasksOf(reader)).toHaveLength(3);
  const { items } = await reader.get('/messages');
  expect(items.filter(({ kind }) => kind === 'overdue')).toMatchObject([{ orderId: order.id }]);
});
