import { useDeferredValue } from 'react';

/** True on mount. React then re-renders the caller with false, at low priority. */
export default function useIsInitialRender() {
  return useDeferredValue(false, true);
}
