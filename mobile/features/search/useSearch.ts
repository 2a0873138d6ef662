import { useNavigation, useRoute } from 'expo-router/react-navigation';
import type { NavigationProp } from 'expo-router/react-navigation';
import countryToCurrency from 'country-to-currency';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useMe } from '@/api/account';
import { useOrganisation } from '@/api/universities';
import { FILTERS, hasMoneyLimit } from '@/features/search/filters';
import type { Choice } from '@/features/search/filters';
import { fromAddress, toAddress, withToggled } from '@/features/search/search';
import type { Address, Search } from '@/features/search/search';

const TYPING_PAUSE_MS = 120;

export interface SearchControl {
  search: Search;
  /** What the field shows, which runs a moment ahead of `search.q`. */
  text: string;
  /** The currency of the limits on pay and tuition. */
  currency: string;
  type: (text: string) => void;
  change: (changes: Partial<Search>) => void;
  toggle: (choice: Choice) => void;
  labelOf: (choice: Choice) => string;
}

export const currencyOf = (country: string | null | undefined): string =>
  (countryToCurrency as Record<string, string>)[country ?? ''] ?? 'USD';

export const useSearch = (): SearchControl => {
  // expo-router's own hook decodes a second time, which would turn a typed "%25" into "%".
  const address = useRoute().params as Address | undefined;
  const navigation = useNavigation<NavigationProp<{ search: Address }, 'search'>>();
  const search = useMemo(() => fromAddress(address), [address]);
  const { chosen } = search;

  const [text, setText] = useState(search.q);
  const sent = useRef(search.q);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);
  useEffect(() => {
    // A query that the field did not send came from a link or a saved search.
    if (search.q !== sent.current) setText(search.q);
    sent.current = search.q;
  }, [search.q]);

  const send = (next: Search): void => {
    clearTimeout(pause.current);
    sent.current = next.q;
    navigation.setParams(toAddress(next));
  };
  const change = (changes: Partial<Search>): void => {
    if (changes.q !== undefined) setText(changes.q);
    send({ ...search, q: text.trim(), ...changes });
  };
  const type = (typed: string): void => {
    setText(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => send({ ...search, q: typed.trim() }), TYPING_PAUSE_MS);
  };

  const home = useMe().country;
  const place = chosen.country?.length === 1 && search.tab !== 'scholarship' ? chosen.country[0] : home;
  const currency = search.currency ?? (hasMoneyLimit(chosen) ? 'USD' : currencyOf(place));
  const orgName = useOrganisation(chosen.orgId?.[0]).data?.name;

  return {
    search,
    text,
    currency,
    type,
    change,
    toggle: (choice) => change(withToggled({ ...search, q: text.trim() }, choice, currency)),
    labelOf: ([filter, value]) => (filter === 'orgId' && orgName) || FILTERS[filter].label(value, currency),
  };
};
