import { StyleSheet, View } from 'react-native';

import { radius, scaledLength, space, textScale, typography, useTheme } from '../../theme';
import { hasLargeText } from '../hasLargeText';
import Icon from './Icon';
import Text from './Text';
import { TONE_ICONS } from './toneIcons';

const LEAST_WIDTH = { line: 150, paragraph: 210 };

/**
 * A tinted strip. `action` is placed beside the text while both fit, and below it otherwise. Large
 * text omits the icon to gain width.
 */
export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
  style,
  testID,
}) {
  const { tones } = useTheme();
  const leastWidth = LEAST_WIDTH[title && message ? 'paragraph' : 'line'] * textScale();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.strip, { backgroundColor: tones[tone].tint }, style]}
    >
      <View style={[styles.content, { flexBasis: leastWidth }]}>
        {!hasLargeText() && (
          <Icon name={icon} color={tone} lineHeight={scaledLength(typography.prose.lineHeight)} />
        )}
        <View style={styles.words}>
          {title ? (
            <Text color={tone} strong>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={tone}>{message}</Text> : null}
          {children}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  content: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: space.sm },
  words: { flex: 1, gap: 2 },
});
