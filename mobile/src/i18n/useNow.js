import { SECOND } from '@lanetend/rules';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { siteNow } from '../utils/siteClock';

/** The site's time in milliseconds, renewed at each `interval` and when the app wakes. */
export default function useNow(interval = 15 * SECOND) {
  const [now, setNow] = useState(siteNow);

  useEffect(() => {
    const tick = () => setNow(siteNow());
    const timer = setInterval(tick, interval);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [interval]);

  return now;
}
