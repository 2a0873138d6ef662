import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import AppText from '@/common/text/AppText';
import FactCell from '@/features/listings/detail/FactCell';
import FactNote from '@/features/listings/detail/FactNote';
import { KEY_FACTS } from '@/features/listings/detail/keyFacts';
import type { ShownListing } from '@/features/listings/detail/shown';

interface FactGridProps {
  listing: ShownListing;
}

/** What is known, then the source's words where they gave no figure, then one line for what was not found. */
const FactGrid = ({ listing }: FactGridProps): ReactElement => {
  const me = useMe();
  const facts = KEY_FACTS[listing.kind].map((fact) => ({ fact, cell: fact.read(listing, me) }));
  const known = facts.filter(({ fact, cell }) => cell.value && !fact.isTagged);
  const unknown = facts.filter(({ cell }) => !cell.value);
  const missing = unknown.flatMap(({ fact, cell }) => (cell.note ? [] : (fact.missing ?? [])));

  return (
    <View className="gap-2">
      {known.length > 0 && (
        <View role="list" aria-label="Key facts" className="-mt-1.5 flex-row flex-wrap">
          {known.map(({ fact, cell }) => (
            <FactCell key={fact.label} listing={listing} fact={fact} cell={cell} />
          ))}
        </View>
      )}
      {unknown.map(({ fact, cell }) =>
        cell.note ? <FactNote key={fact.label} label={fact.label} text={cell.note} /> : null,
      )}
      {listing.facts && missing.length > 0 && (
        <AppText variant="detail" color="muted">
          Not found: {missing.join(', ')}
        </AppText>
      )}
    </View>
  );
};

export default FactGrid;
