import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import { useHasPendingFiles } from '@/common/form/useFieldUpload';
import { confirmDiscard } from '@/common/form/useLeaveGuard';
import { useSubmit } from '@/common/form/useSubmit';
import Sheet from '@/common/overlays/Sheet';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel: string;
  destructive?: boolean;
  /** The sheet closes once this has saved. What it throws is shown above the button. */
  onSubmit: (values: Values) => unknown;
  onClose: () => void;
  /** Replaces the usual question about leaving changes behind. */
  confirmLeave?: () => Promise<boolean>;
  children: ReactNode;
}

/** A form in a sheet, which is open for as long as it is mounted. It asks before changes are left behind. */
const FormSheet = <Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement => {
  const {
    title,
    form,
    submitLabel,
    destructive,
    onSubmit,
    onClose,
    confirmLeave = confirmDiscard,
    children,
  } = props;
  const { isDirty } = useFormState({ control: form.control });
  const unsaved = useHasPendingFiles(form.control) || isDirty;
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  const cancel = async (): Promise<void> => {
    if (!unsaved || (await confirmLeave())) onClose();
  };

  const footer = (
    <>
      <FormError message={failure} />
      <Button variant={destructive ? 'danger' : 'primary'} label={submitLabel} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Sheet open guarded={unsaved} title={title} footer={footer} onClose={() => void cancel()}>
      {children}
    </Sheet>
  );
};

export default FormSheet;
