import type { Contact } from '@student-career/contract/people/relations';
import type { ReactElement } from 'react';

import { useBlocked } from '@/api/people';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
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
