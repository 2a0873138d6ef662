import { sharedBy } from '@student-career/contract/applying/applications';
import type { Allowance, ApplicationStatus } from '@student-career/contract/applying/applications';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';

import type { Tone } from '@/constants/colors';

export const STATUS_TAGS: Record<ApplicationStatus, { label: string; tone: Tone }> = {
  submitted: { label: 'Submitted', tone: 'info' },
  reviewed: { label: 'Reviewed', tone: 'warn' },
  accepted: { label: 'Accepted', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

/** "7 of 10". */
export const applicationsLeft = ({ left, limit }: Allowance): string =>
  limit === null ? 'No limit' : `${left} of ${limit}`;

export const whatIsShared = (listing: ListingSummary): string => {
  const details = sharedBy(listing).includes('need')
    ? 'university, field, email, grades and whether you have financial need'
    : 'university, field, email and grades';
  return `${listing.orgName} will see your profile and what you enter here, with your ${details}.`;
};
