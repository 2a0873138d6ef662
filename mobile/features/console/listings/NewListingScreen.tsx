import type { ReactElement } from 'react';

import InWorkspace from '@/features/console/InWorkspace';
import NewListingEditor from '@/features/console/listings/NewListingEditor';

const NewListingScreen = (): ReactElement => (
  <InWorkspace title="New listing">{(workspace) => <NewListingEditor workspace={workspace} />}</InWorkspace>
);

export default NewListingScreen;
