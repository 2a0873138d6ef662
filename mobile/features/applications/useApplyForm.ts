import { applicationFormSchema } from '@student-career/contract/applying/applications';
import type { ApplicationForm } from '@student-career/contract/applying/applications';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useDraft } from '@/stores/drafts';

interface ApplyForm {
  form: UseFormReturn<ApplicationForm>;
  discardDraft: () => void;
}

/** The note is kept as a draft of this listing, and the last CV is attached until the user picks otherwise. */
export const useApplyForm = (listingId: string, lastCvUrl: string | undefined): ApplyForm => {
  const [draft, setDraft] = useDraft(`cover-note:${listingId}`);
  const form = useSchemaForm(applicationFormSchema, { coverNote: draft, boosted: false });
  const note = useWatch({ control: form.control, name: 'coverNote' }) ?? '';

  useEffect(() => setDraft(note), [note, setDraft]);
  useEffect(() => {
    if (lastCvUrl && !form.getFieldState('cvUrl').isDirty) form.setValue('cvUrl', lastCvUrl);
  }, [form, lastCvUrl]);

  return { form, discardDraft: () => setDraft('') };
};
