import type { EducationLevel } from '../../people/accounts';
import { countriesWanted } from '../../people/looking-for';
import { countryName } from '../../platform/countries';
import { inWords } from '../../platform/words';
import { STUDY_LEVEL_LABELS } from '../facts';
import type { StudyLevel } from '../facts';
import type { Subject } from '../subjects';
import { hasInterest, subjectInSentence } from './abilities';
import { check, factsOn, no, unlikely, valuesOf, yes } from './rule';
import type { Condition, Rule } from './rule';

const OTHER_NATIONALITIES = 'For other nationalities';

const codesOf = ({ value }: Condition): string[] => value.split(',').filter(Boolean);
const namesOf = (fact: Condition): string => inWords(codesOf(fact).map(countryName));

/** The spec's rule, on the countries that the source lists. */
export const listedCountries: Rule = (listing, { country, nationalities = [] }) => {
  const { kind, countries } = listing;
  if (kind !== 'scholarship' || countries.length === 0) return undefined;
  if (nationalities.some((code) => countries.includes(code))) return yes('Open to your nationality');
  if (!countries.includes(country ?? '')) return no('For other countries', 'Not open to your country');
  return nationalities.length > 0
    ? check('Lists the country where you live but not your nationality, so check which counts')
    : yes('Open to your country');
};

/** A profile that gives no nationality is taken to have that of its country, but never earns a tick or a cross by it. */
export const nationality: Rule = (listing, { country, nationalities = [] }) => {
  const isKnown = nationalities.length > 0;
  const likely = isKnown ? nationalities : [country ?? ''];
  const only = factsOn(listing, 'nationality').map((fact) => {
    if (codesOf(fact).length === 0) return check('Limits who may apply by nationality', fact);
    const limit = `For nationals of ${namesOf(fact)}`;
    const isAmong = likely.some((code) => codesOf(fact).includes(code));
    if (isKnown)
      return isAmong ? yes(`${limit}, as you are`, fact) : no(OTHER_NATIONALITIES, `${limit} only`, fact);
    const unsettled = `${limit}; your profile has no nationality`;
    return isAmong ? check(unsettled, fact) : unlikely(OTHER_NATIONALITIES, unsettled, fact);
  });
  const barred = factsOn(listing, 'excludedNationality')
    .filter((fact) => likely.some((code) => codesOf(fact).includes(code)))
    .map((fact) =>
      (isKnown ? no : unlikely)(OTHER_NATIONALITIES, `Not for nationals of ${namesOf(fact)}`, fact),
    );
  return [...only, ...barred];
};

export const residence: Rule = (listing, { country }) =>
  factsOn(listing, 'residence').map((fact) =>
    codesOf(fact).includes(country ?? '')
      ? yes('For people living in your country', fact)
      : no('For residents elsewhere', `For people living in ${namesOf(fact)}`, fact),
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
    : no('For another level', `${funds}, which is not your next step`, facts[0]);
};

export const field: Rule = (listing, profile) => {
  const facts = factsOn(listing, 'field');
  const shared = facts.find(({ value }) => hasInterest(profile, value as Subject));
  if (shared) return yes(`For ${subjectInSentence(shared.value as Subject)}, which is your interest`, shared);
  const fields = inWords((valuesOf(facts) as Subject[]).map(subjectInSentence));
  if (!fields) return undefined;
  return profile.fieldSubject || profile.interests.length > 0
    ? unlikely('For another field', `For ${fields}, which is not among your interests`, facts[0])
    : check(`For ${fields}; your profile has no field`, facts[0]);
};

/** A wish, so it never counts as an obstacle. */
export const destination: Rule = (listing, { lookingFor }) => {
  const facts = factsOn(listing, 'studyCountry');
  const wanted = lookingFor ? countriesWanted(lookingFor) : [];
  if (facts.length === 0 || wanted.length === 0) return undefined;
  const shared = facts.find(({ value }) => wanted.includes(value));
  return shared
    ? yes(`For study in ${countryName(shared.value)}, where you are looking`, shared)
    : check(
        `For study in ${inWords(valuesOf(facts).map(countryName))}, which is not among your places`,
        facts[0],
      );
};

export const need: Rule = ({ basis }, { needFlag }) => {
  if (basis !== 'need') return undefined;
  return needFlag
    ? yes('For financial need, which your profile states')
    : no('For financial need', 'For financial need, which your profile does not state');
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
