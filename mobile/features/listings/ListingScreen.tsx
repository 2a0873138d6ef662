import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import ListingDetail from '@/features/listings/ListingDetail';

const ListingScreen = (): ReactElement => <ListingDetail id={useLocalSearchParams<{ id: string }>().id} />;

export default ListingScreen;
