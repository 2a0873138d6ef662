import type { Fact, StudyLevel } from '@student-career/contract/catalogue/facts';
import { STUDY_LEVEL_LABELS } from '@student-career/contract/catalogue/facts';

import { isDenied, isQuestion, isRuledOut } from '../clauses';
import { anyOf } from '../patterns';
import { distinct, factAt, wordsAround } from '../prose';
import type { Mention, Prose } from '../prose';

/** The first that fits a mention decides. Somebody in their last year at school is funded for a first degree. */
const NAMES: [RegExp, StudyLevel[]][] = [
  [/post.?doc\w*/, ['postdoc']],
  [/ph\.? ?d\b|(?:pre.?)?doctora\w+|dissertation/, ['doctorate']],
  [/master(?:'?s|\b)|m\.?sc\b|mba\b|ll\.?m\b|m\.?a\.?(?= (?:in|or|prog|deg|stud))/, ['master']],
  [
    /under.?grad\w*|bachelor\w*|b\.?sc\b|freshm[ae]n|sophomores?|high.school seniors?|seniors? in high.school|(?:college|university) (?:junior|senior)s?|transfer students?/,
    ['bachelor'],
  ],
  [/(?:post.?)?graduate\b/, ['master', 'doctorate']],
  [/(?:college|university|high.school)(?=,| (?:students?|or|and)\b)/, ['bachelor']],
];
const CUE = new RegExp(`\\b(?:${NAMES.map(([name]) => name.source).join('|')})`, 'g');
/** "College students" may mean any level, so it only adds to a list that names others. */
const VAGUE = /^(?:college|university|high.school)$/;
const OPENS_LIST = /^(?: students?)?(?:,|,? or|,? and) (?:or |and )?(?:college|university|(?:post.?)?grad)/;

const LEVEL_WORDS = String.raw`(?:(?:an?|the|their|your|his|her|or|and|of|at least|least|minimum|relevant|good|recogni[sz]ed|accredited|[\w']+'s|masters?|bachelors?|degree|\w+.year|first.class|honou?rs|\d\S*)[ ,/]+){0,6}`;
/** A degree that one must already have is not the one that is funded. */
const ALREADY_HELD = anyOf(
  new RegExp(
    String.raw`\b(?:hold\w*|ha(?:ve|s|ving)|possess\w*|complet(?:ed|ion)|earned|obtain(?:ed)?|receiv(?:e|ed)|finished|awarded|with|equivalent to|graduated|requires?|after|during|from|in your|began)[ :]+${LEVEL_WORDS}\(?$`,
  ),
  /\b(?:transcripts?|copy|certificate|diploma|gpa|grades?|average|record)\b[^.;]{0,30}$/,
);
const HELD_AFTER =
  /^\S*(?: degree)?\)? (?:holders?|graduates?|transcripts?|diplomas?|certificates?|gpa|is required|or (?:its |an? )?equivalent)/;
const FUNDED_AFTER =
  /^\S* ?(?:(?:or|and|\/) ?\S+ )?(?:\S+ )?(?:students?|stud(?:y|ies)|program|course|level|candidates?|scholar|fellow|research|position|thesis|applicants?|school|education|work|assistant|stage|training|application|fee|admission|tuition)|^\S* degree,? (?:starting|at)|^\) enrol/;
const FUNDED_BEFORE =
  /\b(?:pursu\w+|enrol\w+|towards?|studying|admi(?:tted|ssion)|accepted|applying|entering|incoming|for|open to|undertak\w+|fund\w*|support\w*|seeking)\b[^.;]{0,50}$/;

/** "Graduate" is also a verb, and somebody who has finished. */
const GRADUATE_STUDY =
  /^(?:[,/)]| or| and)|^[ -](?:\w+ )?(?:stud|program|school|degree|level|research|work|fellow|scholar|assistant|course|education|award|training)/;

/** Those whom the holder teaches, and other awards. */
const SOMEBODY_ELSE =
  /\b(?:(?:teach|mentor|tutor|supervis|lectur)(?:e|ing)?(?: to)?|combined with(?: other| the)?) $/;

const isFunded = (mention: Mention): boolean => {
  const { before, word, after, sentence } = mention;
  if (word === 'graduate' && !GRADUATE_STUDY.test(after)) return false;
  if (sentence.section === 'title') return true;
  if (SOMEBODY_ELSE.test(before)) return false;
  if (isDenied(mention, 3) || isRuledOut(mention) || isQuestion(mention) || HELD_AFTER.test(after))
    return false;
  const isPeople =
    /^\S* (?:students?|candidates?|scholars|fellows)/.test(after) ||
    /(?:uate|or|ore)s$|m[ae]n$/.test(word.replace(/bachelors/, ''));
  if (isPeople && !/\bwith $/.test(before)) return true;
  return !ALREADY_HELD.test(before) && (FUNDED_AFTER.test(after) || FUNDED_BEFORE.test(before));
};

const factsOf = (mention: Mention): Fact[] => {
  const levels =
    NAMES.find(([name]) => (mention.word + mention.after.slice(0, 10)).search(name) === 0)?.[1] ?? [];
  return levels.map((level) => factAt('studyLevel', level, mention));
};

const ANY_LEVEL = /\b(?:all|any) (?:academic |degree )?levels? of (?:study|education)/g;
const JOINS_LIST = /^\S*(?: degrees?| students?)?(?:,? (?:or|and|and\/or) |, | ?\/ ?)(?:an? )?$/;

/** In "bachelor's, master's or PhD programs", what is said of one level holds for all three. */
const listsOf = (mentions: Mention[]): Mention[][] => {
  const lists: Mention[][] = [];
  for (const mention of mentions) {
    const last = lists.at(-1)?.at(-1);
    const gap =
      last?.sentence === mention.sentence
        ? last.after.slice(0, mention.position - last.position - last.word.length)
        : '';
    if (JOINS_LIST.test(gap)) lists.at(-1)?.push(mention);
    else lists.push([mention]);
  }
  return lists;
};

const PUPILS = /(?:\bbe an?(?: current)?|open to|for) high.school students?/g;

const forPupilsOnly = (prose: Prose): Fact[] =>
  prose
    .mentions(PUPILS)
    .filter((mention) => !/college|universit|graduate/.test(wordsAround(mention)))
    .slice(0, 1)
    .map((mention) => factAt('studyLevel', 'school', mention));

const SPELT_OUT = /^ \w+ (?:leading to|towards?|that offers) /;

const isGeneral = ({ word }: Mention): boolean => /^(?:post.?)?graduate$/.test(word);

/** The levels of study that are funded. The title speaks over the text, and "master's" over a general "graduate". */
export const readStudyLevels = (prose: Prose): Fact[] => {
  if (prose.mentions(ANY_LEVEL).length > 0) return [];
  const funded = listsOf(prose.mentions(CUE))
    .filter((list) => list.some(isFunded))
    .flat();
  const definite = new Set(funded.filter(({ word }) => !VAGUE.test(word)).map(({ sentence }) => sentence));
  const listed = funded.filter(
    ({ word, after, sentence }) => !VAGUE.test(word) || (definite.has(sentence) && OPENS_LIST.test(after)),
  );
  if (listed.length === 0) return forPupilsOnly(prose);
  // "PhD students can also apply" adds to levels that go unnamed.
  if (listed.every(({ after }) => /^.{0,25}\balso\b/.test(after))) return [];
  const inTitle = listed.filter(({ sentence }) => sentence.section === 'title');
  const chosen = inTitle.some((mention) => !isGeneral(mention)) ? inTitle : listed;

  const exact = chosen.filter((mention) => /^(?:m|ph|doc|ll)/.test(mention.word));
  const isNarrowed =
    exact.length > 0 &&
    !chosen.some(
      (mention) =>
        isGeneral(mention) &&
        !SPELT_OUT.test(mention.after) &&
        exact.some(({ sentence }) => sentence === mention.sentence),
    );
  const order = Object.keys(STUDY_LEVEL_LABELS);
  return distinct(chosen.filter((mention) => !isNarrowed || !isGeneral(mention)).flatMap(factsOf)).sort(
    (a, b) => order.indexOf(a.value) - order.indexOf(b.value),
  );
};
