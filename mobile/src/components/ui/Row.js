import { StyleSheet } from 'react-native';

import Column from './Column';

/** A `Column` on its side. `spread` pushes its ends apart. */
export default function Row({ gap = 'sm', wrap = false, spread = false, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
