import type { Application } from '@student-career/contract/applying/applications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplications } from '@/api/applications';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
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
