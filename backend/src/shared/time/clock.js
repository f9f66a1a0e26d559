import { TZDate, tzOffset } from '@date-fns/tz';
import { field, siteDay, toInstant } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Settings } from '../config/settings.js';

/** The only source of the time: neither `Date.now()` nor SQL's `now()` follows a test's clock. */
@Injectable()
@Dependencies(Settings)
export class Clock {
  constructor(settings) {
    this.timeZone = settings.timeZone;
  }

  /** In milliseconds, as the rules take it. */
  now() {
    return Date.now();
  }

  /** Now, or `shift` milliseconds from now, as the API and the tables take it. */
  instant(shift = 0) {
    return toInstant(this.now() + shift);
  }

  utcOffsetMinutes(time = this.now()) {
    return tzOffset(this.timeZone, new Date(time));
  }

  /** The site's day at a time in milliseconds. */
  dayOf(time) {
    return siteDay(time, this.utcOffsetMinutes(time));
  }

  today() {
    return this.dayOf(this.now());
  }

  /** The first instant of one of the site's days. */
  startOf(day) {
    return toInstant(this.#midnight(day, 0));
  }

  /** The last instant of one of the site's days. */
  endOf(day) {
    return toInstant(Math.min(this.#midnight(day, 1) - 1, field.LAST_INSTANT));
  }

  #midnight(day, daysLater) {
    const [year, month, date] = day.split('-').map(Number);
    return new TZDate(year, month - 1, date + daysLater, this.timeZone).getTime();
  }
}
