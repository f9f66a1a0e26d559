import { StyleSheet, View } from 'react-native';

import { space, textScale } from '../../theme';
import Text from './Text';

/** Fits the largest amount on one line, at a text scale of 1. */
const MIN_VALUE_WIDTH = 140;

/** A label beside its `value` (or `children`), or above it when large text leaves no room. */
export default function ValueRow({ label, value, color, children, testID }) {
  if (value == null && !children) return null;
  return (
    <View style={styles.row}>
      <Text color="caption" style={styles.label}>
        {label}
      </Text>
      <View testID={testID} style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * textScale() }]}>
        {children || (
          <Text color={color} selectable>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
    paddingVertical: 2,
  },
  label: { minWidth: '32%' },
  value: { flexGrow: 1, flexShrink: 1 },
});
