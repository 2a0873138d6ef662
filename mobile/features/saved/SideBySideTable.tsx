import { totalText } from '@student-career/contract/costs';
import { howYouFit } from '@student-career/contract/fit';
import type { Listing } from '@student-career/contract/listings';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useMe } from '@/api/account';
import { useProgramCosts } from '@/api/listings';
import AppText from '@/common/AppText';
import Touchable from '@/common/Touchable';
import FactValue from '@/features/listings/detail/FactValue';
import FitLines from '@/features/listings/detail/FitLines';
import { FACT_LABELS, keyFact } from '@/features/listings/detail/keyFacts';
import { answersText } from '@/features/listings/wording';
import { dotted } from '@/utils/words';

const NOT_ITS_KIND = <FactValue small value="–" />;

const WholeCost = ({ id }: Pick<Listing, 'id'>): ReactElement => {
  const { data, error } = useProgramCosts(id);
  const unknown = (data ?? error) && 'Not known';
  return <FactValue small value={data?.total ? totalText(data.total) : unknown} />;
};

interface SideBySideTableProps {
  listings: Listing[];
}

const SideBySideTable = ({ listings }: SideBySideTableProps): ReactElement => {
  const me = useMe();
  const labels = new Set(listings.flatMap(({ kind }) => FACT_LABELS[kind]));

  const line = (label: string, cell: (listing: Listing) => ReactNode): ReactElement => (
    <View key={label} role="group" aria-label={label} className="gap-1 border-b border-line py-3">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <View className="flex-row gap-3">
        {listings.map((listing) => (
          <View key={listing.id} className="flex-1">
            {cell(listing)}
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <>
      <View className="flex-row gap-3 border-b border-line px-5 pb-3">
        {listings.map(({ id, title, orgName, status }) => (
          <Touchable
            key={id}
            role="link"
            onPress={() => router.push(`/opportunities/${id}`)}
            className="min-h-11 flex-1 gap-0.5"
          >
            <AppText variant="small" weight="bold" color="info" numberOfLines={4}>
              {title}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {dotted(status === 'closed' && 'Closed', orgName)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ScrollView contentContainerClassName="px-5 pb-6">
        {[...labels].map((label) =>
          line(label, (listing) =>
            FACT_LABELS[listing.kind].includes(label) ? (
              <FactValue small value={keyFact(listing, label)} />
            ) : (
              NOT_ITS_KIND
            ),
          ),
        )}
        {labels.has('Tuition') &&
          line('Whole cost with living', ({ id, kind }) =>
            kind === 'program' ? <WholeCost id={id} /> : NOT_ITS_KIND,
          )}
        {listings.some(({ answers }) => answers) &&
          line('Answer record', ({ answers }) => (
            <FactValue small value={answers ? answersText(answers) : 'None yet'} />
          ))}
        {line('How you fit', (listing) => (
          <FitLines small lines={howYouFit(listing, me)} />
        ))}
      </ScrollView>
    </>
  );
};

export default SideBySideTable;
