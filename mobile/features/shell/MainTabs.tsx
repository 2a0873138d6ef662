import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import MainTabBar, { TABS } from '@/features/shell/MainTabBar';

const MainTabs = (): ReactElement => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
    {TABS.map(({ name }) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);

export default MainTabs;
