import type { Query } from '../text/query';
import { synonymsOf } from '../text/synonyms';
import { equivalentsOf } from './reading';
import type { Reading } from './reading';
import { withRole } from './roles';
import type { Vocabulary, Word } from './vocabulary';

/** How much of a word's impact counts, by how it relates to what was typed. */
const CLOSENESS = { same: 1, equivalent: 0.85, completion: 0.6, longerWord: 0.2, lookalike: 0.8 };
const LEAST_LIKENESS = 0.4;
/** They look alike. */
const OPPOSITES = ['junior', 'senior'];

interface Alternative {
  closeness: number;
  titlesOnly: boolean;
}

/** One word of a query, as all the words that may stand for it. A listing scores by the best that it has. */
export interface Clause {
  rarity: number;
  alternatives: Map<Word, Alternative>;
  /** It adds to the score, and a full match need not meet it. */
  optional?: boolean;
  /** It names an occupation, so a job that only mentions it is no full match. */
  namesRole?: boolean;
}

const looseClause = (vocabulary: Vocabulary, query: Query, readings: Reading[], reading: Reading): Clause => {
  const at = readings.indexOf(reading);
  const { text, rarity, partial } = reading;
  const alternatives = new Map<Word, Alternative>();
  const allow = (words: (Word | undefined)[], closeness: number, titlesOnly = false): void => {
    for (const word of words)
      if (word && (word.inTitle || !titlesOnly) && !alternatives.has(word))
        alternatives.set(word, { closeness, titlesOnly });
  };

  allow([vocabulary.find(text), vocabulary.find(query.words[at] ?? text)], CLOSENESS.same);
  allow(equivalentsOf(vocabulary, text), CLOSENESS.equivalent);
  // "ML" answers both halves of "machine learning".
  for (const pair of [`${readings[at - 1]?.text} ${text}`, `${text} ${readings[at + 1]?.text}`]) {
    if (synonymsOf(pair).length > 0) allow(equivalentsOf(vocabulary, pair), CLOSENESS.equivalent);
  }
  // One or two letters begin too many words: "uk" should not find Ukrainian.
  const isShort = /^\p{ASCII}{1,2}$/u.test(text);
  if (partial) allow(vocabulary.completions(text), CLOSENESS.completion, isShort);
  else if (query.unfinished && at === query.words.length - 1 && !isShort) {
    allow(vocabulary.completions(text), CLOSENESS.longerWord, true);
  }
  return { rarity, alternatives };
};

export const exactly = (words: Word[], rarity: number): Clause => ({
  rarity,
  alternatives: new Map(words.map((word) => [word, { closeness: CLOSENESS.same, titlesOnly: false }])),
});

export const clausesOf = (vocabulary: Vocabulary, query: Query, readings: Reading[]): Clause[] => {
  const clauses = readings.map((reading, at) => {
    if (at < query.words.length) return looseClause(vocabulary, query, readings, reading);
    const word = vocabulary.find(reading.text);
    return exactly(word ? [word] : [], reading.rarity);
  });
  const words = readings.slice(0, query.words.length).map(({ text }) => text);
  return withRole(vocabulary, words, clauses);
};

/** For near matches: the clause, widened to title words that look like it, such as compounds that hold it. */
export const widen = (vocabulary: Vocabulary, clause: Clause, text: string): Clause => {
  if (clause.optional || OPPOSITES.includes(text) || /\d/.test(text)) return clause;
  const { rarity, alternatives } = clause;
  const wider = new Map(alternatives);
  for (const [word, likeness] of vocabulary.lookalikes(text)) {
    const closeness = likeness * CLOSENESS.lookalike;
    if (likeness >= LEAST_LIKENESS && (wider.get(word)?.titlesOnly ?? true)) {
      wider.set(word, { closeness: Math.max(closeness, wider.get(word)?.closeness ?? 0), titlesOnly: true });
    }
  }
  return { rarity, alternatives: wider };
};
