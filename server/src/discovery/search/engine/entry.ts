import type { Fact } from '@student-career/contract/catalogue/facts';
import { ELIGIBILITY_TOPICS } from '@student-career/contract/catalogue/fit';
import type { Headline, ListingContent } from '@student-career/contract/catalogue/listings';
import { countryName } from '@student-career/contract/platform/countries';

import { GAZETTEER } from '../../../catalogue/places/gazetteer';
import { townNames } from '../../../catalogue/places/spellings';
import { proseOf } from '../../../platform/text/words';
import type { Vocabulary } from './vocabulary';

/** The topics of the facts that filters and the ranking read. */
export const INDEXED_TOPICS: Fact['topic'][] = [
  ...ELIGIBILITY_TOPICS,
  'skill',
  'preferredSkill',
  'studyCountry',
];

/** What filters and sorts read, and what a row shows. Times are in milliseconds. */
export interface Traits extends Omit<Headline, 'postedAt'> {
  id: string;
  /** Changes whenever the listing does. */
  version: string;
  orgId: string;
  orgName: string;
  isSample: boolean;
  createdAt: number;
  postedAt: number | null;
  /** Rises in the order in which listings were first published. */
  arrival: number;
  expiresAt: number | null;
  /** From then on it is probably closed. */
  staleFrom: number | null;
  hasSponsorLicence: boolean;
  textLength: number;
  /** The values of its facts, by topic. */
  facts: Partial<Record<Fact['topic'], string[]>>;
}

/** Its facts, as the rules of fit take them. */
export const conditionsOf = ({ facts }: Traits, topics = ELIGIBILITY_TOPICS): Omit<Fact, 'sentence'>[] =>
  topics.flatMap((topic) => facts[topic]?.map((value) => ({ topic, value })) ?? []);

const codesIn = (lists: string[] = []): string[] => lists.flatMap((list) => list.split(',').filter(Boolean));

/** Where the work or the study takes place. */
export const countriesWhere = ({ kind, countries, locations, facts }: Traits): string[] =>
  kind === 'scholarship'
    ? [...new Set([...locations.flatMap(({ country }) => country ?? []), ...codesIn(facts.studyCountry)])]
    : countries;

/** What the `country` filter reads. A scholarship's text may limit nationality where its source does not. */
export const countriesFor = ({ countries, facts }: Traits): string[] => {
  const nationalities = codesIn(facts.nationality);
  return nationalities.length > 0 ? nationalities : countries;
};

/** A scholarship may be for several. */
export const subjectsOf = ({ subject, facts }: Traits): string[] => [
  ...new Set([subject ?? [], facts.field ?? []].flat()),
];

export interface SourceListing extends Pick<ListingContent, 'description' | 'requirements' | 'modules'> {
  traits: Traits;
}

/** A listing as the index holds it. */
export interface Entry {
  traits: Traits;
  sequence: Buffer;
}

/** What a student may type although the text never says it, and the skills that it requires. */
const labelsOf = (listing: Traits): (string | null | undefined)[] => [
  listing.orgName,
  ...listing.locations.flatMap(({ city, region, country }) => [
    ...(city ? townNames(city, country) : []),
    region,
    region && GAZETTEER.regions(region).find((each) => each.country === country)?.name,
    country && countryName(country),
  ]),
  listing.kind,
  listing.workMode,
  ...listing.terms,
  ...(listing.facts.skill ?? []),
];

/** In "$70/hr" and "40 hr week" it is no word for human resources. */
const HOUR = /hr\b(?<=\d[ -]hr)|[Hh][Rr]\b(?<=(?:\d\S{0,3} ?(?:[A-Z]{3} ?)?\/ ?|[Pp]er )..)/g;

const searchable = (text: string): string => text.replace(HOUR, 'hour');

export const toEntry = ({ reader }: Vocabulary, listing: SourceListing): Entry => {
  const { description, requirements, modules, traits } = listing;
  const body = [description, requirements, modules.join(' ')].map(proseOf).map(searchable);
  return { traits, sequence: reader.read([searchable(traits.title), labelsOf(traits).join(' '), ...body]) };
};
