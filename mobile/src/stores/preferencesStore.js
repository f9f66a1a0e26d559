import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { patchMe } from '../lib/accountsClient';
import { appShelf } from '../offline/savedSignIn';

export const usePreferences = create(() => ({
  locale: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
  theme: 'system',
  /** The choices made on this phone that the server has yet to hear of, if any. */
  unsent: null,
}));

async function keep(changes) {
  usePreferences.setState(changes);
  // A full phone still shows the choice until the app is closed.
  await Promise.allSettled([appShelf.set('preferences', usePreferences.getState())]);
}

export async function loadPreferences() {
  usePreferences.setState({ ...(await appShelf.get('preferences')) });
}

export const notePreference = (choice) =>
  keep({ ...choice, unsent: { ...usePreferences.getState().unsent, ...choice } });

/** Takes an account's preferences, except where this phone has a later choice. */
export const adoptPreferences = ({ locale, theme }) =>
  keep({ locale, theme, ...usePreferences.getState().unsent });

export async function sendPreferences(caller) {
  const { unsent } = usePreferences.getState();
  if (!unsent) return;
  await patchMe({ caller, ...unsent });
  if (usePreferences.getState().unsent === unsent) await keep({ unsent: null });
}

/** One user's choices must not be sent to the next one's account. */
export const dropUnsentPreferences = () => keep({ unsent: null });
