import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listingFormSchema } from '@student-career/contract/console/listings';
import type { ListingForm } from '@student-career/contract/console/listings';
import type { Workspace } from '@student-career/contract/console/workspace';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useSaveNewListing } from '@/api/consoleListings';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { editorValues } from '@/features/console/listings/editorValues';
import ListingEditor from '@/features/console/listings/ListingEditor';

const blankFor = ({ type, page: { city, country, currency } }: Workspace): ListingForm =>
  editorValues(
    { ...BLANK_LISTING, kind: type === 'university' ? 'program' : 'job', locations: [{ city, country }] },
    currency,
  );

interface NewListingEditorProps {
  workspace: Workspace;
}

const NewListingEditor = ({ workspace }: NewListingEditorProps): ReactElement => {
  // Another device may switch the console meanwhile.
  const [orgId] = useState(workspace.id);
  const form = useSchemaForm(listingFormSchema, blankFor(workspace));
  const saveNew = useSaveNewListing(orgId);

  const save = async (values: ListingForm): Promise<void> =>
    router.replace(`/console/listings/${(await saveNew(values)).id}`);

  return <ListingEditor title="New listing" submitLabel="Save draft" form={form} onSave={save} />;
};

export default NewListingEditor;
