import type { ReactElement } from 'react';

import { useMessageSearch } from '@/api/conversations';
import EmptyState from '@/common/states/EmptyState';
import HitList from '@/features/messages/HitList';
import NameMatches from '@/features/messages/NameMatches';

interface SearchResultsProps {
  query: string;
  /** Searches only this conversation, and so no names. */
  conversationId?: string;
}

const SearchResults = ({ query, conversationId }: SearchResultsProps): ReactElement => (
  <HitList
    hits={useMessageSearch(query, conversationId)}
    query={query}
    header={!conversationId && <NameMatches query={query} />}
    empty={<EmptyState icon="search" title="No messages match" message="Try the start of another word." />}
  />
);

export default SearchResults;
