import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScholarshipMatches } from '@/api/scholarships';
import ListHeading from '@/common/content/ListHeading';
import Button from '@/common/controls/Button';
import RecommendationRow from '@/features/for-you/RecommendationRow';

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 10;

interface RecommendationsProps {
  selectedId?: string;
  onOpen: (listing: ListingSummary) => void;
}

/** The scholarships that match the profile, above all the others. */
const Recommendations = ({ selectedId, onOpen }: RecommendationsProps): ReactElement | null => {
  const { items, hasMore, loadMore } = useScholarshipMatches();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;

  const showMore = (): void => {
    setShown(shown + SHOWN_NEXT);
    if (shown + SHOWN_NEXT > items.length) loadMore();
  };

  return (
    <>
      <View role="group" aria-label="Scholarships you match">
        <ListHeading
          title="Scholarships you match"
          detail="Those that fit you best come first, by deadline."
        />
        {items.slice(0, shown).map((match) => (
          <RecommendationRow
            key={match.id}
            match={match}
            selected={match.id === selectedId}
            onOpen={onOpen}
          />
        ))}
        {(hasMore || shown < items.length) && (
          <Button small variant="plain" label="Show more matches" onPress={showMore} />
        )}
      </View>
      <ListHeading title="All scholarships" />
    </>
  );
};

export default Recommendations;
