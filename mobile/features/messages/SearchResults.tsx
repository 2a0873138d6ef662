import type { MessageHit } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';

import { useMessageSearch } from '@/api/conversations';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { excerpt } from '@/features/messages/excerpt';
import FoundMessage from '@/features/messages/FoundMessage';
import NameMatches from '@/features/messages/NameMatches';
import { dotted } from '@/utils/wording/words';

interface SearchResultsProps {
  query: string;
  /** Searches only this conversation, and so no names. */
  conversationId?: string;
}

const SearchResults = ({ query, conversationId }: SearchResultsProps): ReactElement => {
  const hits = useMessageSearch(query, conversationId);
  const items = hits.items.map((hit) => ({ ...hit, id: hit.message.id }));

  const drawHit = ({ message, conversationTitle }: MessageHit): ReactElement => (
    <FoundMessage
      message={message}
      title={dotted(conversationTitle, message.authorName !== conversationTitle && message.authorName)}
      detail={excerpt(message.text, query)}
    />
  );

  return (
    <PagedList
      list={{ ...hits, items }}
      header={!conversationId && <NameMatches query={query} />}
      renderItem={drawHit}
      empty={<EmptyState icon="search" title="No messages match" message="Try the start of another word." />}
    />
  );
};

export default SearchResults;
