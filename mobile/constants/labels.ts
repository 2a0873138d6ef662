import type { EducationLevel, Role } from '@student-career/contract/accounts';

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
