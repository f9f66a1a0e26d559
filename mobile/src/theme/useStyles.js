import { useTheme } from './ThemeProvider';

const SHEETS = { light: new WeakMap(), dark: new WeakMap() };

/** The sheet that `themedStyles(theme)` makes. It is made once for each appearance. */
export default function useStyles(themedStyles) {
  const theme = useTheme();
  const sheets = SHEETS[theme.scheme];
  if (!sheets.has(themedStyles)) sheets.set(themedStyles, themedStyles(theme));
  return sheets.get(themedStyles);
}
