import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes the keyboard, the pickers and the window behind the app follow its appearance. */
export default function matchSystemChrome(appearance, { colors }) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(colors.page);
}
