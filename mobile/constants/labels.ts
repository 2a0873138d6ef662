import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import type { Subject } from '@student-career/contract/catalogue/subjects';
import type { EducationLevel, Role } from '@student-career/contract/people/accounts';

export const NOT_STATED = 'Not stated';

export const ROLE_LABELS: Record<Role, string> = {
  student: 'Student',
  professional: 'Professional',
  educator: 'Educator',
  moderator: 'Moderator',
};

export const EDUCATION_LEVEL_LABELS: Record<EducationLevel, string> = {
  school: 'Secondary school',
  undergrad: 'Undergraduate',
  postgrad: 'Postgraduate',
  doctorate: 'Doctorate',
  graduated: 'Graduated',
};

/** An interest that is not one of the subjects reads as it is stored. */
export const interestLabel = (interest: string): string =>
  Object.hasOwn(SUBJECT_LABELS, interest) ? SUBJECT_LABELS[interest as Subject] : interest;
