import type { ListingContent, Place } from '@student-career/contract/catalogue/listings';

import { countriesOf, joinPlaces } from '../../places/lists';
import type { Posting } from '../listings/posting';
import { unique } from '../text';
import { digestOf } from './identity';
import { REPEAT_RULES, RuleIndex } from './rules';

/** A posting with its organisation settled and its repeats folded in. */
export interface Candidate extends Posting {
  orgId: string;
}

/** A scholarship's countries are its applicants', not its places'. */
export const withPlaces = <T extends Pick<ListingContent, 'kind' | 'locations' | 'countries'>>(
  content: T,
  more: Place[],
): T => {
  const locations = joinPlaces([...content.locations, ...more]);
  return {
    ...content,
    locations,
    countries: content.kind === 'scholarship' ? content.countries : countriesOf(locations),
  };
};

/** An open posting speaks for a closed one, then one with a description, then the later deadline. */
const outranks = (a: Candidate, b: Candidate): boolean => {
  if (a.active !== b.active) return a.active;
  if (!a.identity.text !== !b.identity.text) return a.identity.text !== '';
  return b.identity.deadline !== '' && a.identity.deadline > b.identity.deadline;
};

const MAX_ALIASES = 20;

const combined = (first: Candidate, repeat: Candidate): Candidate => {
  const [lead, other] = outranks(repeat, first) ? [repeat, first] : [first, repeat];
  const content = withPlaces(
    { ...lead.content, pay: lead.content.pay ?? other.content.pay },
    other.active === lead.active ? other.content.locations : [],
  );
  const both = (key: 'links' | 'references' | 'places'): string[] =>
    unique([...lead.identity[key], ...other.identity[key]]).slice(
      0,
      key === 'places' ? undefined : MAX_ALIASES,
    );
  const { money } = lead.identity.money ? lead.identity : other.identity;
  const identity = {
    ...lead.identity,
    money,
    links: both('links'),
    references: both('references'),
    places: both('places'),
  };
  return { ...lead, content, identity, digest: digestOf(content, lead.active) };
};

/** Collects a file's postings, in order, as one candidate for each distinct posting. */
export class Candidates {
  readonly all: Candidate[] = [];
  private readonly indexes = REPEAT_RULES.map((rule) => new RuleIndex<Candidate>(rule));

  add(posting: Posting, orgId: string): 'new' | 'repeat' {
    const { identity } = posting;
    const candidate = { ...posting, orgId };
    let kept: Candidate | undefined;
    for (const index of this.indexes) kept ??= index.find(orgId, identity);
    if (kept) Object.assign(kept, combined(kept, candidate));
    else this.all.push(candidate);
    for (const index of this.indexes) index.add(orgId, kept ?? candidate, identity);
    return kept ? 'repeat' : 'new';
  }
}
