import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import OrganisationPage from '@/features/universities/OrganisationPage';

const OrganisationScreen = (): ReactElement => (
  <OrganisationPage id={useLocalSearchParams<{ id: string }>().id} />
);

export default OrganisationScreen;
