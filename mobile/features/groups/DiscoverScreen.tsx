import { useState } from 'react';
import type { ReactElement } from 'react';

import { useGroupSearch } from '@/api/groups';
import SearchField from '@/common/controls/SearchField';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import GroupRow from '@/features/groups/GroupRow';
import { useDebounced } from '@/utils/input/useDebounced';

const EMPTY = (
  <EmptyState
    icon="people-outline"
    title="No groups found"
    message="Start one from the page of an employer, a university, a program or a listing."
  />
);

const DiscoverScreen = (): ReactElement => {
  const [text, setText] = useState('');
  const groups = useGroupSearch({ q: useDebounced(text.trim()) || undefined });

  return (
    <Screen header={<TitleBar title="Discover groups" backTo="/messages" />}>
      <SearchField
        label="Employer, university or subject"
        maxLength={100}
        value={text}
        onChangeText={setText}
        className="mx-5"
      />
      <PagedList list={groups} renderItem={(group) => <GroupRow group={group} />} empty={EMPTY} />
    </Screen>
  );
};

export default DiscoverScreen;
