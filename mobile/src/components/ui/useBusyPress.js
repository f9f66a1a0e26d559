import { useRef, useState } from 'react';

import { showFailure } from './showToast';

/**
 * Returns `[busy, press]`. While the promise that `onPress` returned is open, further presses are
 * ignored. If it rejects, the failure is shown.
 */
export default function useBusyPress(onPress) {
  const [busy, setBusy] = useState(false);
  // State alone would let in a second tap that comes before the next render.
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    const outcome = onPress?.();
    if (!outcome?.then) return;

    running.current = true;
    setBusy(true);
    try {
      await outcome;
    } catch (failure) {
      showFailure(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [busy, press];
}
