import { completionPercent, DAY } from '@lanetend/rules';
import { expect, test } from 'vitest';

import {
  addTask,
  findingOrderBody,
  outcomeOf,
  recordResult,
  runTask,
  tasksOf,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const NONE = { damaged: 0, leak: 0, dirty: 0, safety: 0, other: 0 };

// The 1st is done on time, the 2nd a day late, the 3rd is begun, and nobody has asked for the 4th.
server.clock.moveTo('2024-03-01T09:00+08:00');
const worker = await office.addPerson('field');
const inspector = await office.addPerson('quality');
const first = await runTask(worker, await addTask(office.admin, worker), {
  0: { abnormalType: 'leak', note: 'Dripping valve' },
  1: { abnormalType: 'damaged' },
});
const order = await worker.post('/orders', findingOrderBody(first, 0));
server.clock.advance(2 * DAY);
const [third, second] = await tasksOf(worker);
await runTask(worker, second, { 3: { abnormalType: 'leak' } });
await recordResult(worker, third, 0, { abnormalType: 'safety' });
await recordResult(worker, third, 0, { abnormalType: 'dirty' });
await recordResult(worker, third, 1, { abnormalType: 'other' });
await recordResult(worker, third, 1);
server.clock.advance(DAY);

const read = (query, person = inspector) =>
  person.get('/inspection/stats', {
    propertyId: office.property.id,
    from: '2024-03-01',
    to: '2024-03-04',
    ...query,
  });

test('both ends of the range count, and a replaced result does not', async () => {
  expect(await read()).toMatchObject({
    tasksDue: 4,
    tasksDone: 2,
    tasksDoneLate: 1,
    abnormalByType: { ...NONE, damaged: 1, leak: 2, dirty: 1 },
    items: ['dirty', 'leak', 'damaged', 'leak'].map((abnormalType) => ({ abnormalType })),
    nextCursor: null,
  });
});

test('acceptance 6: the type filter narrows the counts by type and the list', async () => {
  expect(await read({ to: '2024-03-01', abnormalType: 'leak' })).toEqual({
    tasksDue: 1,
    tasksDone: 1,
    tasksDoneLate: 0,
    abnormalByType: { ...NONE, leak: 1 },
    items: [
      {
        ...first.results[0],
        dueDate: '2024-03-01',
        routeName: 'Morning round',
        itemName: 'Pump room',
        linkedOrderId: order.id,
      },
    ],
    nextCursor: null,
  });
});

test('a result counts on its task’s day, not on the day it was recorded', async () => {
  const { abnormalByType } = await read({ from: '2024-03-02', to: '2024-03-02' });
  expect(abnormalByType).toEqual({ ...NONE, leak: 1 });
});

test('pages make up the whole list, and each carries the whole counts', async () => {
  const whole = await read();
  const start = await read({ limit: 3 });
  const rest = await read({ limit: 3, cursor: start.nextCursor });
  expect({ ...rest, items: [...start.items, ...rest.items] }).toEqual(whole);
});

test('a range with no tasks has no completion rate', async () => {
  const empty = await read({ from: '2024-02-01', to: '2024-02-29' });
  expect(empty).toMatchObject({ tasksDue: 0, abnormalByType: NONE, items: [] });
  expect(completionPercent(empty)).toBeNull();
});

test.each([
  [0, 3, 0],
  [2, 3, 66.6],
  [29, 100, 29],
  [9999, 10_000, 99.9],
  [7, 7, 100],
])('%i tasks done of %i is %d per cent', (tasksDone, tasksDue, percent) => {
  expect(completionPercent({ tasksDone, tasksDue })).toBe(percent);
});

test('a reversed range is refused, and says so', async () => {
  await expect(read({ from: '2024-03-05' })).rejects.toMatchObject({
    body: { code: 'invalid', fields: { to: 'The end cannot be before the start.' } },
  });
});

test.each([
  ['manager', 'ok'],
  ['field', 'forbidden'],
  ['dispatcher', 'forbidden'],
  ['steward', 'forbidden'],
  ['admin', 'forbidden'],
])('for the %s role, statistics are %s', async (role, outcome) => {
  expect(await outcomeOf(read({}, await office.addPerson(role)))).toBe(outcome);
});
