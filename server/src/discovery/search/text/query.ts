import { Refusal } from '../../../platform/refusal';
import { isUnspaced, tokensOf, wordsOf, wordsOfToken } from '../../../platform/text/words';

const MAX_WORDS = 32;
const MAX_OPERATORS = 8;

/** A quoted phrase or a run without spaces, either of which may follow a minus. */
export const QUERY_PART = /(-?)(?:["“„]([^"“”]*)["”“]|(\S+))/g;

const FILLERS = new Set('a an and at for in of on or the to with'.split(' '));

export interface Query {
  /** Outside quotes. Each may match another form, a synonym or a mended spelling. */
  words: string[];
  /** The query ends in the last of `words`, which may be half typed. */
  unfinished: boolean;
  phrases: string[][];
  excluded: { words: string[]; quoted: boolean }[];
  /** Something was typed, and none of it is a word. */
  wordless: boolean;
}

/** A typed run may go on in a listing, so its closing single character is not asked for. */
const askedWords = (token: string): string[] => {
  const words = wordsOfToken(token);
  return isUnspaced(token) && words.length > 1 ? words.slice(0, -1) : words;
};

const phraseOf = (text: string): string[] =>
  tokensOf(text).flatMap((token, at, all) => (at < all.length - 1 ? wordsOfToken(token) : askedWords(token)));

export const isFiller = (word: string): boolean => FILLERS.has(word);

export const withoutFillers = (words: string[]): string[] => words.filter((word) => !isFiller(word));

export const parseQuery = (text: string): Query => {
  const loose: string[] = [];
  const phrases: Query['phrases'] = [];
  const excluded: Query['excluded'] = [];
  let endsLoose = false;

  for (const [, minus, quoted, bare = ''] of text.matchAll(QUERY_PART)) {
    const words = quoted === undefined ? tokensOf(bare).flatMap(askedWords) : phraseOf(quoted);
    if (words.length === 0) continue;
    endsLoose = !minus && quoted === undefined;
    if (minus) excluded.push({ words, quoted: quoted !== undefined });
    else if (quoted === undefined) loose.push(...words);
    else phrases.push(words);
  }

  if (wordsOf(text).length > MAX_WORDS) {
    throw new Refusal('INVALID_INPUT', `A search can have at most ${MAX_WORDS} words.`);
  }
  if (phrases.length + excluded.length > MAX_OPERATORS) {
    throw new Refusal('INVALID_INPUT', `A search can quote or leave out at most ${MAX_OPERATORS} things.`);
  }
  const telling = withoutFillers(loose);
  const words = telling.length + phrases.length > 0 ? telling : loose;
  return {
    words,
    unfinished: endsLoose && words.at(-1) === loose.at(-1),
    phrases,
    excluded,
    wordless: loose.length + phrases.length + excluded.length === 0 && /[^\s"“”„-]/.test(text),
  };
};
