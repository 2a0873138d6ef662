import type { SearchResult } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import AppText from '@/common/text/AppText';
import type { SearchControl } from '@/features/search/useSearch';

interface RelatedRolesProps {
  control: SearchControl;
  result: SearchResult | undefined;
}

/** Searches for a neighbouring occupation, with the same place, term and other filters. */
const RelatedRoles = ({ control: { search, change }, result }: RelatedRolesProps): ReactElement | null => {
  if (!result?.relatedRoles?.length) return null;
  const kept = result.understood.map(({ start, end }) => search.q.slice(start, end));

  return (
    <View role="group" aria-label="Related roles" className="pt-3">
      <AppText variant="detail" weight="semibold" color="muted" className="px-5">
        Related roles
      </AppText>
      <ChipStrip>
        {result.relatedRoles.map((role) => (
          <Chip
            key={role}
            icon="search"
            label={role}
            onPress={() => change({ q: [role, ...kept].join(' '), open: undefined })}
          />
        ))}
      </ChipStrip>
      <View className="mx-5 h-px bg-line" />
    </View>
  );
};

export default RelatedRoles;
