import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import MainTabBar, { TABS } from '@/features/shell/MainTabBar';
import { useIsWide } from '@/utils/device/useIsWide';

/** In a browser the bar comes first in the page, so that the Tab key need not pass a list. It is still drawn last. */
const WITH_BAR = { headerShown: false, tabBarPosition: Platform.OS === 'web' ? 'top' : 'bottom' } as const;
const WITH_RAIL = { headerShown: false, tabBarPosition: 'left' } as const;

const MainTabs = (): ReactElement => (
  <Tabs screenOptions={useIsWide() ? WITH_RAIL : WITH_BAR} tabBar={(props) => <MainTabBar {...props} />}>
    {TABS.map(({ name }) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);

export default MainTabs;
