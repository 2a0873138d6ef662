import type { Identity } from './identity';

/** Two postings are the same if they share one of a rule's keys and the rule agrees. */
export interface Rule {
  keys: (identity: Identity) => string[];
  agrees: (earlier: Identity, later: Identity) => boolean;
}

export const share = (some: string[], others: string[]): boolean =>
  some.some((each) => others.includes(each));

/** Both state one of these terms, and differently. */
const conflict = (a: Identity, b: Identity, ...terms: ('variant' | 'money' | 'deadline')[]): boolean =>
  terms.some((term) => a[term] && b[term] && a[term] !== b[term]);

export const inSamePlace = (a: Identity, b: Identity): boolean =>
  a.places.length === 0 || b.places.length === 0 || share(a.places, b.places);

const titleAndPlace = ({ title, places }: Identity): string[] =>
  (places.length > 0 ? places : ['']).map((place) => `${title}|${place}`);

const IDENTICAL: Rule = {
  keys: ({ title, text, links, places, variant, money, deadline }) => [
    [title, text, links[0], places[0], variant, money, deadline].join('|'),
  ],
  agrees: () => true,
};

const SAME_REFERENCE: Rule = { keys: ({ references }) => references, agrees: () => true };

/** A careers page may be the link of every posting, so a link alone proves nothing. */
const SAME_LINK_AND_TITLE: Rule = {
  keys: ({ title, links }) => links.map((link) => `${title}|${link}`),
  agrees: (a, b) => inSamePlace(a, b) && !conflict(a, b, 'variant'),
};

/** One posting for several cities, unless their terms differ. */
const SAME_WORDING: Rule = {
  keys: ({ title, text }) => (text ? [`${title}|${text}`] : []),
  agrees: (a, b) => !conflict(a, b, 'variant') && (inSamePlace(a, b) || !conflict(a, b, 'money', 'deadline')),
};

/** Each board words a posting its own way. On one board, two wordings are two vacancies. */
const ON_ANOTHER_BOARD: Rule = {
  keys: titleAndPlace,
  agrees: (a, b) =>
    !conflict(a, b, 'variant', 'deadline') &&
    (a.site !== b.site || !((a.text && b.text) || conflict(a, b, 'money'))),
};

/** With no description on either, only the terms could tell one city's posting from another's. */
const UNDESCRIBED: Rule = {
  keys: ({ title, text }) => (text ? [] : [title]),
  agrees: (a, b) => !conflict(a, b, 'variant', 'money', 'deadline'),
};

/** The file was edited and imported again. */
const REWORDED: Rule = {
  keys: titleAndPlace,
  agrees: (a, b) => (!a.site && !b.site) || share(a.links, b.links),
};

const MOVED: Rule = {
  keys: ({ title, text, links, file }) =>
    (links.length > 0 ? links : [file]).map((source) => `${title}|${text}|${source}`),
  agrees: () => true,
};

const RETITLED: Rule = {
  keys: ({ text, links }) => (text ? links.map((link) => `${text}|${link}`) : []),
  agrees: inSamePlace,
};

/** Between rows of one file, surest first. */
export const REPEAT_RULES = [IDENTICAL, SAME_LINK_AND_TITLE, SAME_WORDING, ON_ANOTHER_BOARD, UNDESCRIBED];

/** Between a file's postings and stored listings, one to one. `loadStored` must read all that these can match. */
export const RETURN_RULES = [
  IDENTICAL,
  SAME_REFERENCE,
  SAME_LINK_AND_TITLE,
  SAME_WORDING,
  ON_ANOTHER_BOARD,
  REWORDED,
  MOVED,
  RETITLED,
  UNDESCRIBED,
];

/** How many postings with one key are compared, so that thousands with one title do not take quadratic time. */
const MAX_CANDIDATES = 50;

/** Finds earlier postings by one rule. */
export class RuleIndex<T extends { identity: Identity }> {
  private readonly byKey = new Map<string, T[]>();

  constructor(private readonly rule: Rule) {}

  add(orgId: string, item: T, identity = item.identity): void {
    for (const key of this.rule.keys(identity)) {
      const items = this.byKey.get(orgId + key) ?? [];
      if (items.length < MAX_CANDIDATES && !items.includes(item)) items.push(item);
      this.byKey.set(orgId + key, items);
    }
  }

  find(orgId: string, identity: Identity, isFree: (item: T) => boolean = () => true): T | undefined {
    return this.rule
      .keys(identity)
      .flatMap((key) => this.byKey.get(orgId + key) ?? [])
      .find((item) => isFree(item) && this.rule.agrees(item.identity, identity));
  }
}
