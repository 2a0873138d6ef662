import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';

const NotFoundScreen = (): ReactElement => (
  <Screen scroll header={<TitleBar />}>
    <EmptyState
      icon="compass-outline"
      title="There is no such page"
      message="The link may be incomplete, or what it led to has moved."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  </Screen>
);

export default NotFoundScreen;
