import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Chip from './Chip';

/**
 * Chooses one of `options` (`{ value, label, count?, icon? }`) or, with `multiple`, a list of them.
 */
export default function ChipGroup({ label, options, value, onChange, multiple = false, testID }) {
  const isChosen = (choice) => (multiple ? value.includes(choice) : value === choice);
  const toggled = (choice) =>
    isChosen(choice) ? value.filter((other) => other !== choice) : [...value, choice];

  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      testID={testID}
      style={styles.group}
    >
      {options.map(({ value: choice, ...chip }) => (
        <Chip
          key={String(choice)}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isChosen(choice)}
          onPress={() => onChange(multiple ? toggled(choice) : choice)}
          {...chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
