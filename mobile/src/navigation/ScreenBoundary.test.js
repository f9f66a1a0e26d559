import { fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../test/renderInApp';
import { Text } from '../components/ui';
import ScreenBoundary from './ScreenBoundary';

test('a screen that crashes offers a way back and another try', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const navigation = { canGoBack: () => true, goBack: jest.fn() };
  let order = null;
  const Detail = () => <Text>{order.number}</Text>;
  renderInApp(
    <ScreenBoundary navigation={navigation}>
      <Detail />
    </ScreenBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: '返回' }));
  expect(navigation.goBack).toHaveBeenCalled();

  order = { number: 'YQ-1' };
  fireEvent.press(screen.getByRole('button', { name: '重试' }));
  expect(screen.getByText('YQ-1')).toBeOnTheScreen();
});
