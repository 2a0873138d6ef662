import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { consistent } from '../../listings/rules';
import { joinPlaces, MAX_PLACES } from '../../places/lists';
import type { Posting } from '../listings/posting';
import type { KnownRow } from '../sources/fingerprints';
import { IN_MEMORY, unspool } from '../spool';
import type { Spool, Spooled } from '../spool';
import type { Stored } from '../store/stored';
import { addTo, unique } from '../text';
import { conflict, haveOtherTerms, isMarked } from './evidence';
import { hashOf } from './identity';
import type { Identity } from './identity';

/** A posting whose text has been set aside until it is stored. */
export interface SpooledPosting extends Omit<Posting, 'content'> {
  content: Spooled<ListingContent>;
  kind: ListingContent['kind'];
  /** Of its place, if it has only one. */
  country: string | null;
}

export const setAside = ({ content, ...posting }: Posting, spool: Spool): SpooledPosting => ({
  ...posting,
  content: spool.put(content),
  kind: content.kind,
  country: (content.locations.length === 1 && content.locations[0]?.country) || null,
});

/** A row that was not read stands for what was stored of it. Its content is read only if something asks for it. */
export const recalled = ({ read, ...known }: KnownRow, stored: Stored | undefined): SpooledPosting => {
  if (!stored?.digest) return setAside(read(), IN_MEMORY);
  const { identity, digest, kind, country } = stored;
  return {
    ...known,
    identity,
    digest,
    kind,
    country,
    active: true,
    content: {
      get value() {
        return read().content;
      },
    },
  };
};

/** A distinct posting of a file, with its organisation settled. */
export interface Candidate extends SpooledPosting {
  orgId: string;
  /** Its further rows that name other places. */
  elsewhere?: Spooled<ListingContent>[];
}

export const contentOf = ({
  content,
  elsewhere,
}: Pick<Candidate, 'content' | 'elsewhere'>): ListingContent => {
  if (!elsewhere) return unspool(content);
  const locations = joinPlaces([content, ...elsewhere].flatMap((each) => unspool(each).locations));
  return consistent({ ...unspool(content), locations });
};

/** So that thousands of rows with one reference do not take quadratic time. */
export const MAX_COMPARED = 50;

/** Rows with no reference or link of their own must agree in everything. */
const repeatKey = (orgId: string, identity: Identity): string =>
  hashOf([orgId, isMarked(identity) ? [identity.title, identity.reference, identity.link] : identity]);

const isRepeat = (kept: Identity, next: Identity): boolean =>
  !conflict(kept.text, next.text) &&
  !haveOtherTerms(kept, next) &&
  unique([...kept.places, ...next.places]).length <= MAX_PLACES;

/** An open row speaks for a closed one, and then the one that says more. */
const rankOf = ({ active, identity: { text, money, deadline } }: Candidate): string =>
  [active, text, money, deadline].map((each) => (each ? 1 : 0)).join('');

const combined = (kept: Candidate, repeat: Candidate): Candidate => {
  const [lead, other] = rankOf(repeat) > rankOf(kept) ? [repeat, kept] : [kept, repeat];
  const places = unique([...lead.identity.places, ...other.identity.places]);
  if (lead.active !== other.active || places.length === lead.identity.places.length) {
    return { elsewhere: undefined, fingerprint: undefined, ...lead, row: kept.row };
  }
  return {
    ...lead,
    row: kept.row,
    identity: { ...lead.identity, places },
    fingerprint: undefined,
    digest: hashOf([lead.digest, places]),
    elsewhere: [...(lead.elsewhere ?? []), other.content, ...(other.elsewhere ?? [])],
  };
};

/** Collects a file's postings, in order, as one candidate for each distinct posting. */
export class Candidates {
  readonly all: Candidate[] = [];
  private readonly byKey = new Map<string, Candidate[]>();

  /** Returns the earlier candidate that it repeats, if there is one. */
  add(candidate: Candidate): Candidate | undefined {
    const key = repeatKey(candidate.orgId, candidate.identity);
    const kept = this.byKey
      .get(key)
      ?.slice(-MAX_COMPARED)
      .find(({ identity }) => isRepeat(identity, candidate.identity));
    if (kept) return Object.assign(kept, combined(kept, candidate));
    this.all.push(candidate);
    addTo(this.byKey, key, candidate);
    return undefined;
  }
}
