import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useTheme } from '../../theme';

/** Decoration: the control or the text beside it carries the name. */
function Icon({ name, size = 20, color = 'textQuiet', lineHeight, style }) {
  const { colors, tones } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? tones[color].text}
      style={[{ lineHeight }, style]}
    />
  );
}

export default memo(Icon);
