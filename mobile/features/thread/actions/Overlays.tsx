import { isBallot } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import type { Conversation } from '@student-career/contract/chat/conversations';
import type { ReactNode } from 'react';

import { chatEngine } from '@/api/chatEngine';
import PhotoViewer from '@/common/content/PhotoViewer';
import ReportSheet from '@/features/reports/ReportSheet';
import ActionsSheet from '@/features/thread/actions/ActionsSheet';
import DetailsSheet from '@/features/thread/actions/DetailsSheet';
import EmojiSheet from '@/features/thread/actions/EmojiSheet';
import VotesSheet from '@/features/thread/actions/VotesSheet';
import VideoViewer from '@/features/thread/attachments/VideoViewer';
import { ownRowKey } from '@/features/thread/list/rows';
import type { Row } from '@/features/thread/list/rows';
import { useThreadScope } from '@/features/thread/threadContext';
import type { Overlay } from '@/features/thread/threadContext';

interface OverlaysProps {
  overlay: Overlay;
  rows: Row[];
  conversation: Conversation;
}

const Overlays = ({ overlay, rows, conversation }: OverlaysProps): ReactNode => {
  const { show, reveal } = useThreadScope();
  const onClose = (): void => show(null);
  const onSend = (attachment: Attachment): void => {
    chatEngine().send(conversation.id, { attachments: [attachment] });
    reveal();
  };

  if (overlay.kind === 'photos') return <PhotoViewer {...overlay} onClose={onClose} />;
  if (overlay.kind === 'video') return <VideoViewer link={overlay.link} onClose={onClose} />;
  if (overlay.kind === 'form')
    return <overlay.Sheet conversation={conversation} onSend={onSend} onClose={onClose} />;
  if (overlay.kind === 'report') {
    return <ReportSheet target={{ targetType: 'message', targetId: overlay.messageId }} onClose={onClose} />;
  }

  // An unsent message has its `clientId` for an id, and may be stored while its sheet is open.
  const row = rows.find(
    ({ message, rowKey }) => message.id === overlay.messageId || rowKey === ownRowKey(overlay.messageId),
  );
  if (!row || row.message.deleted) return null;
  const { message } = row;
  switch (overlay.kind) {
    case 'actions':
      return <ActionsSheet row={row} canSend={conversation.canSend} onClose={onClose} />;
    case 'details':
      return <DetailsSheet message={message} conversation={conversation} onClose={onClose} />;
    case 'emoji':
      return <EmojiSheet messageId={message.id} onClose={onClose} />;
    case 'votes': {
      const ballot = message.attachments.find(isBallot);
      const members = conversation.members.filter(({ joinedSeq }) => joinedSeq <= message.seq);
      return ballot && <VotesSheet ballot={ballot} members={members} onClose={onClose} />;
    }
  }
};

export default Overlays;
