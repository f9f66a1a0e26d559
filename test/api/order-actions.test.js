import { DAY, HOUR } from '@lanetend/rules';
import { describe, expect, test } from 'vitest';

import { orderReply } from '#backend/modules/orders/dto/order-replies.dto.js';

import {
  act,
  completeOrder,
  orderIn,
  outcomeOf,
  raiseOrder,
  uploadPhoto,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const worker = await office.addPerson('field');
const steward = await office.addPerson('steward');

const span = (from, to) => Date.parse(to) - Date.parse(from);

test('an order goes from report to close, and its timeline tells who did what', async () => {
  const before = await uploadPhoto(steward, property.id);
  let order = await raiseOrder(steward, {
    type: 'customer',
    description: ' 厨房漏水 🚿\n"50%" \\ ',
    photoIds: [before.id],
  });
  order = await act(admin, order, 'dispatch', { assigneeId: worker.id });
  order = await completeOrder(worker, await act(worker, order, 'start'), { note: 'New seal' });
  order = await act(steward, order, 'close');

  expect(order).toMatchObject({
    status: 'closed',
    description: '厨房漏水 🚿\n"50%" \\',
    result: 'New seal',
  });
  expect(order.events.map(({ action, actorName }) => [action, actorName])).toEqual([
    ['create', steward.name],
    ['dispatch', admin.name],
    ['start', worker.name],
    ['complete', worker.name],
    ['close', steward.name],
  ]);
  expect(order.photos.map(({ id }) => id)).toEqual(order.events.flatMap((event) => event.photoIds));
  expect(await worker.get(`/orders/${order.id}`)).toEqual(order);
  expect(orderReply.parse(order)).toEqual(order);
});

test('orders raised at one moment are numbered in a row, and counted while open', async () => {
  const { id: propertyId } = await office.addProperty({ code: 'YQ' });
  const raised = await Promise.all([1, 2, 3, 4].map(() => raiseOrder(admin, { propertyId })));
  expect(raised.map(({ number }) => number).sort()).toEqual(['YQ-1', 'YQ-2', 'YQ-3', 'YQ-4']);

  await act(admin, raised[0], 'cancel', { note: 'Twice' });
  await orderIn(office, 'completed', { propertyId });
  const closed = await orderIn(office, 'closed', { propertyId });
  const { revision } = await act(admin, closed, 'comment', { note: 'Thanks' });
  const { items } = await admin.get('/properties');
  expect(items.find(({ id }) => id === propertyId)).toMatchObject({ openCount: 4, revision });
});

test.each([
  ['urgent', 2],
  ['normal', 24],
  ['low', 72],
])('an order of %s priority is due %i hours after it arrives', async (priority, hours) => {
  const order = await raiseOrder(worker, { priority, createdAt: server.clock.instant(-3 * DAY) });
  expect(span(order.receivedAt, order.dueAt)).toBe(hours * HOUR);
});

test('an edit records old and new values, and can clear a field', async () => {
  const order = await raiseOrder(worker, { customerPhone: '138 0013 8000' });
  const edited = await act(admin, order, 'edit', {
    changes: { location: 'Roof', customerPhone: '' },
  });
  expect(edited.events.at(-1).changes).toEqual({
    location: { from: order.location, to: 'Roof' },
    customerPhone: { from: '138 0013 8000', to: null },
  });
  expect(await outcomeOf(act(admin, edited, 'edit', { changes: { type: 'customer' } }))).toBe(
    'invalid',
  );
  expect(await outcomeOf(act(admin, edited, 'edit', { changes: { status: 'closed' } }))).toBe(
    'invalid',
  );
});

test('only another active field worker of the property can be given an order', async () => {
  const elsewhere = await office.addPerson('field', { propertyIds: [] });
  const leaver = await office.addPerson('field');
  await admin.patch(`/admin/users/${leaver.id}`, { active: false });
  const order = await orderIn(office, 'in_progress', { assignee: worker });

  for (const assigneeId of [worker.id, steward.id, elsewhere.id, leaver.id, order.id]) {
    expect(await outcomeOf(act(admin, order, 'dispatch', { assigneeId }))).toBe('bad_assignee');
  }
  const moved = await act(admin, order, 'dispatch', { assigneeId: admin.id });
  expect(moved).toMatchObject({ acceptedAt: null, firstDispatchedAt: order.dispatchedAt });
});

test('acceptance 7: a completed paid order is unpaid and cannot be closed', async () => {
  const order = await orderIn(office, 'completed', { amountCents: 5000 });
  const { items } = await steward.get('/orders', { paymentStatus: 'unpaid' });
  expect(items.map(({ id }) => id)).toContain(order.id);
  expect(await outcomeOf(act(steward, order, 'close'))).toBe('unpaid');
});

test('once completed, a new price needs a note, and only a manager may lower it', async () => {
  const order = await orderIn(office, 'completed', { amountCents: 5000 });
  const reprice = (person, changes, note) => act(person, order, 'reprice', { changes, note });
  expect(await outcomeOf(reprice(steward, { amountCents: 6000 }))).toBe('invalid');
  expect(await outcomeOf(reprice(steward, { amountCents: 4000 }, 'Goodwill'))).toBe('forbidden');
  expect(await reprice(admin, { isPaid: false }, 'Warranty')).toMatchObject({
    amountCents: null,
    paymentStatus: 'none',
  });
});

describe('an assignee who can no longer hold orders', () => {
  test.each([
    ['deactivated', { active: false }],
    ['left_property', { propertyIds: [] }],
    ['lost_role', { roles: ['steward'] }],
  ])('returns the unfinished ones to the pool as %s', async (reason, patch) => {
    const assignee = await office.addPerson('field');
    const [done, ...held] = await Promise.all(
      ['completed', 'assigned', 'in_progress'].map((status) =>
        orderIn(office, status, { assignee }),
      ),
    );
    await admin.patch(`/admin/users/${assignee.id}`, patch);

    for (const { id } of held) {
      const order = await admin.get(`/orders/${id}`);
      expect(order).toMatchObject({ status: 'pending', assigneeId: null, acceptedAt: null });
      expect(order.events.at(-1)).toMatchObject({
        action: 'release',
        reason,
        note: expect.stringContaining(assignee.name),
        actorId: null,
        assigneeName: assignee.name,
      });
    }
    expect(await admin.get(`/orders/${done.id}`)).toEqual(done);
  });

  test('keeps those of the properties that remain theirs', async () => {
    const other = await office.addProperty();
    const assignee = await office.addPerson('field', { propertyIds: [property.id, other.id] });
    const order = await orderIn(office, 'assigned', { assignee });
    await admin.patch(`/admin/users/${assignee.id}`, { propertyIds: [property.id] });
    expect(await admin.get(`/orders/${order.id}`)).toEqual(order);
  });

  test('is left with none that was dispatched at that very moment', async () => {
    const { id: assigneeId } = await office.addPerson('field');
    const orders = await Promise.all(Array.from({ length: 12 }, () => raiseOrder(admin)));
    const dispatch = (order) => outcomeOf(act(admin, order, 'dispatch', { assigneeId }));
    await Promise.all([
      ...orders.slice(0, 6).map(dispatch),
      admin.patch(`/admin/users/${assigneeId}`, { active: false }),
      ...orders.slice(6).map(dispatch),
    ]);
    expect((await admin.get('/orders', { assigneeId })).items).toEqual([]);
  });
});

describe('a phone’s clock', () => {
  test.each(['1980-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
    'field failure 11: one that says %s leaves deadlines and the timeline sane',
    async (at) => {
      const order = await orderIn(office, 'assigned', { assignee: worker, createdAt: at });
      expect(order.createdAt).toBe(order.receivedAt);
      expect(span(order.receivedAt, order.dueAt)).toBe(DAY);

      const { events } = await completeOrder(worker, await act(worker, order, 'accept', { at }), {
        at,
      });
      const times = [...events.map((event) => event.at), server.clock.instant()];
      expect(times).toEqual(times.toSorted());
    },
  );

  test('is believed for work that waited days to be sent', async () => {
    const order = await orderIn(office, 'in_progress', { assignee: worker });
    const at = server.clock.instant(HOUR);
    server.clock.advance(5 * DAY);

    const done = await completeOrder(worker, order, { at });
    expect(done.completedAt).toBe(at);
    expect(span(at, done.events.at(-1).receivedAt)).toBeGreaterThan(4 * DAY);
    expect(await raiseOrder(worker, { createdAt: at, dueAt: at })).toMatchObject({
      createdAt: at,
      dueAt: at,
    });
  });

  test.each([
    ['1970-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
    ['2031-05-01T08:00:00.5+08:00', '2031-05-01T00:00:00.500Z'],
    ['9999-12-31T23:59:59.999Z', '9999-12-31T23:59:59.999Z'],
  ])('may write a deadline as %s', async (dueAt, stored) => {
    const { id } = await raiseOrder(worker, { dueAt });
    expect((await worker.get(`/orders/${id}`)).dueAt).toBe(stored);
  });
});
