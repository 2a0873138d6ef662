import type { PersonProfile } from '@student-career/contract/people/relations';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { usePostsBy } from '@/api/community';
import { usePerson } from '@/api/people';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import PostList from '@/features/community/PostList';
import ProfileHeader from '@/features/people/ProfileHeader';
import { toggleBlock } from '@/features/people/toggleBlock';
import ReportSheet from '@/features/reports/ReportSheet';
import { useMenu } from '@/utils/overlays/useMenu';

const ProfileScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = usePerson(id);
  const posts = usePostsBy(id);
  const other = useMe().id === id ? undefined : read.data;
  const [reporting, setReporting] = useState(false);
  const showMenu = useMenu();
  const refresh = (): Promise<unknown> => Promise.all([read.refresh(), posts.refresh()]);

  const showOptions = (person: PersonProfile): void =>
    showMenu([
      { label: 'Report', onPress: () => setReporting(true) },
      {
        label: person.blocked ? 'Unblock' : 'Block',
        destructive: !person.blocked,
        onPress: () => toggleBlock(person, person.blocked),
      },
    ]);
  const actions = other && (
    <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => showOptions(other)} />
  );

  return (
    <Screen header={<TitleBar title="Profile" actions={actions} />}>
      <ReadView aroundList read={{ ...read, refresh }} skeleton={<Skeleton count={3} />}>
        {(person) => (
          <PostList
            list={{ ...posts, refresh }}
            header={<ProfileHeader person={person} />}
            empty={
              <EmptyState
                icon="newspaper-outline"
                title={person.blocked ? 'You have blocked this person' : 'No posts yet'}
              />
            }
          />
        )}
      </ReadView>
      {reporting && (
        <ReportSheet target={{ targetType: 'user', targetId: id }} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
};

export default ProfileScreen;
