import { StyleSheet } from 'react-native';

import { height, radius, space } from '../../theme';

/** The box that every kind of field shares. */
export const fieldStyles = ({ colors, tones }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: height.field,
      backgroundColor: colors.field,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      outlineColor: colors.accent,
    },
    focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
    invalid: { borderColor: tones.danger.solid, outlineColor: tones.danger.solid },
    leading: { marginLeft: space.md, marginRight: -space.xs, flexShrink: 0 },
    input: {
      flex: 1,
      minWidth: 0,
      padding: space.md,
      color: colors.text,
      backgroundColor: 'transparent',
      borderWidth: 0,
      borderRadius: radius.control,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
