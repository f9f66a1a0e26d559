import { siteDay } from '@lanetend/rules';

import { siteNow, siteOffsetMinutes } from '../utils/siteClock';
import useNow from './useNow';

/** The site's day, `YYYY-MM-DD`, whatever time zone the phone is in. */
export default function useToday() {
  // The tick only asks for a render. Reading afresh also follows a clock that the server has just set.
  useNow();
  return siteDay(siteNow(), siteOffsetMinutes());
}
