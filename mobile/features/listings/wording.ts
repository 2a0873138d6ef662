import type { ListingSummary, Place } from '@student-career/contract/catalogue/listings';
import { formatMoney } from '@student-career/contract/catalogue/money';
import type { Fee } from '@student-career/contract/catalogue/money';
import { termLabel } from '@student-career/contract/catalogue/terms';
import { feeStatusOf, tuitionFor } from '@student-career/contract/catalogue/tuition';
import type { FeePayer, Fees } from '@student-career/contract/catalogue/tuition';
import { countryName } from '@student-career/contract/platform/countries';
import dayjs from 'dayjs';

import { withAllFields } from '@/api/listings';
import {
  BASIS_LABELS,
  DEGREE_LEVEL_LABELS,
  QUALIFICATION_LABELS,
  WORK_MODE_LABELS,
} from '@/features/listings/labels';
import { longDate } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

const wordPlace = ({ city, region, country }: Place): string =>
  city ?? region ?? (country ? countryName(country) : '');

/** "Berlin · Hybrid", "Remote in Germany", "London, Dublin +3". Empty where nothing is stated. */
export const placeText = (
  { locations, workMode, remoteAnywhere }: Pick<ListingSummary, 'locations' | 'workMode' | 'remoteAnywhere'>,
  shown = 2,
): string => {
  if (remoteAnywhere) return 'Remote, anywhere';
  const names = [...new Set(locations.map(wordPlace).filter(Boolean))];
  const places = names.slice(0, shown).join(', ') + (names.length > shown ? ` +${names.length - shown}` : '');
  if (workMode === 'remote' && places) return `Remote in ${places}`;
  return dotted(places, workMode && WORK_MODE_LABELS[workMode]);
};

const SHORT_NAMES: Record<string, string> = { US: 'US', GB: 'UK' };

export const shortCountryName = (code: string): string => SHORT_NAMES[code] ?? countryName(code);

/** As `placeText`, but places at home come first, and a single town abroad gets its country: "Saint Petersburg, US". */
export const placeSeenFrom = (home: string | null, listing: ListingSummary): string => {
  const [place, ...others] = listing.locations;
  const isAbroad = ({ country }: Place): number => Number(country !== home);
  if (!place?.city || !place.country || place.country === home || others.length > 0)
    return placeText({
      ...listing,
      locations: [...listing.locations].sort((a, b) => isAbroad(a) - isAbroad(b)),
    });
  const country = shortCountryName(place.country);
  const city = [...new Set([place.city, country])].join(', ');
  return placeText({ ...listing, locations: [{ ...place, city }] });
};

/** "10 weeks", "18 months", "2 years". */
export const durationText = (months: number): string => {
  if (months % 12 === 0) return plural(months / 12, 'year');
  return Number.isInteger(months) ? plural(months, 'month') : plural(Math.round((months * 52) / 12), 'week');
};

/** "9 January", or "Usually 31 December" where the source gave no year. An old round has no next date. */
export const deadlineText = ({
  deadline,
  deadlineRecurs,
  probablyClosed,
}: Pick<ListingSummary, 'deadline' | 'deadlineRecurs' | 'probablyClosed'>): string | null => {
  if (!deadline || !deadlineRecurs) return deadline && longDate(deadline);
  return `${probablyClosed ? 'Was' : 'Usually'} ${dayjs(deadline).format('D MMMM')}`;
};

export const feeText = (fee: Fee): string => (fee.max === 0 ? 'No tuition' : formatMoney(fee));

/** The pay, tuition or award, whichever the listing has. Of a program's two fees, it is the viewer's. */
export const moneyText = (
  listing: Fees & Pick<ListingSummary, 'pay' | 'award' | 'countries'>,
  viewer: FeePayer = { country: null },
): string | null => {
  const status = feeStatusOf(listing, viewer);
  const fee = tuitionFor(listing, viewer);
  if (status) return fee ? `${feeText(fee)} (${status})` : `No ${status} fee found`;
  const money = listing.pay ?? listing.award;
  return money ? formatMoney(money) : fee && feeText(fee);
};

/** "€1,800 a month · Summer 2028 · 6 months · Part-time". */
export const termsText = (row: ListingSummary, viewer?: FeePayer): string => {
  const listing = withAllFields(row);
  const { terms, durationMonths, qualification, degreeLevel, basis } = listing;
  return dotted(
    moneyText(listing, viewer),
    terms.length > 0 &&
      terms.slice(0, 1).map(termLabel).join() + (terms.length > 1 ? ` +${terms.length - 1}` : ''),
    durationMonths !== null && durationText(durationMonths),
    listing.employmentType === 'parttime' && 'Part-time',
    qualification ? QUALIFICATION_LABELS[qualification] : degreeLevel && DEGREE_LEVEL_LABELS[degreeLevel],
    basis && basis !== 'other' && BASIS_LABELS[basis],
  );
};

/** "Answers 9 in 10". It rounds down, so that "10 in 10" means every application. */
export const answerRateText = (rate: number): string =>
  rate < 0.1 ? 'Rarely answers' : `Answers ${Math.floor(rate * 10)} in 10`;

/** "Answers 9 in 10, usually within 4 days". */
export const answersText = ({ rate, usualDays }: NonNullable<ListingSummary['answers']>): string =>
  answerRateText(rate) +
  (usualDays === null ? '' : `, usually within ${plural(Math.max(1, Math.ceil(usualDays)), 'day')}`);
