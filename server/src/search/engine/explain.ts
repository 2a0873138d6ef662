import type { SearchHit } from '@student-career/contract/search';

import { isUnspaced, TOKEN, wordsOfToken } from '../text/words';
import type { Found } from './search';

type Range = SearchHit['highlights'][number];

const locateWords = (text: string): (Range & { word: string })[] =>
  [...text.matchAll(TOKEN)].flatMap(({ 0: token, index: start }) =>
    wordsOfToken(token).map((word, at, words) =>
      isUnspaced(token) && words.length === token.length
        ? { word, start: start + at, end: start + at + word.length }
        : { word, start, end: start + token.length },
    ),
  );

/** Makes the function that finds the matched parts of a title. */
export const highlighter = ({ clauses }: Found): ((title: string) => Range[]) => {
  const matched = new Set(
    clauses.flatMap(({ alternatives }) => [...alternatives.keys()].map(({ text }) => text)),
  );
  return (title) => {
    const ranges: Range[] = [];
    const words = matched.size > 0 ? locateWords(title) : [];
    for (const [at, { word, start, end }] of words.entries()) {
      const names = [word, `${words[at - 1]?.word} ${word}`, `${word} ${words[at + 1]?.word}`];
      if (!names.some((name) => matched.has(name))) continue;
      const previous = ranges.at(-1);
      if (previous && start <= previous.end) previous.end = end;
      else ranges.push({ start, end });
    }
    // In an unspaced script, two letters of the query can turn up by chance beside the whole of it.
    const parts = ranges.map(({ start, end }) => title.slice(start, end));
    const isStray = (part = ''): boolean =>
      isUnspaced(part) && parts.some((other) => other !== part && other.includes(part));
    return ranges.filter((_range, at) => !isStray(parts[at]));
  };
};

/** The query as typed, with its typos mended. Null when there were none. */
export const correctedQuery = (typed: string, { query, readings }: Found): string | null => {
  const mended = new Map(query.words.map((word, at) => [word, readings[at]?.text ?? word]));
  const corrected = typed.replace(TOKEN, (token) => {
    const [word = ''] = wordsOfToken(token);
    const text = mended.get(word) ?? word;
    return text === word ? token : text;
  });
  return corrected === typed ? null : corrected;
};
