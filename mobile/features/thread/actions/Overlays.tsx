import type { Conversation } from '@student-career/contract/chat/conversations';
import type { ReactElement } from 'react';

import ReportSheet from '@/features/reports/ReportSheet';
import ActionsSheet from '@/features/thread/actions/ActionsSheet';
import DetailsSheet from '@/features/thread/actions/DetailsSheet';
import ImageViewer from '@/features/thread/ImageViewer';
import ProposalSheet from '@/features/thread/interview/ProposalSheet';
import type { Row } from '@/features/thread/list/rows';
import { useThreadScope } from '@/features/thread/threadContext';
import type { Overlay } from '@/features/thread/threadContext';

interface OverlaysProps {
  overlay: Overlay;
  rows: Row[];
  conversation: Conversation;
}

const Overlays = ({ overlay, rows, conversation }: OverlaysProps): ReactElement | null => {
  const { show } = useThreadScope();
  const onClose = (): void => show(null);

  if (overlay.kind === 'image')
    return <ImageViewer url={overlay.url} caption={overlay.caption} onClose={onClose} />;
  if (overlay.kind === 'interview') return <ProposalSheet conversation={conversation} onClose={onClose} />;
  if (overlay.kind === 'report') {
    return <ReportSheet target={{ targetType: 'message', targetId: overlay.messageId }} onClose={onClose} />;
  }

  const row = rows.find(({ rowKey }) => rowKey === overlay.key);
  if (!row || row.message.deleted) return null;
  return overlay.kind === 'actions' ? (
    <ActionsSheet row={row} canSend={conversation.canSend} onClose={onClose} />
  ) : (
    <DetailsSheet message={row.message} conversation={conversation} onClose={onClose} />
  );
};

export default Overlays;
