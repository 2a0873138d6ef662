import { useNavigation, useRoute } from 'expo-router/react-navigation';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useMe } from '@/api/account';
import { useOrganisation } from '@/api/universities';
import { FILTERS, hasMoneyLimit } from '@/features/search/filters';
import type { Choice } from '@/features/search/filters';
import { fromAddress, toAddress, withToggled } from '@/features/search/search';
import type { Address, Search } from '@/features/search/search';
import { useSteady } from '@/utils/input/useSteady';
import { currencyOf } from '@/utils/wording/currency';

/** A new address draws every navigator again, and Safari allows only some a second. */
const ADDRESS_PAUSE_MS = 600;

export interface SearchControl {
  search: Search;
  /** The currency of the limits on pay and tuition. */
  currency: string;
  /** Searches at once, and puts the query in the address once the typing has stopped. */
  type: (q: string) => void;
  change: (changes: Partial<Search>) => void;
  toggle: (choice: Choice) => void;
  labelOf: (choice: Choice) => string;
}

export const useSearch = (): SearchControl => {
  // expo-router's own hook decodes a second time, which would turn a typed "%25" into "%".
  const address = useRoute().params as Address | undefined;
  const navigation = useNavigation<NavigationProp<{ search: Address }, 'search'>>();

  const addressed = fromAddress({ q: address?.q }).q;
  const [q, type] = useState(addressed);
  const written = useRef(addressed);
  useEffect(() => {
    // Only another's query, as from a link, replaces what was typed. Our own may arrive a key late.
    if (addressed !== written.current) type(addressed);
    written.current = addressed;
  }, [addressed]);
  useEffect(() => {
    if (q === addressed) return;
    const timer = setTimeout(() => {
      written.current = q;
      navigation.setParams({ q: q || undefined });
    }, ADDRESS_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q, addressed, navigation]);

  // The same search stays the same object, so that a visit to another tab draws nothing here.
  const spelled = JSON.stringify(fromAddress({ ...address, q }));
  const search = useMemo(() => JSON.parse(spelled) as Search, [spelled]);
  const change = useSteady((changes: Partial<Search>) => {
    const next = { ...search, ...changes };
    type(next.q);
    written.current = next.q;
    navigation.setParams(toAddress(next));
  });

  const { chosen } = search;
  const home = useMe().country;
  const place = chosen.country?.length === 1 && search.tab !== 'scholarship' ? chosen.country[0] : home;
  const currency = search.currency ?? (hasMoneyLimit(chosen) ? 'USD' : currencyOf(place));
  const orgName = useOrganisation(chosen.orgId?.[0]).data?.name;

  return useMemo(
    () => ({
      search,
      currency,
      type,
      change,
      toggle: (choice) => change(withToggled(search, choice, currency)),
      labelOf: ([filter, value]) => (filter === 'orgId' && orgName) || FILTERS[filter].label(value, currency),
    }),
    [search, currency, change, orgName],
  );
};
