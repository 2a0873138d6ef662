import type { ReactElement } from 'react';

import { interviewable } from '@/features/thread/attachments/meeting/proposalForm';
import ProposalSheet from '@/features/thread/attachments/meeting/ProposalSheet';
import type { FormProps } from '@/features/thread/attachments/view';
import { useThreadScope } from '@/features/thread/threadContext';

const InterviewSheet = (props: FormProps): ReactElement => (
  <ProposalSheet {...props} applications={interviewable(props.conversation, useThreadScope().viewerId)} />
);

export default InterviewSheet;
