import { MINUTE, SECOND } from '@lanetend/rules';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { fetchMe } from '../lib/accountsClient';
import { saveUser } from '../offline/savedSignIn';
import { coalesce } from '../utils/coalesce';
import { isOnline, onChanceOfContact } from './connectionStore';
import { adoptPreferences, sendPreferences } from './preferencesStore';
import { currentWorkspace, useSession } from './sessionStore';

const RETRY_EVERY = 10 * SECOND;

/** Orders arrive by push. This is for what does not, such as a new day's inspections. */
const REFRESH_EVERY = 3 * MINUTE;

/** `failure` is why the last refresh did not finish, or null. */
export const useRefresh = create(() => ({ failure: null }));

async function refreshAccount(workspace) {
  const { caller } = workspace;
  await sendPreferences(caller);
  const user = await fetchMe({ caller });
  if (workspace !== currentWorkspace()) return;
  if (JSON.stringify(user) === JSON.stringify(workspace.user)) return;
  workspace.user = user;
  useSession.setState({ user });
  await Promise.all([adoptPreferences(user), saveUser(user)]);
}

/** Photos that fail to come now are asked for again after the next change. */
const fetchOwnPhotos = (workspace) => Promise.allSettled([workspace.photoKeeper.fetchOwn()]);

/** Compares the account and all that the phone holds with the server. It never rejects. */
export const refreshWork = coalesce(async () => {
  const workspace = currentWorkspace();
  if (!workspace) return;
  let failure = null;
  try {
    const account = refreshAccount(workspace);
    if (workspace.user.mustChangePassword) await account;
    await Promise.all([
      account,
      workspace.user.mustChangePassword || workspace.refresher.refresh(),
    ]);
    fetchOwnPhotos(workspace);
  } catch (reason) {
    failure = reason;
  }
  if (workspace === currentWorkspace()) useRefresh.setState({ failure });
});

/** Catches up with one property, on the push stream's `changed` event. It never rejects. */
export async function hearChange(change) {
  const workspace = currentWorkspace();
  await workspace?.refresher.hear(change).then(() => fetchOwnPhotos(workspace), refreshWork);
}

/** A session service: refreshes now, at each chance of contact, and from time to time. */
export function keepFresh() {
  useRefresh.setState({ failure: null });
  const inFront = () => AppState.currentState !== 'background';
  const isBehind = () => useRefresh.getState().failure || !isOnline();
  const timers = [
    setInterval(() => inFront() && refreshWork(), REFRESH_EVERY),
    setInterval(() => inFront() && isBehind() && refreshWork(), RETRY_EVERY),
  ];
  const stopListening = onChanceOfContact(refreshWork);
  refreshWork();
  return () => {
    timers.forEach(clearInterval);
    stopListening();
  };
}
