import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { height, radius, space, useStyles } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

/**
 * Chooses one of a few short `options` (`{ value, label }`). They share one line or, once they have
 * wrapped, take a line each until the control gets wider or the labels change.
 */
export default function Segments({ label, options, value, onChange, testID }) {
  const styles = useStyles(themedStyles);
  const labels = options.map((option) => option.label).join();
  const [wrappedLayout, setWrappedLayout] = useState(null);
  const isStacked = wrappedLayout?.labels === labels;
  const columnCount = isStacked ? 1 : options.length;
  const share = { minWidth: `${Math.floor(100 / columnCount)}%` };

  function detectWrapping({ nativeEvent: { layout } }) {
    const hasWrapped = layout.height >= 2 * height.touch;
    if (!isStacked && hasWrapped) setWrappedLayout({ labels, width: layout.width });
    if (isStacked && layout.width > wrappedLayout.width) setWrappedLayout(null);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      onLayout={detectWrapping}
      style={styles.track}
    >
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
