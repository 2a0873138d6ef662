import type { Fact } from '@student-career/contract/catalogue/facts';

import { factFrom } from '../facts/sentences';
import type { Sentence } from '../facts/sentences';

/** Each test's range of scores, which tells a score from any other number nearby. */
const TESTS: Record<string, [lowest: number, highest: number]> = {
  IELTS: [4, 9],
  TOEFL: [40, 120],
  PTE: [30, 90],
  Duolingo: [70, 160],
  TestDaF: [3, 5],
  DSH: [1, 3],
  GMAT: [400, 805],
  GRE: [260, 340],
  SAT: [800, 1600],
};

const NAMES = Object.keys(TESTS).join('|');
const ANY_TEST = new RegExp(`\\b(${NAMES})\\b`, 'g');
const SCORE = String.raw`(\d{1,4}(?:[.,][05])?)(?![\d%]|[.,]\d| ?(?:years?|months?|in (?:each|any|all other)))`;
const SCORE_AFTER = new RegExp(`^(?:(?!${NAMES})[^\\d.;]){0,50}${SCORE}`);
const SCORE_BEFORE = new RegExp(`\\b${SCORE}(?: overall| or (?:above|higher))? (?:in|on) (?:the )?$`);
const WAIVED =
  /\b(?:no|not|without|waive\w*|prepar\w+|average)\b(?! (?:less|lower|band|score|component|element|section|below|sub))/i;

/** The overall score asked for in each language or admission test: "IELTS 6.5". */
export const readTestScores = (sentences: Sentence[]): Fact[] => {
  const found = new Map<string, Fact>();
  for (const { text } of sentences) {
    for (const { 0: name, index } of text.matchAll(ANY_TEST)) {
      const before = text.slice(Math.max(0, index - 40), index);
      const after = text.slice(index + name.length, index + 80);
      const score = (SCORE_BEFORE.exec(before) ?? SCORE_AFTER.exec(after))?.[1]?.replace(',', '.');
      const [lowest, highest] = TESTS[name] ?? [0, 0];
      if (!score || found.has(name) || WAIVED.test(before) || +score < lowest || +score > highest) continue;
      found.set(name, factFrom('testScore', `${name} ${score}`, text, index));
    }
  }
  return [...found.values()];
};
