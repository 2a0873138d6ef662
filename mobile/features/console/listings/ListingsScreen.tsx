import type { ReactElement } from 'react';

import InWorkspace from '@/features/console/InWorkspace';
import ManagedListings from '@/features/console/listings/ManagedListings';

const ListingsScreen = (): ReactElement => (
  <InWorkspace title="Listings">{(workspace) => <ManagedListings workspace={workspace} />}</InWorkspace>
);

export default ListingsScreen;
