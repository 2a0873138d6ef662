import type { ListedPerson } from '@student-career/contract/people/relations';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFollowers, useFollowing } from '@/api/people';
import { optionsFrom } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import PeopleSearch from '@/features/people/PeopleSearch';
import PersonRow from '@/features/people/PersonRow';
import { openPerson } from '@/utils/navigation/routes';

const TABS = optionsFrom({ find: 'Find people', following: 'Following', followers: 'Followers' });

const drawPerson = (person: ListedPerson): ReactElement => (
  <PersonRow chevron person={person} onPress={() => openPerson(person.id)} />
);

const ConnectionsScreen = (): ReactElement => {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const [tab, setTab] = useState(TABS.find(({ value }) => value === asked)?.value ?? 'find');
  const lists = { following: useFollowing(), followers: useFollowers() };
  const findPeople = { label: 'Find people', onPress: () => setTab('find') };

  return (
    <Screen header={<TitleBar title="Connections" backTo="/more" />}>
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'find' ? (
        <View className="flex-1 pt-3">
          <PeopleSearch renderPerson={drawPerson} />
        </View>
      ) : (
        <PagedList
          key={tab}
          list={lists[tab]}
          renderItem={drawPerson}
          empty={<EmptyState icon="people-outline" title="Nobody yet" action={findPeople} />}
        />
      )}
    </Screen>
  );
};

export default ConnectionsScreen;
