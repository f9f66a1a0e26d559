import { shotsLeftBehind } from '../offline/device/camera';
import { newId } from '../utils/ids';
import { keepShot, withPhoto } from './photoActions';
import { currentWorkspace } from './sessionStore';

// Beside its `id` and `values`, a saved form has `route`, the screen on which it is open if it is,
// and `awaitsPhoto`, the `{ field, route }` for which the camera or the gallery is open.

export const savedForm = (key) => currentWorkspace().forms.get(key);

export const hasSavedForms = () => currentWorkspace().forms.entries().length > 0;

/** Merges `changes` into a saved form. New values are a new write, and get a new id. */
export async function saveForm(key, changes, workspace = currentWorkspace()) {
  const form = { ...workspace?.forms.get(key), ...changes };
  if (changes.values) form.id = newId();
  if (form.id) await workspace?.forms.set(key, form);
}

export const forgetForm = async (key) => currentWorkspace()?.forms.remove(key);

/** The screen, `{ name, params }`, of a form that was open when the app was killed. */
export const interruptedRoute = () =>
  currentWorkspace()
    .forms.entries()
    .map(([, form]) => form.route)
    .find(Boolean);

/** Notes that a screen, `{ name, params }`, has been left, so that no start goes back to it. */
export function leaveFormsOn(screen) {
  const forms = currentWorkspace()?.forms.entries() ?? [];
  const open = forms.filter(([, { route }]) => JSON.stringify(route) === JSON.stringify(screen));
  return Promise.allSettled(open.map(([key]) => saveForm(key, { route: undefined })));
}

/**
 * Gives a form the shots for which it was waiting when the system closed the app. It counts as open
 * again, because a window that is closed leaves its screens as their user would.
 */
export async function recoverShots(workspace) {
  const [key, form] = workspace.forms.entries().find(([, { awaitsPhoto }]) => awaitsPhoto) ?? [];
  if (!form) return;
  const { field, route } = form.awaitsPhoto;
  const values = { ...form.values };
  for (const shot of await shotsLeftBehind()) {
    // One that cannot be read does not hold back the others.
    const id = await keepShot(shot, workspace).catch(() => null);
    if (id) values[field] = withPhoto(values[field], id);
  }
  await saveForm(key, { values, route, awaitsPhoto: undefined }, workspace);
}
