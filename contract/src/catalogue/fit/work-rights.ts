import { RESTRICTION_LABELS } from '../facts';
import type { Restriction } from '../facts';
import { isWork } from '../listings';
import { EEA } from '../tuition';
import { check, factsOn, no, unlikely, yes } from './rule';
import type { Condition, Conditions, FitLine, FitProfile, Rule } from './rule';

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

/** How a person stands towards the countries of one listing. */
interface Status {
  livesThere: boolean;
  isAbroad: boolean;
  isCitizen: boolean;
  /** As a citizen, or by free movement. A right that they only declared may be a visa that runs out. */
  mayStay: boolean;
  mayWork: boolean;
  /** Their profile says where they may work, and it is elsewhere. */
  needsSponsor: boolean;
  /** Student visas usually allow an internship or part-time work in the country of study. */
  mayWorkAsStudent: boolean;
}

const statusOf = ({ kind, countries, employmentType }: Conditions, profile: FitProfile): Status => {
  const open = countriesOpenTo(profile);
  const [livesThere, mayWork] = [countries.includes(profile.country ?? ''), overlaps(open, countries)];
  return {
    livesThere,
    isAbroad: !livesThere && countries.length > 0,
    isCitizen: overlaps(profile.nationalities, countries),
    mayStay: overlaps(byCitizenship(profile), countries),
    mayWork,
    needsSponsor: !mayWork && open.length > 0 && countries.length > 0,
    mayWorkAsStudent:
      livesThere &&
      profile.educationLevel !== 'graduated' &&
      (kind === 'internship' || employmentType === 'parttime'),
  };
};

const citizensOnly = (status: Status, { nationalities = [] }: FitProfile, fact?: Condition): FitLine => {
  const obstacle = 'Needs citizenship';
  if (status.isCitizen) return yes('For citizens only, and you are one', fact);
  // The rule often lets permanent residents in too.
  if (status.mayWork) return check('For citizens only', fact);
  if (status.needsSponsor && nationalities.length > 0) {
    return no(obstacle, 'For citizens only, and your nationality is another', fact);
  }
  return status.isAbroad
    ? no(obstacle, 'Abroad, and for citizens only', fact)
    : check('For citizens only', fact);
};

/** For a listing that wants the right to work, and a profile that does not show it. */
const withoutRight = (status: Status, obstacle: string, condition: string, fact?: Condition): FitLine => {
  const brief = 'Check your right to work';
  if (!status.needsSponsor && !status.isAbroad)
    return check(`${condition}, so check your status`, fact, brief);
  if (status.mayWorkAsStudent)
    return unlikely(obstacle, `${condition}, so check whether a student visa will do`, fact, brief);
  const why = status.needsSponsor ? 'you would need a sponsor' : 'you live in another country';
  return no(obstacle, `${condition}, and ${why}`, fact, 'You would need a visa');
};

/** A licence is the employer's, so it is no promise for this job. */
const withNoWordOnVisas = (situation: string, { sponsorLicence }: Conditions): FitLine =>
  check(
    sponsorLicence
      ? `${situation}. The employer is a licensed sponsor, so ask whether it would sponsor this role`
      : `${situation}, and no word on sponsoring a visa was found`,
  );

export const workplace: Rule = (listing, profile) => {
  const { kind, remoteAnywhere, visa } = listing;
  if (!isWork(kind)) return undefined;
  const [fact] = factsOn(listing, 'visa');
  const status = statusOf(listing, profile);
  if (visa === 'citizens') return citizensOnly(status, profile, fact);
  if (status.mayWork) return yes('You may work there with no sponsor');
  if (visa === 'none') return withoutRight(status, 'No sponsorship', 'No visa sponsorship', fact);
  if (remoteAnywhere) return yes('Remote from anywhere');
  if (visa === 'sponsors' && (status.isAbroad || status.needsSponsor)) {
    return yes(status.isAbroad ? 'Abroad, and sponsors visas' : 'Sponsors visas', fact);
  }
  if (status.isAbroad) return withNoWordOnVisas('Abroad', listing);
  if (!status.livesThere) return undefined;
  if (!status.needsSponsor) return yes('Based in your country');
  return status.mayWorkAsStudent
    ? check('Where you live, so check that your visa allows this work')
    : withNoWordOnVisas('You would need a sponsor', listing);
};

const restrictionLine = (fact: Condition, { visa }: Conditions, status: Status): FitLine | undefined => {
  const restriction = fact.value as Restriction;
  const label = RESTRICTION_LABELS[restriction];
  const isOutsider = !status.mayWork && (status.needsSponsor || status.isAbroad);
  const toCheck = check(label, fact, 'Check this against your status');
  switch (restriction) {
    case 'work-rights':
      if (status.mayWork || visa === 'none' || visa === 'citizens') return undefined;
      // An employer who sponsors may mean the right that its own visa gives.
      return visa === 'sponsors' ? toCheck : withoutRight(status, 'Needs the right to work', label, fact);
    case 'permanent-rights':
    case 'no-student-visas':
      if (status.mayStay || visa === 'citizens') return undefined;
      return isOutsider ? no('Needs permanent work rights', label, fact, 'You would need a visa') : toCheck;
    case 'export-rules':
      if (status.isCitizen) return undefined;
      return isOutsider
        ? unlikely(
            'Export rules apply',
            `${label}, usually to citizens and permanent residents`,
            fact,
            'Probably not open to you',
          )
        : toCheck;
    case 'clearance':
      // Nobody's profile can settle a clearance.
      return isOutsider
        ? unlikely(
            'Needs clearance',
            `${label}, which usually takes citizenship or years of residence`,
            fact,
            'Probably not open to you',
          )
        : check(label, fact, 'Check that you could get it');
  }
};

export const restrictions: Rule = (listing, profile) =>
  factsOn(listing, 'restriction').flatMap(
    (fact) => restrictionLine(fact, listing, statusOf(listing, profile)) ?? [],
  );
