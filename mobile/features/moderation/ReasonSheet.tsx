import { reasonFormSchema } from '@student-career/contract/moderation';
import { MAX_REASON_LENGTH } from '@student-career/contract/reports';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import Button from '@/common/Button';
import FormError from '@/common/form/FormError';
import TextField from '@/common/form/TextField';
import { confirmDiscard } from '@/common/form/useLeaveGuard';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import Sheet from '@/common/Sheet';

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
  const { isDirty } = useFormState({ control: form.control });
  const { submit, busy, failure } = useSubmit(form, ({ reason }) => decide(reason).then(onClose));
  const leave = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  const footer = (
    <>
      <FormError message={failure} />
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet open guarded={isDirty} title={title} footer={footer} onClose={() => void leave()}>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        limit={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
};

export default ReasonSheet;
