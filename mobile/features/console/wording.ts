import type { ListingKind } from '@student-career/contract/catalogue/listings';
import type { Candidate } from '@student-career/contract/console/applicants';
import type { ManagedRow } from '@student-career/contract/console/listings';
import type { ManagedOrganisation } from '@student-career/contract/console/workspace';
import { countryName } from '@student-career/contract/platform/countries';

import { EDUCATION_LEVEL_LABELS, interestLabel } from '@/constants/labels';
import type { ToneTag } from '@/features/listings/tags';
import { deadlineText } from '@/features/listings/wording';
import { longDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

export const KIND_NAMES: Record<ListingKind, string> = {
  job: 'Job',
  internship: 'Internship',
  program: 'Program',
  scholarship: 'Scholarship',
};

const LISTING_TAGS: Record<ManagedRow['status'], ToneTag> = {
  draft: { label: 'Draft', tone: 'warn' },
  open: { label: 'Open', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const listingTag = ({ status, hidden, awaitsClosing, deadline }: ManagedRow): ToneTag => {
  if (hidden) return { label: 'Hidden', tone: 'danger' };
  return awaitsClosing && deadline ? { label: 'Deadline passed', tone: 'warn' } : LISTING_TAGS[status];
};

/** "Internship · Deadline 9 January", or when a listing with no deadline needs renewing. */
export const listingLine = (listing: ManagedRow): string => {
  const { kind, status, deadline, expiresAt } = listing;
  const undated = status === 'open' && expiresAt && `Open until ${longDate(expiresAt)}`;
  return dotted(KIND_NAMES[kind], deadline ? `Deadline ${deadlineText(listing)}` : undated);
};

export const standingOf = ({ status }: ManagedOrganisation): string =>
  status === 'draft' ? 'Draft, not yet verified' : 'Verified';

/** "Undergraduate · Germany · Class of 2027". */
export const backgroundOf = ({ educationLevel, country, graduationYear }: Candidate): string =>
  dotted(
    educationLevel && EDUCATION_LEVEL_LABELS[educationLevel],
    country && countryName(country),
    graduationYear !== null && `Class of ${graduationYear}`,
  );

export const interestsOf = ({ interests }: Candidate): string => interests.map(interestLabel).join(', ');
