import { MINUTE, toInstant } from '@lanetend/rules';

import { siteOffsetMinutes } from './siteClock';

/** What the site's calendar and clock show at a moment: `2027-01-07T14:05`. */
export const toWallTime = (moment) =>
  toInstant(new Date(moment).getTime() + siteOffsetMinutes() * MINUTE).slice(0, -':00.000Z'.length);

export const fromWallTime = (wallTime) =>
  toInstant(Date.parse(`${wallTime}:00Z`) - siteOffsetMinutes() * MINUTE);
