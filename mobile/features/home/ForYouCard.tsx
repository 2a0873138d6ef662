import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { Recommendation } from '@student-career/contract/discovery/for-you';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { openListing } from '@/features/listings/openListing';
import { closingTag, isNew } from '@/features/listings/tags';
import { placeText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

/** One place or "Remote", to leave room for the tag. */
const briefPlace = (listing: ListingSummary): string =>
  listing.workMode === 'remote' ? 'Remote' : placeText({ ...listing, workMode: null }, 1);

const drawTag = (listing: ListingSummary): ReactElement | false => {
  const closing = closingTag(listing);
  if (closing?.tone === 'warn') return <Tag {...closing} />;
  return isNew(listing) && <Tag label="New" tone="info" />;
};

/** A copy of Home that an earlier release saved has no reasons. */
const drawReasons = ({ reasons = [], caution }: Partial<Recommendation>): ReactElement => (
  <>
    <AppText variant="detail" color="good">
      {dotted(...reasons.slice(0, 2))}
    </AppText>
    {caution && (
      <AppText variant="detail" color="warn">
        {caution.text}
      </AppText>
    )}
  </>
);

interface ForYouCardProps {
  matches: Recommendation[];
}

const ForYouCard = ({ matches }: ForYouCardProps): ReactElement => (
  <Card title="For you" className="pb-2">
    {matches.map((listing) => (
      <Row
        key={listing.id}
        bare
        title={listing.title}
        detail={dotted(listing.orgName, briefPlace(listing), listing.isSample && 'Sample')}
        trailing={drawTag(listing)}
        onPress={() => openListing(listing)}
      >
        {drawReasons(listing)}
      </Row>
    ))}
    {matches.length > 0 && (
      <Button small variant="plain" label="See all for you" onPress={() => router.push('/for-you')} />
    )}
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

export default ForYouCard;
