import { useWindowDimensions } from 'react-native';

import { textScale } from '../theme';

const DESK = { width: 1100, height: 560 };

/** Whether the window, at the user's text size, has room for a fixed toolbar and two-line rows. */
export default function useDesk() {
  const { width, height } = useWindowDimensions();
  if (width < DESK.width) return false;
  const scale = textScale();
  return width / scale >= DESK.width && height / scale >= DESK.height;
}
