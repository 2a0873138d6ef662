import type { Conversation } from '@student-career/contract/chat/conversations';
import type { ReactElement } from 'react';

import { updateGroup } from '@/api/conversations';
import FormSheet from '@/common/form/FormSheet';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import GroupFields from '@/features/messages/GroupFields';
import { groupFormSchema } from '@/features/messages/groupForm';
import type { GroupForm } from '@/features/messages/groupForm';

interface EditGroupSheetProps {
  group: Conversation;
  onClose: () => void;
}

const EditGroupSheet = ({ group, onClose }: EditGroupSheetProps): ReactElement => {
  const form = useSchemaForm(groupFormSchema, { name: group.title, pictureUrl: group.pictureUrl });

  // An unchanged picture may be another admin's upload, which this one could not name.
  const save = ({ name, pictureUrl }: GroupForm): Promise<void> =>
    updateGroup(group.id, { name, ...(pictureUrl !== group.pictureUrl && { pictureUrl }) });

  return (
    <FormSheet title="Edit group" form={form} submitLabel="Save" onSubmit={save} onClose={onClose}>
      <GroupFields control={form.control} />
    </FormSheet>
  );
};

export default EditGroupSheet;
