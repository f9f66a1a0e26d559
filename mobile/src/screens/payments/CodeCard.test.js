import { screen } from '@testing-library/react-native';
import { Path, Rect } from 'react-native-svg';

import { renderInApp } from '../../../test/renderInApp';
import CodeCard from './CodeCard';

test('a phone in dark mode draws the code dark on white, with a name and the time left', () => {
  const card = (
    <CodeCard amountCents={123_450} content="https://bank.example/物业" secondsLeft={65} />
  );
  renderInApp(card, { locale: 'en', appearance: 'dark' });

  const code = screen.getByRole('img', { name: 'QR code for ¥1,234.50' });
  expect(code.findByType(Rect).props.fill).toBe('#FFFFFF');
  expect(code.findByType(Path).props.stroke).toBe('#141821');
  expect(screen.getByRole('timer')).toHaveTextContent('Expires in 1:05');
});
