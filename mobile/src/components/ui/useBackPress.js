import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import useIsUncovered from './useIsUncovered';

/** While there is an `onBack`, Android's Back button calls it and does not leave the screen. */
export default function useBackPress(onBack) {
  const isUncovered = useIsUncovered();

  useEffect(() => {
    if (!onBack || !isUncovered) return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [isUncovered, onBack]);
}
