import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  act,
  actionBody,
  orderBody,
  orderIn,
  outcomeOf,
  raiseOrder,
  uploadPhoto,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { office } = await officeForThisFile();
const { admin, property } = office;
const worker = await office.addPerson('field');
const colleague = await office.addPerson('field');

const send = (person, { id }, body) => person.call('POST', `/orders/${id}/events`, { body });
const current = ({ id }) => admin.get(`/orders/${id}`);

describe('a repeated write', () => {
  test('field failure 1: makes one order with one number, and answers with it as it is now', async () => {
    const body = orderBody(property.id);
    const [first, ...repeats] = await Promise.all(
      [1, 2, 3, 4].map(() => worker.post('/orders', body)),
    );
    expect(repeats).toEqual([first, first, first]);

    const dispatched = await act(admin, first, 'dispatch', { assigneeId: worker.id });
    expect(dispatched.revision).toBe(first.revision + 1);
    expect(await worker.post('/orders', body)).toEqual(dispatched);
  });

  test('is known however its fields are ordered, padded or left blank', async () => {
    const body = orderBody(property.id);
    const order = await worker.post('/orders', body);
    const respelled = {
      ...Object.fromEntries(Object.entries(body).reverse()),
      id: body.id.toUpperCase(),
      location: ` ${body.location} `,
      customerName: null,
      photoIds: [],
    };
    expect(await worker.post('/orders', respelled)).toEqual(order);
  });

  test.each(['comment', 'remind'])('is known as a %s whatever base it names', async (action) => {
    const order = await raiseOrder(admin);
    const body = actionBody(order, action, { note: 'Any news?' });
    const first = await send(worker, order, body);
    for (const base of [{ baseUpdatedAt: '' }, { afterEventId: randomUUID() }]) {
      expect(await send(worker, order, { ...body, ...base })).toMatchObject({
        status: 201,
        body: first.body,
      });
    }
  });

  test('succeeds even when its author could no longer take the action', async () => {
    const order = await orderIn(office, 'assigned', { assignee: worker });
    const accept = actionBody(order, 'accept');
    const { body: accepted } = await send(worker, order, accept);
    const moved = await act(admin, accepted, 'dispatch', { assigneeId: colleague.id });
    expect(await send(worker, order, accept)).toMatchObject({ status: 201, body: moved });
  });

  test('is refused with other content, from another user or for another record', async () => {
    const body = orderBody(property.id);
    const order = await worker.post('/orders', body);
    const other = await raiseOrder(worker);
    const comment = actionBody(order, 'comment', { note: 'First' });
    await send(worker, order, comment);

    const replies = await Promise.all([
      worker.call('POST', '/orders', { body: { ...body, location: 'Roof' } }),
      colleague.call('POST', '/orders', { body }),
      worker.call('POST', '/orders', { body: { ...body, id: comment.id } }),
      send(worker, order, { ...comment, note: 'Second' }),
      send(colleague, order, comment),
      send(worker, other, comment),
      send(worker, order, { ...comment, id: order.id }),
    ]);
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 409, body: { code: 'id_reused' } });
    expect((await current(order)).events).toHaveLength(2);
  });

  test('is refused with the id of one of the server’s own events', async () => {
    const assignee = await office.addPerson('field');
    const order = await orderIn(office, 'assigned', { assignee });
    await admin.patch(`/admin/users/${assignee.id}`, { active: false });
    const { id } = (await current(order)).events.at(-1);
    expect(await outcomeOf(act(worker, order, 'comment', { id, note: 'Mine' }))).toBe('id_reused');
  });

  test('may be corrected under the same id if it was refused', async () => {
    const body = orderBody(property.id, { photoIds: [randomUUID()] });
    expect(await outcomeOf(worker.post('/orders', body))).toBe('photo_missing');
    expect(await outcomeOf(worker.post('/orders', { ...body, photoIds: [] }))).toBe('ok');
  });
});

describe('an action on an order that has changed', () => {
  test('field failure 10: loses, and its note and photos are kept once as a comment', async () => {
    const order = await orderIn(office, 'in_progress', { assignee: worker });
    const photoIds = [(await uploadPhoto(worker, property.id)).id];
    const complete = actionBody(order, 'complete', { note: 'Valve replaced', photoIds });
    const moved = await act(admin, order, 'dispatch', { assigneeId: colleague.id });

    const replies = [await send(worker, order, complete), await send(worker, order, complete)];
    const now = await current(order);
    for (const reply of replies) {
      expect(reply).toMatchObject({ status: 409, body: { code: 'order_changed', order: now } });
    }
    expect(now).toMatchObject({
      status: 'assigned',
      assigneeId: colleague.id,
      updatedAt: moved.updatedAt,
    });
    expect(now.events.slice(moved.events.length)).toMatchObject([
      {
        id: complete.id,
        action: 'comment',
        attemptedAction: 'complete',
        note: 'Valve replaced',
        photoIds,
      },
    ]);
    expect(now.photos).toMatchObject([{ id: photoIds[0], ownerId: order.id }]);
  });

  test('leaves no trace when it has neither note nor photo', async () => {
    const order = await orderIn(office, 'assigned', { assignee: worker });
    const edited = await act(admin, order, 'edit', { changes: { location: 'Roof' } });
    expect(await outcomeOf(act(worker, order, 'accept'))).toBe('order_changed');
    expect(await current(order)).toEqual(edited);
  });

  test('is asked for a missing photo first, so that the comment is kept whole', async () => {
    const order = await orderIn(office, 'in_progress', { assignee: worker });
    const cancelled = await act(admin, order, 'cancel', { note: 'Not needed' });
    const fields = { note: 'Done', photoIds: [randomUUID()] };
    expect(await outcomeOf(act(worker, order, 'complete', fields))).toBe('photo_missing');
    expect(await current(order)).toEqual(cancelled);
  });

  test('takes with it the actions that were queued behind it', async () => {
    const order = await orderIn(office, 'in_progress', { assignee: worker });
    await act(admin, order, 'edit', { changes: { location: 'Roof' } });
    const hold = actionBody(order, 'hold', { note: 'Waiting for parts' });
    await send(worker, order, hold);

    for (const afterEventId of [hold.id, randomUUID()]) {
      expect(await outcomeOf(act(worker, order, 'start', { afterEventId }))).toBe('order_changed');
    }
  });
});

test('actions queued one after another apply, whatever comments and reminders came between', async () => {
  const order = await raiseOrder(admin);
  let afterEventId = order.id;
  for (const action of ['dispatch', 'accept', 'start']) {
    await act(worker, order, 'comment', { note: 'Any news?' });
    await act(worker, order, 'remind');
    const { events } = await act(admin, order, action, { afterEventId, assigneeId: admin.id });
    afterEventId = events.at(-1).id;
  }
  expect((await current(order)).startedAt).not.toBeNull();
});

test('of two dispatchers at one moment, one wins and the other sees to whom it went', async () => {
  const rival = await office.addPerson('dispatcher');
  for (let round = 0; round < 10; round += 1) {
    const order = await raiseOrder(admin);
    const replies = await Promise.all([
      send(admin, order, actionBody(order, 'dispatch', { assigneeId: worker.id })),
      send(rival, order, actionBody(order, 'dispatch', { assigneeId: colleague.id })),
    ]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([201, 409]);
    expect(lost.body.order).toEqual(won.body);
  }
});
