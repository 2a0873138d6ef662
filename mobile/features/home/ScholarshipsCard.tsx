import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import { openListing } from '@/features/listings/openListing';
import { closingTag } from '@/features/listings/tags';
import { moneyText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

interface ScholarshipsCardProps {
  scholarships: ListingSummary[];
}

const ScholarshipsCard = ({ scholarships }: ScholarshipsCardProps): ReactElement => (
  <Card title="Scholarships you match" className="pb-2">
    {scholarships.map((listing) => (
      <Row
        key={listing.id}
        bare
        chevron
        title={listing.title}
        detail={dotted(
          moneyText(listing),
          listing.basis !== 'other' && listing.basis,
          closingTag(listing)?.label,
          listing.isSample && 'Sample',
        )}
        onPress={() => openListing(listing)}
      />
    ))}
    {scholarships.length > 0 && (
      <Button small variant="plain" label="See all matches" onPress={() => router.push('/scholarships')} />
    )}
    {scholarships.length === 0 && (
      <Row
        bare
        chevron
        icon="ribbon-outline"
        title="None fits yet. Check your profile"
        detail="Add your nationality, field and where you want to study."
        onPress={() => router.push('/profile/edit')}
      />
    )}
  </Card>
);

export default ScholarshipsCard;
