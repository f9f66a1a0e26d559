import { StyleSheet, View } from 'react-native';

import { space, textScale } from '../../theme';
import DayField from './DayField';

const ENDS = ['from', 'to'];

/** Two days, side by side while they fit. `value`, `labels` and `errors` are each `{ from, to }`. */
export default function DayRangeField({ value, onChange, labels, errors = {} }) {
  return (
    <View style={styles.range}>
      {ENDS.map((end) => (
        <View key={end} style={[styles.end, { flexBasis: 160 * textScale() }]}>
          <DayField
            label={labels[end]}
            value={value[end]}
            error={errors[end]}
            onChange={(day) => onChange({ ...value, [end]: day })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { flexGrow: 1, flexShrink: 1 },
});
