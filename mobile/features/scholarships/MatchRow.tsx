import type { ScholarshipMatch } from '@student-career/contract/discovery/scholarships';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import FitLines from '@/features/listings/detail/FitLines';
import ListingRow from '@/features/listings/ListingRow';

interface MatchRowProps extends Pick<ComponentProps<typeof ListingRow>, 'bleed' | 'selected' | 'onOpen'> {
  match: ScholarshipMatch;
}

const MatchRow = ({ match, ...row }: MatchRowProps): ReactElement => (
  <ListingRow listing={match} {...row}>
    <View className="mt-1.5">
      <FitLines small lines={match.reasons.map((text) => ({ verdict: 'yes', text }))} />
    </View>
  </ListingRow>
);

export default MatchRow;
