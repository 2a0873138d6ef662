import { expect, test } from 'vitest';

import { ask, at, by, indexOf, titles } from '../testing/indexes';
import { correctedQuery, impliedCriteria } from './explain';

const IN_TORONTO = by({
  country: 'CA',
  cityCoordinates: { latitude: 43.7, longitude: -79.4 },
  nationalities: ['NG'],
});

const index = indexOf(
  { title: 'Tutor', ...at('Reading', 'GB') },
  { title: 'Clerk', orgId: 'ut', orgName: 'University of Toronto', ...at('Toronto', 'CA') },
  ...Array(9).fill({ title: 'Mobile Developer', description: 'Reading Spring code for sales and law' }),
);

test.each([
  [
    'marketing intern summer 2028 toronto',
    { q: 'marketing', kind: 'internship', term: ['summer-2028'], near: 'Toronto, ON, Canada', withinKm: 50 },
  ],
  ['part time near me', { q: '', employmentType: ['parttime'], withinKm: 50 }],
  ['visa sponsorship software engineer', { q: 'software engineer', visa: 'licensed' }],
  ['paid summer work', { q: '', paid: true, term: ['summer-2027', 'summer-2028'] }],
  [
    'remote data internship in Germany or France',
    { q: 'data', kind: 'internship', workMode: ['remote'], country: ['DE', 'FR'] },
  ],
  [
    'part-time masters in the UK',
    { q: '', kind: 'program', qualification: ['master'], studyMode: ['parttime'], country: ['GB'] },
  ],
  [
    "one-year master's in data science in europe",
    { q: 'data science', kind: 'program', qualification: ['master'], maxMonths: 12, region: ['europe'] },
  ],
  [
    'nigeria scholarships for a masters in germany',
    { q: '', kind: 'scholarship', country: ['NG'], studyLevel: ['master'], studyCountry: ['DE'] },
  ],
  ['graduate jobs one year', { q: 'one year', kind: 'job', entryLevel: true }],
  ['tutor in reading', { q: 'tutor', near: 'Reading, United Kingdom', withinKm: 50 }],
  ['barista huddersfield', { q: 'barista', near: 'Huddersfield, United Kingdom', withinKm: 50 }],
  ['cook Portland, Maine', { q: 'cook', near: 'Portland, ME, United States', withinKm: 50 }],
])('%s is read as %j', (q, implied) => {
  expect(impliedCriteria({ q }, ask(index, { q }, IN_TORONTO))).toEqual(implied);
});

test.each([
  'scrum master',
  'reading tutor',
  'mobile developer',
  'java spring',
  'career in law',
  'university of toronto',
  'paid media "remote" -intern',
])('%s is only words', (q) => expect(ask(index, { q }, IN_TORONTO).phrases).toEqual([]));

test('listings that have all that is asked come first, and those that lack part of it are near matches', () => {
  const intern = { kind: 'internship', terms: ['summer-2028'], ...at('Mississauga', 'CA') };
  const listings = indexOf(
    { ...intern, title: 'Marketing Co-op' },
    { ...intern, title: 'Marketing Elsewhere', ...at('Calgary', 'CA') },
    { title: 'Marketing Chief', ...at('Lima', 'PE') },
    { ...intern, title: 'Welding Intern' },
  );
  expect(titles(listings, 'marketing intern summer 2028 toronto')).toEqual([
    'Marketing Co-op',
    '~Marketing Elsewhere',
    '~Marketing Chief',
  ]);
  const { hits } = ask(listings, { q: 'marketing summer 2028 toronto or lima' });
  expect(hits.map(({ lacks }) => lacks).sort()).toEqual([[], [0], [1, 2]]);
});

test('a current listing that lacks a typed filter comes before a probably closed one that has it', () => {
  const listings = indexOf({ title: 'Old Welder', workMode: 'remote', staleFrom: 0 }, 'Welder');
  expect(titles(listings, 'remote welder')).toEqual(['~Welder', 'Old Welder']);
});

test('asking for sponsorship never finds a refusal of it', () => {
  const listings = indexOf({ title: 'Engineer (no visa sponsorship)', visa: 'none' }, 'Engineer, silent', {
    title: 'Engineer, licensed',
    hasSponsorLicence: true,
  });
  expect(titles(listings, 'visa sponsorship engineer')).toEqual(['Engineer, licensed', '~Engineer, silent']);
});

test('a phrase is also met by a title or an employer’s name that has it', () => {
  const listings = indexOf(
    { title: 'Associate', orgId: 'bcg', orgName: 'Boston Consulting Group', ...at('Paris', 'FR') },
    { title: 'Cook (Part-Time)', ...at('Boston', 'US') },
  );
  expect(titles(listings, 'boston consulting')).toEqual(['Associate']);
  expect(titles(listings, 'part time')).toEqual(['Cook (Part-Time)']);
});

test('a chosen kind overrules a typed one, and the counts show where the matches are', () => {
  const listings = indexOf('Intern Coordinator', { title: 'Design Intern', kind: 'internship' });
  const criteria = { q: 'intern', kind: 'job' };
  expect(titles(listings, criteria)).toEqual(['Intern Coordinator']);
  expect(ask(listings, criteria).count().counts.kind).toContainEqual({ value: 'internship', count: 1 });
});

test.each([
  ['near me', { title: 'Team Member', description: 'Near the station' }],
  ['hr', { title: 'Welder, $70/hr', description: 'A 40 hr week at $70 / HR or 80 per hr' }],
  ['2027', { title: 'Analyst 2025' }],
])('%s does not find %j', (q, listing) => {
  const found = ask(indexOf(listing), { q }, IN_TORONTO);
  expect([found.total, correctedQuery(q, found)]).toEqual([0, null]);
});

test('hr still finds the department', () => {
  expect(ask(indexOf('2027 HR Intern', 'Payroll/HR Clerk'), { q: 'hr' }).total).toBe(2);
});

test('related roles are the neighbours that have current listings', () => {
  const listings = indexOf(
    { title: 'A', role: 'Data scientist' },
    { title: 'B', role: 'Data engineer', staleFrom: 0 },
  );
  expect(ask(listings, { q: 'data analyst' }).count().relatedRoles).toEqual(['Data scientist']);
});
