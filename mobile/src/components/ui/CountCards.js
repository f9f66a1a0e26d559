import { StyleSheet, View } from 'react-native';

import { space, textScale } from '../../theme';
import Card from './Card';
import Text from './Text';

/** The width of a figure such as `88.8%`, at a text scale of 1. */
const FIGURE_WIDTH = 96;
const CARD_PADDING_WIDTH = 34;

/**
 * Figures in two columns, or one where two do not fit. `items`: `{ label, value, color?, onPress? }`;
 * no value shows a dash.
 */
export default function CountCards({ items }) {
  const cardStyle = [styles.card, { flexBasis: FIGURE_WIDTH * textScale() + CARD_PADDING_WIDTH }];
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, color, onPress, testID }) => (
        <Card key={label} accessible onPress={onPress} testID={testID} style={cardStyle}>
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
  card: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
