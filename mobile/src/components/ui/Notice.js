import { StyleSheet, View } from 'react-native';

import { radius, space, textScale, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import { TONE_ICONS } from './toneIcons';

const LEAST_WIDTH = { line: 150, paragraph: 210 };

/** A tinted strip. Its `action`, a button, stands beside the words while both fit. */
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
        <Icon name={icon} color={tone} />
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
