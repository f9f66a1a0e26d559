import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HIDDEN_SCREENS } from './hiddenScreens';
import ScreenBoundary from './ScreenBoundary';

/** What stands around every screen, in the tabs and in the stack. */
export default function screenLayout({ navigation, children }) {
  return (
    <Scene>
      <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
    </Scene>
  );
}

/** Keeps a covered screen out of the keyboard's reach. */
function Scene({ children }) {
  const isOpen = useIsFocused();
  return <View style={[styles.scene, !isOpen && HIDDEN_SCREENS.style]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
