import { textsOf } from '@student-career/contract/chat/attachments/kinds';
import { withoutMarks } from '@student-career/contract/chat/formatting';
import type { MessageHit } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';

import type { List } from '@/api/useList';
import PagedList from '@/common/states/PagedList';
import { excerpt } from '@/features/messages/excerpt';
import FoundMessage from '@/features/messages/FoundMessage';
import { dotted } from '@/utils/wording/words';

interface HitListProps {
  hits: List<MessageHit>;
  query?: string;
  header?: ReactElement | false;
  empty: ReactElement;
}

/** Messages from any conversation, each of which leads to its place there. */
const HitList = ({ hits, query = '', ...parts }: HitListProps): ReactElement => {
  const items = hits.items.map((hit) => ({ ...hit, id: hit.message.id }));

  const drawHit = ({ message, conversationTitle }: MessageHit): ReactElement => (
    <FoundMessage
      message={message}
      title={dotted(conversationTitle, message.authorName !== conversationTitle && message.authorName)}
      detail={
        excerpt(dotted(withoutMarks(message.text), ...textsOf(message.attachments)), query) ||
        previewOf(message)
      }
    />
  );

  return <PagedList list={{ ...hits, items }} renderItem={drawHit} {...parts} />;
};

export default HitList;
