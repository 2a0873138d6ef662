import { MAX_COMPARED } from '@student-career/contract/discovery/organisations';
import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { router } from 'expo-router';

import { createAccountStore } from '@/stores/createAccountStore';
import { showToast } from '@/utils/overlays/toast';

type Compared = Pick<OrganisationSummary, 'id' | 'name'>;

/** The universities in Compare. They stay on this device. */
export const useCompared = createAccountStore<{ universities: Compared[] }>('compared', { universities: [] });

export const useIsCompared = (id: string): boolean =>
  useCompared(({ universities }) => universities.some((university) => university.id === id));

export const showCompare = (): void => router.navigate('/compare');

export const toggleCompared = ({ id, name }: Compared): void => {
  const { universities } = useCompared.getState();
  const others = universities.filter((university) => university.id !== id);
  if (others.length < universities.length) useCompared.setState({ universities: others });
  else if (others.length < MAX_COMPARED) useCompared.setState({ universities: [...others, { id, name }] });
  else showToast(`Compare holds ${MAX_COMPARED}`, { label: 'Change', onPress: showCompare });
};
