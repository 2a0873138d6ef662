import { fold } from '@student-career/contract/platform/fold';

import { matchesIn } from '../facts/patterns';

export interface TitleWord {
  stem: string;
  start: number;
  end: number;
  /** How many commas, brackets and dashes come before it. */
  part: number;
}

/** Keeps "C++", ".NET" and "R&D" whole. The second choice is what ends a part of a title. */
const WORD_OR_BREAK = /(\.net\b|[\p{L}\p{M}\p{N}]+(?:&\p{L}{1,2}\b)?[+#]{0,2})|[,;:|()[\]–—]| -|- /giu;

/** Small words, and the endings of "Entwickler:in" and "Chargé(e)". */
const SKIPPED = new Set('of the and for s und der fur in innen de du des d l la en et e al del y'.split(' '));

/** Makes plural and feminine forms one with the singular masculine. The results need not be words. */
const ENDINGS: [RegExp, string][] = [
  [/(?<=..[^s])s$/, ''],
  [/(?<=er|[ae]nt|eur|[iy]st|or|[ao]g|and|ekt|wirt)in(?:nen)?$/, ''],
  [/frau$/, 'mann'],
  [/(?<=..)euse$|(?<=t)rice$/, 'eur'],
  [/ienne$/, 'ien'],
  [/(?<=.{4})(?<!ativ)[aeo]$/, ''],
];

const stemOf = (word: string): string =>
  ENDINGS.reduce((stem, [ending, plain]) => stem.replace(ending, plain), word);

export const wordsOfTitle = (title: string): TitleWord[] => {
  const words: TitleWord[] = [];
  let part = 0;
  for (const { 1: written, index: start } of matchesIn(title, WORD_OR_BREAK)) {
    const word = fold(written ?? '');
    if (!written) part++;
    else if (!SKIPPED.has(word)) words.push({ stem: stemOf(word), start, end: start + written.length, part });
  }
  return words;
};

export const keyOf = (words: TitleWord[]): string => words.map(({ stem }) => stem).join(' ');

export const stemsOf = (phrase: string): string => keyOf(wordsOfTitle(phrase));
