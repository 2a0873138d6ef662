import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import MainTabBar, { TABS } from '@/features/shell/MainTabBar';

/** In a browser the bar comes first in the page, so that the Tab key need not pass a list. It is still drawn last. */
const OPTIONS = { headerShown: false, tabBarPosition: Platform.OS === 'web' ? 'top' : 'bottom' } as const;

const MainTabs = (): ReactElement => (
  <Tabs screenOptions={OPTIONS} tabBar={(props) => <MainTabBar {...props} />}>
    {TABS.map(({ name }) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);

export default MainTabs;
