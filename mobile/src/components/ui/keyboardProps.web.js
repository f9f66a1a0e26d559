/** react-native-web answers the space bar on buttons only; switches and choices need it too. */
export default function keyboardProps(role, onPress) {
  if (role === 'button') return null;
  return {
    onKeyDown(event) {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
