import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of the system's bars and the notch, whichever side it is on. */
export default function useSafePadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
