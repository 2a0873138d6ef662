import { universityCriteriaSchema } from '@student-career/contract/discovery/organisations';
import type { UniversityCriteria } from '@student-career/contract/discovery/organisations';
import { criteriaSchema, DEFAULT_KM, MAX_QUERY_LENGTH } from '@student-career/contract/discovery/search';
import type { SearchCriteria } from '@student-career/contract/discovery/search';
import { flag, integer } from '@student-career/contract/platform/fields';

import { toggled } from '@/common/controls/options';
import { choicesOf, FILTERS, hasMoneyLimit, isChosen, keepFilters } from '@/features/search/filters';
import type { Choice, Chosen, Filter, SearchTab } from '@/features/search/filters';
import { suitsTab, TABS } from '@/features/search/tabs';
import type { Sort } from '@/features/search/tabs';

/** Everything that the Search screen shows. The route's parameters hold it, so on the web the address does. */
export interface Search {
  tab: SearchTab;
  q: string;
  sort: Sort;
  /** Filters that do not suit this tab wait here for a tab that they suit. */
  chosen: Chosen;
  /** Set once the user has picked one, or a limit that is in one. */
  currency?: string;
  /** The town from which distance is measured, if not the user's own. */
  near?: string;
  /** The saved search that this was opened from while it had new matches, and its `seenUpTo`. */
  savedId?: string;
  newSince?: string;
  /** The result that a wide window shows beside the list. */
  open?: string;
}

export type Address = Record<string, string | string[] | undefined>;

const FILTER_KEYS = Object.keys(FILTERS) as Filter[];
const fieldsSchema = criteriaSchema
  .concat(universityCriteriaSchema)
  .shape({ allWork: flag.optional(), newSince: integer.min(0).optional() });

const asField = (filter: Filter, values: unknown[]): unknown => (FILTERS[filter].many ? values : values[0]);

/** A link can say anything, so whatever the server would refuse is left out. */
const readField = (name: Filter | 'currency' | 'near' | 'newSince', value: unknown): string[] => {
  try {
    const read: unknown = fieldsSchema.validateSyncAt(name, { [name]: value });
    return [...new Set([read || read === 0 ? read : []].flat().map(String))];
  } catch {
    return [];
  }
};

const readChosen = (given: Partial<Record<Filter | 'near', unknown>>): Chosen => {
  const source = { ...given, withinKm: given.withinKm ?? (given.near ? DEFAULT_KM : undefined) };
  return Object.fromEntries(
    FILTER_KEYS.filter((filter) => source[filter] !== undefined).map((filter) => [
      filter,
      readField(filter, asField(filter, [source[filter]].flat())),
    ]),
  );
};

export const fromAddress = (address: Address = {}): Search => {
  const first = (name: string): string | undefined => [address[name]].flat()[0];
  const tab = (Object.keys(TABS) as SearchTab[]).find((name) => name === first('tab')) ?? 'job';
  return {
    tab,
    q: (first('q') ?? '').slice(0, MAX_QUERY_LENGTH),
    sort: TABS[tab].sorts.find((sort) => sort === first('sort')) ?? 'best',
    chosen: readChosen(address),
    currency: readField('currency', first('currency'))[0],
    near: readField('near', first('near'))[0],
    savedId: readField('orgId', first('savedId'))[0],
    newSince: readField('newSince', first('newSince'))[0],
    open: readField('orgId', first('open'))[0],
  };
};

/** Names every parameter, because the navigator merges them into the old ones. */
export const toAddress = ({
  tab,
  q,
  sort,
  chosen,
  currency,
  near,
  savedId,
  newSince,
  open,
}: Search): Address => ({
  tab,
  q: q || undefined,
  ...Object.fromEntries(
    FILTER_KEYS.map((filter) => [filter, chosen[filter]?.length ? chosen[filter] : undefined]),
  ),
  currency,
  near: chosen.withinKm?.length ? near : undefined,
  savedId,
  newSince,
  sort: sort === 'best' ? undefined : sort,
  open,
});

export const activeFilters = ({ tab, chosen }: Search): Chosen =>
  keepFilters(chosen, (filter) => suitsTab(tab, filter) && !!chosen[filter]?.length);

export const isBlank = (search: Search): boolean =>
  search.q === '' && choicesOf(activeFilters(search)).length === 0;

/** The same search gives the same criteria, in whatever order its filters were chosen. */
export const toCriteria = (search: Search): SearchCriteria & UniversityCriteria => {
  const active = activeFilters(search);
  const filters = FILTER_KEYS.filter((filter) => active[filter] && filter !== 'allWork').map((filter) => [
    filter,
    asField(filter, [...(active[filter] ?? [])].sort()),
  ]);
  return fieldsSchema.cast({
    ...Object.fromEntries(filters),
    ...(search.tab !== 'university' && { kind: active.allWork ? ['internship', 'job'] : search.tab }),
    ...(active.withinKm && search.near && { near: search.near }),
    ...(search.q && { q: search.q }),
    ...(hasMoneyLimit(active) && { currency: search.currency ?? 'USD' }),
  });
};

const isAllWork = ({ kind }: SearchCriteria): boolean =>
  Array.isArray(kind) && kind.includes('job') && kind.includes('internship');

/** Spreads criteria over a search: a suggestion, or a saved search over a blank one. */
export const withCriteria = (criteria: SearchCriteria, search = fromAddress()): Search => ({
  ...search,
  tab: Array.isArray(criteria.kind) ? (criteria.kind.at(-1) ?? search.tab) : (criteria.kind ?? search.tab),
  q: criteria.q ?? search.q,
  chosen: { ...search.chosen, ...readChosen({ ...criteria, allWork: isAllWork(criteria) || undefined }) },
  near: criteria.near ?? search.near,
  currency: criteria.currency ?? search.currency,
});

/** Turns a value on or off. `currency` is the one on the chip, which an amount must keep. */
export const withToggled = (search: Search, choice: Choice, currency: string): Search => {
  const [filter, value] = choice;
  const { many, money } = FILTERS[filter];
  const others = many || isChosen(search.chosen, choice) ? (search.chosen[filter] ?? []) : [];
  return {
    ...search,
    chosen: { ...search.chosen, [filter]: toggled(others, value) },
    currency: money ? currency : search.currency,
  };
};

/** Equal for searches with the same results. */
export const searchKey = (search: Search): string => JSON.stringify(toCriteria(search));
