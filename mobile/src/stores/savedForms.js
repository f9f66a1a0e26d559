import { shotsLeftBehind } from '../offline/device/camera';
import { newId } from '../utils/ids';
import { keepShot, withPhoto } from './photoActions';
import { currentWorkspace } from './sessionStore';

// Beside its `id` and `values`, a saved form has `route`, the screen on which it is open if it is,
// and `awaitsPhoto`, the field for which the camera or the gallery is open.

export const savedForm = (key) => currentWorkspace().forms.get(key);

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

/** Gives a form the shots for which it was waiting when the system killed the app. */
export async function recoverShots(workspace) {
  const [key, form] = workspace.forms.entries().find(([, { awaitsPhoto }]) => awaitsPhoto) ?? [];
  if (!form) return;
  const values = { ...form.values };
  for (const shot of await shotsLeftBehind()) {
    const id = await keepShot(shot, workspace);
    values[form.awaitsPhoto] = withPhoto(values[form.awaitsPhoto], id);
  }
  await saveForm(key, { values, awaitsPhoto: undefined }, workspace);
}
