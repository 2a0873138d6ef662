import type { EducationLevel, User } from '../people/accounts';
import { inWords } from '../platform/words';
import { isWork } from './listings';
import type { Fact, Listing, ListingSummary } from './listings';
import { SKILL_VARIANTS } from './skills';
import { SUBJECT_LABELS } from './subjects';

/** `check` is what the profile cannot settle. `no` is a stated condition that the profile does not meet. */
export type Verdict = 'no' | 'yes' | 'check';

export interface FitLine {
  verdict: Verdict;
  text: string;
}

export type FitProfile = Pick<
  User,
  'country' | 'educationLevel' | 'interests' | 'skills' | 'graduationYear' | 'gpa' | 'needFlag'
>;

type Terms = ListingSummary & Partial<Pick<Listing, 'facts'>>;
type Rule = (listing: Terms, profile: FitProfile) => FitLine | FitLine[] | undefined;

const line = (verdict: Verdict) => (text: string) => ({ verdict, text });
const [no, yes, check] = [line('no'), line('yes'), line('check')];

const valuesOf = ({ facts = [] }: Terms, topic: Fact['topic']): string[] =>
  facts.filter((fact) => fact.topic === topic).map((fact) => fact.value);

const isAmong = (words: string[], word: string): boolean =>
  words.some((other) => other.toLowerCase() === word.toLowerCase());

const DEGREES = {
  bachelor: { rank: 1, name: "a bachelor's degree", students: 'undergraduates' },
  master: { rank: 2, name: "a master's degree", students: "master's students" },
  doctorate: { rank: 3, name: 'a doctorate', students: 'doctoral students' },
};
/** The rank of the degree being studied for. A graduate has a first degree, and may have more. */
const STUDYING_FOR = { school: 0, undergrad: 1, postgrad: 2, doctorate: 3 };

const degreeAsked = (listing: Terms, asked: keyof typeof DEGREES, level: EducationLevel): FitLine => {
  const { rank, name, students } = DEGREES[asked];
  const met = yes(`Asks for ${name}, and you have a degree`);
  if (level === 'graduated') return rank === 1 ? met : check(`Asks for ${name}`);
  if (STUDYING_FOR[level] > rank) return met;
  if (STUDYING_FOR[level] < rank) return no(`Asks for ${name}, which is above your level`);
  return listing.kind === 'internship'
    ? yes(`Open to ${students}`)
    : check(`Asks for ${name}, which you are still studying for`);
};

const level: Rule = (listing, { educationLevel }) => {
  if (!educationLevel) return undefined;
  const [asked] = valuesOf(listing, 'degree') as (keyof typeof DEGREES)[];
  if (asked && listing.kind !== 'scholarship') return degreeAsked(listing, asked, educationLevel);

  const beforeFirstDegree = educationLevel === 'school' || educationLevel === 'undergrad';
  if (listing.degreeLevel === 'undergrad') {
    return beforeFirstDegree
      ? yes('Open to undergraduates')
      : check('For undergraduates, and you have a degree');
  }
  if (listing.degreeLevel !== 'postgrad') return undefined;
  if (!beforeFirstDegree) return yes('Open to postgraduates');
  return educationLevel === 'school'
    ? no('For postgraduates, so it needs a first degree')
    : check('For postgraduates, so it follows your current degree');
};

const graduation: Rule = (listing, { graduationYear }) => {
  const [window] = valuesOf(listing, 'graduation');
  if (!window) return undefined;
  const years = window.split('-').map(Number);
  const wanted = `For those graduating in ${years.join('–')}`;
  if (graduationYear === null) return check(`${wanted}; your profile has no year`);
  return graduationYear >= Math.min(...years) && graduationYear <= Math.max(...years)
    ? yes(`${wanted}, as you are`)
    : no(`${wanted}; your year is ${graduationYear}`);
};

const gradeText = (gpa: number): string => (Number.isInteger(gpa) ? gpa.toFixed(1) : String(gpa));

const grades: Rule = ({ minGpa }, { gpa }) => {
  if (minGpa === null) return undefined;
  if (gpa === null) return check(`Asks for a GPA of ${gradeText(minGpa)}; your profile has none`);
  return gpa >= minGpa
    ? yes(`Your GPA meets the ${gradeText(minGpa)} minimum`)
    : no(`Asks for a GPA of ${gradeText(minGpa)}; yours is ${gradeText(gpa)}`);
};

const experience: Rule = ({ minYears }) => {
  if (minYears === null) return undefined;
  if (minYears === 0) return yes('Needs no experience');
  const months = Math.round(minYears * 12);
  const time = months < 12 ? `${months}+ months` : `${minYears}+ ${minYears === 1 ? 'year' : 'years'}`;
  return check(`Asks for ${time} of experience`);
};

// The profile has a country and no citizenship, so these lines say what is needed, not that it is lacking.
const workplace: Rule = ({ kind, countries, remoteAnywhere, visa }, { country }) => {
  if (!isWork(kind)) return undefined;
  const atHome = country !== null && countries.includes(country);
  const abroad = !atHome && countries.length > 0;
  if (visa === 'citizens') return abroad ? no('Abroad, and for citizens only') : check('For citizens only');
  if (remoteAnywhere) return yes('Remote from anywhere');
  if (!abroad) {
    if (visa === 'none') return check('No visa sponsorship, so you need the right to work there');
    return atHome ? yes('Based in your country') : undefined;
  }
  if (visa === 'sponsors') return yes('Abroad, and sponsors visas');
  return visa === 'none'
    ? no('Abroad with no visa sponsorship, so you need the right to work there')
    : check('Abroad, and no visa terms were found');
};

const nationality: Rule = ({ kind, countries }, { country }) => {
  if (kind !== 'scholarship') return undefined;
  if (countries.length === 0) return yes('States no limit on country');
  return country !== null && countries.includes(country)
    ? yes('Open to your country')
    : no('Not open to your country');
};

const need: Rule = ({ basis }, { needFlag }) => {
  if (basis !== 'need') return undefined;
  return needFlag
    ? yes('For financial need, which your profile states')
    : no('For financial need, which your profile does not state');
};

const ownTerms: Rule = ({ kind, basis }) =>
  kind === 'scholarship' && (basis === 'other' || basis === null)
    ? check('May have other conditions, so read its terms')
    : undefined;

const interest: Rule = ({ subject }, { interests }) => {
  if (!subject) return undefined;
  const label = SUBJECT_LABELS[subject];
  if (!isAmong(interests, subject) && !isAmong(interests, label)) return undefined;
  return yes(`Matches your interest in ${label.charAt(0).toLowerCase()}${label.slice(1)}`);
};

const skills: Rule = ({ facts = [] }, profile) => {
  const asked = facts.filter(({ topic }) => topic === 'skill');
  const had = asked.filter(({ value }) =>
    [value, ...(SKILL_VARIANTS[value] ?? [])].some((spelling) => isAmong(profile.skills, spelling)),
  );
  // Whoever has Python lacks nothing that "Python or R" asks for.
  const choicesMet = had.map(({ sentence }) => sentence).filter((sentence) => / or /.test(sentence));
  const held = had.map(({ value }) => value);
  const lacking = asked
    .filter((fact) => !had.includes(fact) && !choicesMet.includes(fact.sentence))
    .map(({ value }) => value);
  return [
    ...(held.length > 0 ? [yes(`Asks for ${inWords(held)}, which you have`)] : []),
    ...(lacking.length > 0 ? [check(`Asks for ${inWords(lacking)}, which your profile lacks`)] : []),
  ];
};

const apply = (rules: Rule[], listing: Terms, profile: FitProfile): FitLine[] =>
  rules.flatMap((rule) => rule(listing, profile) ?? []);

/** The conditions that decide whether a scholarship matches. It does when none of them is a `no`. */
export const scholarshipConditions = (listing: ListingSummary, profile: FitProfile): FitLine[] =>
  apply([nationality, grades, need], listing, profile);

const RULES = [
  level,
  graduation,
  nationality,
  grades,
  need,
  ownTerms,
  workplace,
  interest,
  experience,
  skills,
];
const VERDICTS: Verdict[] = ['no', 'yes', 'check'];

/** What stands in the way, then what fits, then what to check. What a listing does not state gets no line. */
export const howYouFit = (listing: Terms, profile: FitProfile): FitLine[] => {
  const lines = apply(RULES, listing, profile);
  return VERDICTS.flatMap((verdict) => lines.filter((found) => found.verdict === verdict));
};
