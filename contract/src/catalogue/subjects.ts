/** Fields of work and study. A listing has one; a profile's interests are picked from them. */
export const SUBJECT_LABELS = {
  software: 'Software',
  data: 'Data and AI',
  engineering: 'Engineering',
  design: 'Design',
  business: 'Business',
  finance: 'Finance',
  marketing: 'Marketing',
  sales: 'Sales and support',
  operations: 'Operations and HR',
  science: 'Science',
  health: 'Health',
  environment: 'Environment',
  law: 'Law and policy',
  education: 'Education',
  society: 'Social sciences',
  arts: 'Arts and humanities',
} as const;

export type Subject = keyof typeof SUBJECT_LABELS;

export const SUBJECTS = Object.keys(SUBJECT_LABELS) as Subject[];
