import { eligibilityOf } from '@student-career/contract/catalogue/fit';
import { hasSkill } from '@student-career/contract/catalogue/fit/abilities';
import { isWork } from '@student-career/contract/catalogue/listings';
import type { Reason } from '@student-career/contract/discovery/search';

import { nearestKm, pointsOf } from '../distance';
import { conditionsOf } from '../entry';
import type { Traits } from '../entry';
import type { Seeker } from './factor';

const NEAR_KM = 100;
/** Distances are between towns' centres, so a smaller one means nothing. */
const SAME_TOWN_KM = 2;

const skillsReason = ({ facts }: Traits, { profile }: Seeker): Reason | undefined => {
  const named = [...(facts.skill ?? []), ...(facts.preferredSkill ?? [])];
  const had = profile.skills.length > 0 ? named.filter((skill) => hasSkill(profile, skill)) : [];
  if (had.length === 0) return undefined;
  const share =
    had.length < profile.skills.length ? `${had.length} of your ${profile.skills.length}` : 'All your';
  return { tone: 'good', text: had.length > 1 ? `${share} skills` : `You have ${had[0]}` };
};

const distanceReason = (listing: Traits, { origin }: Seeker): Reason | undefined => {
  if (!origin || !(origin.name ?? isWork(listing.kind))) return undefined;
  const km = Math.round(nearestKm(pointsOf(listing), origin));
  // A row with one place names it already.
  if (km > NEAR_KM || (km < SAME_TOWN_KM && listing.locations.length === 1)) return undefined;
  const town = origin.name?.split(',')[0];
  const text = km < SAME_TOWN_KM ? `In ${town ?? 'your town'}` : `${km} km ${town ? `from ${town}` : 'away'}`;
  return { tone: 'info', text };
};

/** Why a listing does or does not suit the seeker, what matters most first. */
export const reasonsFor = (listing: Traits, seeker: Seeker): Reason[] => {
  const { outlook, obstacle } = eligibilityOf({ ...listing, facts: conditionsOf(listing) }, seeker.profile);
  const reasons: (Reason | false | undefined)[] = [
    !!obstacle && { tone: outlook === 'barred' ? 'danger' : 'warn', text: obstacle },
    outlook === 'unknown' && listing.hasSponsorLicence && { tone: 'good', text: 'Licensed sponsor' },
    skillsReason(listing, seeker),
    distanceReason(listing, seeker),
  ];
  return reasons.filter((reason) => !!reason);
};
