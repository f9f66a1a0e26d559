import { StyleSheet } from 'react-native';

/** One `color` style for each colour and each tone of the theme, by name. */
export const textColorStyles = ({ colors, tones }) =>
  StyleSheet.create(
    Object.fromEntries([
      ...Object.entries(colors).map(([name, color]) => [name, { color }]),
      ...Object.entries(tones).map(([name, tone]) => [name, { color: tone.text }]),
    ]),
  );
