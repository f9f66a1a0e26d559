import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  Modal,
  PixelRatio,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import {
  ConfirmDialog,
  CountBadge,
  Field,
  MenuPanel,
  Overlay,
  Panel,
  Screen,
  showToast,
  ToastHost,
  useBackPress,
} from '../../src/components/ui';
import { fakeBackButton } from '../backButton';
import { renderInApp } from '../renderInApp';

jest.useFakeTimers();

const layOut = (element, height) =>
  act(async () =>
    fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } }),
  );

test('a toast shows above a panel, and outlives it for the rest of its time', () => {
  const page = (visible) => (
    <>
      <Panel visible={visible} title="派单" />
      <ToastHost />
    </>
  );
  renderInApp(page(false));
  screen.rerender(page(true));
  act(() => showToast({ title: '已提交' }));
  expect(within(screen.UNSAFE_getByType(Overlay)).getByText('已提交')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(2000));
  screen.rerender(page(false));
  expect(screen.getByText('已提交')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('已提交')).toBeNull();
});

test('a toast that was tapped away does not come back with a panel', () => {
  renderInApp(<ToastHost />);
  act(() => showToast({ title: '已提交' }));
  fireEvent.press(screen.getByTestId('toast'));
  screen.rerender(<Panel title="派单" />);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('the system’s way back closes the upper of two panels, which on iOS are not modals', () => {
  const closed = [];
  renderInApp(
    <Panel title="驳回" onClose={() => closed.push('lower')}>
      <ConfirmDialog title="放弃？" confirmLabel="放弃" onClose={() => closed.push('upper')} />
    </Panel>,
  );
  const wayBack = Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' });
  fireEvent(screen.getByText('放弃？'), wayBack);
  expect(closed).toEqual(['upper']);
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.select({ android: 2, ios: 0 }));
});

test('a menu closes and acts on a choice', async () => {
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  renderInApp(<MenuPanel title="更多" items={[{ label: '挂起', onPress }]} onClose={onClose} />);
  await act(async () => fireEvent.press(screen.getByText('挂起')));
  expect([onClose.mock.calls, onPress.mock.calls]).toEqual([[[]], [[]]]);
});

test('a panel keeps clear of the notch of a phone on its side', () => {
  renderInApp(
    <SafeAreaInsetsContext value={{ top: 0, right: 48, bottom: 21, left: 59 }}>
      <Panel title="派单" testID="panel" />
    </SafeAreaInsetsContext>,
  );
  const stage = screen.getByTestId('panel').parent.parent;
  expect(stage).toHaveStyle({ paddingRight: 48, paddingLeft: 59 });
});

test('at double text size a count grows in a row, and stays small on an icon', () => {
  const fontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  renderInApp(
    <>
      <CountBadge count={3} inRow />
      <CountBadge count={4} />
    </>,
  );
  fontScale.mockRestore();
  expect(screen.getByText('3')).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText('4')).toHaveStyle({ fontSize: 14 });
});

describe('the keyboard', () => {
  test('is put away when a panel opens', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    renderInApp(<Panel visible={false} title="筛选" />);
    expect(dismiss).not.toHaveBeenCalled();
    screen.rerender(<Panel title="筛选" />);
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('has the footer just above it, with no room left for the home bar', async () => {
    renderInApp(<Screen testID="page" />);
    await layOut(screen.getByTestId('page'), 844);
    const opening = Platform.select({ android: 'keyboardDidShow', ios: 'keyboardWillShow' });
    await act(async () => DeviceEventEmitter.emit(opening, { endCoordinates: { screenY: 544 } }));
    expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 - 34 });
  });

  test('does not cover the field that is being typed in', async () => {
    View.prototype.measureLayout.mockImplementation((_, answer) => answer(20, 500, 350, 96));
    renderInApp(
      <Screen>
        <Field label="处理结果" multiline />
      </Screen>,
    );
    const scroller = screen.UNSAFE_getByType(ScrollView);
    await layOut(scroller, 700);
    fireEvent(screen.getByLabelText('处理结果'), 'focus');
    await layOut(scroller, 400);
    fireEvent(screen.getByLabelText('处理结果'), 'blur');
    await layOut(scroller, 300);
    expect(scroller.instance.scrollTo.mock.calls).toEqual([[{ y: 228 }]]);
  });
});

test('Back is taken only while there is something to end', () => {
  const pressBack = fakeBackButton();
  const Mode = ({ onEnd }) => useBackPress(onEnd);
  const end = jest.fn();

  renderInApp(<Mode onEnd={end} />);
  expect(pressBack()).toBe(true);
  screen.rerender(<Mode onEnd={null} />);
  expect(pressBack()).toBe(false);
  expect(end).toHaveBeenCalledTimes(1);
});
