import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { HomePage } from '../pages/home/HomePage';
import { RemindersPage } from '../pages/reminders/RemindersPage';
import { SessionsPage } from '../pages/sessions/SessionsPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { ROUTE } from './routes';
import { TabBar } from './TabBar';
import { useReminderPresses } from './useReminderPresses';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: ROUTE.HOME,
    component: HomePage,
    titleKey: 'tabs.home',
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  {
    name: ROUTE.SESSIONS,
    component: SessionsPage,
    titleKey: 'tabs.sessions',
    icon: 'history',
    selectedIcon: 'history',
  },
  {
    name: ROUTE.REMINDERS,
    component: RemindersPage,
    titleKey: 'tabs.reminders',
    icon: 'bell-outline',
    selectedIcon: 'bell',
  },
  {
    name: ROUTE.SETTINGS,
    component: SettingsPage,
    titleKey: 'tabs.settings',
    icon: 'cog-outline',
    selectedIcon: 'cog',
  },
];

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  const { t } = useTranslation();
  useReminderPresses();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, titleKey, icon, selectedIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), icon, selectedIcon }}
        />
      ))}
    </Tab.Navigator>
  );
};
