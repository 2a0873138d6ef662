import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import type { Contact } from '@student-career/contract/people/relations';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { startConversation } from '@/api/conversations';
import Button from '@/common/controls/Button';
import FormScreen from '@/common/form/FormScreen';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import GroupFields from '@/features/messages/GroupFields';
import { groupFormSchema } from '@/features/messages/groupForm';
import type { GroupForm } from '@/features/messages/groupForm';
import PeoplePicker from '@/features/people/PeoplePicker';
import { plural } from '@/utils/wording/words';

/** First who is in it, then what it is called. */
const NewGroupScreen = (): ReactElement => {
  const [people, setPeople] = useState<Contact[]>([]);
  const [naming, setNaming] = useState(false);
  const form = useSchemaForm(groupFormSchema, { name: '', pictureUrl: null });

  const create = async (group: GroupForm): Promise<void> => {
    const { id } = await startConversation({ ...group, memberIds: people.map((person) => person.id) });
    router.replace(`/conversations/${id}`);
  };

  if (!naming) {
    return (
      <Screen
        header={<TitleBar title="New group" backTo="/messages" />}
        footer={
          <Button
            label={people.length > 0 ? 'Next' : 'Skip, and invite by link'}
            onPress={() => setNaming(true)}
          />
        }
      >
        <PeoplePicker chosen={people} onChange={setPeople} room={MAX_GROUP_MEMBERS - 1} />
      </Screen>
    );
  }

  return (
    <FormScreen
      header={<TitleBar title="New group" onBack={() => setNaming(false)} />}
      form={form}
      submitLabel="Create group"
      onSubmit={create}
    >
      <GroupFields control={form.control} />
      <AppText color="muted">
        {plural(people.length + 1, 'member')}: {['you', ...people.map((person) => person.name)].join(', ')}
      </AppText>
    </FormScreen>
  );
};

export default NewGroupScreen;
