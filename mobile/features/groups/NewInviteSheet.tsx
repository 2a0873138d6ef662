import { flag, text } from '@student-career/contract/platform/fields';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { createInvite } from '@/api/groups';
import ChoiceField from '@/common/form/ChoiceField';
import FormSheet from '@/common/form/FormSheet';
import SwitchField from '@/common/form/SwitchField';
import { useSchemaForm } from '@/common/form/useSchemaForm';

const formSchema = object({ days: text, needsApproval: flag });

const LIFETIMES = [
  { value: '1', label: 'A day' },
  { value: '7', label: 'A week' },
  { value: '30', label: '30 days' },
  { value: '0', label: 'Until revoked' },
];

interface NewInviteSheetProps {
  conversationId: string;
  onClose: () => void;
}

const NewInviteSheet = ({ conversationId, onClose }: NewInviteSheetProps): ReactElement => {
  const form = useSchemaForm(formSchema, { days: '7', needsApproval: false });

  return (
    <FormSheet
      title="New link"
      form={form}
      submitLabel="Make link"
      onSubmit={({ days, needsApproval }) =>
        createInvite(conversationId, { needsApproval, expiresInHours: Number(days) * 24 || undefined })
      }
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="days" label="Works for" options={LIFETIMES} />
      <SwitchField control={form.control} name="needsApproval" label="An admin approves each person" />
    </FormSheet>
  );
};

export default NewInviteSheet;
