import { StyleSheet, View } from 'react-native';

import { space, typography } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** One fact, led by an icon that stays level with its first line. */
export default function FactLine({ icon, color = 'textQuiet', ...text }) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text color={color} style={styles.fact} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  icon: { height: typography.prose.lineHeight, justifyContent: 'center' },
  fact: { flexGrow: 1 },
});
