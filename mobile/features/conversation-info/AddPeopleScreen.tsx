import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import type { Contact } from '@student-career/contract/people/relations';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { addMembers } from '@/api/conversations';
import { useConversation } from '@/api/inbox';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import PeoplePicker from '@/features/people/PeoplePicker';
import { useAction } from '@/utils/input/useAction';
import { goBack } from '@/utils/navigation/routes';

const AddPeopleScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useConversation(id);
  const [people, setPeople] = useState<Contact[]>([]);
  const info = `/conversations/${id}/info`;

  const add = useAction(async () => {
    await addMembers(
      id,
      people.map((person) => person.id),
    );
    goBack(info);
  });

  return (
    <Screen
      header={<TitleBar title="Add people" subtitle={read.data?.title} backTo={info} />}
      footer={
        <Button label="Add to group" disabled={people.length === 0} busy={add.busy} onPress={add.run} />
      }
    >
      <ReadView read={read} skeleton={<Skeleton />}>
        {({ memberIds }) => (
          <PeoplePicker
            chosen={people}
            onChange={setPeople}
            memberIds={memberIds}
            room={MAX_GROUP_MEMBERS - memberIds.length}
          />
        )}
      </ReadView>
    </Screen>
  );
};

export default AddPeopleScreen;
