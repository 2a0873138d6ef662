import { reasonFormSchema } from '@student-career/contract/console/moderation';
import { MAX_REASON_LENGTH } from '@student-career/contract/console/reports';
import type { ReactElement } from 'react';

import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';

export interface ReasonRequest {
  title: string;
  /** What will happen, and who reads the reason. */
  hint: string;
  confirmLabel: string;
  decide: (reason: string) => Promise<void>;
}

export interface AsksReason {
  askReason: (request: ReasonRequest) => void;
}

interface ReasonSheetProps {
  request: ReasonRequest;
  onClose: () => void;
}

const ReasonSheet = ({
  request: { title, hint, confirmLabel, decide },
  onClose,
}: ReasonSheetProps): ReactElement => {
  const form = useSchemaForm(reasonFormSchema, { reason: '' });
  return (
    <FormSheet
      destructive
      title={title}
      form={form}
      submitLabel={confirmLabel}
      onSubmit={({ reason }) => decide(reason)}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        limit={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
};

export default ReasonSheet;
