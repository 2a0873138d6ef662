import { RESTRICTION_LABELS } from '../facts';
import type { Restriction } from '../facts';
import { isWork } from '../listings';
import { EEA } from '../tuition';
import { check, factsOn, no, yes } from './rule';
import type { Conditions, FitLine, FitProfile, Rule } from './rule';

/** Groups of countries whose citizens may work in one another's with no visa. */
const FREE_MOVEMENT = [EEA, ['GB', 'IE'], ['AU', 'NZ']];

type Rights = Pick<FitProfile, 'nationalities' | 'workRights'>;

const byCitizenship = ({ nationalities = [] }: Rights): string[] =>
  nationalities.flatMap((code) => [code, ...FREE_MOVEMENT.filter((group) => group.includes(code)).flat()]);

/** Where somebody may work with no sponsor, as far as their profile says. */
export const countriesOpenTo = (profile: Rights): string[] => [
  ...new Set([...byCitizenship(profile), ...(profile.workRights ?? [])]),
];

const overlaps = (some: readonly string[] = [], others: string[]): boolean =>
  some.some((code) => others.includes(code));

const citizensOnly = (listing: Conditions, profile: FitProfile, isAbroad: boolean): FitLine => {
  const { countries } = listing;
  const { nationalities = [], workRights } = profile;
  const [fact] = factsOn(listing, 'visa');
  if (overlaps(nationalities, countries)) return yes('For citizens only, and you are one', fact);
  // The rule often lets permanent residents in too.
  if (countries.length === 0 || overlaps(workRights, countries)) return check('For citizens only', fact);
  if (nationalities.length > 0) return no('For citizens only, and your nationality is another', fact);
  return isAbroad ? no('Abroad, and for citizens only', fact) : check('For citizens only', fact);
};

export const workplace: Rule = (listing, profile) => {
  const { kind, countries, remoteAnywhere, visa } = listing;
  if (!isWork(kind)) return undefined;
  const [fact] = factsOn(listing, 'visa');
  const atHome = countries.includes(profile.country ?? '');
  const isAbroad = !atHome && countries.length > 0;
  if (visa === 'citizens') return citizensOnly(listing, profile, isAbroad);
  if (overlaps(countriesOpenTo(profile), countries)) return yes('You may work there with no sponsor');
  if (remoteAnywhere && visa !== 'none') return yes('Remote from anywhere');
  if (visa === 'sponsors' && (isAbroad || countriesOpenTo(profile).length > 0)) {
    return yes(isAbroad ? 'Abroad, and sponsors visas' : 'Sponsors visas', fact);
  }
  if (visa === 'none') {
    return isAbroad
      ? no(
          'Abroad with no visa sponsorship, so you need the right to work there',
          fact,
          'You would need a visa',
        )
      : check('No visa sponsorship, so you need the right to work there', fact, 'Check your right to work');
  }
  if (isAbroad) return check('Abroad, and no word on sponsoring a visa was found');
  if (!atHome) return undefined;
  return countriesOpenTo(profile).length > 0
    ? check('Where you live, but your profile gives no right to work there')
    : yes('Based in your country');
};

/** Nobody's profile can settle a clearance. Citizenship settles the rest, and a right to work the first. */
export const restrictions: Rule = (listing, profile) => {
  const { countries, visa } = listing;
  const isCitizen = overlaps(profile.nationalities, countries);
  const isSettled: Record<Restriction, boolean> = {
    'work-rights': visa === 'none' || visa === 'citizens' || overlaps(countriesOpenTo(profile), countries),
    'permanent-rights': visa === 'citizens' || overlaps(byCitizenship(profile), countries),
    'no-student-visas': visa === 'citizens' || overlaps(byCitizenship(profile), countries),
    'export-rules': isCitizen,
    clearance: false,
  };
  return factsOn(listing, 'restriction').flatMap((fact) => {
    const restriction = fact.value as Restriction;
    if (isSettled[restriction]) return [];
    const label = RESTRICTION_LABELS[restriction];
    return restriction === 'clearance' && !isCitizen
      ? check(
          `${label}, which usually takes citizenship or years of residence`,
          fact,
          'Check that you could get it',
        )
      : check(label, fact, 'Check this against your status');
  });
};
