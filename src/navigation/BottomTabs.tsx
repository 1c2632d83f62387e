import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { BottomClearanceContext } from '../hooks/useBottomClearance';
import type { TabRoutes } from '../types/routes';
import { TABS } from './features';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_BAR_PILL_HEIGHT, useTabBarBottomOffset } from './tabBarGeometry';
import { TabBarScrim } from './TabBarScrim';
import { useNotificationRouting } from './useNotificationRouting';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function BottomTabs() {
  const [accessoryHeight, setAccessoryHeight] = useState(0);
  const bottomClearance = useTabBarBottomOffset() + TAB_BAR_PILL_HEIGHT + accessoryHeight;
  useNotificationRouting();

  return (
    <BottomClearanceContext value={bottomClearance}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={tabBarProps => (
          <>
            <TabBarScrim />
            <FloatingTabBar {...tabBarProps} onAccessoryHeightChange={setAccessoryHeight} />
          </>
        )}
      >
        {TABS.map(({ name, getComponent }) => (
          <Tabs.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tabs.Navigator>
    </BottomClearanceContext>
  );
}
