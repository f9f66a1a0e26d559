import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useStyles } from '../../theme';
import { textColorStyles } from './textColorStyles';

/**
 * Decoration: the control or the text beside it carries the name. `useAppFonts` has loaded the
 * font, so a glyph is one `Text`, without the icon set's font check and two class components.
 */
function Icon({ name, size = 20, color = 'textQuiet', lineHeight, style }) {
  const textColors = useStyles(textColorStyles);
  const codePoint = MaterialCommunityIcons.glyphMap[name];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, textColors[color], style, { fontSize: size, lineHeight }]}
    >
      {codePoint ? String.fromCodePoint(codePoint) : '?'}
    </Text>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
