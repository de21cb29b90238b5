import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode, use } from 'react';

import { WorkingSetContext } from '@/hooks/sync/useWorkingSet';

import type { TabRoutes } from './types';

import { BottomBar } from './BottomBar';
import { renderScreenLayout } from './ScreenDataProvider';
import { TABS } from './tabs';

const BottomTabs = createBottomTabNavigator<TabRoutes>();

/** Memoised, so that other changes of the working set do not render the tab bar. */
const RoleTabs = memo(function RoleTabs({ isManager }: { isManager: boolean }): ReactNode {
  const tabs = TABS.filter((tab) => isManager || !tab.managersOnly);
  return (
    <BottomTabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ component, name }) => (
        <BottomTabs.Screen component={component} key={name} name={name} />
      ))}
    </BottomTabs.Navigator>
  );
});

export function TabNavigator(): ReactNode {
  return <RoleTabs isManager={use(WorkingSetContext)?.isManager ?? false} />;
}
