import editDistance from 'damerau-levenshtein';

import { familyOf, isUnspaced, gramsOf } from '../../../platform/text/words';
import { PAIRS } from '../text/synonyms';
import { append } from './lists';
import { Reader } from './reader';

/** Words are filed under each of their beginnings, up to this length. */
const LONGEST_START = 4;

export interface Word {
  id: number;
  text: string;
  /** Some title has held it. */
  inTitle: boolean;
}

/** One bit for each letter in the text. An edit clears at most one bit and sets at most one. */
const lettersOf = (text: string): number =>
  [...text].reduce((bits, letter) => bits | (1 << (letter.charCodeAt(0) % 30)), 0);

const hasAtMostBits = (bits: number, count: number): boolean => {
  for (let left = count; left > 0; left--) bits &= bits - 1;
  return bits === 0;
};

/** A word cut from a longer text keeps all of it in memory. A copy does not. */
const detached = (word: string): string => Buffer.from(word).toString();

/** Every word that the index has met, and the ways to find one from an inexact spelling. */
export class Vocabulary {
  readonly words: Word[] = [];
  readonly reader = new Reader((text) => this.intern(text).id);
  private readonly byText = new Map<string, Word>();
  private readonly byFamily = new Map<string, Word[]>();
  private readonly byStart = new Map<string, Word[]>();
  private readonly byLength: { words: Word[]; letters: number[] }[] = [];
  private readonly titleWordsByGram = new Map<string, Word[]>();
  /** The two-word synonyms and their halves take the ids below this. */
  private readonly reserved: number;
  private readonly pairs = new Map<number, number>();

  /** `texts` are the words of an earlier vocabulary, which keep their ids. */
  constructor(texts: readonly string[] = []) {
    const idOf = (text = ''): number => this.intern(text).id;
    ['', ...PAIRS.flatMap((pair) => [pair, ...pair.split(' ')])].forEach(idOf);
    this.reserved = this.words.length;
    for (const pair of PAIRS) {
      const [first, second] = pair.split(' ');
      this.pairs.set(idOf(first) * this.reserved + idOf(second), idOf(pair));
    }
    texts.forEach(idOf);
  }

  /** The id of the synonym that two neighbouring words make, if any. */
  pairOf(first: number, second: number): number | undefined {
    const { reserved } = this;
    return first < reserved && second < reserved ? this.pairs.get(first * reserved + second) : undefined;
  }

  find(text: string): Word | undefined {
    return this.byText.get(text);
  }

  /** Called once for a word, when it first turns up in a title. */
  noteInTitle(id: number): void {
    const word = this.words[id];
    if (!word) return;
    word.inTitle = true;
    if (word.text.includes(' ')) return;
    if (!isUnspaced(word.text)) append(this.byStart, word.text.charAt(0), word);
    for (const gram of gramsOf(word.text)) append(this.titleWordsByGram, gram, word);
  }

  forms(text: string): Word[] {
    return this.byFamily.get(familyOf(text)) ?? [];
  }

  /** Longer words that start with the text. One Latin letter is completed from titles only. */
  completions(text: string): Word[] {
    const candidates = this.byStart.get(text.slice(0, LONGEST_START)) ?? [];
    return candidates.filter((word) => word.text.length > text.length && word.text.startsWith(text));
  }

  /** Wanted words that are exactly `edits` insertions, deletions, changes or swaps away. */
  neighbours(text: string, edits: number, wanted: (word: Word) => boolean): Word[] {
    const own = lettersOf(text);
    const found: Word[] = [];
    for (let length = text.length - edits; length <= text.length + edits; length++) {
      const { words = [], letters = [] } = this.byLength[length] ?? {};
      for (let at = 0; at < letters.length; at++) {
        const other = letters[at] ?? 0;
        if (!hasAtMostBits(own & ~other, edits) || !hasAtMostBits(other & ~own, edits)) continue;
        const word = words[at];
        if (word && wanted(word) && editDistance(text, word.text).steps === edits) found.push(word);
      }
    }
    return found;
  }

  /** Title words that share grams with the text, each with Dice's coefficient of the two. */
  lookalikes(text: string): Map<Word, number> {
    const likeness = new Map<Word, number>();
    for (const gram of gramsOf(text)) {
      for (const word of this.titleWordsByGram.get(gram) ?? []) {
        likeness.set(word, Math.min(1, (likeness.get(word) ?? 0) + 2 / (text.length + word.text.length)));
      }
    }
    return likeness;
  }

  intern(text: string): Word {
    const known = this.byText.get(text);
    if (known) return known;

    const word = { id: this.words.length, text: detached(text), inTitle: false };
    this.words.push(word);
    this.byText.set(word.text, word);
    append(this.byFamily, familyOf(word.text), word);
    if (!text.includes(' ')) {
      for (let length = isUnspaced(text) ? 1 : 2; length <= LONGEST_START && length < text.length; length++) {
        append(this.byStart, word.text.slice(0, length), word);
      }
      const sameLength = (this.byLength[text.length] ??= { words: [], letters: [] });
      sameLength.words.push(word);
      sameLength.letters.push(lettersOf(text));
    }
    return word;
  }
}
