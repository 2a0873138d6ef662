import { groupName } from '@student-career/contract/chat/conversations';
import { directoryEntrySchema } from '@student-career/contract/chat/groups';
import { text } from '@student-career/contract/platform/fields';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';

import { useMe } from '@/api/account';
import { startConversation } from '@/api/conversations';
import { listGroup } from '@/api/groups';
import { useInbox } from '@/api/inbox';
import { useListing } from '@/api/listings';
import { useOrganisation } from '@/api/universities';
import Notice from '@/common/content/Notice';
import FormScreen from '@/common/form/FormScreen';
import SelectField from '@/common/form/SelectField';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import DescriptionField from '@/features/groups/DescriptionField';
import { WHAT_IS_PUBLIC } from '@/features/groups/wording';

const NEW_GROUP = { value: 'new', label: 'A new group' };

const formSchema = directoryEntrySchema.pick(['description']).shape({
  groupId: text,
  name: text.when('groupId', ([groupId], name) => (groupId === NEW_GROUP.value ? groupName : name)),
});

/** Lists a new group, or one that the viewer runs, under the organisation or the listing that the route names. */
const StartGroupScreen = (): ReactElement => {
  const { orgId, listingId } = useLocalSearchParams<{ orgId?: string; listingId?: string }>();
  const [listing, organisation] = [useListing(listingId).data, useOrganisation(orgId).data];
  const myId = useMe().id;
  const ownGroups = useInbox('groups')
    .items.filter(({ members }) => members.some(({ id, isAdmin }) => id === myId && isAdmin))
    .map(({ id, title }) => ({ value: id, label: title }));
  const form = useSchemaForm(formSchema, { groupId: NEW_GROUP.value, name: '', description: '' });
  const { control } = form;
  const isNew = useWatch({ control, name: 'groupId' }) === NEW_GROUP.value;

  const save = async ({ groupId, name, description }: InferType<typeof formSchema>): Promise<void> => {
    const listed = { description, orgId, listingId };
    let id = groupId;
    if (isNew) ({ id } = await startConversation({ name, memberIds: [], listed }));
    else await listGroup(id, listed);
    router.replace(`/conversations/${id}`);
  };

  return (
    <FormScreen
      header={
        <TitleBar title="Start a group" subtitle={listing?.title ?? organisation?.name} backTo="/groups" />
      }
      form={form}
      submitLabel={isNew ? 'Create group' : 'List it here'}
      onSubmit={save}
    >
      <Notice>{WHAT_IS_PUBLIC}</Notice>
      {ownGroups.length > 0 && (
        <SelectField
          control={control}
          name="groupId"
          label="Group"
          hint={isNew ? undefined : 'If it is listed elsewhere, it moves here.'}
          options={[NEW_GROUP, ...ownGroups]}
        />
      )}
      {isNew && (
        <TextField control={control} name="name" label="Group name" placeholder="Interview practice" />
      )}
      <DescriptionField control={control} />
    </FormScreen>
  );
};

export default StartGroupScreen;
