import type { ReactNode } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

import type { TabRoutes } from './types';

import { BottomBar } from './BottomBar';
import { TABS } from './tabs';

const BottomTabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { isManager } = useWorkingSet();
  const tabs = TABS.filter((tab) => isManager || !tab.managersOnly);
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ component, name }) => (
        <BottomTabs.Screen component={component} key={name} name={name} />
      ))}
    </BottomTabs.Navigator>
  );
}
