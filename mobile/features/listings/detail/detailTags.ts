import { BENEFIT_LABELS } from '@student-career/contract/catalogue/facts';
import type { Benefit, Fact, Restriction } from '@student-career/contract/catalogue/facts';
import type { FitProfile } from '@student-career/contract/catalogue/fit';
import { hasSkill } from '@student-career/contract/catalogue/fit/abilities';
import { factsOn } from '@student-career/contract/catalogue/fit/rule';
import { countryName } from '@student-career/contract/platform/countries';
import dayjs from 'dayjs';

import type { IconName } from '@/common/content/Icon';
import { originOf, quoting } from '@/features/listings/detail/evidence';
import type { Evidence } from '@/features/listings/detail/evidence';
import type { ShownListing } from '@/features/listings/detail/shown';
import { closingTag, hasDistantDeadline, VISA_TAGS, yearsTag } from '@/features/listings/tags';
import type { ToneTag } from '@/features/listings/tags';
import { shortCountryName } from '@/features/listings/wording';
import { daysUntil, relativeDay, shortDate } from '@/utils/wording/dates';

export type SourcedTag = ToneTag & { evidence?: Evidence; icon?: IconName };

/** The others are conditions of most jobs, and have their line under "How you fit". */
const RESTRICTION_TAGS: Partial<Record<Restriction, string>> = {
  clearance: 'Security clearance',
  'export-rules': 'Export rules',
  'no-student-visas': 'No student visas',
};

const tagsOn = (
  listing: ShownListing,
  topic: Fact['topic'],
  tagOf: (value: string) => Omit<SourcedTag, 'evidence'> | undefined,
): SourcedTag[] =>
  factsOn(listing, topic).flatMap(({ value, sentence }) => {
    const tag = tagOf(value);
    return tag ? { ...tag, evidence: quoting(tag.label, sentence) } : [];
  });

const fieldTag = (
  listing: ShownListing,
  tag: ToneTag,
  field: 'visa' | 'minYears',
  topic: Fact['topic'],
): SourcedTag => ({
  ...tag,
  evidence: listing.facts && { title: tag.label, ...originOf(listing, [field], [topic]) },
});

const licenceTag = ({ sponsorLicence, visa, countries }: ShownListing): SourcedTag | null => {
  if (!sponsorLicence) return null;
  const { country, name, registerDate } = sponsorLicence;
  const label = `Employer is a licensed sponsor${countries.length > 1 ? ` (${shortCountryName(country)})` : ''}`;
  const remarks = [
    `From the government's register of visa sponsors (${countryName(country)}) of ${dayjs(registerDate).format('D MMMM YYYY')}. It was matched by name alone.`,
    ...(visa ? [] : ['A licence lets an employer sponsor visas. Ask whether they will for this job.']),
  ];
  return {
    label,
    tone: 'info',
    evidence: { title: label, value: `Listed as “${name}”`, quotes: [], remarks },
  };
};

const RECENT_DAYS = 14;
const STALE_DAYS = 90;

/** With no deadline to go by, an old posting may well be filled. */
const postedTag = ({ postedAt, deadline, status }: ShownListing): SourcedTag | null => {
  if (!postedAt) return null;
  const age = -daysUntil(postedAt);
  return {
    label: `Posted ${age <= RECENT_DAYS ? relativeDay(postedAt) : shortDate(postedAt)}`,
    tone: age > STALE_DAYS && !deadline && status === 'open' ? 'warn' : 'neutral',
  };
};

const statusTag = (listing: ShownListing): SourcedTag | null => {
  const tag = hasDistantDeadline(listing) ? null : closingTag(listing);
  if (!tag || !listing.probablyClosed || listing.status !== 'open' || !listing.facts) return tag;
  const passed = factsOn(listing, 'timeframe').filter(({ value }) => daysUntil(value) <= 0);
  const why =
    passed.length > 0
      ? 'The term or year that it is for has passed.'
      : 'It is over a year old, and nobody has confirmed it lately.';
  const quotes = passed.flatMap(({ sentence }) => sentence || []);
  return {
    ...tag,
    evidence: { title: tag.label, quotes, remarks: [why, 'Check with them before you apply.'] },
  };
};

export const headlineTags = (listing: ShownListing): SourcedTag[] => {
  const { visa, minYears, isSample } = listing;
  const tags: (SourcedTag | false | null)[] = [
    statusTag(listing),
    visa && fieldTag(listing, VISA_TAGS[visa], 'visa', 'visa'),
    licenceTag(listing),
    ...tagsOn(listing, 'restriction', (value) => {
      const label = RESTRICTION_TAGS[value as Restriction];
      return label ? { label, tone: 'warn' } : undefined;
    }),
    minYears !== null && fieldTag(listing, yearsTag(minYears), 'minYears', 'years'),
    postedTag(listing),
    listing.confirmedAt
      ? { label: `Last confirmed ${relativeDay(listing.confirmedAt)}`, tone: 'neutral' }
      : null,
    isSample && { label: 'Sample', tone: 'neutral' },
  ];
  return tags.filter((tag) => !!tag);
};

/** Those that the profile has come first. */
export const skillTags = (
  listing: ShownListing,
  topic: 'skill' | 'preferredSkill',
  profile: FitProfile,
): SourcedTag[] =>
  tagsOn(listing, topic, (label) =>
    hasSkill(profile, label) ? { label, tone: 'good', icon: 'checkmark' } : { label, tone: 'neutral' },
  ).sort((a, b) => Number(b.tone === 'good') - Number(a.tone === 'good'));

export const benefitTags = (listing: ShownListing): SourcedTag[] =>
  tagsOn(listing, 'benefit', (value) => ({ label: BENEFIT_LABELS[value as Benefit], tone: 'info' }));

export const testTags = (listing: ShownListing): SourcedTag[] =>
  tagsOn(listing, 'testScore', (label) => ({ label, tone: 'info' }));
