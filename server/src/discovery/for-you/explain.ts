import { eligibilityOf } from '@student-career/contract/catalogue/fit';
import { hasInterest, subjectInSentence } from '@student-career/contract/catalogue/fit/abilities';
import type { Recommendation } from '@student-career/contract/discovery/for-you';
import { countriesWanted } from '@student-career/contract/people/looking-for';
import { countryName } from '@student-career/contract/platform/countries';

import { conditionsMet } from '../scholarships/matches';
import { conditionsOf } from '../search/engine/entry';
import type { Traits } from '../search/engine/entry';
import type { Profile, Seeker } from '../search/engine/ranking/factor';
import { reasonsFor } from '../search/engine/ranking/reason';
import type { Choice } from './choose';
import type { History } from './history';

const MOST_REASONS = 3;

const topicReason = ({ role, subject }: Traits, profile: Profile, history: History): string | false => {
  if (role && history.appliedRoles.includes(role)) return 'Like one that you applied to';
  if (role && history.savedRoles.includes(role)) return 'Like one that you saved';
  if (role && profile.lookingFor?.roles.includes(role)) return 'A role that you are looking for';
  return !!subject && hasInterest(profile, subject) && `Your interest in ${subjectInSentence(subject)}`;
};

const placeReason = (
  { countries, remoteAnywhere }: Traits,
  { country, lookingFor }: Profile,
): string | false => {
  const wanted = lookingFor && countriesWanted(lookingFor).find((code) => countries.includes(code));
  if (wanted) return `${countryName(wanted)}, where you are looking`;
  if (country && countries.includes(country)) return 'In your country';
  return remoteAnywhere && 'Remote from anywhere';
};

export const explain = (
  { listing, isUnseen }: Choice,
  seeker: Seeker,
  history: History,
): Pick<Recommendation, 'reasons' | 'caution'> => {
  const { profile } = seeker;
  const ofItsKind =
    listing.kind === 'scholarship'
      ? conditionsMet(listing, profile)
      : [
          topicReason(listing, profile, history),
          ...reasonsFor(listing, seeker).map(({ text }) => text),
          listing.terms.some((term) => profile.lookingFor?.terms.includes(term)) &&
            'In a term that you chose',
          placeReason(listing, profile),
        ];
  const reasons = [isUnseen && 'New for a search that you saved', ...ofItsKind].filter(
    (text) => text !== false,
  );
  const { outlook } = eligibilityOf({ ...listing, facts: conditionsOf(listing) }, profile);
  return {
    reasons: reasons.length > 0 ? reasons.slice(0, MOST_REASONS) : ['Nothing was found that rules you out'],
    caution: outlook === 'unknown' ? { tone: 'warn', text: 'Check the visa' } : null,
  };
};
