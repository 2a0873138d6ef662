import { hash } from 'node:crypto';

import { withoutBlanks } from '@student-career/contract/catalogue/listing-fields';
import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent, Place } from '@student-career/contract/catalogue/listings';

import { placeKey } from '../../places/lists';
import { nameKey } from '../text';

/** What tells one posting from another within an organisation. It is stored beside each imported listing. */
export interface Identity {
  title: string;
  /** A hash of the wording, whatever its markup, or '' where there is none. */
  text: string;
  /** Its address, without tracking parameters. */
  link: string;
  /** The source's id for it. */
  reference: string;
  /** The file's ids may only number its rows, and then they move when a row is added. */
  isNumbered?: true;
  /** Each as "town" or "town/state". */
  places: string[];
  /** Whatever it states that makes another opening of the same title, such as its hours or its level. */
  variant: Record<string, string | undefined>;
  money: string;
  deadline: string;
}

const VARIANT_FIELDS = [
  'employmentType',
  'workMode',
  'level',
  'terms',
  'startsOn',
  'durationMonths',
  'degreeLevel',
  'studyModes',
] as const;

const TRACKING = /^(utm_\w+|ref|refid|src|source|gh_src|trk|trackingid|fbclid|gclid)$/i;

export const hashOf = (value: unknown): string => hash('sha1', JSON.stringify(value), 'base64url');

/** Changes whenever the source changes anything about a posting. */
export const digestOf = (content: ListingContent, active: boolean): string =>
  hashOf([withoutBlanks(content), active]);

export const wordingOf = (markdown: string): string => {
  const letters = markdown
    .replace(/\]\([^)\s]*\)/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]+/g, '')
    .toLowerCase();
  return letters && hashOf(letters);
};

/** An owner may have typed an address that cannot be read. */
export const linkKey = (address: string | null): string => {
  const url = URL.parse(address ?? '');
  if (!url) return '';
  const query = [...url.searchParams].filter(([name]) => !TRACKING.test(name));
  return `${url.host}${url.pathname.replace(/\/$/, '')}?${query.join('&')}${url.hash}`;
};

export const titleOf = ({ kind, title }: Pick<ListingContent, 'kind' | 'title'>): string =>
  `${isWork(kind) ? 'work' : kind} ${nameKey(title)}`;

/** The words of the title itself. */
export const titleWordsOf = ({ title }: Identity): string[] => title.split(' ').slice(1);

const placeWithState = (place: Place): string =>
  /^[A-Z]{2,3}$/.test(place.region ?? '') ? `${placeKey(place)}/${place.region}` : placeKey(place);

export const identityOf = (content: ListingContent, reference = '', isNumbered = false): Identity => {
  const money = content.pay ?? content.tuition ?? content.award;
  const variant = [
    ...VARIANT_FIELDS.map((field) => [field, String(content[field] ?? '')] as const),
    ['pay', content.pay?.period] as const,
  ];
  const isOnlyRemote = content.workMode === 'remote' && content.locations.length === 0;
  return {
    title: titleOf(content),
    text: wordingOf(content.description + content.requirements),
    link: linkKey(content.applyUrl),
    reference,
    ...(isNumbered && { isNumbered }),
    places: isOnlyRemote ? ['remote'] : content.locations.map(placeWithState),
    variant: Object.fromEntries(variant.filter(([, value]) => value)),
    money: money ? [money.min, money.max, money.currency].join() : wordingOf(content.moneyNote ?? ''),
    deadline: content.deadline ?? '',
  };
};
