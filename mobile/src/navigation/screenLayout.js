import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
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

/** Keeps a covered screen out of the keyboard's reach, once the one that covers it has been drawn. */
function Scene({ children }) {
  const covered = !useIsFocused();
  const hidden = useDeferredValue(covered) && covered;
  return <View style={[styles.scene, hidden && HIDDEN_SCREENS.style]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
