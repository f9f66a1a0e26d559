import { savedForm } from './savedForms';

// Each item of a task has a saved form of its own, so that moving to another loses nothing.

export const resultFormKey = (taskId, itemId) => `result-${taskId}-${itemId}`;

/** Whether something was entered for an item that has not become its result. */
export const hasUnsavedEntry = (taskId, itemId) =>
  Boolean(savedForm(resultFormKey(taskId, itemId)));

/** The item whose form was open when the app was killed, if any. */
export const interruptedItemId = (task) =>
  task.items.find(({ id }) => savedForm(resultFormKey(task.id, id))?.route)?.id;
