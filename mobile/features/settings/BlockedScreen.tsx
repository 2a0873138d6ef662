import type { Contact } from '@student-career/contract/people';
import type { ReactElement } from 'react';

import { useBlocked } from '@/api/people';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';
import PersonRow from '@/features/people/PersonRow';
import { toggleBlock } from '@/features/people/toggleBlock';

const drawPerson = (person: Contact): ReactElement => (
  <PersonRow
    person={person}
    action={
      <Button
        small
        variant="plain"
        label="Unblock"
        accessibilityLabel={`Unblock ${person.name}`}
        onPress={() => void toggleBlock(person, true)}
      />
    }
  />
);

const BlockedScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Blocked people" backTo="/settings" />}>
    <PagedList
      list={useBlocked()}
      renderItem={drawPerson}
      empty={
        <EmptyState
          icon="ban-outline"
          title="Nobody is blocked"
          message="You can block a person from their profile."
        />
      }
    />
  </Screen>
);

export default BlockedScreen;
