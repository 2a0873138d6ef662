import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { revealError } from '@/common/form/revealError';
import { waitForFiles } from '@/common/form/useFieldUpload';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';

export interface Submit {
  submit: () => void;
  busy: boolean;
  /** Why saving failed, for a FormError beside the button. */
  failure: string | undefined;
}

/** Waits for the form's files, checks it, then saves. A failure leaves every value in place for another press. */
export const useSubmit = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
): Submit => {
  const checkAndSave = async (): Promise<void> => {
    await waitForFiles(form.control);
    await form.handleSubmit(save, revealError)();
  };
  const { run, busy, error } = useAction(checkAndSave, { inline: true });
  return { submit: () => run(), busy, failure: error ? messageOf(error) : undefined };
};
