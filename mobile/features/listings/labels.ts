import { FACETS } from '@student-career/contract/catalogue/facets';
import type {
  DEGREE_LEVELS,
  ListingKind,
  ListingLevel,
  STUDY_MODES,
  WORK_MODES,
} from '@student-career/contract/catalogue/listings';

type Labels<Values extends readonly string[]> = Record<Values[number], string>;

/** In the plural, as on Search's tabs. */
export const KIND_LABELS: Record<ListingKind, string> = {
  job: 'Jobs',
  internship: 'Internships',
  program: 'Programs',
  scholarship: 'Scholarships',
};

export const WORK_MODE_LABELS: Labels<typeof WORK_MODES> = {
  onsite: 'On site',
  hybrid: 'Hybrid',
  remote: 'Remote',
};

export const EMPLOYMENT_TYPE_LABELS = FACETS.employmentType.labels;

export const DEGREE_LEVEL_LABELS: Labels<typeof DEGREE_LEVELS> = {
  undergrad: 'Undergraduate',
  postgrad: 'Postgraduate',
};

export const LEVEL_LABELS: Record<ListingLevel, string> = {
  student: 'For students',
  entry: 'Entry level',
  experienced: 'Experienced',
  senior: 'Senior',
};

export const QUALIFICATION_LABELS = FACETS.qualification.labels;

export const BASIS_LABELS = FACETS.basis.labels;

export const STUDY_MODE_LABELS: Labels<typeof STUDY_MODES> = {
  ...EMPLOYMENT_TYPE_LABELS,
  campus: 'On campus',
  online: 'Online',
};
