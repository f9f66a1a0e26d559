import { HOUR, SECOND } from '@lanetend/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { act, orderIn, raiseOrder } from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;
const annex = await office.addProperty({ code: 'AX' });
const worker = await office.addPerson('field');

const SAMPLES = {
  leak: ['2020-03-01T23:59+08:00', 'pending', { type: 'equipment', description: '水管漏水' }],
  lawn: [
    '2020-03-02T00:00+08:00',
    'assigned',
    { type: 'landscaping', description: '50% dry', assignee: worker },
  ],
  lock: [
    '2020-03-02T23:59+08:00',
    'completed',
    { type: 'customer', customerName: '王女士', amountCents: 800 },
  ],
  gate: ['2020-03-03T00:30+08:00', 'closed', { location: 'Gate_Ｂ２', creator: worker }],
  lift: [
    '2020-03-03T09:00+08:00',
    'pending',
    { propertyId: annex.id, priority: 'low', location: 'C:\\Lift' },
  ],
};
const namesById = {};
for (const [name, [time, status, fields]] of Object.entries(SAMPLES)) {
  server.clock.moveTo(time);
  namesById[(await orderIn(office, status, fields)).id] = name;
}

const both = [property.id, annex.id];
async function namesFound(query) {
  const { items } = await admin.get('/orders', { propertyId: both, ...query });
  return items.map(({ id }) => namesById[id]);
}

test('the unfiltered list gives each order the same values as a filtered one', async () => {
  const unfiltered = await admin.get('/orders', { propertyId: property.id });
  const filtered = await admin.get('/orders', { propertyId: property.id, from: '2020-01-01' });
  expect(unfiltered.items).toHaveLength(4);
  expect(unfiltered).toEqual(filtered);
});

test.each([
  [{}, ['lift', 'gate', 'lock', 'lawn', 'leak']],
  [{ type: 'equipment,customer' }, ['lock', 'leak']],
  [{ status: 'pending' }, ['lift', 'leak']],
  [{ status: 'closed,cancelled' }, ['gate']],
  [{ priority: 'low' }, ['lift']],
  [{ paymentStatus: 'unpaid' }, ['lock']],
  [{ overdue: true }, ['lawn', 'leak']],
  [{ overdue: true, status: 'pending' }, ['leak']],
  [{ overdue: false, status: 'pending' }, ['lift', 'leak']],
  [{ from: '2020-03-02', to: '2020-03-02' }, ['lock', 'lawn']],
  [{ from: '2020-03-03', to: '9999-12-31' }, ['lift', 'gate']],
  [{ from: '1970-01-01', to: '2020-03-01' }, ['leak']],
  [{ q: '漏水' }, ['leak']],
  [{ q: '王' }, ['lock']],
  [{ q: '3-1202' }, ['lock']],
  [{ q: ' ａｘ－１ ' }, ['lift']],
  [{ q: 'GATE_b2' }, ['gate']],
  [{ q: '%' }, ['lawn']],
  [{ q: '_' }, ['gate']],
  [{ q: '\\' }, ['lift']],
  [{ q: 'absent' }, []],
  [{ q: ' ', priority: 'low' }, ['lift']],
])('the filter %j finds %j', async (query, names) => {
  expect(await namesFound(query)).toEqual(names);
});

test('the list filters by property, assignee and creator', async () => {
  expect(await namesFound({ propertyId: annex.id })).toEqual(['lift']);
  expect(await namesFound({ assigneeId: worker.id })).toEqual(['lawn']);
  expect(await namesFound({ creatorId: worker.id })).toEqual(['gate']);
});

test('an order is listed as on hold from its hold until it is resumed', async () => {
  const { id: propertyId } = await office.addProperty();
  const idsFound = async (onHold) =>
    (await admin.get('/orders', { propertyId, onHold })).items.map(({ id }) => id);
  await orderIn(office, 'in_progress', { propertyId });
  const order = await orderIn(office, 'in_progress', { propertyId });

  const held = await act(admin, order, 'hold', { note: 'Waiting for parts' });
  expect(await idsFound(true)).toEqual([order.id]);
  expect(await idsFound(false)).toHaveLength(2);

  await act(admin, held, 'resume');
  expect(await idsFound(true)).toEqual([]);
});

test('a listed order is the whole order less its events', async () => {
  const [listed] = (await admin.get('/orders', { status: 'closed' })).items;
  const { events, ...rest } = await admin.get(`/orders/${listed.id}`);
  expect(listed).toEqual(rest);
});

test('someone with no property sees an empty list', async () => {
  const newcomer = await office.addPerson('manager', { propertyIds: [] });
  expect(await newcomer.get('/orders')).toEqual({ items: [], nextCursor: null });
});

test('an order is found under the day it was made, and by its text as edited', async () => {
  const { id: propertyId } = await office.addProperty();
  const order = await raiseOrder(admin, { propertyId, createdAt: '2019-12-10T12:00:00+08:00' });
  await act(admin, order, 'edit', { changes: { description: 'Wasps' } });
  const count = async (query) =>
    (await admin.get('/orders', { propertyId, ...query })).items.length;

  expect(await count({ from: '2019-12-10', to: '2019-12-10', q: 'wasp' })).toBe(1);
  expect(await count({ from: '2019-12-11' })).toBe(0);
  expect(await count({ q: order.description })).toBe(0);
});

test('a search finds exactly the orders that contain it, page by page', async () => {
  const textOf = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'漏水门灯𠮷🌳qz'), minLength: 1, maxLength });
  const ids = [
    (await office.addProperty({ code: 'S1' })).id,
    (await office.addProperty({ code: 'S2' })).id,
  ];
  const raised = [];
  for (const description of fc.sample(textOf(12), { seed: 9, numRuns: 30 })) {
    server.clock.advance(SECOND);
    raised.unshift(await raiseOrder(admin, { propertyId: ids[raised.length % 2], description }));
  }

  const isExact = fc.asyncProperty(
    textOf(3),
    fc.subarray(ids, { minLength: 1 }),
    async (q, propertyId) => {
      const found = [];
      let cursor;
      do {
        const page = await admin.get('/orders', { q, propertyId, limit: 4, cursor });
        found.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      const holders = raised.filter(
        (order) => propertyId.includes(order.propertyId) && order.description.includes(q),
      );
      expect(found).toEqual(holders.map(({ id }) => id));
    },
  );
  await fc.assert(isExact, { seed: 9, numRuns: 60 });
});

test.each([1, 3])(
  'pages over %i properties repeat and skip nothing while orders arrive',
  async (count) => {
    const ids = [];
    while (ids.length < count) ids.push((await office.addProperty()).id);
    const raised = [];
    for (let index = 0; index < 12; index += 1) {
      server.clock.advance(SECOND);
      raised.unshift((await raiseOrder(admin, { propertyId: ids[index % count] })).id);
    }

    const pages = [];
    let cursor;
    do {
      const page = await admin.get('/orders', { propertyId: ids, limit: 4, cursor });
      pages.push(page.items.map(({ id }) => id));
      cursor = page.nextCursor;
      server.clock.advance(HOUR);
      await raiseOrder(admin, { propertyId: ids[0] });
    } while (cursor);
    expect(pages).toEqual([raised.slice(0, 4), raised.slice(4, 8), raised.slice(8)]);
  },
);
