import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplicant, useNeighbours } from '@/api/applicants';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import AnswerButtons from '@/features/console/applicants/AnswerButtons';
import ApplicantCards from '@/features/console/applicants/ApplicantCards';

const ApplicantScreen = (): ReactElement => {
  // The other parameters are the filter of the list that led here. The server reads them from their text.
  const { id, ...filter } = useLocalSearchParams<{ id: string }>();
  const read = useApplicant(id);
  const { previousId, nextId } = useNeighbours(id, filter) ?? {};
  const status = read.data?.status;

  const actions = (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous applicant"
        disabled={!previousId}
        onPress={() => router.setParams({ id: previousId })}
      />
      <IconButton
        icon="chevron-down"
        label="Next applicant"
        disabled={!nextId}
        onPress={() => router.setParams({ id: nextId })}
      />
    </>
  );

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Applicant" backTo="/console/applicants" actions={actions} />}
      footer={status && status !== 'withdrawn' && <AnswerButtons key={id} ids={[id]} current={status} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read}>{(applicant) => <ApplicantCards key={id} applicant={applicant} />}</ReadView>
    </Screen>
  );
};

export default ApplicantScreen;
