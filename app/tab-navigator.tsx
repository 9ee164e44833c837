import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, startTransition, useCallback, useState } from 'react';

import { TabBar } from '@/components/shell/tab-bar';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import type { TabParams } from '@/lib/navigation';

import { ExercisesScreen } from './tabs/exercises';
import { ProgressScreen } from './tabs/progress';
import { SettingsScreen } from './tabs/settings';
import { TodayScreen } from './tabs/today';

const Tab = createBottomTabNavigator<TabParams>();

const PRELOADED_TABS: (keyof TabParams)[] = ['Exercises', 'Progress', 'Settings'];
/** Leaves the thread to Today's first frames, then mounts one tab at a time. */
const PRELOAD_INTERVAL_MS = 600;
/** Before the first tab, since Start is the likeliest tap. */
const PLAYER_PRELOAD_DELAY_MS = PRELOAD_INTERVAL_MS / 2;

/** Counts up to the length of `PRELOADED_TABS`, while no other screen covers the tabs. */
function usePreloadedCount(): number {
  const { clock } = useServices();
  const [count, setCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (count === PRELOADED_TABS.length) return;
      // A transition renders in slices, which a tap interrupts.
      const preloadNextTab = (): void => startTransition(() => setCount(count + 1));
      return clock.setTimeout(preloadNextTab, PRELOAD_INTERVAL_MS);
    }, [clock, count]),
  );
  return count;
}

/** Each session removes the player from the stack, so each return to the tabs preloads it. */
function usePlayerPreload(): void {
  const { clock } = useServices();
  const navigation = useRootNavigation();
  useFocusEffect(
    useCallback(
      () => clock.setTimeout(() => navigation.preload('Player'), PLAYER_PRELOAD_DELAY_MS),
      [clock, navigation],
    ),
  );
}

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  usePlayerPreload();
  const preloadedCount = usePreloadedCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        lazy: !PRELOADED_TABS.slice(0, preloadedCount).includes(route.name),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Exercises" getComponent={() => ExercisesScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
