import { savedForm, saveForm } from './savedForms';
import { currentWorkspace } from './sessionStore';

// Each item of a task has a saved form of its own, so that moving to another loses nothing.

export const resultFormKey = (taskId, itemId = '') => `result-${taskId}-${itemId}`;

/** Whether something was entered for an item that has not become its result. */
export const hasUnsavedEntry = (taskId, itemId) =>
  Boolean(savedForm(resultFormKey(taskId, itemId)));

/** The item whose form was open when the app was killed, if any. */
export const interruptedItemId = (task) =>
  task.items.find(({ id }) => savedForm(resultFormKey(task.id, id))?.route)?.id;

/** Keeps the app from going back to a task at each start, once its user has left it. */
export function leaveResultForms(taskId) {
  const forms = currentWorkspace()?.forms.entries() ?? [];
  const open = forms.filter(([key, { route }]) => route && key.startsWith(resultFormKey(taskId)));
  return Promise.allSettled(open.map(([key]) => saveForm(key, { route: undefined })));
}
