import { Pressable, StyleSheet } from 'react-native';

import { height } from '../../theme';
import keyboardProps from './keyboardProps';

/**
 * The base of every control: a role, a thumb-sized target, and a pressed and a disabled look.
 * While `resting` it takes no taps, and looks no different.
 */
export default function Tappable({
  role = 'button',
  label,
  disabled = false,
  resting = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || resting}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...(!disabled && keyboardProps(role, onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: height.touch, minWidth: height.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
