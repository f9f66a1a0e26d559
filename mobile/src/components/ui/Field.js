import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { typography, useStyles, useTheme } from '../../theme';
import FieldFrame from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import { useScrolling } from './ScrollArea';
import Text from './Text';

/** A text input in its frame. Props that are not named here go to the `TextInput`. */
export default function Field({
  label,
  optional,
  hint,
  error,
  corner,
  icon,
  prefix,
  trailing,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const shared = useStyles(fieldStyles);
  const [focused, setFocused] = useState(false);
  const { follow, showFollowed } = useScrolling();
  const box = useRef(null);

  useEffect(() => (focused ? follow(box.current) : undefined), [focused, follow]);

  return (
    <FieldFrame label={label} optional={optional} hint={hint} error={error} corner={corner}>
      <View
        ref={box}
        onLayout={() => focused && showFollowed()}
        style={[shared.box, focused && shared.focused, error && shared.invalid]}
      >
        {icon && <Icon name={icon} color="caption" style={shared.leading} />}
        {prefix && (
          <Text variant="entry" color="textQuiet" style={shared.leading}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={multiline}
          placeholderTextColor={colors.caption}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[typography.entry, shared.input, multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
