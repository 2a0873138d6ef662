import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSavedUniversities } from '@/api/universities';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import CompareBar from '@/features/universities/CompareBar';
import UniversityRow from '@/features/universities/UniversityRow';

const SavedUniversities = (): ReactElement => (
  <>
    <PagedList
      list={useSavedUniversities()}
      renderItem={(university) => <UniversityRow university={university} />}
      empty={
        <EmptyState
          icon="school-outline"
          title="No saved universities"
          message="Press the bookmark on a university to keep it here."
          action={{ label: 'Find universities', onPress: () => router.dismissTo('/search?tab=university') }}
        />
      }
    />
    <CompareBar />
  </>
);

export default SavedUniversities;
