import type { ListingLevel, ListingSummary, VisaTerms } from '@student-career/contract/catalogue/listings';
import type { SearchHit } from '@student-career/contract/discovery/search';
import dayjs from 'dayjs';

import type { Tone } from '@/constants/colors';
import { LEVEL_LABELS } from '@/features/listings/labels';
import { answerRateText } from '@/features/listings/wording';
import { daysUntil, relativeDay, shortDate } from '@/utils/wording/dates';

const CLOSING_SOON_DAYS = 14;
const NEW_FOR_DAYS = 3;
const RECENT_DAYS = 60;

/** A search result has more to show than other lists' rows do. */
export type RowListing = ListingSummary & Partial<Pick<SearchHit, 'highlights' | 'reason' | 'isNew'>>;

export interface ToneTag {
  label: string;
  tone: Tone;
}

export const VISA_TAGS: Record<VisaTerms, ToneTag> = {
  sponsors: { label: 'Sponsors visas', tone: 'good' },
  none: { label: 'No visa sponsorship', tone: 'danger' },
  citizens: { label: 'Citizens only', tone: 'danger' },
};

export const yearsTag = (years: number): ToneTag => {
  if (years === 0) return { label: 'No experience needed', tone: 'good' };
  const asked = years < 1 ? `${Math.round(years * 12)}+ months` : `${years}+ year${years === 1 ? '' : 's'}`;
  return { label: `Asks for ${asked}`, tone: years < 2 ? 'warn' : 'danger' };
};

export const closingTag = (listing: ListingSummary): ToneTag | null => {
  const { status, deadline, deadlineRecurs, applied, probablyClosed } = listing;
  // An applicant's coins come back on closing, which can be 30 days after the deadline.
  if (status === 'closed' && applied && deadline && daysUntil(deadline) < 0)
    return { label: 'Deadline passed', tone: 'neutral' };
  if (status !== 'open') return { label: status === 'draft' ? 'Draft' : 'Closed', tone: 'neutral' };
  if (probablyClosed) return { label: 'Probably closed', tone: 'neutral' };
  if (!deadline) return null;
  const days = daysUntil(deadline);
  const tone = days <= CLOSING_SOON_DAYS ? 'warn' : 'neutral';
  if (deadlineRecurs) return { label: `Usually closes ${dayjs(deadline).format('D MMM')}`, tone };
  // Still open on the viewer's next day: the deadline's day ends in the listing's time zone.
  if (days < 0) return { label: 'Closes within hours', tone };
  return { label: `Closes ${tone === 'warn' ? relativeDay(deadline) : shortDate(deadline)}`, tone };
};

export const hasDistantDeadline = ({ status, deadline, probablyClosed }: ListingSummary): boolean =>
  status === 'open' && !probablyClosed && deadline !== null && daysUntil(deadline) > CLOSING_SOON_DAYS;

/** For a row's small print: a deadline too distant for a tag or, with none, how old a job is. */
export const dateNote = (listing: ListingSummary): string | undefined => {
  const { kind, deadline, postedAt } = listing;
  if (hasDistantDeadline(listing)) return closingTag(listing)?.label;
  const ages = kind === 'job' || kind === 'internship';
  if (!ages || !postedAt || deadline) return undefined;
  const longAgo = !dayjs(postedAt).isAfter(dayjs().subtract(RECENT_DAYS, 'day'));
  return `Posted ${longAgo ? dayjs(postedAt).format('MMM YYYY') : relativeDay(postedAt).replace(/^on /, '')}`;
};

const LEVEL_TAGS: Partial<Record<ListingLevel, ToneTag>> = {
  student: { label: LEVEL_LABELS.student, tone: 'good' },
  entry: { label: LEVEL_LABELS.entry, tone: 'good' },
  senior: { label: LEVEL_LABELS.senior, tone: 'neutral' },
};

/** Every internship is for students, so only a job's level is news. */
const levelTag = ({ kind, level }: ListingSummary): ToneTag | null =>
  (kind === 'job' && level && LEVEL_TAGS[level]) || null;

/** What decides whether a listing is worth opening, most pressing first. */
export const rowTags = (listing: RowListing): ToneTag[] => {
  const { reason, visa } = listing;
  // "Needs citizenship" says for this person what "Citizens only" says for all.
  const repeatsVisa = visa !== 'sponsors' && /citizen|sponsor/.test(reason?.text ?? '');
  const isNoObstacle = reason !== undefined && visa !== 'sponsors' && reason?.tone !== 'danger';
  const tags: (ToneTag | false | null)[] = [
    !!listing.isNew && { label: 'New', tone: 'info' },
    listing.applied && { label: 'Applied', tone: 'info' },
    !hasDistantDeadline(listing) && closingTag(listing),
    !!reason && { label: reason.text, tone: reason.tone },
    !repeatsVisa && visa && (isNoObstacle ? { ...VISA_TAGS[visa], tone: 'neutral' } : VISA_TAGS[visa]),
    listing.minYears === null ? levelTag(listing) : yearsTag(listing.minYears),
    listing.answers && { label: answerRateText(listing.answers.rate), tone: 'neutral' },
    listing.isSample && { label: 'Sample', tone: 'neutral' },
  ];
  return tags.filter((tag) => !!tag);
};

/** Posted in the last few days and not yet opened. An import with no posting date is never called new. */
export const isNew = ({ postedAt, seen, status, probablyClosed }: ListingSummary): boolean =>
  !seen && !probablyClosed && status === 'open' && postedAt !== null && daysUntil(postedAt) >= -NEW_FOR_DAYS;
