import { create } from 'zustand';

import { builtInServerUrl } from '../lib/builtInServer';

export const useSession = create(() => ({
  /** `starting`, `signedOut` or `signedIn` */
  phase: 'starting',
  user: null,
  workspace: null,
  serverUrl: builtInServerUrl,
  asksForServer: !builtInServerUrl,
  /** The server ended the sign-in, not the user. */
  signInEnded: false,
}));

export const useUser = () => useSession((session) => session.user);

/** For the stores alone; screens and components reach the phone's data through them. */
export const currentWorkspace = () => useSession.getState().workspace;
