import { StyleSheet, View } from 'react-native';

import { space, textScale } from '../../theme';
import Card from './Card';
import Text from './Text';

const ONE_COLUMN_FROM_SCALE = 1.6;

/** Figures in two columns. `items`: `{ label, value, color?, onPress? }`; no value shows a dash. */
export default function CountCards({ items }) {
  const share = textScale() < ONE_COLUMN_FROM_SCALE ? styles.half : styles.whole;
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, color, onPress, testID }) => (
        <Card key={label} accessible onPress={onPress} testID={testID} style={share}>
          <View>
            <Text variant="figure" color={color}>
              {value ?? '–'}
            </Text>
            <Text variant="note" color="textQuiet">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
});
