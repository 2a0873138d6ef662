import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import { useHasPendingFiles } from '@/common/form/useFieldUpload';
import { useLeaveGuard } from '@/common/form/useLeaveGuard';
import { useSubmit } from '@/common/form/useSubmit';

interface FormScreenProps<Values extends FieldValues> {
  header: ReactNode;
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** Saves, and may navigate away. What it throws is shown above the button. */
  onSubmit: (values: Values) => unknown;
  /** Stands above the button, where it is always in view. */
  notice?: ReactNode;
  children: ReactNode;
}

/** A form as a whole screen. It asks before unsaved changes are left behind. */
const FormScreen = <Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement => {
  const { header, form, submitLabel, onSubmit, notice, children } = props;
  const { isDirty, errors } = useFormState({ control: form.control });
  const submitted = useRef<string>(undefined);
  const snapshot = (): string => JSON.stringify(form.getValues());

  const hasPendingFiles = useHasPendingFiles(form.control);
  useLeaveGuard(isDirty || hasPendingFiles, () => submitted.current === snapshot());

  const { submit, busy, failure } = useSubmit(form, async (values) => {
    submitted.current = snapshot();
    try {
      await onSubmit(values);
    } catch (error) {
      submitted.current = undefined;
      throw error;
    }
    if (submitted.current === snapshot()) form.reset(form.getValues());
  });

  const footer = (
    <>
      {notice}
      <FormError message={Object.keys(errors).length > 0 ? 'Check the marked fields above' : failure} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );

  return (
    <KeyboardScreen header={header} footer={footer}>
      {children}
    </KeyboardScreen>
  );
};

export default FormScreen;
