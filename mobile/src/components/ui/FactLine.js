import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaledLength, space, typography } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** One fact, led by an icon that stays level with its first line. */
function FactLine({ icon, color = 'textQuiet', ...text }) {
  return (
    <View style={styles.line}>
      <Icon
        name={icon}
        size={16}
        color={color}
        lineHeight={scaledLength(typography.prose.lineHeight)}
      />
      <Text color={color} style={styles.fact} {...text} />
    </View>
  );
}

export default memo(FactLine);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, maxWidth: '100%' },
  fact: { flexGrow: 1 },
});
