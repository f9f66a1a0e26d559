import { SECOND } from '@lanetend/rules';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { onSiteClockSet, siteNow } from '../utils/siteClock';

/** The site's time in milliseconds, renewed at each `interval`, on waking and on correction. */
export default function useNow(interval = 15 * SECOND) {
  const [now, setNow] = useState(siteNow);

  useEffect(() => {
    const tick = () => setNow(siteNow());
    const timer = setInterval(tick, interval);
    const waking = AppState.addEventListener('change', tick);
    const stopListening = onSiteClockSet(tick);
    return () => {
      stopListening();
      clearInterval(timer);
      waking.remove();
    };
  }, [interval]);

  return now;
}
