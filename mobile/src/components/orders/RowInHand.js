import { Pressable, StyleSheet, View } from 'react-native';

import { radius, space } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import { Tappable, Text } from '../ui';

/** The rest of a long description is on the order's page. */
const DESCRIPTION_LINES = { usual: 2, large: 4 };

/** Lays out the parts of an `OrderRow` as a card for a phone. */
export default function RowInHand({ taps, state, ...parts }) {
  const size = hasLargeText() ? 'large' : 'usual';
  return (
    <>
      <Tappable style={styles.top} {...taps} {...state}>
        <View style={styles.head}>
          {parts.tick}
          <Text variant="overline" color="caption" style={styles.name}>
            {parts.name}
          </Text>
          {parts.pills}
        </View>
        <Text testID="order-row-description" variant="lead" numberOfLines={DESCRIPTION_LINES[size]}>
          {parts.description}
        </Text>
        {parts.property}
      </Tappable>
      {/* The last lines share a row with the button, so they lie outside the card's own control. */}
      <View style={styles.foot}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.facts, factsRoom[size]]}
          {...taps}
        >
          {parts.place}
          <View style={styles.progress}>
            {parts.when}
            {parts.holder}
          </View>
        </Pressable>
        {parts.action}
      </View>
    </>
  );
}

const factsRoom = StyleSheet.create({ usual: { flexBasis: '52%' }, large: { flexBasis: '100%' } });

const styles = StyleSheet.create({
  top: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderRadius: radius.card,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, letterSpacing: 0.4 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  facts: { flexGrow: 1, alignSelf: 'stretch', gap: space.xs },
  progress: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
