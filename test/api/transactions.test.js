import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { OrderTimelineService } from '#backend/modules/orders/services/order-timeline.service.js';
import { OrderEventRecorded } from '#backend/modules/orders/services/orders.listeners.js';
import { OrdersService } from '#backend/modules/orders/services/orders.service.js';
import { createLogger } from '#backend/shared/logger.js';

import { act, orderIn, outcomeOf, raiseOrder } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const log = [];
const logger = createLogger({ write: (line) => log.push(line) });
const { server, office } = await officeForThisFile({ logger });
const { admin } = office;

const listener = vi.fn();
server.app.get(OrderEventRecorded).listen(listener);

test('a listener hears of each event, with the order before and after it', async () => {
  const before = await raiseOrder(admin);
  const order = await act(admin, before, 'dispatch', { assigneeId: admin.id });
  expect(listener.mock.lastCall).toMatchObject([
    { order, before, event: order.events[1], actor: { id: admin.id } },
  ]);
});

test('a list that is read inside a transaction includes its uncommitted order', async () => {
  listener.mockImplementationOnce(() => server.app.get(OrdersService).list(admin, { limit: 50 }));
  const { id } = await raiseOrder(admin);
  const { items } = await listener.mock.results.at(-1).value;
  expect(items.map((order) => order.id)).toContain(id);
});

test('a listener that fails undoes the write, and its query’s values reach no log or reply', async () => {
  const order = await raiseOrder(admin);
  const value = 'a private value';
  listener.mockImplementationOnce(() => server.database.orm.execute(sql`select ${value}::uuid`));

  const { body } = await act(admin, order, 'cancel', { note: 'Twice' }).catch((error) => error);
  expect(body).toEqual({ code: 'internal', message: expect.not.stringContaining(value) });
  expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
  expect(log.join()).toContain('22P02');
  expect(log.join()).not.toContain(value);
});

test('the server records a payment as an event with no actor', async () => {
  const { id } = await orderIn(office, 'completed', { amountCents: 5000 });
  const timeline = server.app.get(OrderTimelineService);
  const payment = { amountCents: 5000, needsReview: false };
  await server.database.transaction(async () =>
    timeline.record(await timeline.lock(admin, id), { action: 'payment', payment }),
  );

  const paid = await admin.get(`/orders/${id}`);
  expect(paid.events.at(-1)).toMatchObject({ action: 'payment', actorId: null, payment });
  expect(await outcomeOf(act(admin, paid, 'close'))).toBe('ok');
});

test('statements that fail among many others leave each its own answer', async () => {
  const { orm } = server.database;
  const prepared = orm
    .select({ share: sql`60 / ${sql.placeholder('parts')}::int` })
    .from(sql`(select) as one`)
    .prepare('divide');
  const divide = (parts) => prepared.execute({ parts }).then(([{ share }]) => share);
  const divisors = Array.from({ length: 300 }, (_, index) => index % 5);

  const outcomes = await Promise.allSettled(
    divisors.map((parts, index) =>
      index % 2 ? divide(parts) : server.database.transaction(() => divide(parts)),
    ),
  );

  expect(outcomes.map(({ value, reason }) => value ?? reason.cause.code)).toEqual(
    divisors.map((parts) => (parts ? 60 / parts : '22012')),
  );
});
