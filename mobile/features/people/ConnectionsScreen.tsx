import type { ListedPerson } from '@student-career/contract/people';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFollowers, useFollowing } from '@/api/people';
import EmptyState from '@/common/EmptyState';
import { optionsFrom } from '@/common/options';
import PagedList from '@/common/PagedList';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';
import UnderlineTabs from '@/common/UnderlineTabs';
import PeopleSearch from '@/features/people/PeopleSearch';
import PersonRow from '@/features/people/PersonRow';
import { openPerson } from '@/utils/navigation';

const TABS = optionsFrom({ find: 'Find people', following: 'Following', followers: 'Followers' });

const drawPerson = (person: ListedPerson): ReactElement => (
  <PersonRow chevron person={person} onPress={() => openPerson(person.id)} />
);

const ConnectionsScreen = (): ReactElement => {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('find');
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
