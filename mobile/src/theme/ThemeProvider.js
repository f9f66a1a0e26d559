import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import matchSystemChrome from './matchSystemChrome';
import { PALETTES } from './palettes';

const PaletteContext = createContext(PALETTES.light);

/** `{ scheme, colors, tones }` */
export const useTheme = () => useContext(PaletteContext);

export default function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = PALETTES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    matchSystemChrome(appearance, theme);
  }, [appearance, theme]);

  return <PaletteContext value={theme}>{children}</PaletteContext>;
}
