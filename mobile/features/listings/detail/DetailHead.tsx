import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import VerifiedBadge from '@/common/content/VerifiedBadge';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { headlineTags } from '@/features/listings/detail/detailTags';
import FactGrid from '@/features/listings/detail/FactGrid';
import type { ShownListing } from '@/features/listings/detail/shown';
import SourcedTags from '@/features/listings/detail/SourcedTags';
import { answersText } from '@/features/listings/wording';
import { openOrganisation } from '@/utils/navigation/routes';

const recordOf = ({ answers, appliesHere }: ShownListing): string => {
  if (!appliesHere) return 'Applications go to them and cost no coins';
  return answers ? answersText(answers) : 'No answer record yet';
};

interface DetailHeadProps {
  listing: ShownListing;
}

/** All that a row's data is enough to draw. */
const DetailHead = ({ listing }: DetailHeadProps): ReactElement => (
  <View className="gap-4">
    <Touchable
      role="link"
      feedback="tint"
      onPress={() => openOrganisation(listing.orgId)}
      className="flex-row items-center gap-3 rounded-xl"
    >
      <Avatar square size={48} name={listing.orgName} url={listing.orgLogoUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <AppText variant="label" numberOfLines={2} className="shrink">
            {listing.orgName}
          </AppText>
          {listing.appliesHere && <VerifiedBadge />}
        </View>
        <AppText variant="detail" color="muted">
          {recordOf(listing)}
        </AppText>
      </View>
    </Touchable>
    <View className="gap-2.5">
      <AppText selectable role="heading" variant="title">
        {listing.title}
      </AppText>
      <SourcedTags marked tags={headlineTags(listing)} />
    </View>
    <FactGrid listing={listing} />
  </View>
);

export default DetailHead;
