import { DELETED_USER } from '@student-career/contract/chat/rules';
import type { Applicant } from '@student-career/contract/console/applicants';
import { gradeLabel } from '@student-career/contract/people/grades';

import { Refusal } from '../../platform/refusal';
import { toCsv } from '../../platform/text/csv';
import type { CsvColumn } from '../../platform/text/csv';

const MAX_QUESTION_COLUMNS = 200;

const yesOrNo = (value: boolean | null): string | null => (value === null ? null : value ? 'Yes' : 'No');

const COLUMNS: Record<string, CsvColumn<Applicant>[1]> = {
  Name: ({ person }) => person?.name ?? DELETED_USER,
  Email: ({ email }) => email,
  Listing: ({ listingTitle }) => listingTitle,
  Status: ({ status }) => status,
  Boosted: ({ boosted }) => yesOrNo(boosted),
  'Applied (UTC)': ({ createdAt }) => createdAt.slice(0, 16).replace('T', ' '),
  Country: ({ person }) => person?.country,
  Education: ({ person }) => person?.educationLevel,
  'Graduation year': ({ person }) => person?.graduationYear,
  GPA: ({ gpa }) => gpa,
  'Financial need': ({ needFlag }) => yesOrNo(needFlag),
  Skills: ({ person }) => person?.skills.join(', '),
  'CV attached': ({ cvUrl }) => yesOrNo(cvUrl !== null),
  'Cover note': ({ coverNote }) => coverNote,
  University: ({ university }) => university,
  'Field of study': ({ fieldOfStudy }) => fieldOfStudy,
  Grade: gradeLabel,
  'Matching skills': ({ matchedSkills }) => matchedSkills.join(', '),
  Shortlisted: ({ shortlisted }) => yesOrNo(shortlisted),
  'Your note': ({ note }) => note,
};

/** After the fixed columns comes one for each screening question that somebody answered. */
export const applicantsAsCsv = (applicants: Applicant[]): string => {
  const questions = new Set(applicants.flatMap(({ answers }) => answers.map(({ question }) => question)));
  if (questions.size > MAX_QUESTION_COLUMNS) {
    throw new Refusal('TOO_LARGE', `An export holds ${MAX_QUESTION_COLUMNS} questions. Choose one listing.`);
  }
  const answerColumns = [...questions].map((asked): CsvColumn<Applicant> => [
    asked,
    ({ answers }) => answers.find(({ question }) => question === asked)?.answer,
  ]);
  return toCsv([...Object.entries(COLUMNS), ...answerColumns], applicants);
};
