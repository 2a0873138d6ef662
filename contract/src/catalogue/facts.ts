import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, text } from '../platform/fields';
import { FACET_NAMES } from './facets';

/** What can be read out of a listing's text. The comments give the form of each value. */
export const FACT_TOPICS = [
  ...FACET_NAMES, // A key of its labels
  'pay', // In words: "$28–$34 an hour"
  'deadline', // "2028-03-14"
  'start', // "2028-06-03", or "2028-06" where the text names no day
  'duration', // Months: "3"
  'term', // "summer-2028"
  'timeframe', // The last day of the term or year that it is for: "2028-08-31"
  'workMode', // One of WORK_MODES
  'level', // "student", "entry", "experienced" or "senior"
  'language', // A language that is required, by its English name
  'benefit', // A key of BENEFIT_LABELS
  'visa', // One of VISA_TERMS
  'restriction', // A key of RESTRICTION_LABELS
  'years', // "3"
  'degree', // "bachelor", "master" or "doctorate"
  'graduation', // "2027" or "2027-2028"
  'gpa', // On a 4-point scale: "3.25"
  'skill', // A required skill, in its usual spelling
  'preferredSkill',
  'nationality', // The only nationalities that may apply: "IN,NP"
  'excludedNationality', // "US"
  'residence', // Where an applicant must live: "CA"
  'studyLevel', // A key of STUDY_LEVEL_LABELS
  'field', // One of SUBJECTS
  'studyCountry', // "SE"
  'tuition', // No value: the listing's fields hold the fees
  'teachingLanguage', // By its English name
  'usualLanguage', // "English", with no sentence: the program names none, and its country mainly speaks it
  'testScore', // "IELTS 6.5"
] as const;

/** Something read out of the text, with the sentence that says it. A topic may have several. */
export const factSchema = object({ topic: choice(FACT_TOPICS), value: text, sentence: text });

export type Fact = InferType<typeof factSchema>;

export const BENEFIT_LABELS = {
  health: 'Health insurance',
  retirement: 'Pension or retirement plan',
  leave: 'Paid time off',
  parental: 'Parental leave',
  equity: 'Shares or options',
  bonus: 'Bonus',
  learning: 'Paid learning',
  relocation: 'Help with relocation',
  housing: 'Housing',
  travel: 'Help with commuting',
  meals: 'Meals',
  flexible: 'Flexible hours',
  wellbeing: 'Gym or wellbeing',
  mentoring: 'Mentoring',
} as const;

/** Conditions on who may take a job, beyond whether it sponsors a visa. */
export const RESTRICTION_LABELS = {
  'work-rights': 'Needs the right to work there',
  'permanent-rights': 'Needs a permanent right to work there',
  'no-student-visas': 'Not open to holders of student or temporary visas',
  'export-rules': 'Export rules limit who may do this work',
  clearance: 'Needs a security clearance',
} as const;

/** The levels of study that a scholarship may fund, lowest first. */
export const STUDY_LEVEL_LABELS = {
  school: 'School',
  bachelor: "Bachelor's",
  master: "Master's",
  doctorate: 'Doctorate',
  postdoc: 'Postdoctoral',
} as const;

export type Benefit = keyof typeof BENEFIT_LABELS;
export type Restriction = keyof typeof RESTRICTION_LABELS;
export type StudyLevel = keyof typeof STUDY_LEVEL_LABELS;
