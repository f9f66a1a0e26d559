import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Text from './Text';

/** A label beside its `value` (or `children`), or above it when large text leaves no room. */
export default function ValueRow({ label, value, color, children, testID }) {
  if (value == null && !children) return null;
  return (
    <View style={styles.row}>
      <Text color="caption" style={styles.label}>
        {label}
      </Text>
      <View testID={testID} style={styles.value}>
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
  label: { minWidth: '29%' },
  value: { flexGrow: 1, flexBasis: '52%' },
});
