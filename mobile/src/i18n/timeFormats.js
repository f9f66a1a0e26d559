import { DAY, HOUR, MINUTE, siteDay } from '@lanetend/rules';

import { siteNow, siteOffsetMinutes } from '../utils/siteClock';
import { toWallTime } from '../utils/wallTime';

const millisecondsOf = (moment) => new Date(moment).getTime();

/** A `moment` is an ISO time or milliseconds, and is shown in the site's time zone. */
export function createTimeFormats(t) {
  /** `2027-01-07` → `1月7日`, with the year when it is not this one, or when asked. */
  function formatDay(day, { withYear = false } = {}) {
    const [year, month, date] = day.split('-');
    const isThisYear = siteDay(siteNow(), siteOffsetMinutes()).startsWith(year);
    return t(isThisYear && !withYear ? 'common.time.day' : 'common.time.dayOfYear', {
      year,
      month: t('common.time.months')[month - 1],
      date: Number(date),
    });
  }

  /** `1月7日 14:05` */
  function formatInstant(moment) {
    const [day, clock] = toWallTime(moment).split('T');
    return `${formatDay(day)} ${clock}`;
  }

  /** `2小时5分`: the two largest units, rounded down. */
  function formatDuration(milliseconds) {
    const days = Math.floor(milliseconds / DAY);
    const hours = Math.floor((milliseconds % DAY) / HOUR);
    const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
    const say = (form) => t(`common.time.${form}`, { days, hours, minutes });

    if (days > 0) return say(hours > 0 ? 'daysHours' : 'days');
    if (hours > 0) return say(minutes > 0 ? 'hoursMinutes' : 'hours');
    return say(minutes > 0 ? 'minutes' : 'underMinute');
  }

  /** `剩余2小时5分`, or `已超时10分钟` once the deadline has passed. */
  function formatTimeLeft(deadline, now) {
    const left = millisecondsOf(deadline) - now;
    return t(left < 0 ? 'common.time.over' : 'common.time.left', {
      duration: formatDuration(Math.abs(left)),
    });
  }

  return { formatDay, formatDuration, formatInstant, formatTimeLeft };
}
