import { fork } from 'node:child_process';
import { once } from 'node:events';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { saveSignIn } from '../src/offline/savedSignIn';
import { refreshWork } from '../src/stores/refreshStore';
import { queryClient } from '../src/stores/requests';
import { pause } from '../src/utils/pause';

/** Starts the API stand-in and signs this phone in. Returns its records' `ids`, and `stop`. */
export async function signInToSamples() {
  const server = fork(require.resolve('../../test/standin/serve-samples.js'), { execArgv: [] });
  const exit = once(server, 'exit');
  const [office] = await Promise.race([once(server, 'message'), exit]);
  if (!office?.signIn) throw new Error('The stand-in did not start. Has the server been built?');
  await saveSignIn(office.signIn);

  function stop() {
    server.disconnect();
    return exit;
  }
  return { ids: office.ids, stop };
}

const isIdle = () => queryClient.isFetching() + queryClient.isMutating() === 0;

/** Not `waitFor`, which rushes fake time on until the app gives its requests up. */
async function until(isSo) {
  while (!isSo()) await act(() => pause(20));
}

/** Waits for the server's answers, and skips the animations. Needs fake timers that also advance. */
export async function settle() {
  do {
    await until(isIdle);
    await act(() => jest.advanceTimersByTimeAsync(500));
  } while (!isIdle());
}

export async function openWindow() {
  render(<App />);
  await until(() => navigationRef.isReady());
  await act(refreshWork);
  await settle();
}

/** Opens a screen with nothing under it. */
export async function visit(name, params) {
  await act(async () => navigationRef.resetRoot({ routes: [{ name, params }] }));
  await settle();
}

export async function tap(testID) {
  await act(async () => void fireEvent.press(screen.getAllByTestId(testID)[0]));
  await settle();
}

/** The name of the screen in front, after those of the screens around it. */
export function openScreens({ routes, index } = navigationRef.getRootState()) {
  const { name, state } = routes[index];
  return [name, ...(state ? openScreens(state) : [])];
}
