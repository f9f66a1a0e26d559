import { StyleSheet, View } from 'react-native';

import { radius, space, useStyles } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** A button, unless its `role` is `radio` or `checkbox`. */
export default function Chip({ label, count, icon, selected = false, role = 'button', ...props }) {
  const styles = useStyles(themedStyles);
  const ink = selected ? 'active' : 'textQuiet';
  return (
    <Tappable
      role={role}
      label={count == null ? label : `${label} ${count}`}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text color={ink} strong>
          {label}
        </Text>
        {count != null && (
          <Text color={ink} style={styles.count}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: space.xs, borderRadius: radius.panel },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 34,
      paddingHorizontal: 14,
      paddingVertical: space.xs,
      backgroundColor: colors.lifted,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.panel,
    },
    selected: { backgroundColor: tones.active.tint, borderColor: colors.accent },
    count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  });
