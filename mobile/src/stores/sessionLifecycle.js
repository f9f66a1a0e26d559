import { device } from '../offline/device';
import { forgetSignIn } from '../offline/savedSignIn';
import { Workspace } from '../offline/Workspace';
import { dropUnsentPreferences } from './preferencesStore';
import { recallChoices } from './rememberedStore';
import { queryClient } from './requests';
import { recoverShots } from './savedForms';
import { SESSION_SERVICES } from './sessionServices';
import { useSession } from './sessionStore';
import { showWork, showWorkSoon } from './workStore';

let stoppers = [];

/** Opens what the phone holds for `{ serverUrl, token, user }`. It makes no request to do so. */
export async function enterSession(signIn) {
  const workspace = new Workspace({ ...signIn, device, onChange: showWorkSoon });
  await Promise.all([workspace.load(), recallChoices(workspace.choices)]);
  await Promise.allSettled([recoverShots(workspace)]);

  const { serverUrl, user } = signIn;
  showWork(workspace);
  useSession.setState({ phase: 'signedIn', serverUrl, user, workspace, signInEnded: false });
  stoppers = SESSION_SERVICES.map((start) => start(workspace));
}

export const stopServices = () =>
  Promise.allSettled(stoppers.splice(0).map(async (stop) => stop()));

/** Returns to sign-in, leaving nothing of the user in memory. */
export async function leaveSession({ signInEnded }) {
  await Promise.allSettled([forgetSignIn(), dropUnsentPreferences()]);
  useSession.setState({ phase: 'signedOut', user: null, workspace: null, signInEnded });
  showWork(null);
  queryClient.clear();
  await recallChoices(null);
}
