import { useEffect, useRef, useState } from 'react';

import { showFailure } from './showToast';

/** A save to the phone is over long before the second half of a double tap arrives. */
export const DOUBLE_TAP_MS = 300;

let lastStartedAt = -Infinity;

/**
 * Returns `[busy, press, resting]`. Presses are ignored while the promise that `onPress` returned
 * is open, and if it rejects, the failure is shown. The control then rests for a moment, and so
 * does one that has just appeared, which may have taken its place under the finger.
 */
export default function useBusyPress(onPress) {
  const [phase, setPhase] = useState(() =>
    performance.now() - lastStartedAt < DOUBLE_TAP_MS ? 'resting' : 'ready',
  );
  // State alone would let in a second tap that comes before the next render.
  const running = useRef(false);

  useEffect(() => {
    if (phase !== 'resting') return undefined;
    const timer = setTimeout(() => setPhase('ready'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function press() {
    if (running.current) return;
    const outcome = onPress?.();
    if (!outcome?.then) return;

    running.current = true;
    lastStartedAt = performance.now();
    setPhase('busy');
    try {
      await outcome;
    } catch (failure) {
      showFailure(failure);
    } finally {
      running.current = false;
      setPhase('resting');
    }
  }

  return [phase === 'busy', press, phase === 'resting'];
}
