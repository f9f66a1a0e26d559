import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderInApp } from '../../../test/renderInApp';
import { readServerClock, setSiteClock } from '../../utils/siteClock';
import { Button, DOUBLE_TAP_MS, InstantField, QueryState, SearchField, Text, ToastHost } from '.';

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

describe('a time is picked on the site’s clock', () => {
  const serverTime = '2027-01-07T06:05:00.000Z';
  const picked = new Date(2027, 0, 8, 0, 30);

  async function openPicker() {
    const onChange = jest.fn();
    setSiteClock(readServerClock({ serverTime, utcOffsetMinutes: 480 }));
    renderInApp(<InstantField label="处理时限" value={serverTime} onChange={onChange} />);
    await tap('处理时限: 1月7日 14:05');
    return onChange;
  }

  test('from the wheel on iOS', async () => {
    const onChange = await openPicker();
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, picked));
    await tap('确定');
    expect(onChange.mock.calls).toEqual([['2027-01-07T16:30:00.000Z']]);
  });

  test('from a day dialog and then a time dialog on Android', async () => {
    const system = jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    const onChange = await openPicker();
    system.restore();

    expect(open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
    expect(onChange.mock.calls).toEqual([['2027-01-07T16:30:00.000Z']]);
  });
});

test.each([
  [{ error: { kind: 'unreachable' } }, '暂时连不上服务器'],
  [{ error: { kind: 'refused', message: '记录不存在' } }, '记录不存在'],
  [{ data: '水泵', error: { kind: 'unreachable' } }, '水泵'],
])('the query %j shows %s', (query, text) => {
  renderInApp(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
