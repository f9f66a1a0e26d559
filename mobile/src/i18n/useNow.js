import { SECOND } from '@lanetend/rules';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { onSiteClockSet, siteNow } from '../utils/siteClock';

const TICK = 15 * SECOND;

/** The site's time in milliseconds, renewed at each tick, on waking and on correction. */
export default function useNow() {
  const [now, setNow] = useState(siteNow);

  useEffect(() => {
    const tick = () => setNow(siteNow());
    const timer = setInterval(tick, TICK);
    const waking = AppState.addEventListener('change', tick);
    const stopListening = onSiteClockSet(tick);
    return () => {
      stopListening();
      clearInterval(timer);
      waking.remove();
    };
  }, []);

  return now;
}
