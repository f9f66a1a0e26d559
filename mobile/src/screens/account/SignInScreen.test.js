import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderInApp } from '../../../test/renderInApp';
import { checkHealth } from '../../lib/accountsClient';
import { useSession } from '../../stores/sessionStore';
import SignInScreen from './SignInScreen';

jest.mock('../../lib/accountsClient');

const PATIENCE = { timeout: 20_000 };

async function connect() {
  const button = () => screen.getByRole('button', { name: '连接' });
  await waitFor(() => expect(button()).toBeEnabled(), PATIENCE);
  fireEvent.press(button());
}

test('a phone with no server asks for the address, and checks it before it offers sign-in', async () => {
  useSession.setState({ phase: 'signedOut', asksForServer: true, serverUrl: null });
  checkHealth.mockRejectedValueOnce({ kind: 'unreachable' });
  renderInApp(<SignInScreen />);

  fireEvent.changeText(screen.getByLabelText('服务器地址'), 'office.example.com');
  await connect();
  await screen.findByText(/连不上服务器/, {}, PATIENCE);
  expect(screen.queryByTestId('sign-in-account')).toBeNull();

  await connect();
  await screen.findByTestId('sign-in-account', {}, PATIENCE);
  expect(screen.getByText('https://office.example.com')).toBeOnTheScreen();
});

test('a plain HTTP address that cannot be reached is put down to the lack of HTTPS', async () => {
  useSession.setState({ phase: 'signedOut', asksForServer: true, serverUrl: null });
  checkHealth.mockRejectedValueOnce({ kind: 'unreachable' });
  renderInApp(<SignInScreen />);

  fireEvent.changeText(screen.getByLabelText('服务器地址'), 'http://office.example.com:3000');
  await connect();
  expect(await screen.findByText(/只允许 HTTPS/, {}, PATIENCE)).toBeOnTheScreen();
});
