import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication } from '@/api/applications';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import ApplicationDetails from '@/features/applications/ApplicationDetails';
import WithdrawButton from '@/features/applications/WithdrawButton';

const ApplicationScreen = (): ReactElement => {
  const read = useApplication(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Application" backTo="/applications" />}
      footer={read.data?.status === 'submitted' && <WithdrawButton application={read.data} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read}>{(application) => <ApplicationDetails application={application} />}</ReadView>
    </Screen>
  );
};

export default ApplicationScreen;
