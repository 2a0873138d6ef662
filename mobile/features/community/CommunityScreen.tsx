import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useFeed } from '@/api/community';
import IconButton from '@/common/controls/IconButton';
import BellButton from '@/common/frame/BellButton';
import LargeTitleBar from '@/common/frame/LargeTitleBar';
import Screen from '@/common/frame/Screen';
import EmptyState from '@/common/states/EmptyState';
import PostList from '@/features/community/PostList';

const findPeople = (): void => router.push('/connections');

const CommunityScreen = (): ReactElement => {
  const feed = useFeed();
  const myId = useMe().id;
  const [latest] = feed.items;

  const actions = (
    <>
      <IconButton icon="person-add-outline" label="Find people" onPress={findPeople} />
      <IconButton icon="create-outline" label="New post" onPress={() => router.push('/posts/new')} />
      <BellButton />
    </>
  );

  return (
    <Screen header={<LargeTitleBar title="Community" actions={actions} />}>
      <PostList
        list={feed}
        // Having posted brings the top into view.
        resetKey={latest?.authorId === myId ? latest.id : undefined}
        empty={
          <EmptyState
            icon="people-outline"
            title="No posts yet"
            message="Follow people to see their posts here, or write the first one."
            action={{ label: 'Find people to follow', onPress: findPeople }}
          />
        }
      />
    </Screen>
  );
};

export default CommunityScreen;
