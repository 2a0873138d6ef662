import { expect, test } from 'vitest';

import { roleOfTitle } from '../../../catalogue/roles/match';
import { ask, indexOf, NOW } from '../testing/indexes';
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

test('similar listings share the role, before those that share only other words', () => {
  const index = indexWith('SWE, Payments', 'Accountant, Payments', 'Software Developer', 'Cook');
  const [first] = similarTo(index, index.entries[0].traits, index.openAt(NOW));
  expect(first.title).toBe('Software Developer');
});
