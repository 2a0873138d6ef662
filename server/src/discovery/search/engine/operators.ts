import type { Query } from '../text/query';
import { exactly } from './clauses';
import type { ListingIndex } from './listing-index';
import { meet } from './match';
import { hasPhrase, packIds } from './sequence';
import { intersectionOf, noSlots } from './slots';
import type { Slots } from './slots';
import type { Word } from './vocabulary';

const holdingAny = (index: ListingIndex, words: Word[]): Slots => meet(index, exactly(words, 0)).slots;

/** Callers must not change the answer. */
export const withPhrase = (index: ListingIndex, texts: string[]): Slots => {
  const words = texts.flatMap((text) => index.vocabulary.find(text) ?? []);
  if (words.length < texts.length) return noSlots();
  if (words.length === 1) return holdingAny(index, words);

  const phrase = packIds(words.map(({ id }) => id));
  const isMet = (_traits: unknown, slot: number): boolean => {
    const entry = index.entries[slot];
    return !!entry && hasPhrase(entry.sequence, phrase);
  };
  return index.where({ key: `phrase ${texts.join(' ')}`, isMet }, () =>
    words.map((word) => holdingAny(index, [word])).reduce((all, slots) => all.new_intersection(slots)),
  );
};

/** What quotes and minus leave. They bind near matches too. */
export const applyOperators = (index: ListingIndex, query: Query, within: Slots): Slots => {
  if (query.wordless) return noSlots();
  const allowed = intersectionOf(
    within,
    query.phrases.map((phrase) => withPhrase(index, phrase)),
  );
  for (const { words, quoted } of query.excluded) {
    const forms = !quoted && words.length === 1 && index.vocabulary.forms(words[0] ?? '');
    allowed.difference(forms ? holdingAny(index, forms) : withPhrase(index, words));
  }
  return allowed;
};
