import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { useI18n } from '../i18n';
import { useTheme } from '../theme';
import { useTitleCount } from './counts';
import { LINKING } from './linking';
import { navigationRef } from './navigationRef';
import RootStack from './RootStack';

const toNavigationTheme = ({ scheme, colors }) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.rule,
    notification: colors.buttonFill,
  },
});

export default function RootNavigator() {
  const { t } = useI18n();
  const theme = useTheme();
  const count = useTitleCount();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  function formatter(options) {
    const title = [options?.title, t('common.appName')].filter(Boolean).join(' · ');
    return count ? `(${count}) ${title}` : title;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={{ formatter }}
    >
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <RootStack />
    </NavigationContainer>
  );
}
