export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (milliseconds) => new Date(milliseconds).toISOString();

/** The site's calendar day (`YYYY-MM-DD`) at a moment, from the UTC offset that the server gives. */
export const siteDay = (milliseconds, utcOffsetMinutes) =>
  toInstant(milliseconds + utcOffsetMinutes * MINUTE).slice(0, 10);

export const shiftDay = (day, days) => siteDay(Date.parse(day) + days * DAY, 0);
