import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import Row from '@/common/content/Row';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import OpenDirect from '@/features/messages/OpenDirect';
import PeopleSearch from '@/features/people/PeopleSearch';
import PersonRow from '@/features/people/PersonRow';

const NEW_GROUP = (
  <Row
    chevron
    icon="people-outline"
    title="New group"
    onPress={() => router.replace('/messages/new-group')}
  />
);

/** Asks whom to write to, unless the link says so. `listing` is what the conversation is about. */
const NewConversationScreen = (): ReactElement => {
  const { to, listing } = useLocalSearchParams<{ to?: string; listing?: string }>();

  return (
    <Screen header={<TitleBar title="New message" backTo="/messages" />}>
      {to ? (
        <OpenDirect personId={to} listingId={listing} />
      ) : (
        <PeopleSearch
          header={NEW_GROUP}
          renderPerson={(person) => (
            <PersonRow person={person} onPress={() => router.setParams({ to: person.id })} />
          )}
        />
      )}
    </Screen>
  );
};

export default NewConversationScreen;
