import type { Headline, ListingContent } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';
import { townNames } from '../../../catalogue/places/spellings';

import { proseOf } from '../../../platform/text/words';
import type { Vocabulary } from './vocabulary';

/** What filters and sorts read, and what a row shows. Times are in milliseconds. */
export interface Traits extends Omit<Headline, 'postedAt'> {
  id: string;
  /** Changes whenever the listing does. */
  version: string;
  orgId: string;
  orgName: string;
  isSample: boolean;
  createdAt: number;
  /** Where the listing is not dated, when it was created. */
  postedAt: number;
  isDated: boolean;
  /** Rises in the order in which listings were first published. */
  arrival: number;
  expiresAt: number | null;
}

export interface SourceListing extends Pick<ListingContent, 'description' | 'requirements' | 'modules'> {
  traits: Traits;
}

/** A listing as the index holds it. */
export interface Entry {
  traits: Traits;
  sequence: Buffer;
}

/** What a student may type although the text never says it. */
const labelsOf = (listing: Traits): (string | null | undefined)[] => [
  listing.orgName,
  ...listing.locations.flatMap(({ city, region, country }) => [
    ...(city ? townNames(city, country) : []),
    region,
    country && countryName(country),
  ]),
  listing.kind,
  listing.workMode,
];

export const toEntry = ({ reader }: Vocabulary, listing: SourceListing): Entry => {
  const { description, requirements, modules, traits } = listing;
  const body = [description, requirements, modules.join(' ')].map(proseOf);
  return { traits, sequence: reader.read([traits.title, labelsOf(traits).join(' '), ...body]) };
};
