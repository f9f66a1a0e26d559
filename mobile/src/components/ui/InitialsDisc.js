import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import Text from './Text';

const CHINESE = /[\u3400-\u9FFF]/;

/** A Chinese name is known by its last two characters, or with a `·` its first two; any other by its first letters. */
function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const known = name.includes('·') ? [0, 2] : [-2];
  if (CHINESE.test(name)) return [...words.join('')].slice(...known).join('');
  return words
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

/** Decoration beside a name, so its letters keep their size. */
export default function InitialsDisc({ name, size = 40, tone = 'active' }) {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Text
        color={tone}
        strong
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
