import { applicationFormSchema } from '@student-career/contract/applying/applications';
import type { ApplicationForm } from '@student-career/contract/applying/applications';
import type { Media } from '@student-career/contract/platform/media';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/common/form/useSchemaForm';
import { createAccountStore } from '@/stores/createAccountStore';
import { useDraft } from '@/stores/drafts';

/** The draft apart from its note. With no `cvUrl` the last CV is attached, and with null none is. */
type Choices = Omit<ApplicationForm, 'coverNote'> & { cvName?: string };

const useChoices = createAccountStore<{ byListing: Record<string, Choices | undefined> }>('apply-choices', {
  byListing: {},
});

const changeChoices = (listingId: string, change: Choices | null): void =>
  useChoices.setState(({ byListing }) => ({
    byListing: { ...byListing, [listingId]: change ? { ...byListing[listingId], ...change } : undefined },
  }));

interface ApplyForm {
  form: UseFormReturn<ApplicationForm>;
  cvName: string | undefined;
  onCvUploaded: (cv: Media) => void;
  discardDraft: () => void;
}

/** The Apply sheet's form. All of it is kept on the device, as this listing's draft, until it is sent. */
export const useApplyForm = (listingId: string, lastCv: Media | null | undefined): ApplyForm => {
  const [coverNote, saveNote] = useDraft(`cover-note:${listingId}`);
  const { cvName, ...choices } = useChoices((state) => state.byListing[listingId]) ?? {};
  const form = useSchemaForm(applicationFormSchema, { coverNote, boosted: false, ...choices });
  const offeredCv = choices.cvUrl === undefined ? lastCv : undefined;
  const offeredUrl = offeredCv?.url;

  useEffect(() => {
    if (offeredUrl) form.setValue('cvUrl', offeredUrl);
  }, [form, offeredUrl]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: { coverNote: note = '', cvUrl, ...others } }) => {
          saveNote(note);
          changeChoices(listingId, { ...others, cvUrl: cvUrl === offeredUrl ? undefined : cvUrl });
        },
      }),
    [form, listingId, offeredUrl, saveNote],
  );

  return {
    form,
    cvName: offeredCv?.name ?? cvName,
    onCvUploaded: ({ name }) => changeChoices(listingId, { cvName: name }),
    discardDraft: () => {
      saveNote('');
      changeChoices(listingId, null);
    },
  };
};
