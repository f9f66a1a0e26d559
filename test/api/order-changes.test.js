import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { PROPERTY_CHANGED } from '#backend/modules/orders/repositories/orders.repository.js';
import { Notices } from '#backend/shared/db/notices.js';

import { act, orderIn, outcomeOf, raiseOrder } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin } = office;

const readChanges = (query) => admin.get('/orders/changes', query);
const stillOpen = (orders) =>
  [...orders]
    .filter(({ status }) => status !== 'cancelled')
    .sort((a, b) => a.revision - b.revision);

test('the feed starts with the open orders, and then gives whatever gained an event', async () => {
  const { id: propertyId } = await office.addProperty();
  const pending = await raiseOrder(admin, { propertyId });
  const completed = await orderIn(office, 'completed', { propertyId });
  const closed = await orderIn(office, 'closed', { propertyId });

  const first = await readChanges({ propertyId });
  expect(first).toMatchObject({
    items: [pending, completed],
    revision: closed.revision,
    more: false,
  });
  expect(await readChanges({ propertyId, cursor: first.cursor })).toEqual({ ...first, items: [] });

  const commented = await act(admin, closed, 'comment', { note: 'Thanks' });
  const cancelled = await act(admin, pending, 'cancel', { note: 'Twice' });
  expect(await readChanges({ propertyId, cursor: first.cursor })).toMatchObject({
    items: [commented, cancelled],
    revision: cancelled.revision,
  });
});

test('a reader who pages while others write ends up with exactly the open orders', async () => {
  const write = fc.record({ slot: fc.nat(7), action: fc.constantFrom('comment', 'cancel') });
  const rounds = fc.array(fc.uniqueArray(write, { selector: ({ slot }) => slot }), {
    minLength: 2,
    maxLength: 6,
  });

  const staysExact = async ([opening, ...later], limit) => {
    const { id: propertyId } = await office.addProperty();
    const slots = new Map();
    const copy = new Map();
    let page = {};

    async function writeTo({ slot, action }) {
      const order = slots.get(slot);
      const written =
        order?.status === 'pending'
          ? act(admin, order, action, { note: 'A note' })
          : raiseOrder(admin, { propertyId });
      slots.set(slot, await written);
    }
    async function readPage() {
      page = await readChanges({ propertyId, limit, cursor: page.cursor });
      for (const order of page.items) copy.set(order.id, order);
    }

    await Promise.all(opening.map(writeTo));
    for (const writes of later) await Promise.all([...writes.map(writeTo), readPage()]);
    do await readPage();
    while (page.more);

    expect(stillOpen(copy.values())).toEqual(stillOpen(slots.values()));
    expect(page.revision).toBe([opening, ...later].flat().length);
  };

  await fc.assert(fc.asyncProperty(rounds, fc.integer({ min: 1, max: 4 }), staysExact), {
    seed: 7,
    numRuns: 20,
  });
});

test('each committed write is announced with its revision, and a refused one is not', async () => {
  const heard = [];
  server.app.get(Notices).subscribe(PROPERTY_CHANGED, (notice) => heard.push(notice));
  const { id: propertyId } = await office.addProperty();
  const order = await raiseOrder(admin, { propertyId });
  await outcomeOf(act(admin, order, 'close'));
  await act(admin, order, 'remind');

  const expected = [1, 2].map((revision) => ({ propertyId, revision }));
  await vi.waitFor(
    () => expect(heard.filter((notice) => notice.propertyId === propertyId)).toEqual(expected),
    30_000,
  );
});

test('a cursor serves only its own property', async () => {
  const { cursor } = await readChanges({ propertyId: (await office.addProperty()).id });
  expect(await outcomeOf(readChanges({ propertyId: office.property.id, cursor }))).toBe('invalid');
});

test.each([
  ['was restored', () => 'update installation set epoch = gen_random_uuid()'],
  ['went back in time', (id) => `update properties set revision = 0 where id = '${id}'`],
])('a cursor expires when the database %s', async (_case, statementFor) => {
  const { id: propertyId } = await office.addProperty();
  await raiseOrder(admin, { propertyId });
  const { cursor } = await readChanges({ propertyId });
  await server.database.orm.execute(statementFor(propertyId));
  await expect(readChanges({ propertyId, cursor })).rejects.toMatchObject({
    status: 410,
    code: 'cursor_expired',
  });
});

test('readers at the same place each get the feed as it is now', async () => {
  const { id: propertyId } = await office.addProperty();
  const { cursor } = await readChanges({ propertyId });
  const read = async (limit) => (await readChanges({ propertyId, cursor, limit })).items;

  const first = await raiseOrder(admin, { propertyId });
  expect([await read(), await read()]).toEqual([[first], [first]]);

  const later = [await raiseOrder(admin, { propertyId }), await raiseOrder(admin, { propertyId })];
  const cancelled = await act(admin, first, 'cancel', { note: 'Duplicate' });
  expect(await read(1)).toEqual([later[0]]);
  expect(await read()).toEqual([...later, cancelled]);
  expect((await readChanges({ propertyId })).items).toEqual(later);
});
