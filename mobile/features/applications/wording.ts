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

export const whatIsShared = ({ orgName, kind, basis }: ListingSummary): string => {
  const isNeedBased = kind === 'scholarship' && basis === 'need';
  const details = isNeedBased ? 'email, GPA and whether you have financial need' : 'email and GPA';
  return `${orgName} will see your profile, note and CV, with your ${details}.`;
};
