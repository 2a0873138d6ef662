import { kindNamedIn } from '@student-career/contract/discovery/kind-words';
import { useNavigation, useRoute } from 'expo-router/react-navigation';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useMe } from '@/api/account';
import { useOrganisation } from '@/api/universities';
import { FILTERS, hasMoneyLimit } from '@/features/search/filters';
import type { Choice, SearchTab } from '@/features/search/filters';
import { fromAddress, searchKey, toAddress, withToggled } from '@/features/search/search';
import type { Address, Search } from '@/features/search/search';
import { useSteady } from '@/utils/input/useSteady';
import { currencyOf } from '@/utils/wording/currency';

/** A new address draws every navigator again, and Safari allows only some a second. */
const ADDRESS_PAUSE_MS = 600;

/** The tab that newly typed words ask for. People say "jobs" of internships too, and "master's" of its funding. */
const tabFor = (q: string, before: string, tab: SearchTab): SearchTab => {
  const named = kindNamedIn(q);
  if (!named || named === kindNamedIn(before) || tab === 'university') return tab;
  return (named === 'job' && tab === 'internship') || (named === 'program' && tab === 'scholarship')
    ? tab
    : named;
};

const NOTHING_NEW = { savedId: undefined, newSince: undefined };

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
  // Until the query is settled the tab only follows it, so that "intern" on the way to "international" leaves no trace.
  const [settled, settle] = useState(addressed);
  const written = useRef(addressed);
  useEffect(() => {
    // Only another's query, as from a link, replaces what was typed. Our own may arrive a key late.
    if (addressed !== written.current) {
      type(addressed);
      settle(addressed);
    }
    written.current = addressed;
  }, [addressed]);
  useEffect(() => {
    if (q === addressed) return;
    const timer = setTimeout(() => {
      written.current = q;
      navigation.setParams({ q: q || undefined, ...NOTHING_NEW });
    }, ADDRESS_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q, addressed, navigation]);

  // The same search stays the same object, so that a visit to another tab draws nothing here.
  const tab = tabFor(q, settled, fromAddress({ tab: address?.tab }).tab);
  const spelled = JSON.stringify(fromAddress({ ...address, q, tab, ...(q !== addressed && NOTHING_NEW) }));
  const search = useMemo(() => JSON.parse(spelled) as Search, [spelled]);
  const change = useSteady((changes: Partial<Search>) => {
    const next = { ...search, ...changes };
    type(next.q);
    settle(next.q);
    written.current = next.q;
    navigation.setParams(toAddress({ ...next, ...(searchKey(next) !== searchKey(search) && NOTHING_NEW) }));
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
      labelOf: ([filter, value]) =>
        (filter === 'orgId' && orgName) || FILTERS[filter].label(value, { currency, near: search.near }),
    }),
    [search, currency, change, orgName],
  );
};
