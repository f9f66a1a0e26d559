import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '../../../test/renderInApp';
import { Button, DOUBLE_TAP_MS, QueryState, SearchField, Text, ToastHost } from '.';

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const rest = () => act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));

describe('a button with an async action', () => {
  test('ignores taps until the action has settled', async () => {
    let finish;
    const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
    renderInApp(<Button label="接单" onPress={onPress} />);

    await tap('接单');
    rest();
    await tap('接单');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button')).toBeBusy();

    await act(async () => finish());
    rest();
    await tap('接单');
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('keeps a double tap from the button that takes its place', async () => {
    const start = jest.fn();
    renderInApp(<Button key="accept" label="接单" onPress={async () => {}} />);
    await tap('接单');
    screen.rerender(<Button key="start" label="到场处理" onPress={start} />);

    await tap('到场处理');
    expect(start).not.toHaveBeenCalled();
    rest();
    await tap('到场处理');
    expect(start).toHaveBeenCalledTimes(1);
  });

  test('shows what the action throws', async () => {
    renderInApp(
      <>
        <Button label="收款" onPress={() => Promise.reject({ kind: 'unreachable' })} />
        <ToastHost />
      </>,
    );
    await tap('收款');
    expect(screen.getByTestId('toast')).toHaveTextContent(/连不上服务器/);
  });
});

test('a search leaves out the pinyin that an iOS keyboard is still composing', () => {
  const onChange = jest.fn();
  renderInApp(<SearchField label="搜索" value="" onChange={onChange} />);
  for (const text of ['yun\u2006q', 'yun\u2006qi', '云栖']) {
    fireEvent(screen.getByLabelText('搜索'), 'change', { nativeEvent: { text } });
  }
  expect(onChange.mock.calls).toEqual([['云栖']]);
});

test.each([
  [{ error: { kind: 'unreachable' } }, '暂时连不上服务器'],
  [{ error: { kind: 'refused', message: '记录不存在' } }, '记录不存在'],
  [{ data: '水泵', error: { kind: 'unreachable' } }, '水泵'],
])('the query %j shows %s', (query, text) => {
  renderInApp(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
