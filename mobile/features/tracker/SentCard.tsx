import type { ReactElement } from 'react';

import { useApplication } from '@/api/applications';
import Card from '@/common/content/Card';
import PrivateFileRow from '@/common/content/PrivateFileRow';
import AppText from '@/common/text/AppText';
import AnswerList from '@/features/applications/AnswerList';
import WithdrawButton from '@/features/applications/WithdrawButton';

interface SentCardProps {
  applicationId: string;
}

const SentCard = ({ applicationId }: SentCardProps): ReactElement | null => {
  const application = useApplication(applicationId).data;
  if (!application) return null;
  // A copy saved by an earlier release has no answers.
  const { coverNote, answers = [], cvUrl, status } = application as Partial<typeof application>;

  return (
    <Card title="What you sent">
      <AppText selectable color={coverNote ? 'ink' : 'muted'}>
        {coverNote || 'No cover note'}
      </AppText>
      <AnswerList answers={answers} />
      {cvUrl ? <PrivateFileRow title="Open your CV" url={cvUrl} /> : null}
      {status === 'submitted' && <WithdrawButton application={application} />}
    </Card>
  );
};

export default SentCard;
