import { formatAmount } from '@student-career/contract/catalogue/money';
import { rankingText } from '@student-career/contract/catalogue/ranking';
import type { Rank } from '@student-career/contract/catalogue/ranking';
import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import { countryName } from '@student-career/contract/platform/countries';

import { numeral } from '@/utils/wording/words';

/** "Munich, Germany". */
export const addressText = ({ city, country }: Pick<OrganisationSummary, 'city' | 'country'>): string =>
  [city, country && countryName(country)].filter(Boolean).join(', ');

export const rankedText = (rank: Rank): string | null =>
  rank.ranking === null ? null : `Ranked ${rankingText(rank)}`;

const yearly = (cost: number | null, currency: string | null): string | null =>
  cost === null || currency === null ? null : `${formatAmount(Math.round(cost), currency)} a year`;

export const tuitionText = ({ tuitionPerYear, currency }: OrganisationSummary): string | null =>
  tuitionPerYear === 0 ? 'No tuition' : yearly(tuitionPerYear, currency);

const livingText = ({ livingCostPerYear, currency }: OrganisationSummary): string | null =>
  yearly(livingCostPerYear, currency);

/** What a university's page and Compare both show. */
export const UNIVERSITY_FACTS: { label: string; read: (university: OrganisationSummary) => string | null }[] =
  [
    { label: 'Ranking', read: rankingText },
    { label: 'Tuition', read: tuitionText },
    { label: 'Living cost', read: livingText },
    { label: 'Open programs', read: ({ programCount }) => numeral(programCount) },
  ];
