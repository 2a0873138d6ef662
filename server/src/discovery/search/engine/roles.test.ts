import { expect, test } from 'vitest';

import { roleOfTitle } from '../../../catalogue/roles/match';
import { ask, at, by, indexOf, NOW, titles } from '../testing/indexes';
import { similarTo } from './similar';

const indexWith = (...titles: string[]) =>
  indexOf(...titles.map((title) => ({ title, role: roleOfTitle(title) })));

const results = (q: string, ...titles: string[]) => {
  const { hits } = ask(indexWith(...titles), { q });
  return hits.map(({ listing: { title }, near }) => (near ? `near: ${title}` : title));
};

test('a role is found under its other titles, and its neighbours follow as near matches', () => {
  expect(results('nurse', 'LPN', 'Purse Maker', 'RN, Nights', 'Staff Nurse')).toEqual(
    expect.arrayContaining(['Staff Nurse', 'RN, Nights', 'near: LPN']),
  );
  expect(results('hr', 'Welder', 'People Operations Intern', 'HR Assistant')).toEqual([
    'HR Assistant',
    'People Operations Intern',
  ]);
});

test('the job itself comes before a job that only names it', () => {
  expect(results('nurse', 'Nurse Recruiter', 'Registered Nurse, Outpatients')[0]).toMatch(/^Registered/);
});

test('a role does not stand in for a speciality or a tool', () => {
  expect(results('maths teacher', 'History Teacher', 'Maths Teacher')).toEqual([
    'Maths Teacher',
    'near: History Teacher',
  ]);
  expect(results('cardiologist', 'Surgeon')).toEqual(['near: Surgeon']);
  expect(results('c#', '.NET Intern', 'C# Developer', 'C++ Developer')).toEqual(['C# Developer']);
});

test('a subject typed alone reaches all its occupations, and with other words only its own', () => {
  const jobs = ['Auditor', 'Tax Assistant', 'Finance Assistant', 'Midwife', 'Welder'];
  expect(results('finance', ...jobs).sort()).toEqual(['Auditor', 'Finance Assistant', 'Tax Assistant']);
  expect(results('developer', 'Backend Engineer', 'Welder')).toEqual(['Backend Engineer']);
  expect(results('healthcare', ...jobs)).toEqual(['Midwife']);
  expect(results('finance assistant', ...jobs)).toContain('near: Tax Assistant');
});

test('a program is found under other names for its field', () => {
  const courses = ['Epidemiology', 'Public Health', 'Geology'].map((title) => ({ title, kind: 'program' }));
  expect(titles(indexOf(...courses), 'public health')).toEqual(['Public Health', 'Epidemiology']);
});

test('words that only share a stem are different jobs', () => {
  expect(results('accountant', 'Account Manager')).not.toContain('Account Manager');
  expect(results('developer', 'Business Development Lead')).not.toContain('Business Development Lead');
  expect(results('developer', 'Software Development Intern')).toEqual(['Software Development Intern']);
});

const job = (title: string, rest = {}) => ({
  title,
  role: roleOfTitle(title),
  ...at('Leeds', 'GB'),
  ...rest,
});
const IN_BRITAIN = by({ country: 'GB', nationalities: ['GB'] });

test('related roles that a student can get precede matches that they cannot, on pages of any size', () => {
  const index = indexOf(
    job('Principal Data Scientist', { level: 'senior', arrival: 1 }),
    job('Data Scientist, Maps', at('Austin', 'US')),
    job('Data Scientist'),
    job('Statistician'),
    job('Welder'),
  );
  const q = 'data scientist';
  const expected = ['Data Scientist', '~Statistician', 'Data Scientist, Maps', 'Principal Data Scientist'];
  expect(titles(index, q, IN_BRITAIN)).toEqual(expected);
  for (const limit of [1, 2, 3]) {
    const bookmark = ask(index, { q }, { ...IN_BRITAIN, limit }).next;
    expect(titles(index, q, { ...IN_BRITAIN, bookmark })).toEqual(expected.slice(limit));
  }
  expect(titles(index, q, { ...IN_BRITAIN, newSince: 0 })[0]).toBe('Principal Data Scientist');
  expect(titles(index, `${q} -statistician`, IN_BRITAIN)).not.toContain('~Statistician');
});

test('a job that does not say "graduate" precedes a graduate job in a related role', () => {
  const index = indexOf(job('Graduate Statistician', { entryLevel: true }), job('Data Scientist'));
  expect(titles(index, 'graduate data scientist', IN_BRITAIN)).toEqual([
    '~Data Scientist',
    '~Graduate Statistician',
  ]);
});

test('a probably closed match follows every current near match, and quotes find it alone', () => {
  const index = indexOf(
    job('Maths Teacher', { staleFrom: NOW }),
    job('History Teacher', { level: 'senior' }),
  );
  expect(titles(index, 'maths teacher')).toEqual(['~History Teacher', 'Maths Teacher']);
  expect(titles(index, '"maths teacher"')).toEqual(['Maths Teacher']);
});

test('similar listings share the role, before those that share only other words', () => {
  const index = indexWith('SWE, Payments', 'Accountant, Payments', 'Software Developer', 'Cook');
  const [first] = similarTo(index, index.entries[0].traits, index.openAt(NOW));
  expect(first.title).toBe('Software Developer');
});
