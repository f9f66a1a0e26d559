import { StyleSheet } from 'react-native';

import { textLength, typeface } from './typeface';

const REGULAR = typeface('Inter_400Regular', '400');
const SEMIBOLD = typeface('Inter_600SemiBold', '600');
const BOLD = typeface('Inter_700Bold', '700');

const sized = (size, line, face) => ({
  fontSize: textLength(size),
  lineHeight: textLength(line),
  ...face,
});

export const typography = StyleSheet.create({
  figure: sized(28, 34, BOLD),
  title: sized(22, 28, BOLD),
  section: sized(18, 24, SEMIBOLD),
  lead: sized(16, 22, SEMIBOLD),
  entry: sized(16, 22, REGULAR),
  prose: sized(14, 20, REGULAR),
  note: sized(12, 16, REGULAR),
  overline: { ...sized(11, 14, BOLD), letterSpacing: 1.2, textTransform: 'uppercase' },
  overlineChinese: sized(12, 16, BOLD),
  strong: SEMIBOLD,
});
