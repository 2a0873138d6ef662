import type { JoinRequest } from '@student-career/contract/chat/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { answerJoinRequest, useJoinRequests } from '@/api/groups';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import PersonRow from '@/features/people/PersonRow';
import { attempt } from '@/utils/input/useAction';
import { openPerson } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const EMPTY = (
  <EmptyState
    icon="person-add-outline"
    title="Nobody is waiting"
    message="You are told when somebody asks to join."
  />
);

const JoinRequestsScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();

  const answer = (person: JoinRequest, approved: boolean): void =>
    attempt(async () => {
      await answerJoinRequest(id, person.id, approved);
      showToast(approved ? `${person.name} has joined` : 'Request declined');
    });

  const drawRequest = (person: JoinRequest): ReactElement => (
    <PersonRow
      person={person}
      onPress={() => openPerson(person.id)}
      action={
        <>
          <IconButton
            icon="close"
            label={`Decline ${person.name}`}
            color="muted"
            onPress={() => answer(person, false)}
          />
          <IconButton
            icon="checkmark-circle"
            label={`Let ${person.name} in`}
            color="button"
            size={32}
            onPress={() => answer(person, true)}
          />
        </>
      }
    >
      {person.ownerOf ? (
        <AppText variant="detail" weight="semibold" color="warn">
          Runs the page of {person.ownerOf}, and reads its applications
        </AppText>
      ) : null}
    </PersonRow>
  );

  return (
    <Screen header={<TitleBar title="Requests to join" backTo={`/conversations/${id}`} />}>
      <PagedList list={useJoinRequests(id)} renderItem={drawRequest} empty={EMPTY} />
    </Screen>
  );
};

export default JoinRequestsScreen;
