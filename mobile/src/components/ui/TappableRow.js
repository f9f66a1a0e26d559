import { StyleSheet, View } from 'react-native';

import { height, radius, space } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/**
 * A full-width control: `label` over `hint` and `children`, between `leading` and `trailing`. Large
 * text omits `icon` to gain width.
 */
export default function TappableRow({
  icon,
  label,
  hint,
  color,
  leading,
  trailing,
  children,
  style,
  ...props
}) {
  // A disabled row greys its label and does not fade, because its hint says why and must be read.
  const ink = props.disabled ? 'caption' : color;
  return (
    <Tappable style={[styles.row, hint && styles.unfaded, style]} {...props}>
      {leading}
      {icon && !hasLargeText() && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <Text variant="entry" color={ink}>
          {label}
        </Text>
        {hint ? (
          <Text variant="note" color="textQuiet">
            {hint}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: height.large,
    paddingVertical: space.md,
    borderRadius: radius.inner,
  },
  unfaded: { opacity: 1 },
  words: { flex: 1, gap: 2 },
});
