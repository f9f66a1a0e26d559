import { MINUTE } from '@lanetend/rules';

import { connectHttp } from '../lib/http';
import { appShelf, readSignIn, settleSignOuts } from '../offline/savedSignIn';
import { noteContact, onChanceOfContact, watchNetwork } from './connectionStore';
import { loadPreferences, usePreferences } from './preferencesStore';
import { recoverShots } from './savedForms';
import { enterSession, leaveSession, stopServices } from './sessionLifecycle';
import { currentWorkspace, useSession } from './sessionStore';

/** The user's drafts stay on the phone for when they sign in again. */
async function loseSignIn(caller) {
  const workspace = currentWorkspace();
  if (workspace?.caller !== caller || caller.signal.aborted) return;
  await Promise.all([workspace.close(), stopServices()]);
  await leaveSession({ signInEnded: true });
}

async function startApp() {
  connectHttp({
    locale: () => usePreferences.getState().locale,
    onContact: noteContact,
    onUnauthenticated: loseSignIn,
  });
  onChanceOfContact(settleSignOuts);
  setInterval(settleSignOuts, MINUTE);

  try {
    const [signIn] = await Promise.all([readSignIn(), loadPreferences(), watchNetwork()]);
    const serverUrl = useSession.getState().serverUrl ?? (await appShelf.get('serverUrl'));
    useSession.setState({ serverUrl });
    if (signIn) await enterSession(signIn);
  } finally {
    if (!currentWorkspace()) useSession.setState({ phase: 'signedOut' });
  }
  settleSignOuts();
}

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
