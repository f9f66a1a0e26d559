import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useI18n } from '../../i18n';
import { typography, useStyles } from '../../theme';
import { textColorStyles } from './textColorStyles';

/** `variant` names a step of the type scale, and `color` a colour or a tone of the theme. */
function Text({
  variant = 'prose',
  color = 'text',
  strong = false,
  centered = false,
  style,
  ...props
}) {
  const textColors = useStyles(textColorStyles);
  const Face = variant === 'overline' ? Overline : NativeText;
  const face = variant !== 'overline' && typography[variant];
  return (
    <Face
      style={[
        styles.wrapping,
        face,
        textColors[color],
        strong && typography.strong,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export default memo(Text);

function Overline({ style, ...props }) {
  const { locale } = useI18n();
  const face = locale === 'zh' ? typography.overlineChinese : typography.overline;
  return <NativeText style={[face, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
