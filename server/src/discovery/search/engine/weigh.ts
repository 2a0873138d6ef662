import type { Entry } from './entry';
import { MAX_IMPACT } from './postings';
import { indexedRoles, roleWord } from './roles';
import { SECTION_BREAK, unpackIds } from './sequence';
import type { Vocabulary } from './vocabulary';

// A word's impact depends on its own listing alone, never on the rest of the index, so it cannot drift.
// The ranges do not overlap: a title outranks a label (organisation, place), which outranks the body.
const LEAST_TITLE_IMPACT = 100;
const LABEL_IMPACT = 70;
const MOST_BODY_IMPACT = 50;
const USUAL_LENGTH = 400;

const IN_TITLE = 1 << 29;
const IN_LABELS = 1 << 28;

/** By word id: its count in the body and the two marks above. All zero between listings. */
let tallies = new Int32Array(0);

const titleImpact = (length: number): number =>
  Math.max(LEAST_TITLE_IMPACT, MAX_IMPACT / (0.8 + 0.2 * length));

/** BM25's term frequency part, with its usual k1 and b. */
const bodyImpact = (count: number, length: number): number =>
  (MOST_BODY_IMPACT * count) / (count + 1.2 * (0.25 + (0.75 * length) / USUAL_LENGTH));

const tallyWord = (id: number, mark: number, distinct: number[]): void => {
  const tally = tallies[id] ?? 0;
  if (tally === 0) distinct.push(id);
  tallies[id] = mark ? tally | mark : tally + 1;
};

/** Visits each distinct word of a listing once. */
export const weighWords = (
  vocabulary: Vocabulary,
  { sequence, traits }: Entry,
  visit: (word: number, impact: number, inTitle: boolean) => void,
): void => {
  const { words } = vocabulary;
  if (tallies.length < words.length) tallies = new Int32Array(words.length * 2);
  const ids = unpackIds(sequence);
  const distinct: number[] = [];
  for (let at = 0, mark = IN_TITLE, previous = SECTION_BREAK; at < ids.length; at++) {
    const id = ids[at] ?? SECTION_BREAK;
    if (id === SECTION_BREAK) mark = mark === IN_TITLE ? IN_LABELS : 0;
    else tallyWord(id, mark, distinct);
    const pair = vocabulary.pairOf(previous, id);
    if (pair !== undefined) tallyWord(pair, mark, distinct);
    previous = id;
  }

  const inTitle = Math.ceil(titleImpact(ids.indexOf(SECTION_BREAK)));
  for (const id of distinct) {
    const tally = tallies[id] ?? 0;
    tallies[id] = 0;
    if (tally & IN_TITLE) visit(id, inTitle, true);
    else visit(id, tally & IN_LABELS ? LABEL_IMPACT : Math.ceil(bodyImpact(tally, ids.length)), false);
  }
  for (const [role, share] of indexedRoles(traits))
    visit(vocabulary.intern(roleWord(role)).id, Math.ceil(inTitle * share), true);
};
