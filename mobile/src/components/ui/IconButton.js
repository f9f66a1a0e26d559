import { StyleSheet } from 'react-native';

import { radius, useStyles } from '../../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Tappable from './Tappable';
import useBusyPress from './useBusyPress';

const INKS = { quiet: 'text', filled: 'buttonLabel', plain: 'textQuiet' };

/** `label` is what a screen reader says, and is required. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  color = INKS[variant],
  style,
  ...props
}) {
  const styles = useStyles(themedStyles);
  const [busy, press, resting] = useBusyPress(onPress);
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={press}
      resting={resting}
      style={[styles.square, styles[variant], style]}
      {...props}
    >
      {busy ? <Spinner aria-hidden color={color} /> : <Icon name={icon} size={22} color={color} />}
    </Tappable>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    square: { alignItems: 'center', borderRadius: radius.control },
    quiet: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    filled: { backgroundColor: colors.buttonFill },
  });
