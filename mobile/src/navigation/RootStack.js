import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';

import { useI18n } from '../i18n';
import { useSession } from '../stores/sessionStore';
import { gateOf } from './gates';
import { HIDDEN_SCREENS } from './hiddenScreens';
import screenLayout from './screenLayout';
import TabNavigator from './TabNavigator';
import useOwnRoutes from './useOwnRoutes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  detachPreviousScreen: HIDDEN_SCREENS.detach,
  // Without `flex` a card grows with its content in the browser, and nothing in it scrolls.
  cardStyle: { flex: 1 },
};

/** A screen outlives the sign-in while it slides away, and must not be drawn without its user. */
function WhileSignedIn({ children }) {
  return useSession(({ phase }) => phase === 'signedIn') ? children : null;
}

const signedInLayout = (screen) => <WhileSignedIn>{screenLayout(screen)}</WhileSignedIn>;

function RootStack() {
  const { t } = useI18n();
  const gate = useSession(gateOf);
  const ownRoutes = useOwnRoutes();
  const routes = gate ?? [{ name: 'Tabs', component: TabNavigator }, ...ownRoutes];

  return (
    <Stack.Navigator
      // A link that had to wait for a sign-in opens after it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={SCREEN_OPTIONS}
    >
      {routes.map(({ name, component, title, options, getId }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          getId={getId}
          layout={gate ? screenLayout : signedInLayout}
          options={{ title: title && t(title), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}

export default memo(RootStack);
