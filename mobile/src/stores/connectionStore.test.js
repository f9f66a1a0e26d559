import { addNetworkStateListener } from 'expo-network';

import { isOnline, noteContact, onChanceOfContact, watchNetwork } from './connectionStore';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test('the network’s return is noticed, even if a reply was read just after it went', async () => {
  await watchNetwork();
  const [report] = addNetworkStateListener.mock.lastCall;
  const retry = jest.fn();
  onChanceOfContact(retry);

  report({ isConnected: false });
  expect(isOnline()).toBe(false);
  noteContact(true);
  expect(isOnline()).toBe(true);
  expect(retry).not.toHaveBeenCalled();

  report({ isConnected: true });
  expect(retry).toHaveBeenCalledTimes(1);
});
