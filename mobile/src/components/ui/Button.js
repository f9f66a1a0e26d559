import { StyleSheet } from 'react-native';

import { height, radius, space, useStyles } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import Icon from './Icon';
import Spinner from './Spinner';
import Tappable from './Tappable';
import Text from './Text';
import useBusyPress from './useBusyPress';

const INKS = {
  filled: 'buttonLabel',
  danger: 'buttonLabel',
  quiet: 'text',
  outlined: 'text',
  link: 'accentText',
};

/** An async `onPress` shows the spinner, and further taps wait for it. */
export default function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  color = INKS[variant],
  icon,
  busy = false,
  style,
  ...props
}) {
  const styles = useStyles(themedStyles);
  const [pending, press, resting] = useBusyPress(busy ? undefined : onPress);
  const waiting = busy || pending;
  const textVariant = size === 'large' && !hasLargeText() ? 'lead' : 'prose';

  return (
    <Tappable
      label={label}
      aria-busy={waiting}
      onPress={press}
      resting={resting}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {waiting ? <Spinner aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={textVariant} color={color} strong centered={!icon}>
        {label}
      </Text>
    </Tappable>
  );
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      maxWidth: '100%',
      paddingVertical: space.sm,
      borderRadius: radius.control,
    },
    regular: { paddingHorizontal: space.lg },
    large: { paddingHorizontal: space.page, minHeight: height.large },
    filled: { backgroundColor: colors.buttonFill },
    danger: { backgroundColor: tones.danger.solid },
    quiet: { backgroundColor: colors.lifted, borderWidth: 1, borderColor: colors.border },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    link: { paddingHorizontal: 0 },
  });
