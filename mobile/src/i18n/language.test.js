import { DAY, HOUR, MINUTE, Refusal } from '@lanetend/rules';

import { readServerClock, setSiteClock } from '../utils/siteClock';
import { fromWallTime, toWallTime } from '../utils/wallTime';
import { getI18n, setLocale } from './language';

const NOW = '2027-01-07T06:05:00.000Z';

function language(locale) {
  setLocale(locale);
  return getI18n();
}

beforeEach(() => setSiteClock(readServerClock({ serverTime: NOW, utcOffsetMinutes: 480 })));

test.each(['$&', '$1 $$', '%{label}', '{{label}}', '_#$#_'])('a user’s %s stays text', (label) => {
  expect(language('en').t('common.clearField', { label })).toBe(`Clear ${label}`);
});

test('one value is never filled into another', () => {
  expect(language('en').t('common.time.day', { date: '%{month}', month: 'Jan' })).toBe(
    '%{month}\u00a0Jan',
  );
});

test.each([
  [NOW, '1月7日 14:05', '7\u00a0Jan 14:05'],
  ['2026-12-31T16:30:00.000Z', '1月1日 00:30', '1\u00a0Jan 00:30'],
  ['2026-12-31T15:59:59.999Z', '2026年12月31日 23:59', '31\u00a0Dec 2026 23:59'],
])('%s is shown on the site’s clock', (instant, chinese, english) => {
  expect(language('zh').formatInstant(instant)).toBe(chinese);
  expect(language('en').formatInstant(instant)).toBe(english);
});

test.each([-570, 0, 345, 480])(
  'a time picked at UTC offset %i comes back unchanged',
  (utcOffsetMinutes) => {
    setSiteClock(readServerClock({ serverTime: NOW, utcOffsetMinutes }));
    expect(fromWallTime(toWallTime(NOW))).toBe(NOW);
  },
);

test.each([
  [MINUTE - 1, '剩余不到1分钟'],
  [HOUR - 1, '剩余59分钟'],
  [2 * HOUR, '剩余2小时'],
  [2 * HOUR + 5 * MINUTE, '剩余2小时5分'],
  [DAY + 59 * MINUTE, '剩余1天'],
  [-3 * DAY - 4 * HOUR, '已超时3天4小时'],
])('a deadline %i ms away reads %s', (left, text) => {
  expect(language('zh').formatTimeLeft(NOW, Date.parse(NOW) - left)).toBe(text);
});

test.each([
  [Refusal.ofField('name', 'required'), /missing/, { name: 'This is required.' }],
  [{ kind: 'refused', message: 'No.', fields: { code: 'Taken.' } }, /^No\.$/, { code: 'Taken.' }],
  [{ kind: 'unreachable' }, /cannot be reached/, {}],
  [{ kind: 'foreign', status: 200 }, /Wi-Fi/, {}],
  [new TypeError('x is not a function'), /^That did not work/, {}],
  [undefined, /^That did not work/, {}],
])('failure %# is worded for staff', (failure, message, fields) => {
  expect(language('en').describeFailure(failure)).toEqual({
    message: expect.stringMatching(message),
    fields,
  });
});
