import { screen } from '@testing-library/react-native';

import { renderInApp } from '../../../../test/renderInApp';
import { useSession } from '../../../stores/sessionStore';
import ImportScreen from './ImportScreen';

test('a phone, which could not save the passwords, names the address to open at a desk', () => {
  useSession.setState({ serverUrl: 'https://lanetend.example' });
  renderInApp(<ImportScreen navigation={{}} route={{}} />, { locale: 'en' });

  expect(screen.getByText(/Open https:\/\/lanetend\.example in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
