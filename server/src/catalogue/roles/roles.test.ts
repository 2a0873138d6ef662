import {
  ROLE_NAMES,
  roleNamed,
  rolesInSubjects,
  suggestRoles,
  WORK_ROLES,
} from '@student-career/contract/catalogue/roles';
import { expect, test } from 'vitest';

import { roleOfTitle } from './match';
import { neighboursOf } from './neighbours';
import { rolesInQuery } from './query';

test('every phrase of the vocabulary leads to its own role, and every neighbour exists', () => {
  const astray = WORK_ROLES.flatMap(({ name, titles, fields, vague }) =>
    [...titles, ...fields, ...vague]
      .filter((phrase) => roleOfTitle(phrase) !== name)
      .map((phrase) => `${phrase}: ${roleOfTitle(phrase)}, not ${name}`),
  );
  expect(astray).toEqual([]);
  expect(WORK_ROLES.flatMap(({ near }) => near).filter((name) => !roleNamed(name))).toEqual([]);
  expect(new Set(ROLE_NAMES).size).toBe(ROLE_NAMES.length);
});

test.each([
  ['RN - ICU (Nights)', 'Registered nurse'],
  ['People Operations Intern', 'HR generalist'],
  ['Nurse Recruiter', 'Recruiter'],
  ['Senior Software Engineer, Backend', 'Backend developer'],
  ['Software Engineer, Payroll', 'Software engineer'],
  ['Developer, Tax', 'Software engineer'],
  ['Head of Payroll', 'Payroll specialist'],
  ['Operations Assistant', 'Operations analyst'],
  ['Softwareentwickler:in (m/w/d)', 'Software engineer'],
  ['Einkaufsleiterin', 'Buyer'],
  ['Kinderkrankenpflegerin', 'Registered nurse'],
  ['Développeuse web H/F', 'Web developer'],
  ['Chef de projet', 'Project manager'],
  ['Enfermeras', 'Registered nurse'],
  ['Summer Intern', null],
])('the title "%s" is the role %s', (title, role) => {
  expect(roleOfTitle(title)).toBe(role);
});

test('a query names one role by its title, and a family by its field', () => {
  expect(rolesInQuery('part time rn toronto')).toEqual([
    { roles: ['Registered nurse'], start: 10, end: 12, vague: false, impliedWords: ['rn'] },
  ]);
  expect(rolesInQuery('hr')[0]?.roles).toEqual(expect.arrayContaining(['HR generalist', 'Recruiter']));
});

test('neighbours come nearest first, and closeness is the same both ways', () => {
  expect([...neighboursOf('Registered nurse').keys()][0]).toBe('Practical nurse');
  const uneven = ROLE_NAMES.filter((name) =>
    [...neighboursOf(name)].some(([other, closeness]) => neighboursOf(other).get(name) !== closeness),
  );
  expect(uneven).toEqual([]);
});

test('a picker suggests by abbreviation, by the start of a word and by subject', () => {
  expect(suggestRoles('rn')[0]).toBe('Registered nurse');
  expect(suggestRoles('Data sc')[0]).toBe('Data scientist');
  expect(rolesInSubjects(['marketing'])[0]).toBe('Marketing specialist');
});
