import { StyleSheet } from 'react-native';

import { textLength, textScale, typeface } from './typeface';

const REGULAR = typeface('Inter_400Regular', '400');
const SEMIBOLD = typeface('Inter_600SemiBold', '600');
const BOLD = typeface('Inter_700Bold', '700');

const STEPS = {
  figure: { size: 28, line: 34, ...BOLD },
  title: { size: 22, line: 28, ...BOLD },
  section: { size: 18, line: 24, ...SEMIBOLD },
  lead: { size: 16, line: 22, ...SEMIBOLD },
  entry: { size: 16, line: 22, ...REGULAR },
  prose: { size: 14, line: 20, ...REGULAR },
  note: { size: 12, line: 16, ...REGULAR },
  overline: { size: 11, line: 14, ...BOLD, letterSpacing: 1.2, textTransform: 'uppercase' },
  overlineChinese: { size: 12, line: 16, ...BOLD },
};

const styleOf = ({ size, line, ...face }) => ({
  fontSize: textLength(size),
  lineHeight: textLength(line),
  ...face,
});

export const typography = StyleSheet.create({
  ...Object.fromEntries(Object.entries(STEPS).map(([name, step]) => [name, styleOf(step)])),
  strong: SEMIBOLD,
});

/** A step's size in points, grown with the user's text size but not past `largest`. */
export function sizeUpTo(name, largest) {
  const { size, line } = STEPS[name];
  const fontSize = Math.min(size * textScale(), largest);
  return { fontSize, lineHeight: Math.round((fontSize * line) / size) };
}
