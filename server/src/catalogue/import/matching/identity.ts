import { hash } from 'node:crypto';

import { withoutBlanks } from '@student-career/contract/catalogue/listing-fields';
import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { placeKey } from '../../places/lists';
import { nameKey } from '../text';

/** What tells one posting from another within an organisation. It is stored beside each imported listing. */
export interface Identity {
  title: string;
  /** A hash of the wording, whatever its markup, or '' where there is none. */
  text: string;
  /** Its addresses, without tracking parameters. */
  links: string[];
  /** The source's id, which means something only together with the site or file that issued it. */
  references: string[];
  site: string;
  file: string;
  places: string[];
  /** A program's level and length, since one title may be a bachelor's and a master's. */
  variant: string;
  /** Pay or fees and the deadline, in which the same wording may differ between cities. */
  money: string;
  deadline: string;
  posted: string;
}

const TRACKING = /^(utm_\w+|ref|refid|src|source|gh_src|trk|trackingid|fbclid|gclid)$/i;

const hashOf = (value: unknown): string => hash('sha1', JSON.stringify(value), 'base64url');

/** Changes whenever the source changes anything about a posting. */
export const digestOf = (content: ListingContent, active: boolean): string =>
  hashOf([withoutBlanks(content), active]);

const wordingOf = (markdown: string): string =>
  markdown
    .replace(/\]\([^)\s]*\)/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]+/g, '')
    .toLowerCase();

/** An owner may have typed an address that cannot be read. */
export const linkOf = (address: string | null): string | null => {
  const url = URL.parse(address ?? '');
  if (!url) return null;
  const query = [...url.searchParams].filter(([name]) => !TRACKING.test(name));
  return `${url.host}${url.pathname.replace(/\/$/, '')}?${query.join('&')}${url.hash}`;
};

export const titleOf = ({ kind, title }: Pick<ListingContent, 'kind' | 'title'>): string =>
  `${isWork(kind) ? 'work' : kind} ${nameKey(title)}`;

export const identityOf = (content: ListingContent, reference: string, file: string): Identity => {
  const wording = wordingOf(content.description + content.requirements);
  const link = linkOf(content.applyUrl);
  const money = content.pay ?? content.tuition ?? content.award;
  return {
    title: titleOf(content),
    variant:
      content.kind === 'program' ? [content.degreeLevel, content.durationMonths].filter(Boolean).join() : '',
    text: wording && hashOf(wording),
    links: link ? [link] : [],
    // Small numbers may only count the rows, and then they move when a row is added.
    references: /^\d{0,4}$/.test(reference) ? [] : [`${link ?? file} ${reference}`],
    site: URL.parse(content.applyUrl ?? '')?.host ?? '',
    file,
    places: content.locations.map(placeKey),
    money: money ? [money.min, money.max, money.currency].join() : '',
    deadline: content.deadline ?? '',
    posted: content.postedAt ?? '',
  };
};
