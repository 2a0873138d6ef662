import { isRoleWord } from '../../../catalogue/roles/query';
import { isUnspaced } from '../../../platform/text/words';
import type { Query } from '../text/query';
import { synonymsOf } from '../text/synonyms';
import type { ListingIndex } from './listing-index';
import type { Vocabulary, Word } from './vocabulary';

/**
 * Every judgement about one word of a query that depends on what the index holds. A cursor carries the
 * first page's readings, so that later pages score each listing the same whatever has come or gone.
 */
export interface Reading {
  /** The word, with its typo mended. */
  text: string;
  rarity: number;
  /** Taken as the start of a longer word. */
  partial: boolean;
}

/** The last word counts as half typed when its completions are this many times commoner than it is. */
const PARTIAL_RATIO = 10;
/** A long word that some listings do use is still mended when a neighbour is this many times commoner. */
const MISSPELT_RATIO = 200;
/** A word that nothing has should not outweigh the rest of the query among near matches. */
const UNKNOWN_RARITY = 3;

/** The word's other forms, and its synonyms with theirs. */
export const equivalentsOf = (vocabulary: Vocabulary, text: string): Word[] => [
  ...new Set([text, ...synonymsOf(text)].flatMap((name) => vocabulary.forms(name))),
];

const mend = (index: ListingIndex, text: string, used: number): string => {
  // "enginer" stems like "engine", yet nobody wrote it: a neighbour need only be commoner than those forms.
  const own = index.vocabulary.find(text);
  const isOddForm =
    !(own && index.listingsWith([own])) && !/(?:s|ed|ing)$/.test(text) && synonymsOf(text).length === 0;
  const toBeat = used * (isOddForm ? 1 : MISSPELT_RATIO);
  const suspect = used === 0 || (text.length >= 7 && toBeat < index.size);
  if (!suspect || text.length < 4 || /\P{L}/u.test(text) || isUnspaced(text)) return text;
  if (isRoleWord(text)) return text;

  // Four letters are one edit from too many everyday words, so they are mended towards titles only.
  const inTitles = (word: Word): number => index.titles.listingsWith(word.id);
  const wanted = (word: Word): boolean =>
    index.listingsWith([word]) > toBeat && (text.length > 4 || inTitles(word) > 0);
  const likelihood = (word: Word): number => index.listingsWith([word]) + inTitles(word) * 20;
  for (const edits of text.length >= 8 && used === 0 ? [1, 2] : [1]) {
    const [best] = index.vocabulary
      .neighbours(text, edits, wanted)
      .sort((a, b) => likelihood(b) - likelihood(a) || (a.text < b.text ? -1 : 1));
    if (best) return best.text;
  }
  return text;
};

const rarityOf = (index: ListingIndex, used: number): number =>
  used === 0 ? UNKNOWN_RARITY : Math.round(Math.log(2 + index.size / used) * 10) / 10;

/** One reading for each of the query's words, then one for each word of its phrases. */
export const readQuery = (index: ListingIndex, query: Query): Reading[] => {
  const { vocabulary } = index;
  const usage = (text: string): number => index.listingsWith(equivalentsOf(vocabulary, text));

  const loose = query.words.map((typed, at): Reading => {
    const used = usage(typed);
    const isLast = query.unfinished && at === query.words.length - 1;
    const completed = isLast ? index.listingsWith(vocabulary.completions(typed)) : 0;
    const isLoneCharacter = isUnspaced(typed) && typed.length === 1;
    if (completed > used * PARTIAL_RATIO || isLoneCharacter) {
      return { text: typed, rarity: rarityOf(index, used + completed), partial: true };
    }
    const text = mend(index, typed, used);
    return { text, rarity: rarityOf(index, text === typed ? used : usage(text)), partial: false };
  });
  const quoted = query.phrases
    .flat()
    .map((text) => ({ text, rarity: rarityOf(index, usage(text)), partial: false }));
  return [...loose, ...quoted];
};
