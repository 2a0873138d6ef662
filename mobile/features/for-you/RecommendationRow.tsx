import type { Recommendation } from '@student-career/contract/discovery/for-you';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import FitLines from '@/features/listings/detail/FitLines';
import ListingRow from '@/features/listings/ListingRow';

interface RecommendationRowProps extends Pick<
  ComponentProps<typeof ListingRow>,
  'bleed' | 'selected' | 'onOpen' | 'onMenu'
> {
  match: Recommendation;
}

const RecommendationRow = ({ match, ...row }: RecommendationRowProps): ReactElement => (
  <ListingRow listing={{ ...match, reason: match.caution }} {...row}>
    <View className="mt-1.5">
      <FitLines small lines={match.reasons.map((text) => ({ verdict: 'yes', text }))} />
    </View>
  </ListingRow>
);

export default RecommendationRow;
