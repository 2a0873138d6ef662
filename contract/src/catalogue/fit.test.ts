import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EDUCATION_LEVELS } from '../people/accounts';
import { RESTRICTION_LABELS } from './facts';
import { eligibilityKey, eligibilityOf, howYouFit, lineChecker, verdictOn } from './fit';
import type { Eligibility, FitProfile } from './fit';
import { BLANK_LISTING, LISTING_KINDS, VISA_TERMS } from './listings';
import type { Fact, Listing } from './listings';

const AMARA: FitProfile = {
  country: 'DE',
  educationLevel: 'undergrad',
  interests: ['data'],
  skills: ['python'],
  graduationYear: 2027,
  gpa: 3.2,
  needFlag: false,
};

const fit = (listing: Partial<Listing>, profile: Partial<FitProfile> = {}) =>
  howYouFit({ ...BLANK_LISTING, facts: [], ...listing } as Listing, { ...AMARA, ...profile }).map(
    ({ verdict, text }) => `${verdict}: ${text}`,
  );
const fact = (topic: Fact['topic'], value: string, sentence = value) => ({ topic, value, sentence });
const asks = (topic: Fact['topic'], value: string) => ({ facts: [fact(topic, value)] });

test.each<[Partial<Listing>, Partial<FitProfile>, string]>([
  [{ kind: 'internship', ...asks('degree', 'bachelor') }, {}, 'yes: Open to undergraduates'],
  [asks('degree', 'bachelor'), {}, "check: Asks for a bachelor's degree, which you are still studying for"],
  [
    asks('degree', 'bachelor'),
    { educationLevel: 'graduated' },
    "yes: Asks for a bachelor's degree, and you have a degree",
  ],
  [asks('degree', 'master'), { educationLevel: 'graduated' }, "check: Asks for a master's degree"],
  [asks('degree', 'doctorate'), {}, 'no: Asks for a doctorate, which is above your level'],
  [
    { degreeLevel: 'postgrad' },
    { educationLevel: 'school' },
    'no: For postgraduates, so it needs a first degree',
  ],
  [asks('graduation', '2027-2028'), {}, 'yes: For those graduating in 2027–2028, as you are'],
  [asks('graduation', '2026'), {}, 'no: For those graduating in 2026; your year is 2027'],
  [
    asks('graduation', '2026'),
    { graduationYear: null },
    'check: For those graduating in 2026; your profile has no year',
  ],
  [{ minGpa: 3.2 }, {}, 'yes: Your GPA meets the 3.2 minimum'],
  [{ minGpa: 3.25 }, { gpa: 3 }, 'no: Asks for a GPA of 3.25; yours is 3.0'],
  [{ minGpa: 3 }, { gpa: null }, 'check: Asks for a GPA of 3.0; your profile has none'],
  [
    { minGpa: 3.5 },
    { gpa: null, grade: { scale: 'ten', value: 6 } },
    'check: Asks for a GPA of 3.5; your 6 of 10 is roughly 2.5, so ask how they convert it',
  ],
  [
    { minGpa: 3 },
    { gpa: null, grade: { scale: 'uk', value: 70 } },
    'check: Asks for a GPA of 3.0; your First (UK) is roughly 3.8, so ask how they convert it',
  ],
  [{ minYears: 0 }, {}, 'yes: Needs no experience'],
  [{ minYears: 0.5 }, {}, 'check: Asks for 6+ months of experience'],
  [{ countries: ['DE'] }, {}, 'yes: Based in your country'],
  [{ countries: ['DE'], visa: 'citizens' }, {}, 'check: For citizens only'],
  [{ countries: ['US'], visa: 'citizens' }, {}, 'no: Abroad, and for citizens only'],
  [{ countries: ['US'], visa: 'sponsors' }, {}, 'yes: Abroad, and sponsors visas'],
  [{ countries: ['US'] }, {}, 'check: Abroad, and no word on sponsoring a visa was found'],
  [
    { countries: ['GB'], sponsorLicence: { country: 'GB', name: 'Acme Ltd', registerDate: '2027-01-04' } },
    {},
    'check: Abroad. The employer is a licensed sponsor, so ask whether it would sponsor this role',
  ],
  [{ countries: ['US'], remoteAnywhere: true }, {}, 'yes: Remote from anywhere'],
  [{ countries: ['FR'], visa: 'none' }, { nationalities: ['PT'] }, 'yes: You may work there with no sponsor'],
  [{ countries: ['US'], visa: 'none' }, { workRights: ['US'] }, 'yes: You may work there with no sponsor'],
  [
    { countries: ['US'], visa: 'citizens' },
    { nationalities: ['US'] },
    'yes: For citizens only, and you are one',
  ],
  [
    { countries: ['DE'], visa: 'citizens' },
    { nationalities: ['NG'] },
    'no: For citizens only, and your nationality is another',
  ],
  [
    { countries: ['DE'] },
    { nationalities: ['NG'] },
    'check: You would need a sponsor, and no word on sponsoring a visa was found',
  ],
  [{ level: 'senior' }, {}, 'check: A senior role, so it expects years of experience'],
  [asks('preferredSkill', 'Python'), {}, 'yes: Would like Python, which you have'],
  [{ subject: 'data' }, {}, 'yes: Matches your interest in data and AI'],
  [{ subject: 'law' }, { interests: ['Law and Policy'] }, 'yes: Matches your interest in law and policy'],
  [asks('language', 'German'), { skills: ['german'] }, 'yes: Asks for German, which you have'],
  [asks('skill', 'SQL'), {}, 'check: Asks for SQL, which your profile lacks'],
  [asks('skill', 'PostgreSQL'), { skills: ['postgres'] }, 'yes: Asks for PostgreSQL, which you have'],
])('%j for %j is "%s"', (listing, profile, line) => {
  expect(fit(listing, profile)).toEqual([line]);
});

test('a clearance is never ticked, even for a citizen', () => {
  const listing = { countries: ['GB'], ...asks('restriction', 'clearance') };
  expect(fit(listing, { nationalities: ['GB'] })).toContain('check: Needs a security clearance');
});

test.each<[Partial<Listing>, Partial<FitProfile>, string]>([
  [{ countries: ['IN'] }, {}, 'no: Not open to your country'],
  [{ countries: ['IN'] }, { nationalities: ['IN'] }, 'yes: Open to your nationality'],
  [
    { countries: ['DE'] },
    { nationalities: ['IN'] },
    'check: Lists the country where you live but not your nationality, so check which counts',
  ],
  [asks('nationality', 'IN'), { nationalities: ['NG'] }, 'no: For nationals of India only'],
  [asks('nationality', 'IN'), { nationalities: ['IN'] }, 'yes: For nationals of India, as you are'],
  [asks('nationality', 'DE'), {}, 'check: For nationals of Germany; your profile has no nationality'],
  [asks('excludedNationality', 'US'), { nationalities: ['US'] }, 'no: Not for nationals of United States'],
  [asks('studyLevel', 'doctorate'), {}, 'no: For study at doctorate level, which is not your next step'],
  [asks('field', 'law'), {}, 'check: For law and policy, which is not among your interests'],
  [asks('field', 'law'), { fieldSubject: 'law' }, 'yes: For law and policy, which is your interest'],
  [asks('nationality', 'IN'), {}, 'check: For nationals of India; your profile has no nationality'],
  [
    asks('studyCountry', 'SE'),
    { lookingFor: { kinds: [], roles: [], places: ['europe'], terms: [] } },
    'yes: For study in Sweden, where you are looking',
  ],
])('a scholarship with %j for %j has "%s"', (listing, profile, line) => {
  expect(fit({ kind: 'scholarship', ...listing }, profile)).toContain(line);
});

const inBritain = (listing: Partial<Listing>): Partial<Listing> => ({ countries: ['GB'], ...listing });
const restricted = (restriction: string) => inBritain(asks('restriction', restriction));

test.each<[Partial<Listing>, Partial<FitProfile>, Eligibility['outlook'], string?]>([
  [inBritain({ visa: 'sponsors' }), {}, 'open'],
  [inBritain({}), {}, 'unknown'],
  [inBritain({ visa: 'none' }), {}, 'barred', 'No sponsorship'],
  [inBritain({ visa: 'none', kind: 'internship' }), {}, 'unlikely', 'No sponsorship'],
  [inBritain({ visa: 'none' }), { workRights: ['GB'] }, 'open'],
  [{ countries: ['US'], visa: 'citizens', kind: 'internship' }, {}, 'barred', 'Needs citizenship'],
  [restricted('work-rights'), {}, 'barred', 'Needs the right to work'],
  [{ ...restricted('work-rights'), visa: 'sponsors' }, {}, 'open'],
  [{ ...restricted('no-student-visas'), kind: 'internship' }, {}, 'barred', 'Needs permanent work rights'],
  [restricted('permanent-rights'), { nationalities: ['IE'] }, 'open'],
  [restricted('clearance'), {}, 'unlikely', 'Needs clearance'],
  [restricted('clearance'), { nationalities: ['IN', 'GB'] }, 'open'],
  [restricted('export-rules'), {}, 'unlikely', 'Export rules apply'],
  [{ kind: 'scholarship', ...asks('nationality', 'NG') }, {}, 'barred', 'For other nationalities'],
  [{ kind: 'scholarship', ...asks('field', 'law') }, {}, 'unlikely', 'For another field'],
  [{ kind: 'scholarship', minGpa: 3.9 }, { gpa: null, grade: { scale: 'percent', value: 41 } }, 'open'],
])('for an Indian student in Britain, %j with %j is %s', (listing, profile, outlook, obstacle?) => {
  const student = { ...AMARA, country: 'GB', nationalities: ['IN'], ...profile };
  expect(eligibilityOf({ ...BLANK_LISTING, ...listing }, student)).toEqual({ outlook, obstacle });
});

test('a listing is barred exactly when Detail shows a cross, and more rights never bar one', () => {
  const codes = fc.subarray(['GB', 'IN', 'US']);
  const listings = fc.record({
    kind: fc.constantFrom(...LISTING_KINDS),
    countries: codes,
    visa: fc.constantFrom(...VISA_TERMS, null),
    minGpa: fc.constantFrom(3.5, null),
    facts: fc.subarray(
      [
        ...Object.keys(RESTRICTION_LABELS).map((restriction) => fact('restriction', restriction)),
        ...[fact('degree', 'master'), fact('graduation', '2026'), fact('nationality', 'IN')],
      ],
      { maxLength: 2 },
    ),
  });
  const profiles = fc.record({
    country: fc.constantFrom('GB', 'US'),
    nationalities: codes,
    workRights: codes,
  });
  fc.assert(
    fc.property(listings, profiles, (listing, rights) => {
      const profile = { ...AMARA, ...rights };
      const isBarred = (who: FitProfile) =>
        eligibilityOf({ ...BLANK_LISTING, ...listing }, who).outlook === 'barred';
      expect(isBarred(profile)).toBe(fit(listing, profile).some((line) => line.startsWith('no:')));
      const entitled = { ...profile, workRights: [...profile.workRights, ...listing.countries] };
      expect(isBarred(entitled) && !isBarred(profile)).toBe(false);
      if (isBarred(entitled) !== isBarred(profile))
        expect(eligibilityKey(entitled)).not.toBe(eligibilityKey(profile));
    }),
    { numRuns: 500 },
  );
});

test('a line of the requirements is met only if all that was read from it is', () => {
  const sentence = 'Good Python and SQL.';
  const facts = [fact('skill', 'Python', sentence), fact('skill', 'SQL', sentence), fact('skill', 'R', 'R')];
  const listing = { ...BLANK_LISTING, minYears: 3, facts } as Listing;
  const verdict = (line: string, skills: string[]) =>
    verdictOn(lineChecker(listing, { ...AMARA, skills })(line));
  expect(verdict('Good Python and SQL', ['python'])).toBe('check');
  expect(verdict('Curious. Good Python and SQL.', ['python', 'sql'])).toBe('yes');
  expect(verdict('A hard worker', ['r'])).toBeUndefined();
});

test('what stands in the way comes first', () => {
  expect(fit({ minYears: 3, subject: 'data', minGpa: 3.5 }).map((line) => line.split(':')[0])).toEqual([
    'no',
    'yes',
    'check',
  ]);
});

test('one of two alternative skills is enough, and a long list is cut short', () => {
  const either = ['Python', 'R'].map((skill) => fact('skill', skill, 'You know Python or R.'));
  const others = ['SQL', 'Git', 'Java', 'Go', 'Rust'].map((skill) => fact('skill', skill));
  expect(fit({ facts: [...either, ...others] })).toEqual([
    'yes: Asks for Python, which you have',
    'check: Asks for SQL, Git, Java and 2 others, which your profile lacks',
  ]);
});

test('a listing that states nothing rules nobody out, and earns no tick', () => {
  const profiles = fc.record({
    country: fc.constantFrom('DE', 'US', null),
    educationLevel: fc.constantFrom(...EDUCATION_LEVELS, null),
    gpa: fc.constantFrom(0, 4, null),
    needFlag: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.constantFrom(...LISTING_KINDS), profiles, (kind, profile) =>
      fit({ kind }, profile).every((line) => line.startsWith('check:')),
    ),
  );
});
