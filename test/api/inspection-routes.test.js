import { DAY, shiftDay } from '@lanetend/rules';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import {
  addEquipment,
  addRoute,
  addTask,
  outcomeOf,
  recordResult,
  runTask,
  tasksOf,
} from '../support/index.js';
import { officeForThisFile } from './test-office.js';

const { server, office } = await officeForThisFile();
const { admin, property } = office;

const MONDAY = '2024-02-26';
const day = (offset) => shiftDay(MONDAY, offset);
const startTheWeek = () => server.clock.moveTo(`${MONDAY}T09:00+08:00`);
const change = (route, patch) => admin.patch(`/admin/routes/${route.id}`, patch);

let worker;
const dueDates = async (route) =>
  (await tasksOf(worker, route)).map(({ dueDate }) => dueDate).reverse();

beforeEach(async () => {
  startTheWeek();
  worker = await office.addPerson('field');
});

test('a route has today’s task at once, for its assignee alone', async () => {
  const pump = await addEquipment(admin, property.id, { location: 'Basement 2' });
  const route = await addRoute(admin, worker, {
    items: [{ name: 'Pump', equipmentId: pump.id }, 'Gate'],
  });

  expect(await tasksOf(worker)).toMatchObject([
    {
      routeId: route.id,
      routeName: route.name,
      propertyId: property.id,
      dueDate: MONDAY,
      status: 'due',
      finishedAt: null,
      results: [],
      items: [
        {
          id: route.itemIds[0],
          name: 'Pump',
          equipmentId: pump.id,
          equipmentLocation: 'Basement 2',
        },
        { id: route.itemIds[1], name: 'Gate', equipmentId: null, equipmentLocation: null },
      ],
    },
  ]);
  expect(await tasksOf(admin)).toEqual([]);
  expect((await admin.get('/admin/routes')).items).toContainEqual(route);
});

test('field failure 12: today and overdue follow the site’s day, also at 00:30', async () => {
  await addRoute(admin, worker);
  server.clock.moveTo(`${MONDAY}T23:30+08:00`);
  expect(await tasksOf(worker)).toMatchObject([{ dueDate: MONDAY, status: 'due' }]);

  server.clock.moveTo(`${day(1)}T00:30+08:00`);
  expect(await tasksOf(worker)).toMatchObject([
    { dueDate: day(1), status: 'due' },
    { dueDate: MONDAY, status: 'overdue' },
  ]);
});

test('missed days are caught up once, however many jobs and readers do it together', async () => {
  const route = await addRoute(admin, worker);
  server.clock.advance(5 * DAY);
  const job = () => server.runJobs('make inspection tasks');
  await Promise.all([job(), job(), tasksOf(worker), tasksOf(worker)]);
  expect(await dueDates(route)).toEqual([0, 1, 2, 3, 4, 5].map(day));

  server.clock.advance(DAY);
  await job();
  expect((await admin.get('/admin/routes')).items).toContainEqual({
    ...route,
    nextDueDate: day(7),
  });
});

test.each([1, 2, 6, 7])('a weekly route is due on weekday %i of each week', async (weekday) => {
  const route = await addRoute(admin, worker, { frequency: 'weekly', weekday });
  expect(await dueDates(route)).toEqual(weekday === 1 ? [MONDAY] : []);
  server.clock.advance(13 * DAY);
  expect(await dueDates(route)).toEqual([day(weekday - 1), day(weekday + 6)]);
});

test('a day has one task exactly if the route called for one at some time on that day', async () => {
  const edit = fc.record({
    daysLater: fc.nat(8),
    active: fc.boolean(),
    frequency: fc.constantFrom('daily', 'weekly'),
    weekday: fc.integer({ min: 1, max: 7 }),
  });
  const holds = fc.asyncProperty(fc.array(edit, { minLength: 2, maxLength: 3 }), async (edits) => {
    startTheWeek();
    let route = await addRoute(admin, worker);
    let offset = 0;
    const expected = new Set([MONDAY]);
    function noteDay() {
      const isDue = route.frequency === 'daily' || route.weekday === (offset % 7) + 1;
      if (route.active && isDue) expected.add(day(offset));
    }

    for (const { daysLater, ...patch } of edits) {
      for (let passed = 0; passed < daysLater; passed += 1) {
        offset += 1;
        noteDay();
      }
      server.clock.advance(daysLater * DAY);
      route = await change(route, patch);
      noteDay();
    }
    expect(await dueDates(route)).toEqual([...expected]);
  });
  await fc.assert(holds, { seed: 6, numRuns: 25 });
});

test('editing a route leaves its tasks and their results as they were', async () => {
  const route = await addRoute(admin, worker);
  const started = await recordResult(worker, (await tasksOf(worker))[0], 0, { note: 'Dry' });
  server.clock.advance(DAY);
  await change(route, { name: 'Night round', items: [{ name: 'North gate' }] });
  server.clock.advance(DAY);

  const [after, sameDay, before] = await tasksOf(worker);
  expect(before).toEqual({ ...started, status: 'overdue' });
  expect(sameDay).toMatchObject({ routeName: route.name, items: started.items });
  expect(after).toMatchObject({ routeName: 'Night round', items: [{ name: 'North gate' }] });
  expect(await runTask(worker, sameDay)).toMatchObject({ status: 'done' });
});

test('a new assignee takes over the unfinished tasks, with their results', async () => {
  const started = await recordResult(worker, await addTask(admin, worker), 0);
  server.clock.advance(DAY);
  const done = await runTask(worker, (await tasksOf(worker))[0]);
  const relief = await office.addPerson('field');
  await change({ id: started.routeId }, { assigneeId: relief.id });

  expect(await tasksOf(worker)).toEqual([done]);
  expect(await tasksOf(relief)).toMatchObject([{ id: started.id, results: started.results }]);
  expect(await outcomeOf(recordResult(worker, started, 1))).toBe('forbidden');

  const [{ photoId }] = started.results;
  const corrected = await recordResult(relief, started, 0, { photoId, abnormalType: 'dirty' });
  expect(corrected.results).toMatchObject([{ photoId, actorId: relief.id }]);
});

test('a route whose assignee has left says so, and keeps its tasks for the next one', async () => {
  const route = await addRoute(admin, worker);
  await admin.patch(`/admin/users/${worker.id}`, { active: false });
  server.clock.advance(2 * DAY);

  expect(await change(route, { active: false })).toMatchObject({ needsAssignee: true });
  expect(await outcomeOf(change(route, { active: true }))).toBe('bad_assignee');

  worker = await office.addPerson('field');
  expect(await change(route, { active: true, assigneeId: worker.id })).toMatchObject({
    needsAssignee: false,
    assigneeName: worker.name,
  });
  expect(await dueDates(route)).toEqual([0, 1, 2].map(day));
});

test('a bad route or a bad change is refused with its cause, and stores nothing', async () => {
  const other = await office.addProperty();
  const lift = await addEquipment(admin, other.id);
  const steward = await office.addPerson('steward');
  const route = await addRoute(admin, worker);
  const cases = [
    [{ items: [] }, 'invalid', ['items']],
    [{ name: ' ' }, 'invalid', ['name']],
    [{ frequency: 'weekly' }, 'invalid', ['weekday']],
    [{ frequency: 'weekly', weekday: 0 }, 'invalid', ['weekday']],
    [{ assigneeId: steward.id }, 'bad_assignee', []],
    [
      { items: [{ name: 'Gate' }, { name: 'Lift', equipmentId: lift.id }] },
      'not_found',
      ['items.1.equipmentId'],
    ],
  ];

  for (const [fields, code, names] of cases) {
    for (const send of [() => addRoute(admin, worker, fields), () => change(route, fields)]) {
      const { body } = await send().catch((refusal) => refusal);
      expect([body.code, Object.keys(body.fields ?? {})]).toEqual([code, names]);
    }
  }
  expect(await outcomeOf(change(route, { propertyId: other.id }))).toBe('invalid');
  expect(await change(route, {})).toEqual(route);
  expect(await tasksOf(worker)).toHaveLength(1);
});
