import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplicant } from '@/api/applicants';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import AnswerButtons from '@/features/console/applicants/AnswerButtons';
import ApplicantCards from '@/features/console/applicants/ApplicantCards';

const ApplicantScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useApplicant(id);
  const status = read.data?.status;

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Applicant" backTo="/console/applicants" />}
      footer={status && status !== 'withdrawn' && <AnswerButtons ids={[id]} current={status} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read}>{(applicant) => <ApplicantCards applicant={applicant} />}</ReadView>
    </Screen>
  );
};

export default ApplicantScreen;
