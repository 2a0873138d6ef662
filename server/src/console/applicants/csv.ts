import { DELETED_USER } from '@student-career/contract/chat/rules';
import type { Applicant } from '@student-career/contract/console/applicants';
import Papa from 'papaparse';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's own pattern misses a formula in a cell of several lines, or after a space. */
const STARTS_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const yesOrNo = (value: boolean | null): string | null => (value === null ? null : value ? 'Yes' : 'No');

const COLUMNS: Record<string, (applicant: Applicant) => string | number | null | undefined> = {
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
};

export const applicantsAsCsv = (applicants: Applicant[]): string => {
  const cells = Object.values(COLUMNS);
  const rows = applicants.map((applicant) => cells.map((cell) => cell(applicant)));
  const options = { quotes: true, escapeFormulae: STARTS_FORMULA };
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], options);
};
