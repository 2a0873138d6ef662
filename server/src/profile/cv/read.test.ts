import { updateMe } from '@student-career/contract/people/accounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCvText } from './read';

/** A slash between spaces ends a line. */
const read = (text: string) => readCvText(text.replaceAll(' / ', '\n'), 2027);

test.each([
  [
    'University of Leeds\tLeeds, UK / BSc (Hons) Data Science\t2025–28',
    'BSc',
    'undergrad',
    'Data Science',
    2028,
  ],
  [
    '2019 - 2023 / B.Tech in Civil Engineering / NIT Trichy / 2026 - 2027 / MSc Water Policy / Alder University',
    'MSc',
    'postgrad',
    'Water Policy',
    2027,
  ],
  [
    'Alder College, Boston, MA\tMay 2024 / Bachelor of Arts in History / Dean’s List 2025',
    'Bachelor of Arts',
    'graduated',
    'History',
    2024,
  ],
  [
    'Bachelor of Nursing, Alder University / Sept 2025 – Present / • Expected graduation: June 2029',
    'Bachelor',
    'undergrad',
    'Nursing',
    2029,
  ],
  [
    'Ph.D. candidate, Chemistry\t2024 – present / M.S. Chemistry\t2024',
    'Ph.D.',
    'doctorate',
    'Chemistry',
    null,
  ],
  [
    'seit 10/2025\tM.Sc. Informatik, TU Dresden / 2021 – 2025\tB.Sc. Informatik',
    'M.Sc.',
    'postgrad',
    'Informatik',
    null,
  ],
  ['MBA / Alder University / BA Economics / Birch University / 2019', 'MBA', null, null, null],
  [
    '2024 – 2025 / 2020 – 2023 / MA Linguistics / Alder University / BA French / Birch University',
    'MA',
    null,
    'Linguistics',
    null,
  ],
  ['Business, 2021 Alder College / High School Diploma 2019 Hill High', null, null, 'Business', 2021],
  ['Hill High School / High School Diploma, 2027', 'High School Diploma', 'school', null, 2027],
])('the studies in "%s" are %s', (text, degree, educationLevel, fieldOfStudy, graduationYear) => {
  const cv = `Scrum Master, 2022 / E D U C A T I O N / ${text} / Work Experience / Tutor, Cedar University, 2030`;
  expect(read(cv)).toMatchObject({ degree, educationLevel, fieldOfStudy, graduationYear });
});

test.each([
  [
    'Technical Skills / Languages: python, C/C++, R / Tools: Adobe Photoshop; Inkscape (advanced)',
    ['Python', 'C', 'C++', 'R', 'Photoshop', 'Inkscape'],
  ],
  [
    'Skills & Interests / • Strong communication skills / • I have a passion for helping people',
    ['Communication'],
  ],
  [
    'Kenntnisse\tDATEV, Excel / Sprachen / Englisch (C1), Französisch',
    ['DATEV', 'Excel', 'English', 'French'],
  ],
  [
    'github.com/ada | GitHub / Experience / I excel at reports in Tableau for a French bank / Hobbies / Photography',
    ['Tableau'],
  ],
])('the skills in "%s" are %j', (text, skills) => {
  expect(read(text).skills).toEqual(skills);
});

test('whatever is suggested can be saved to the profile', () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      '\nSkills\n',
      '\nEducation\n',
      'BSc in ',
      'University of ',
      ' 2049–55',
      ', ',
      '\n',
      'x'.repeat(39),
      '\0',
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  fc.assert(
    fc.property(fc.array(pieces, { size: 'large' }), (parts) => {
      const suggested = Object.entries(read(parts.join(''))).filter(([, value]) => value !== null);
      expect(() => updateMe.body.validateSync(Object.fromEntries(suggested))).not.toThrow();
    }),
  );
});
