import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { useLayout } from '@/hooks/use-layout';
import type { TabParams } from '@/lib/navigation';

import { ExercisesScreen } from './tabs/exercises';
import { ProgressScreen } from './tabs/progress';
import { SettingsScreen } from './tabs/settings';
import { TodayScreen } from './tabs/today';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Exercises" component={ExercisesScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
