import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setLocale } from '../src/i18n';
import { ThemeProvider } from '../src/theme';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a part of the app as a phone would, inside the theme and the safe area. */
export function renderInApp(element, { locale = 'zh', appearance = 'light' } = {}) {
  setLocale(locale);
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={PHONE}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </SafeAreaProvider>
  );
  return render(element, { wrapper });
}
