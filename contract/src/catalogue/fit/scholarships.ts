import type { EducationLevel } from '../../people/accounts';
import { countryName } from '../../platform/countries';
import { inWords } from '../../platform/words';
import { STUDY_LEVEL_LABELS } from '../facts';
import type { Fact, StudyLevel } from '../facts';
import type { Subject } from '../subjects';
import { hasInterest, subjectInSentence } from './abilities';
import { check, factsOn, no, valuesOf, yes } from './rule';
import type { Rule } from './rule';

const codesOf = ({ value }: Fact): string[] => value.split(',').filter(Boolean);
const namesOf = (fact: Fact): string => inWords(codesOf(fact).map(countryName));

/** The spec's rule, on the countries that the source lists. */
export const listedCountries: Rule = (listing, { country, nationalities = [] }) => {
  const { kind, countries } = listing;
  if (kind !== 'scholarship' || countries.length === 0) return undefined;
  if (nationalities.some((code) => countries.includes(code))) return yes('Open to your nationality');
  if (!countries.includes(country ?? '')) return no('Not open to your country');
  return nationalities.length > 0
    ? check('Lists the country where you live but not your nationality, so check which counts')
    : yes('Open to your country');
};

/** A profile that gives no nationality is taken to have that of its country, but never earns a tick by it. */
export const nationality: Rule = (listing, { country, nationalities = [] }) => {
  const likely = nationalities.length > 0 ? nationalities : [country ?? ''];
  const only = factsOn(listing, 'nationality').map((fact) => {
    if (codesOf(fact).length === 0) return check('Limits who may apply by nationality', fact);
    const limit = `For nationals of ${namesOf(fact)}`;
    if (!likely.some((code) => codesOf(fact).includes(code))) return no(`${limit} only`, fact);
    return nationalities.length > 0
      ? yes(`${limit}, as you are`, fact)
      : check(`${limit}; your profile has no nationality`, fact);
  });
  const barred = factsOn(listing, 'excludedNationality')
    .filter((fact) => likely.some((code) => codesOf(fact).includes(code)))
    .map((fact) => (nationalities.length > 0 ? no : check)(`Not for nationals of ${namesOf(fact)}`, fact));
  return [...only, ...barred];
};

export const residence: Rule = (listing, { country }) =>
  factsOn(listing, 'residence').map((fact) =>
    codesOf(fact).includes(country ?? '')
      ? yes('For people living in your country', fact)
      : no(`For people living in ${namesOf(fact)}`, fact),
  );

/** What somebody at each stage is studying, or could study next. */
const LEVELS_WITHIN_REACH: Record<EducationLevel, StudyLevel[]> = {
  school: ['school', 'bachelor'],
  undergrad: ['bachelor', 'master'],
  postgrad: ['master', 'doctorate'],
  doctorate: ['doctorate', 'postdoc'],
  graduated: ['master', 'doctorate'],
};

export const studyLevel: Rule = (listing, { educationLevel }) => {
  const facts = factsOn(listing, 'studyLevel');
  if (facts.length === 0 || !educationLevel) return undefined;
  const levels = valuesOf(facts) as StudyLevel[];
  const funds = `For study at ${inWords(levels.map((level) => STUDY_LEVEL_LABELS[level].toLowerCase()))} level`;
  return levels.some((level) => LEVELS_WITHIN_REACH[educationLevel].includes(level))
    ? yes(`${funds}, which you could take`, facts[0])
    : no(`${funds}, which is not your next step`, facts[0]);
};

export const field: Rule = (listing, profile) => {
  const facts = factsOn(listing, 'field');
  const shared = facts.find(({ value }) => hasInterest(profile, value as Subject));
  if (shared) return yes(`For ${subjectInSentence(shared.value as Subject)}, which is your interest`, shared);
  const fields = inWords((valuesOf(facts) as Subject[]).map(subjectInSentence));
  return fields ? check(`For ${fields}, which is not among your interests`, facts[0]) : undefined;
};

export const need: Rule = ({ basis }, { needFlag }) => {
  if (basis !== 'need') return undefined;
  return needFlag
    ? yes('For financial need, which your profile states')
    : no('For financial need, which your profile does not state');
};

/** Scholarships set conditions of every sort, so a list of ticks is never the last word. */
export const otherTerms: Rule = (listing) => {
  if (listing.kind !== 'scholarship') return undefined;
  const hasLimit = listing.countries.length + factsOn(listing, 'nationality', 'residence').length > 0;
  return check(
    hasLimit
      ? 'May have other conditions, so read its terms'
      : 'No limit on nationality was found, so read its terms',
  );
};
