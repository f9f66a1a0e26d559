import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { InstantField } from '../../src/components/ui';
import { readServerClock, setSiteClock } from '../../src/utils/siteClock';
import { renderInApp } from '../renderInApp';

const serverTime = '2027-01-07T06:05:00.000Z';

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const openPicker = () => tap('处理时限: 1月7日 14:05');

/** How the user picks a date or, given none, backs out at the last step. */
const pick = Platform.select({
  async android(date) {
    const { RNCDatePicker, RNCTimePicker } = NativeModules;
    RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: 1 });
    RNCTimePicker.open.mockResolvedValueOnce(
      date ? { action: 'timeSetAction', timestamp: date.getTime() } : { action: 'dismissedAction' },
    );
    await openPicker();
    expect(RNCTimePicker.open.mock.lastCall).toMatchObject([{ value: 1, is24Hour: true }]);
  },
  async ios(date) {
    await openPicker();
    if (date) fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await tap(date ? '确定' : '关闭');
  },
});

test.each([
  ['is read on the site’s clock', new Date(2027, 0, 8, 0, 30), [['2027-01-07T16:30:00.000Z']]],
  ['changes nothing when it is closed', null, []],
])('the system’s time picker %s', async (_, date, changes) => {
  const onChange = jest.fn();
  setSiteClock(readServerClock({ serverTime, utcOffsetMinutes: 480 }));
  renderInApp(<InstantField label="处理时限" value={serverTime} onChange={onChange} />);
  await pick(date);
  expect(onChange.mock.calls).toEqual(changes);
});
