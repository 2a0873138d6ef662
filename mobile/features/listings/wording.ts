import type { ListingSummary, Place } from '@student-career/contract/catalogue/listings';
import { formatMoney } from '@student-career/contract/catalogue/money';
import { countryName } from '@student-career/contract/platform/countries';
import dayjs from 'dayjs';

import { BASIS_LABELS, DEGREE_LEVEL_LABELS, WORK_MODE_LABELS } from '@/features/listings/labels';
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

/** As `placeText`, but a single town abroad gets its country: "Saint Petersburg, US". */
export const placeSeenFrom = (home: string | null, listing: ListingSummary): string => {
  const [place, ...others] = listing.locations;
  if (!place?.city || !place.country || place.country === home || others.length > 0)
    return placeText(listing);
  const country = SHORT_NAMES[place.country] ?? countryName(place.country);
  const city = [...new Set([place.city, country])].join(', ');
  return placeText({ ...listing, locations: [{ ...place, city }] });
};

/** "10 weeks", "18 months", "2 years". */
export const durationText = (months: number): string => {
  if (months % 12 === 0) return plural(months / 12, 'year');
  return Number.isInteger(months) ? plural(months, 'month') : plural(Math.round((months * 52) / 12), 'week');
};

/** "9 January", or "Usually 31 December" where the source gave no year. */
export const deadlineText = ({
  deadline,
  deadlineRecurs,
}: Pick<ListingSummary, 'deadline' | 'deadlineRecurs'>): string | null =>
  deadline && (deadlineRecurs ? `Usually ${dayjs(deadline).format('D MMMM')}` : longDate(deadline));

/** The pay, tuition or award, whichever the listing has. */
export const moneyText = ({
  pay,
  tuition,
  award,
}: Pick<ListingSummary, 'pay' | 'tuition' | 'award'>): string | null => {
  if (tuition?.max === 0) return 'No tuition';
  const money = pay ?? tuition ?? award;
  return money && formatMoney(money);
};

/** "€1,800 a month · 6 months · Part-time". */
export const termsText = (listing: ListingSummary): string =>
  dotted(
    moneyText(listing),
    listing.durationMonths !== null && durationText(listing.durationMonths),
    listing.employmentType === 'parttime' && 'Part-time',
    listing.degreeLevel && DEGREE_LEVEL_LABELS[listing.degreeLevel],
    listing.basis && listing.basis !== 'other' && BASIS_LABELS[listing.basis],
  );

/** "Answers 9 in 10". It rounds down, so that "10 in 10" means every application. */
export const answerRateText = (rate: number): string =>
  rate < 0.1 ? 'Rarely answers' : `Answers ${Math.floor(rate * 10)} in 10`;

/** "Answers 9 in 10, usually within 4 days". */
export const answersText = ({ rate, usualDays }: NonNullable<ListingSummary['answers']>): string =>
  answerRateText(rate) +
  (usualDays === null ? '' : `, usually within ${plural(Math.max(1, Math.ceil(usualDays)), 'day')}`);
