import { startApp } from './accountActions';
import { recoverShots } from './savedForms';
import { currentWorkspace } from './sessionStore';

let hasStarted = false;

/**
 * Runs whenever the app gets a window. Android makes a new one, and keeps all that is running, when
 * the text size changes or when it has closed the old one behind the camera.
 */
export async function openApp() {
  if (!hasStarted) {
    hasStarted = true;
    await startApp();
  } else if (currentWorkspace()) {
    await Promise.allSettled([recoverShots(currentWorkspace())]);
  }
}
