import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@lanetend/rules';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  addTask,
  findingOrderBody,
  finishTask,
  outcomeOf,
  recordResult,
  resultBody,
  runTask,
  tasksOf,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const LEAK = { abnormalType: 'leak', note: 'Dripping valve' };

let worker;
let task;
const post = (body) => worker.post('/inspection/results', body);

beforeEach(async () => {
  server.clock.moveTo('2024-02-26T09:00+08:00');
  worker = await office.addPerson('field');
  task = await addTask(office.admin, worker, { items: ['Pump', 'Gate', 'Tank'] });
});

describe('results', () => {
  test('a result starts the task, and a later one replaces it', async () => {
    const first = await resultBody(worker, task, 0, LEAK);
    expect(await post(first)).toMatchObject({
      status: 'in_progress',
      results: [{ ...first, actorName: worker.name, linkedOrderId: null }],
    });

    const { results } = await recordResult(worker, task, 0, { ...LEAK, outcome: 'normal' });
    expect(results).toMatchObject([{ outcome: 'normal', abnormalType: null }]);
  });

  test('a repeat never undoes a newer result, nor fails once the task is finished', async () => {
    const older = await resultBody(worker, task, 0, LEAK);
    await Promise.all([post(older), post(older)]);
    const replaced = await recordResult(worker, task, 0);
    expect(await post(older)).toEqual(replaced);

    const done = await runTask(worker, task);
    expect(await post(older)).toEqual(done);
    expect(await outcomeOf(post({ ...older, note: 'Other words' }))).toBe('id_reused');
    expect(await outcomeOf(recordResult(worker, task, 0))).toBe('wrong_status');
  });

  test('a bad result is refused with its cause, and can be sent again once mended', async () => {
    const other = await addTask(office.admin, worker);
    const good = await resultBody(worker, task, 0);
    const cases = [
      [{ photoId: undefined }, { fields: { photoId: 'Add at least one photo.' } }],
      [{ photoId: randomUUID() }, { code: 'photo_missing' }],
      [{ outcome: 'abnormal' }, { fields: { abnormalType: 'Choose one.' } }],
      [
        { itemId: other.items[0].id },
        { fields: { itemId: 'This item is not on the task’s route.' } },
      ],
    ];
    for (const [fields, body] of cases) {
      await expect(post({ ...good, ...fields })).rejects.toMatchObject({ body });
    }
    expect((await post(good)).results).toMatchObject([good]);
  });

  test('only the assignee records and finishes', async () => {
    expect(await outcomeOf(recordResult(office.admin, task, 0))).toBe('forbidden');
    expect(await outcomeOf(finishTask(office.admin, task))).toBe('forbidden');
  });
});

describe('finishing', () => {
  test('acceptance 4: the server refuses to finish, and names the missing items', async () => {
    await recordResult(worker, task, 1);
    await expect(finishTask(worker, task)).rejects.toMatchObject({
      status: 422,
      body: { code: 'incomplete', itemIds: [task.items[0].id, task.items[2].id] },
    });
  });

  test('a done task is listed until its day ends, and finishing it again changes nothing', async () => {
    const done = await runTask(worker, task);
    expect(await tasksOf(worker)).toEqual([done]);
    server.clock.advance(DAY);
    expect(await finishTask(worker, task)).toEqual(done);
    expect(await tasksOf(worker)).toMatchObject([{ dueDate: '2024-02-27' }]);
  });

  test('a task finished offline on its day and submitted the next is not late', async () => {
    const at = server.clock.instant(HOUR);
    server.clock.advance(DAY);
    expect(await runTask(worker, task, {}, { at })).toMatchObject({
      status: 'done',
      finishedAt: at,
      finishedLate: false,
    });
  });

  test.each([undefined, '1980-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
    'an overdue task whose phone gives the time as %s is finished now, and late',
    async (at) => {
      server.clock.advance(DAY);
      const { finishedAt, finishedLate } = await runTask(worker, task, {}, { at });
      expect([finishedAt.slice(0, 13), finishedLate]).toEqual(['2024-02-27T01', true]);
    },
  );

  test('a task is never finished before its last result', async () => {
    const at = server.clock.instant();
    server.clock.advance(DAY);
    for (const index of task.items.keys()) await recordResult(worker, task, index);
    const done = await finishTask(worker, task, { at });
    expect(done).toMatchObject({ finishedAt: done.results.at(-1).at, finishedLate: true });
  });
});

describe('orders from findings', () => {
  test('field failure 17: the photo goes with the order, whoever raises it', async () => {
    const found = await recordResult(worker, task, 0, LEAK);
    const order = await office.admin.post('/orders', findingOrderBody(found, 0, 'Leak'));

    expect(order).toMatchObject({
      type: 'equipment',
      location: 'Morning round · Pump',
      description: 'Pump · Leak · Dripping valve',
      photos: [{ id: found.results[0].photoId, ownerType: 'inspectionResult' }],
    });
    expect(await tasksOf(worker)).toMatchObject([{ results: [{ linkedOrderId: order.id }] }]);
  });

  test('an item has one order, whichever of its results is named', async () => {
    const raise = (found) => worker.post('/orders', findingOrderBody(found, 0));
    const first = await recordResult(worker, task, 0, LEAK);
    const second = await recordResult(worker, task, 0, LEAK);
    const [order, twin] = await Promise.all([raise(first), raise(second)]);
    const third = await recordResult(worker, task, 0, { abnormalType: 'damaged' });

    expect(twin.id).toBe(order.id);
    expect(third.results[0].linkedOrderId).toBe(order.id);
    expect((await raise(third)).id).toBe(order.id);
    expect((await worker.get('/orders', { creatorId: worker.id })).items).toHaveLength(1);
  });

  test('a normal result makes no order', async () => {
    const body = findingOrderBody(await recordResult(worker, task, 0), 0);
    expect(await outcomeOf(worker.post('/orders', body))).toBe('wrong_status');
  });
});
