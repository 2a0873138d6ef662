import { listingFormSchema } from '@student-career/contract/console/listings';
import type { ListingForm, ManagedListing } from '@student-career/contract/console/listings';
import type { ReactElement } from 'react';

import { fetchListingForm, saveListing } from '@/api/consoleListings';
import ConflictNotice from '@/common/form/ConflictNotice';
import { useEditForm } from '@/common/form/useEditForm';
import { editorValues } from '@/features/console/listings/editorValues';
import ListingEditor from '@/features/console/listings/ListingEditor';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

type Field = keyof ListingForm;

const LINKED: Field[][] = [
  ['level', 'entryLevel'],
  // The kind decides which fields are stored, so every edit is made to one kind.
  ...Object.keys(listingFormSchema.fields).map((field): Field[] => [field as Field, 'kind']),
];
const LABELS = {
  entryLevel: 'level',
  subject: 'field',
  locations: 'places',
  minGpa: 'minimum GPA',
  minYears: 'years of experience',
  moneyNote: 'note on the amount',
  startsOn: 'start date',
  durationMonths: 'duration',
  applyUrl: 'page on your own site',
};

interface SavedListingEditorProps {
  listing: ManagedListing;
}

const SavedListingEditor = ({ listing }: SavedListingEditorProps): ReactElement => {
  const { id } = listing;
  const { form, save, conflict } = useEditForm(listingFormSchema, {
    saved: listing.form,
    send: (changes) => saveListing(id, changes),
    reload: () => fetchListingForm(id),
    linked: LINKED,
    toForm: editorValues,
  });

  const saveAndLeave = async (values: ListingForm): Promise<void> => {
    await save(values);
    showToast('Listing saved');
    goBack(`/console/listings/${id}`);
  };

  return (
    <ListingEditor
      title="Edit listing"
      submitLabel="Save"
      form={form}
      saved={listing}
      notice={<ConflictNotice conflict={conflict} labels={LABELS} />}
      onSave={saveAndLeave}
    />
  );
};

export default SavedListingEditor;
