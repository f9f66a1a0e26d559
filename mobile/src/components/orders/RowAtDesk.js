import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../theme';
import { Tappable, Text } from '../ui';

/** Rows with and without a button keep their statuses and deadlines in one column. */
const ACTION_WIDTH = 112;

/** Lays out the parts of an `OrderRow` in two lines and three columns, for a wide screen. */
export default function RowAtDesk({ taps, state, ...parts }) {
  return (
    <View style={styles.row}>
      <Tappable style={styles.control} {...taps} {...state}>
        {parts.tick}
        <View style={styles.subject}>
          <Text testID="order-row-description" variant="lead" numberOfLines={1}>
            {parts.description}
          </Text>
          <View style={styles.facts}>
            <Text variant="note" color="caption" strong>
              {parts.name}
            </Text>
            {parts.place}
            {parts.holder}
            {parts.property}
          </View>
        </View>
        <View style={styles.progress}>
          {parts.pills}
          {parts.when}
        </View>
      </Tappable>
      <View style={styles.action}>{parts.action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  control: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
  },
  subject: { flex: 1, gap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  progress: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
  action: { alignItems: 'flex-end', minWidth: ACTION_WIDTH, padding: space.sm },
});
