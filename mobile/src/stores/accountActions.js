import { SECOND } from '@lanetend/rules';

import { checkHealth, postPassword, postSetup, postSignIn } from '../lib/accountsClient';
import { originOf } from '../lib/serverAddress';
import { isUnsent } from '../offline/outboxItem';
import {
  appShelf,
  forgetSignIn,
  oweSignOut,
  saveSignIn,
  settleSignOuts,
} from '../offline/savedSignIn';
import { LocalFailure } from '../utils/LocalFailure';
import { pause } from '../utils/pause';
import { adoptPreferences, notePreference } from './preferencesStore';
import { refreshWork } from './refreshStore';
import { ask } from './requests';
import { enterSession, leaveSession, stopServices } from './sessionLifecycle';
import { currentWorkspace, useSession } from './sessionStore';

/** How long a sign-out waits for the server before it leaves the rest for later. */
const SIGN_OUT_WAIT = 3 * SECOND;

/** Checks that a typed address is one of our servers, and remembers it. */
export async function chooseServer(typedAddress) {
  const serverUrl = originOf(typedAddress);
  if (!serverUrl) throw new LocalFailure('bad_address');
  try {
    await checkHealth({ caller: { serverUrl } });
  } catch (cause) {
    // A phone's refusal of plain HTTP looks like any other lost connection.
    const mayBeRefused = cause.kind === 'unreachable' && serverUrl.startsWith('http:');
    throw mayBeRefused ? new LocalFailure('plain_http', { cause }) : cause;
  }
  await appShelf.set('serverUrl', serverUrl);
  useSession.setState({ serverUrl });
}

const enterBy = (clientFunction) => async (values) => {
  const { serverUrl } = useSession.getState();
  const { accessToken: token, user } = await clientFunction({ caller: { serverUrl }, ...values });
  await saveSignIn({ serverUrl, token, user });
  await adoptPreferences(user);
  await enterSession({ serverUrl, token, user });
  settleSignOuts();
};

export const signIn = enterBy(postSignIn);

export const completeSetup = enterBy(postSetup);

export async function changePassword(values) {
  await ask(postPassword, values);
  await refreshWork();
}

/** Takes effect at once, and reaches the account at the next contact. */
export async function choosePreference(choice) {
  await notePreference(choice);
  refreshWork();
}

export async function signOut({ discardDrafts = false } = {}) {
  const workspace = currentWorkspace();
  const { caller, outbox } = workspace;
  const holdsWork = outbox.all().some(isUnsent) || outbox.unreadable.length > 0;
  if (holdsWork && !discardDrafts) throw new LocalFailure('drafts_waiting');

  const patience = pause(SIGN_OUT_WAIT);
  await Promise.race([stopServices(), patience]);
  await workspace.close();
  await Promise.allSettled([oweSignOut(caller), forgetSignIn()]);
  await Promise.race([settleSignOuts(), patience]);
  await workspace.erase().finally(() => leaveSession({ signInEnded: false }));
}
