import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useStarredMessages } from '@/api/conversations';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import HitList from '@/features/messages/HitList';

const EMPTY = (
  <EmptyState
    icon="star-outline"
    title="Nothing starred"
    message="Press and hold a message to star it. Only you see your stars."
  />
);

const StarredScreen = (): ReactElement => {
  const { in: conversationId } = useLocalSearchParams<{ in?: string }>();
  return (
    <Screen header={<TitleBar title="Starred" backTo="/messages" />}>
      <HitList hits={useStarredMessages(conversationId)} empty={EMPTY} />
    </Screen>
  );
};

export default StarredScreen;
