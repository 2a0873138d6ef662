import type { Query } from '../text/query';
import { exactly } from './clauses';
import type { ListingIndex } from './listing-index';
import { meet } from './match';
import { hasPhrase, packIds } from './sequence';
import { intersectionOf, noSlots } from './slots';
import type { Slots } from './slots';
import type { Word } from './vocabulary';

const holdingAny = (index: ListingIndex, words: Word[]): Slots => meet(index, exactly(words, 0)).slots;

/** About a fifth of a millisecond's work. */
const SLOTS_PER_STEP = 1000;

const keyFor = (texts: string[]): string => `phrase ${texts.join(' ')}`;

/** Callers must not change the answer. */
const withPhrase = (index: ListingIndex, texts: string[], upTo?: number): Slots => {
  const words = texts.flatMap((text) => index.vocabulary.find(text) ?? []);
  if (words.length < texts.length) return noSlots();
  if (words.length === 1) return holdingAny(index, words);

  const phrase = packIds(words.map(({ id }) => id));
  const isMet = (_traits: unknown, slot: number): boolean => {
    const entry = index.entries[slot];
    return !!entry && hasPhrase(entry.sequence, phrase);
  };
  return index.where(
    { key: keyFor(texts), isMet },
    () => words.map((word) => holdingAny(index, [word])).reduce((all, slots) => all.new_intersection(slots)),
    upTo,
  );
};

/** A new phrase of common words takes a pass over much of the text. These steps make it a little at a time. */
export function* phraseSteps(index: ListingIndex, { phrases, excluded }: Query): Generator<() => void> {
  for (const texts of [...phrases, ...excluded.map(({ words }) => words)].filter(
    ({ length }) => length > 1,
  )) {
    const rarest = Math.min(
      ...texts.map((text) => index.listingsWith([index.vocabulary.find(text) ?? []].flat())),
    );
    const stride = Math.ceil((SLOTS_PER_STEP * index.entries.length) / Math.max(1, rarest));
    for (let done = index.checkedFor({ key: keyFor(texts) }); done < index.entries.length; done += stride) {
      yield () => withPhrase(index, texts, done + stride);
    }
  }
}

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
