import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useConnection = create(() => ({
  /** The phone says that it has a network. */
  hasNetwork: true,
  /** Our server answered the last request, and the network has not gone since. */
  serverAnswers: true,
}));

/** An answer proves a network, whatever the phone says. */
const selectOnline = ({ serverAnswers }) => serverAnswers;

export const useOnline = () => useConnection(selectOnline);

export const isOnline = () => selectOnline(useConnection.getState());

export const noteContact = (serverAnswers) => useConnection.setState({ serverAnswers });

function noteNetwork({ isConnected }) {
  if (isConnected === false) useConnection.setState({ hasNetwork: false, serverAnswers: false });
  else useConnection.setState({ hasNetwork: true });
}

export async function watchNetwork() {
  addNetworkStateListener(noteNetwork);
  noteNetwork(await getNetworkStateAsync());
}

const onRise = (select, handler) =>
  useConnection.subscribe((now, before) => select(now) && !select(before) && handler());

/** Calls `handler` when the server answers again. Returns the way to stop. */
export const onReconnection = (handler) => onRise(selectOnline, handler);

/** Calls `handler` when a request is worth trying: a network is back, or the app is in front. */
export function onChanceOfContact(handler) {
  const stopNetwork = onRise(({ hasNetwork }) => hasNetwork, handler);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') handler();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
