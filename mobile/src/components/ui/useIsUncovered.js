import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** False while another screen covers the caller's. Unlike `useIsFocused`, it needs no navigator. */
export default function useIsUncovered() {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
