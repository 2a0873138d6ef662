import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import type { ListingForm } from '@student-career/contract/console/listings';
import type { Workspace } from '@student-career/contract/console/workspace';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { saveNewListing } from '@/api/consoleListings';
import InWorkspace from '@/features/console/InWorkspace';
import ListingEditor from '@/features/console/listings/ListingEditor';

const blankFor = ({ type, page: { city, country } }: Workspace): ListingForm => ({
  ...BLANK_LISTING,
  kind: type === 'university' ? 'program' : 'job',
  locations: [{ city, country }],
});

const NewListingScreen = (): ReactElement => (
  <InWorkspace title="New listing">
    {(workspace) => (
      <ListingEditor
        title="New listing"
        submitLabel="Save draft"
        values={blankFor(workspace)}
        currency={workspace.page.currency}
        onSave={async (form) => {
          const { id } = await saveNewListing(workspace.id, form);
          router.replace(`/console/listings/${id}`);
        }}
      />
    )}
  </InWorkspace>
);

export default NewListingScreen;
