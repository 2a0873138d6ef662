// What every listing obeys, whether its owner wrote it in the editor or a file was imported.
import type { ListingContent, ListingStatus } from '@student-career/contract/catalogue/listings';

import { countriesOf } from '../places/lists';
import { listingExpiry } from './expiry';

/** Brings the fields that depend on others into line. A scholarship's countries are its applicants', not its places'. */
export const consistent = (content: ListingContent): ListingContent => {
  const locations = content.locations.filter(({ city, region, country }) => city ?? region ?? country);
  return {
    ...content,
    locations,
    countries: content.kind === 'scholarship' ? [...new Set(content.countries)] : countriesOf(locations),
    remoteAnywhere: content.remoteAnywhere && content.workMode === 'remote',
    deadlineRecurs: content.deadlineRecurs && content.deadline !== null,
    intakes: [...new Set(content.intakes)].sort((a, b) => a - b),
  };
};

type Terms = Pick<ListingContent, 'kind' | 'basis' | 'deadline' | 'timeZone'>;

/** Why a listing with this deadline cannot be open now, if it cannot. */
export const deadlineProblem = (terms: Terms, now: Date): string | undefined =>
  terms.deadline && new Date(listingExpiry(terms, { owned: true, now }) ?? now) <= now
    ? 'The deadline has passed. Choose a later one, or remove it.'
    : undefined;

/** Why a listing that has an owner cannot be changed in this way, if it cannot. */
export const editProblem = (
  stored: Terms & { status: ListingStatus; hasApplications: boolean },
  next: Terms,
  now: Date,
): string | undefined => {
  // Turning need-based would show the need flag of people who never agreed to share it.
  const changesTerms = next.kind !== stored.kind || (next.basis === 'need' && stored.basis !== 'need');
  if (changesTerms && stored.hasApplications) {
    return 'People have applied, so this listing cannot change kind or become need-based. Post a new one.';
  }
  return stored.status === 'open' && next.deadline !== stored.deadline
    ? deadlineProblem(next, now)
    : undefined;
};
