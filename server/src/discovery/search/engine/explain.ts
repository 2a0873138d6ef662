import { kindNamedIn } from '@student-career/contract/discovery/kind-words';
import type { FilterName, SearchCriteria, SearchHit } from '@student-career/contract/discovery/search';

import { isUnspaced, TOKEN, wordsOfToken } from '../../../platform/text/words';
import { PAIRS } from '../text/synonyms';
import { chosenValues } from './filters';
import type { Found } from './search';

type Range = SearchHit['highlights'][number];

const locateWords = (text: string): (Range & { word: string })[] => {
  const located: ReturnType<typeof locateWords> = [];
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    wordsOfToken(token).forEach((word, at, { length }) => {
      const byCharacter = length === token.length && isUnspaced(token);
      const start = byCharacter ? index + at : index;
      located.push({ word, start, end: start + (byCharacter ? word : token).length });
    });
  }
  return located;
};

/** Makes the function that finds the matched parts of a title. */
export const highlighter = ({ clauses, phrases }: Found): ((title: string) => Range[]) => {
  const matched = new Set(phrases.flatMap(({ literal }) => literal));
  for (const { alternatives } of clauses) for (const { text } of alternatives.keys()) matched.add(text);
  const pairs = PAIRS.filter((pair) => matched.has(pair)).map((pair) => pair.split(' '));

  return (title) => {
    const ranges: Range[] = [];
    const words = matched.size > 0 ? locateWords(title) : [];
    const startsPair = (at: number): boolean =>
      pairs.some(([first, second]) => words[at]?.word === first && words[at + 1]?.word === second);
    words.forEach(({ word, start, end }, at) => {
      if (!matched.has(word) && !startsPair(at - 1) && !startsPair(at)) return;
      const previous = ranges.at(-1);
      if (previous && start <= previous.end) previous.end = end;
      else ranges.push({ start, end });
    });
    // In an unspaced script, two letters of the query can turn up by chance beside the whole of it.
    const parts = ranges.map(({ start, end }) => title.slice(start, end));
    const isStray = (part = ''): boolean =>
      isUnspaced(part) && parts.some((other) => other !== part && other.includes(part));
    return ranges.filter((_range, at) => !isStray(parts[at]));
  };
};

/** The filters that the query's phrases stand for and the words that are left, or null when they add nothing. */
export const impliedCriteria = (
  criteria: SearchCriteria,
  { phrases, rest }: Found,
): SearchCriteria | null => {
  const implied: Record<string, unknown> = {};
  for (const [name, value] of phrases.flatMap((phrase) => Object.entries(phrase.criteria))) {
    implied[name] = Array.isArray(value) ? [...new Set([implied[name] ?? [], value].flat())] : value;
  }
  const kind = kindNamedIn(criteria.q ?? '');
  if (kind) implied.kind = kind;
  const addsSomething = (Object.keys(implied) as FilterName[]).some((name) =>
    chosenValues(implied, name).some((value) => !chosenValues(criteria, name).includes(value)),
  );
  return addsSomething ? { ...implied, q: rest } : null;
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
