import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@lanetend/rules';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { OrderTimelineService } from '#backend/modules/orders/services/order-timeline.service.js';
import { MessagesService } from '#backend/modules/push/services/messages.service.js';

import {
  act,
  actionBody,
  completeOrder,
  orderBody,
  orderIn,
  outcomeOf,
  raiseOrder,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const CAST = {
  dispatcher: 'dispatcher',
  worker: 'field',
  relief: 'field',
  steward: 'steward',
  creator: 'quality',
  manager: 'manager',
};
let property;
let people;

beforeEach(async () => {
  property = await office.addProperty();
  people = {};
  for (const [name, role] of Object.entries(CAST)) {
    people[name] = await office.addPerson(role, { name, propertyIds: [property.id] });
  }
});

afterEach(() => server.clock.moveTo(Date.now()));

const inboxOf = async (person) => (await person.get('/messages', { limit: 200 })).items;

const orderThatIs = (status, fields) =>
  orderIn(office, status, { creator: people.creator, assignee: people.worker, ...fields });

/** The kinds of message that each person gets from `work`. */
async function toldOf(work) {
  const before = await Promise.all(Object.values(people).map(inboxOf));
  await work();
  const told = {};
  for (const [index, [name, person]] of Object.entries(people).entries()) {
    const inbox = await inboxOf(person);
    const fresh = inbox.slice(0, inbox.length - before[index].length);
    if (fresh.length > 0) told[name] = fresh.map(({ kind }) => kind).join();
  }
  return told;
}

const all = (kind, ...names) => Object.fromEntries(names.map((name) => [name, kind]));
const tellOverdue = () => server.runJobs('tell of overdue orders');

test.each([
  ['worker', 'accept', 'assigned', []],
  ['worker', 'hold', 'in_progress', ['dispatcher', 'creator']],
  ['worker', 'hand_back', 'assigned', ['dispatcher', 'creator']],
  ['worker', 'comment', 'assigned', ['dispatcher', 'creator']],
  ['steward', 'comment', 'assigned', ['worker', 'creator']],
  ['steward', 'remind', 'pending', ['dispatcher', 'creator']],
  ['creator', 'remind', 'assigned', ['worker']],
  ['creator', 'cancel', 'pending', ['dispatcher']],
  ['manager', 'cancel', 'in_progress', ['worker', 'creator']],
  ['manager', 'edit', 'assigned', ['worker', 'creator']],
  ['manager', 'close', 'completed', []],
])('the %s’s %s of an order that is %s tells %j', async (actor, action, status, names) => {
  const order = await orderThatIs(status);
  const fields = { note: 'Why', ...(action === 'edit' && { changes: { location: 'Gate' } }) };
  expect(await toldOf(() => act(people[actor], order, action, fields))).toEqual(
    all(action, ...names),
  );
});

test('a new order goes to the dispatchers, or to the managers where there is none', async () => {
  const raise = () => raiseOrder(people.creator);
  expect(await toldOf(raise)).toEqual({ dispatcher: 'create' });

  const { admin } = office;
  await admin.patch(`/admin/users/${people.dispatcher.id}`, { roles: ['quality'] });
  await admin.patch(`/admin/users/${admin.id}`, { propertyIds: [office.property.id] });
  expect(await toldOf(raise)).toEqual({ manager: 'create' });
});

test('reassigning tells the new assignee, and tells the old one to whom it went', async () => {
  const { dispatcher, relief, worker } = people;
  const order = await orderThatIs('in_progress');
  const told = await toldOf(() => act(dispatcher, order, 'dispatch', { assigneeId: relief.id }));
  expect(told).toEqual({ relief: 'dispatch', worker: 'reassign' });
  expect((await inboxOf(worker))[0].title).toBe(`${order.number} was reassigned to relief`);
});

test('completing tells the creator, and the stewards when there is money to collect', async () => {
  const free = await orderThatIs('in_progress');
  const paid = await orderThatIs('in_progress', { amountCents: 5000 });
  expect(await toldOf(() => completeOrder(people.worker, free))).toEqual({ creator: 'complete' });
  expect(await toldOf(() => completeOrder(people.worker, paid))).toEqual(
    all('complete', 'creator', 'steward'),
  );
});

test('an order that its assignee can no longer hold is announced to the pool', async () => {
  await orderThatIs('assigned');
  const demote = () =>
    office.admin.patch(`/admin/users/${people.worker.id}`, { roles: ['quality'] });
  expect(await toldOf(demote)).toEqual(all('release', 'dispatcher', 'creator'));
});

test.each([
  [true, { manager: 'payment' }],
  [false, {}],
])('a payment with needsReview %s tells %j', async (needsReview, expected) => {
  const { id } = await orderThatIs('completed', { amountCents: 5000 });
  const timeline = server.app.get(OrderTimelineService);
  const event = { action: 'payment', payment: { amountCents: 5000, needsReview } };
  const pay = async () => timeline.record(await timeline.lock(people.manager, id), event);
  expect(await toldOf(() => server.database.transaction(pay))).toEqual(expected);
});

test('a contract’s approver is told, unless they entered it', async () => {
  const contract = {
    id: randomUUID(),
    propertyId: property.id,
    approverId: people.manager.id,
    title: 'Lift upkeep',
    counterparty: 'Acme',
    amountCents: 123450,
  };
  const enterAs = (actor) => () => server.app.get(MessagesService).tellApprover(contract, actor);
  expect(await toldOf(enterAs(people.manager))).toEqual({});
  expect(await toldOf(enterAs(office.admin))).toEqual({ manager: 'contract' });
  expect(await inboxOf(people.manager)).toMatchObject([
    { contractId: contract.id, orderId: null, body: 'Lift upkeep · Acme · ¥1,234.50' },
  ]);
});

test('field failure 1: an order or action that is submitted again sends one message', async () => {
  const { creator, dispatcher, worker } = people;
  const thrice = (send) => () => Promise.all([send(), send()]).then(send);
  const body = orderBody(property.id);
  expect(await toldOf(thrice(() => creator.post('/orders', body)))).toEqual({
    dispatcher: 'create',
  });

  const order = await dispatcher.get(`/orders/${body.id}`);
  const dispatch = actionBody(order, 'dispatch', { assigneeId: worker.id });
  const send = () => dispatcher.post(`/orders/${order.id}/events`, dispatch);
  expect(await toldOf(thrice(send))).toEqual({ worker: 'dispatch' });
});

test('an order’s reminders send one message in 10 minutes, however often they come', async () => {
  const [order, other] = [await orderThatIs('assigned'), await orderThatIs('assigned')];
  const remindAfter = (minutes, target = order) => {
    server.clock.advance(minutes * MINUTE);
    return toldOf(() => act(people.creator, target, 'remind'));
  };
  expect(await remindAfter(0)).toEqual({ worker: 'remind' });
  expect(await remindAfter(6)).toEqual({});
  expect(await remindAfter(0, other)).toEqual({ worker: 'remind' });
  expect(await remindAfter(5)).toEqual({ worker: 'remind' });
});

test('each deadline that passes is told once, even when the job runs twice at a time', async () => {
  const order = await orderThatIs('assigned', { priority: 'urgent' });
  await orderThatIs('completed', { priority: 'urgent' });
  await orderThatIs('cancelled', { priority: 'urgent' });
  const watchers = all('overdue', 'worker', 'dispatcher');
  expect(await toldOf(tellOverdue)).toEqual({});

  server.clock.advance(3 * HOUR);
  expect(await toldOf(() => Promise.all([tellOverdue(), tellOverdue()]))).toEqual(watchers);
  await server.runJobs('forget finished deadlines');
  expect(await toldOf(tellOverdue)).toEqual({});

  await act(people.manager, order, 'edit', { changes: { dueAt: server.clock.instant(HOUR) } });
  expect(await toldOf(tellOverdue)).toEqual({});
  server.clock.advance(2 * HOUR);
  expect(await toldOf(tellOverdue)).toEqual(watchers);
});

test('one run tells of every late order, however many there are', async () => {
  const dueAt = server.clock.instant(HOUR);
  for (let count = 0; count < 101; count += 1) await raiseOrder(people.dispatcher, { dueAt });
  server.clock.advance(2 * HOUR);
  await tellOverdue();
  expect(await inboxOf(people.dispatcher)).toHaveLength(101);
});

test('a message is worded in the language that its reader has now, with text kept as text', async () => {
  const { creator, dispatcher } = people;
  const fields = {
    priority: 'urgent',
    location: '{number} "$&" \\',
    description: '𠮷'.repeat(500),
  };
  const order = await raiseOrder(creator, fields);
  expect(await inboxOf(dispatcher)).toEqual([
    {
      id: expect.any(String),
      kind: 'create',
      title: `Urgent: New order ${order.number}`,
      body: `${fields.location} · ${'𠮷'.repeat(60)}…`,
      propertyId: property.id,
      orderId: order.id,
      contractId: null,
      at: order.receivedAt,
      read: false,
    },
  ]);
  await dispatcher.patch('/me', { locale: 'zh' });
  expect((await inboxOf(dispatcher))[0].title).toBe(`【紧急】新工单 ${order.number} 待派单`);
});

test('messages page newest first, and what has been read stays read', async () => {
  const { creator, dispatcher } = people;
  const orders = [await raiseOrder(creator), await raiseOrder(creator), await raiseOrder(creator)];
  const first = await dispatcher.get('/messages', { limit: 2 });
  const second = await dispatcher.get('/messages', { limit: 2, cursor: first.nextCursor });
  const items = [...first.items, ...second.items];
  expect(items.map(({ orderId }) => orderId)).toEqual(orders.map(({ id }) => id).reverse());
  expect([first.unreadCount, second.nextCursor]).toEqual([3, null]);

  await dispatcher.post('/messages/read', { upToId: items[1].id });
  await dispatcher.post('/messages/read', { upToId: items[2].id });
  expect(await dispatcher.get('/messages')).toMatchObject({
    unreadCount: 1,
    items: [{ read: false }, { read: true }, { read: true }],
  });
  expect(await outcomeOf(dispatcher.post('/messages/read', { upToId: 7 }))).toBe('invalid');
});

test('messages about a property go when the reader loses it', async () => {
  await raiseOrder(people.creator);
  const propertyIds = [office.property.id];
  await office.admin.patch(`/admin/users/${people.dispatcher.id}`, { propertyIds });
  expect(await people.dispatcher.get('/messages')).toMatchObject({ items: [], unreadCount: 0 });
});

test('messages are cleared after 30 days', async () => {
  await raiseOrder(people.creator);
  server.clock.advance(20 * DAY);
  const { id } = await raiseOrder(people.creator);
  expect(await inboxOf(people.dispatcher)).toHaveLength(2);

  server.clock.advance(11 * DAY);
  await server.runJobs('clear old messages');
  expect(await inboxOf(people.dispatcher)).toMatchObject([{ orderId: id }]);
});
