import { DAY, HOUR, MINUTE, ORDER_TYPES, shiftDay, toInstant } from '@lanetend/rules';
import { beforeEach, expect, test } from 'vitest';

import { act, completeOrder, outcomeOf, raiseOrder } from '../support/index.js';
import { copyOrder } from '../support/order-copies.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin } = office;
const day = shiftDay(server.clock.today(), -10);
const at = (sinceMidnight) => toInstant(Date.parse(server.clock.startOf(day)) + sinceMidnight);
let propertyId;
let ann;
let bo;

beforeEach(async () => {
  propertyId = (await office.addProperty()).id;
  ann = await office.addPerson('field', { name: 'Ann', propertyIds: [propertyId] });
  bo = await office.addPerson('field', { name: 'Bo', propertyIds: [propertyId] });
});

const reportOf = (query) =>
  admin.get('/orders/report', { propertyId, from: day, to: day, ...query });

const raiseAt = (time, fields) => raiseOrder(admin, { propertyId, createdAt: at(time), ...fields });

/** Work done offline on `day`, and submitted now. The steps are minutes after it was raised. */
async function work(assignee, raised, [dispatched, accepted, completed], fields) {
  const after = (minutes) => ({ at: at(raised + minutes * MINUTE) });
  let order = await raiseAt(raised, fields);
  order = await act(admin, order, 'dispatch', { assigneeId: assignee.id, ...after(dispatched) });
  order = await act(assignee, order, 'accept', after(accepted));
  return completed ? completeOrder(assignee, order, after(completed)) : order;
}

test('the report gives counts, median times and money, in all, by type and by assignee', async () => {
  const paid = await work(ann, 9 * HOUR, [2, 3, 30], { amountCents: 5000, type: 'customer' });
  await act(admin, paid, 'record_payment', { note: 'Cash' });
  await work(ann, 9 * HOUR, [4, 9, 60], { amountCents: 1999, dueAt: at(10 * HOUR) });
  await work(bo, 9 * HOUR, [10, 30, 600], { dueAt: at(10 * HOUR) });
  await work(bo, 9 * HOUR, [90, 97], { amountCents: 700, dueAt: at(20 * HOUR) });
  await act(admin, await raiseAt(9 * HOUR, { dueAt: at(10 * HOUR) }), 'cancel', { note: 'Twice' });

  const { byType, byAssignee, ...whole } = await reportOf();
  expect(whole).toEqual({
    raised: 5,
    cancelled: 1,
    overdue: 1,
    completed: 3,
    onTime: 2,
    onTimeRate: 2 / 3,
    medianToDispatch: 7 * MINUTE,
    medianToAccept: 6 * MINUTE,
    medianToComplete: HOUR,
    chargedCents: 6999,
    collectedCents: 5000,
  });
  expect(byType.map(({ type }) => type)).toEqual(ORDER_TYPES);
  expect(byType.map(({ raised }) => raised)).toEqual([1, 0, 0, 4, 0, 0]);
  expect(byAssignee).toMatchObject([
    { assigneeId: ann.id, completed: 2, onTimeRate: 1, medianToComplete: 45 * MINUTE },
    { assigneeName: 'Bo', completed: 1, onTimeRate: 0, overdue: 1, chargedCents: 0 },
  ]);
});

test('a day is the site’s, and work counts on the day that it was completed', async () => {
  for (const time of [0, DAY - 1, DAY]) await raiseAt(time);
  await work(ann, -1, [1, 2, 3]);
  const before = shiftDay(day, -1);

  expect(await reportOf()).toMatchObject({ raised: 2, completed: 1, medianToDispatch: null });
  expect(await reportOf({ from: before, to: before })).toMatchObject({
    raised: 1,
    completed: 0,
    onTimeRate: null,
    medianToComplete: null,
  });
});

test('someone who was renamed or has left keeps one row, under their present name', async () => {
  await work(ann, HOUR, [1, 2, 3]);
  await admin.patch(`/admin/users/${ann.id}`, { name: 'Ann Li' });
  await work(ann, HOUR, [1, 2, 3]);
  await admin.patch(`/admin/users/${ann.id}`, { active: false });
  expect((await reportOf()).byAssignee).toMatchObject([{ assigneeName: 'Ann Li', completed: 2 }]);
});

test('with no property named, the report covers all of the reader’s', async () => {
  const second = await office.addProperty();
  const reader = await office.addPerson('quality', { propertyIds: [propertyId, second.id] });
  for (const id of [propertyId, second.id, office.property.id])
    await raiseAt(0, { propertyId: id });
  expect((await reader.get('/orders/report', { from: day, to: day })).raised).toBe(2);
});

test.each([
  [1, 1],
  [0, 1],
  [0, 2],
  [1, 7],
])(
  'thousands of orders, %i ms apart in %i properties, are each counted once',
  async (every, properties) => {
    const propertyIds = [propertyId];
    while (propertyIds.length < properties) propertyIds.push((await office.addProperty()).id);
    const reader = await office.addPerson('quality', { propertyIds });
    const order = await work(ann, HOUR, [1, 2, 3], { amountCents: 9_999_999 });
    await copyOrder(server, order, { count: 5999, every, propertyIds });
    expect(
      await reader.get('/orders/report', { from: '1970-01-01', to: '9999-12-31' }),
    ).toMatchObject({
      raised: 6000,
      completed: 6000,
      chargedCents: 6000 * 9_999_999,
      medianToComplete: 3 * MINUTE,
    });
  },
);

test.each([
  ['dispatcher', 'ok'],
  ['quality', 'ok'],
  ['manager', 'ok'],
  ['field', 'forbidden'],
  ['steward', 'forbidden'],
  ['admin', 'forbidden'],
])('for a %s, the report and the export are %s', async (role, outcome) => {
  const person = await office.addPerson(role);
  for (const path of ['/orders/report', '/orders/export']) {
    expect(await outcomeOf(person.get(path, { from: day, to: day }))).toBe(outcome);
  }
});

test.each([{ from: null }, { to: '2027-02-30' }, { to: '2001-01-01' }])(
  'the range %j is refused',
  async (query) => {
    expect(await outcomeOf(reportOf(query))).toBe('invalid');
  },
);
