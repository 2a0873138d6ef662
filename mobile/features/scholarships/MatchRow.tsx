import type { ScholarshipMatch } from '@student-career/contract/scholarships';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import FitLines from '@/features/listings/detail/FitLines';
import ListingRow from '@/features/listings/ListingRow';

interface MatchRowProps {
  match: ScholarshipMatch;
  bleed?: boolean;
}

const MatchRow = ({ match, bleed }: MatchRowProps): ReactElement => (
  <ListingRow listing={match} bleed={bleed}>
    <View className="mt-1.5">
      <FitLines small lines={match.reasons.map((text) => ({ verdict: 'yes', text }))} />
    </View>
  </ListingRow>
);

export default MatchRow;
