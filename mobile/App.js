import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { hideToast, ToastHost } from './src/components/ui';
import { setLocale } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import toastNotice from './src/navigation/toastNotice';
import { onNotice } from './src/stores/noticeStore';
import { openApp } from './src/stores/openApp';
import { usePreferences } from './src/stores/preferencesStore';
import { queryClient } from './src/stores/requests';
import { useSession } from './src/stores/sessionStore';
import { ThemeProvider, useAppFonts } from './src/theme';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const { locale, theme } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const ready = useAppFonts() && isOpen;

  useEffect(() => onNotice(toastNotice), []);

  // What one user was told is not left over the next one's sign-in.
  useEffect(
    () => useSession.subscribe((now, before) => before.user && !now.user && hideToast()),
    [],
  );

  useEffect(() => {
    openApp().finally(() => setIsOpen(true));
  }, []);

  useLayoutEffect(() => setLocale(locale), [locale]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider appearance={theme}>
          <QueryClientProvider client={queryClient}>
            {ready && <RootNavigator />}
            <ToastHost />
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
