import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { revealError } from '@/common/form/revealError';
import { isUploading } from '@/common/form/useFieldUpload';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';

export interface Submit {
  submit: () => void;
  busy: boolean;
  /** Why saving failed, for a FormError beside the button. */
  failure: string | undefined;
}

/** Checks the form, then saves. A failure leaves every value in place, so pressing again is the retry. */
export const useSubmit = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): Submit => {
  const checkAndSave = async (): Promise<void> => {
    if (isUploading(form.control)) throw new Error('Wait for the upload to finish, then try again');
    await form.handleSubmit(save, revealError)();
  };
  const { run, busy, error } = useAction(checkAndSave, { inline: true });
  return { submit: () => run(), busy, failure: error ? messageOf(error) : undefined };
};
