import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import useReopenInterruptedForm from '../components/drafts/useReopenInterruptedForm';
import { useI18n } from '../i18n';
import screenLayout from './screenLayout';
import TabBar from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  const { t } = useI18n();
  useReopenInterruptedForm();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, title }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
      ))}
    </Tabs.Navigator>
  );
}
