import { directoryEntrySchema } from '@student-career/contract/chat/groups';
import type { DirectoryEntry } from '@student-career/contract/chat/groups';
import type { ReactElement } from 'react';

import { listGroup } from '@/api/groups';
import FormSheet from '@/common/form/FormSheet';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import DescriptionField from '@/features/groups/DescriptionField';

interface DescriptionSheetProps {
  groupId: string;
  entry: DirectoryEntry;
  onClose: () => void;
}

const DescriptionSheet = ({
  groupId,
  entry: { description, orgId, listingId },
  onClose,
}: DescriptionSheetProps): ReactElement => {
  const form = useSchemaForm(directoryEntrySchema, { description, orgId, listingId });
  return (
    <FormSheet
      title="Edit description"
      form={form}
      submitLabel="Save"
      onSubmit={(entry) => listGroup(groupId, entry)}
      onClose={onClose}
    >
      <DescriptionField control={form.control} />
    </FormSheet>
  );
};

export default DescriptionSheet;
