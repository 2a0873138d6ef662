import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import { openListing } from '@/features/listings/openListing';
import { closingTag, isNew } from '@/features/listings/tags';
import { placeText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

/** One place or "Remote", to leave room for the tag. */
const briefPlace = (listing: ListingSummary): string =>
  listing.workMode === 'remote' ? 'Remote' : placeText({ ...listing, workMode: null }, 1);

const drawTag = (listing: ListingSummary): ReactElement | false => {
  if (listing.applied) return <Tag label="Applied" tone="info" />;
  const closing = closingTag(listing);
  if (closing?.tone === 'warn') return <Tag {...closing} />;
  return isNew(listing) && <Tag label="New" tone="info" />;
};

interface MatchesCardProps {
  matches: ListingSummary[];
}

const MatchesCard = ({ matches }: MatchesCardProps): ReactElement => (
  <Card title="New for you" className="pb-2">
    {matches.map((listing) => (
      <Row
        key={listing.id}
        bare
        title={listing.title}
        detail={dotted(listing.orgName, briefPlace(listing), listing.isSample && 'Sample')}
        trailing={drawTag(listing)}
        onPress={() => openListing(listing)}
      />
    ))}
    {matches.length === 0 && (
      <Row
        bare
        chevron
        icon="search-outline"
        title="Save your first search"
        detail="Its new matches will arrive here."
        onPress={() => router.navigate('/search')}
      />
    )}
  </Card>
);

export default MatchesCard;
