import { StyleSheet, View } from 'react-native';

import { radius, space, useStyles } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

/** Chooses one of a few short `options` (`{ value, label }`). Large text stacks them. */
export default function Segments({ label, options, value, onChange, testID }) {
  const styles = useStyles(themedStyles);
  const share = { minWidth: `${Math.floor(100 / options.length)}%` };

  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, share, chosen && styles.chosen]}
          >
            <Text color={chosen ? 'accentText' : 'textQuiet'} strong centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      backgroundColor: colors.lifted,
      borderWidth: 1,
      borderColor: colors.rule,
      borderRadius: radius.control,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      paddingHorizontal: space.sm,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: radius.inner,
    },
    chosen: { backgroundColor: colors.card, borderColor: colors.accent },
  });
