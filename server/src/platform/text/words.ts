import { fold } from '@student-career/contract/platform/fold';
import { stem } from 'porter2';

const LONGEST_WORD = 40;

/** Scripts that are written without spaces, or whose words take particles. */
const UNSPACED = String.raw`[[[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hangul}]&&\p{L}]\p{sc=Thai}\u3099\u309a]`;
const WITH_SYMBOLS = String.raw`\.[Nn][Ee][Tt]\b|[CcFf]#|[Cc]\+\+|[A-Za-z]&[A-Za-z]\b`;
const SPACED = String.raw`[[\p{L}\p{N}\p{M}]--${UNSPACED}]+(?:['’][Ss]\b)?`;

/** A token is a word as it was written, or a whole run of an unspaced script. */
export const TOKEN = new RegExp(`${WITH_SYMBOLS}|${SPACED}|${UNSPACED}+`, 'gv');

const STARTS_UNSPACED = new RegExp(`^${UNSPACED}`, 'v');

/** Porter's rules would merge these with unrelated words: internal with intern, engineer with engine. */
const UNSTEMMED =
  /^(?:internal|international|engineer|universit|organi[sz]|experiment|animal|general|personal|marketing|accounting|accountan|developer|production|communit|officer|operator|physics|hospitality|securities)/;

export const isUnspaced = (token: string): boolean => STARTS_UNSPACED.test(token);

/** An unspaced run gives one word for each character: that character with the next. */
export const wordsOfToken = (token: string): string[] => {
  const folded = fold(token.replace(/['’]s$/i, ''));
  if (!isUnspaced(token)) return folded ? [folded.slice(0, LONGEST_WORD)] : [];
  return [...folded].map((character, at, run) => character + (run[at + 1] ?? ''));
};

export const tokensOf = (text: string): string[] => text.match(TOKEN) ?? [];

export const wordsOf = (text: string): string[] => tokensOf(text).flatMap(wordsOfToken);

/** Words with the same family are forms of one another. */
export const familyOf = (word: string): string => UNSTEMMED.exec(word)?.[0] ?? stem(word);

/**
 * The parts by which words resemble one another: runs of three letters. A pair from an unspaced script has itself
 * in either order, and each character that means something alone, as kana and Thai letters do not.
 */
export const gramsOf = (word: string): Set<string> =>
  new Set(
    isUnspaced(word)
      ? [[...word].sort().join(''), ...(word.match(/[\p{sc=Han}\p{sc=Hangul}]/gu) ?? [])]
      : Array.from({ length: word.length }, (_, at) => ` ${word} `.slice(at, at + 3)),
  );

/** Markdown without the parts that a reader never sees as words: addresses and escapes. */
export const proseOf = (markdown: string): string => markdown.replace(/https?:\/\/[^\s)]+|\\/g, '');
