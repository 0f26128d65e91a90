import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GlossaryScreen } from '@/features/glossary/GlossaryScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { MockStartScreen } from '@/features/mock-exam/MockStartScreen';
import { ReviewScreen } from '@/features/review/ReviewScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Review" getComponent={() => ReviewScreen} />
      <Tab.Screen name="MockStart" getComponent={() => MockStartScreen} />
      <Tab.Screen name="Glossary" getComponent={() => GlossaryScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
