import { Pressable, StyleSheet, View } from 'react-native';

import { radius, space, textScale } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import { Tappable, Text } from '../ui';

/** The rest of a long description is on the order's page. */
const DESCRIPTION_LINES = { usual: 2, large: 4 };

/** At the normal text size. A button that would leave the facts less width wraps under them. */
const MIN_FACTS_WIDTH = 170;

/** Lays out the parts of an `OrderRow` as a card for a phone. */
export default function RowInHand({ taps, state, ...parts }) {
  const size = hasLargeText() ? 'large' : 'usual';
  return (
    <>
      <Tappable style={styles.top} {...taps} {...state}>
        <View style={styles.head}>
          {parts.tick}
          <Text
            variant="overline"
            color="caption"
            style={[styles.name, parts.tick && styles.nameBesideTick]}
          >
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
          style={[styles.facts, { flexBasis: MIN_FACTS_WIDTH * textScale() }]}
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
  nameBesideTick: { maxWidth: '88%' },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  facts: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: space.xs },
  progress: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
});
