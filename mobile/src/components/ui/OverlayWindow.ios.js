import { useEffect } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const keepTouch = () => true;

/**
 * Not a `Modal`, of which iOS moves one at a time: of two that close together, one would stay on the
 * screen, empty and taking every touch.
 */
export default function OverlayWindow({ onClose, children }) {
  const opacity = useAnimatedValue(0);

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 180, useNativeDriver: true }).start();
  }, [opacity]);

  return (
    <FullWindowOverlay>
      <Animated.View
        onAccessibilityEscape={onClose}
        onStartShouldSetResponder={keepTouch}
        style={[StyleSheet.absoluteFill, { opacity }]}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
