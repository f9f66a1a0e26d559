import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useStyles } from '../../theme';
import Icon from './Icon';
import Text from './Text';

function Pill({ label, tone = 'neutral', icon, size = 'regular', style, testID }) {
  const tints = useStyles(themedTints);
  return (
    <View testID={testID} style={[styles.pill, styles[size], tints[tone], style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="overline" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export default memo(Pill);

const themedTints = ({ tones }) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(tones).map(([name, { tint }]) => [name, { backgroundColor: tint }]),
    ),
  );

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.panel,
  },
  regular: { paddingHorizontal: 10, paddingVertical: 4 },
  large: { paddingHorizontal: 14, paddingVertical: 6 },
  label: { letterSpacing: 0.4 },
});
