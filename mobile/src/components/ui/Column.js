import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** `gap` names a step of the spacing scale. `padded` adds the page's margins; `fill` takes the room left. */
export default function Column({ gap = 'md', padded = false, fill = false, style, ...props }) {
  return (
    <View style={[gaps[gap], padded && styles.padded, fill && styles.fill, style]} {...props} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.page, paddingTop: space.md },
  fill: { flex: 1 },
});
