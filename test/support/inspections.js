import { randomUUID } from 'node:crypto';

import { orderFromFinding } from '@lanetend/rules';

import { uploadPhoto } from './photos.js';

const ITEM_NAMES = ['Pump room', 'Fire door', 'Lift lobby', 'Roof tank', 'Car park'];

/** A daily route of five items in the assignee's first property. An item may be just its name. */
export const routeBody = (assignee, { items = ITEM_NAMES, ...fields } = {}) => ({
  propertyId: assignee.propertyIds[0],
  name: 'Morning round',
  frequency: 'daily',
  assigneeId: assignee.id,
  items: items.map((item) => (typeof item === 'string' ? { name: item } : item)),
  ...fields,
});

export const addRoute = (admin, assignee, fields) =>
  admin.post('/admin/routes', routeBody(assignee, fields));

/** A person's listed tasks, latest first: all, or those of one route. */
export async function tasksOf(person, route) {
  const { items } = await person.get('/inspection/tasks');
  return items.filter(({ routeId }) => !route || routeId === route.id);
}

/** Today's task of a new route. */
export async function addTask(admin, assignee, fields) {
  const [task] = await tasksOf(assignee, await addRoute(admin, assignee, fields));
  return task;
}

/**
 * A result for the item at `index`: abnormal if `fields` has an `abnormalType`, and with a newly
 * uploaded photo unless it has a `photoId`.
 */
export const resultBody = async (person, task, index, fields = {}) => ({
  id: randomUUID(),
  taskId: task.id,
  itemId: task.items[index].id,
  outcome: fields.abnormalType ? 'abnormal' : 'normal',
  photoId: fields.photoId ?? (await uploadPhoto(person, task.propertyId)).id,
  ...fields,
});

/** Returns the task as it then is. */
export const recordResult = async (person, task, index, fields) =>
  person.post('/inspection/results', await resultBody(person, task, index, fields));

export const finishTask = (person, task, fields) =>
  person.post(`/inspection/tasks/${task.id}/finish`, fields);

/** Records every item and finishes. `fieldsByIndex` is such as `{ 2: { abnormalType: 'leak' } }`. */
export async function runTask(person, task, fieldsByIndex = {}, { at } = {}) {
  for (const index of task.items.keys()) {
    await recordResult(person, task, index, { at, ...fieldsByIndex[index] });
  }
  return finishTask(person, task, { at });
}

/** The order into which the app turns the result of the item at `index`. */
export function findingOrderBody(task, index, abnormalLabel) {
  const item = task.items[index];
  const result = task.results.find(({ itemId }) => itemId === item.id);
  return { id: randomUUID(), ...orderFromFinding({ task, item, result, abnormalLabel }) };
}
