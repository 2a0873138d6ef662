import type { Application } from '@student-career/contract/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplications } from '@/api/applications';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';
import ApplicationRow from '@/features/applications/ApplicationRow';

const drawRow = (application: Application): ReactElement => (
  <ApplicationRow application={application} onPress={() => router.push(`/applications/${application.id}`)} />
);

const ApplicationsScreen = (): ReactElement => (
  <Screen header={<TitleBar title="My applications" backTo="/more" />}>
    <PagedList
      list={useApplications()}
      renderItem={drawRow}
      estimatedItemSize={98}
      empty={
        <EmptyState
          icon="document-text-outline"
          title="No applications yet"
          message="Apply to a job, internship, program or scholarship, and follow its status here."
          action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
        />
      }
    />
  </Screen>
);

export default ApplicationsScreen;
