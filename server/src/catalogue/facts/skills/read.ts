import type { Fact } from '@student-career/contract/catalogue/facts';

import { isDenied, isWished } from '../clauses';
import { anyOf, lowered } from '../patterns';
import type { Prose } from '../prose';
import { factFrom } from '../sentences';
import type { Sentence } from '../sentences';
import { skillsIn } from './match';

const MAX_REQUIRED = 15;
const MAX_PREFERRED = 10;
const MAX_MENTIONS = 150;
const REACH = 170;
/** The fields of study that a posting accepts can run to several lines. */
const DEGREE_REACH = 450;

/** Outside a list of requirements, a name may be a customer's, a product's or a task's. */
const ABILITY =
  /experience (?:in|with|using|of)|experienced (?:in|with)|knowledge of|proficien|familiar|skills?\b|skilled|fluen|expertise (?:in|with)|background in|must (?:have|know|be)|kenntnis|erfahrung|maîtris|conocimiento/g;
const ASKING_SECTIONS = ['required', 'preferred', 'title'];
const TELLING_SECTIONS = ['about', 'benefits', 'legal', 'applying'];

/** The employer is the subject, or the skill is one to be learnt. */
const NOT_ASKED = anyOf(
  /^(?:(?:at \w+|today|currently),? )?(?:we(?!(?:'re| are)? (?:look|seek|need|want|expect|require|ask|value|prefer|hir|search|would|'d))|our)\b(?!.{0,40}\bcandidate)/,
  /\b(?:we|our team) (?:\w+ )?(?:use|work|build|write|run)\b|\bour (?:\w+ ){0,2}stack|\btech stack\b/,
  /\b(?:partner|collaborat|liais)\w* (?:\w+ )?with [\w ,]{0,50}$/,
  /\b(?:teach you|will learn|'ll learn|(?:will|'ll|to) (?:gain|develop|build) (?:\S+ ){0,2}(?:experience|skills|knowledge))\b/,
);
/** "A degree in accounting or statistics" names fields of study. */
const FIELD_OF_STUDY =
  /\b(?:degree|diploma|bachelor|master|ph\.?d|major(?:ing)?|studying|studium|b\.?sc?|m\.?sc?)\b(?!.*\b(?:experience|knowledge|proficien|skills|with)\b)/;
/** In "accounting team" and "social media company", the name only describes another noun. */
const DESCRIBES_AFTER =
  /^ (?:teams?|departments?|compan|firms?|industry|partners?|stakeholders|professionals|staff)\b/;

const factsIn = (sentence: Sentence): Fact[] => {
  // After its comma, a title names a team or a product.
  const text = sentence.section === 'title' ? sentence.text.replace(/,.*/, '') : sentence.text;
  const matches = skillsIn(text).slice(0, MAX_MENTIONS);
  if (matches.length === 0) return [];
  const words = lowered(sentence.text);
  return matches.flatMap(({ value, start, end }) => {
    const [before, after] = [words.slice(Math.max(0, start - REACH), start), words.slice(end, end + REACH)];
    if (
      NOT_ASKED.test(before) ||
      FIELD_OF_STUDY.test(words.slice(Math.max(0, start - DEGREE_REACH), start)) ||
      DESCRIBES_AFTER.test(after)
    )
      return [];
    const isPreferred = isWished({ before, after, sentence });
    if (!isPreferred && isDenied({ before, after }, 4)) return [];
    return [factFrom(isPreferred ? 'preferredSkill' : 'skill', value, sentence.text, start)];
  });
};

/** The skills asked for, each once. One that is both required and preferred is required. */
export const readSkills = (prose: Prose): Fact[] => {
  const listed = prose.sentences.filter(({ section }) => ASKING_SECTIONS.includes(section));
  const elsewhere = prose
    .sentencesWith(ABILITY)
    .filter(({ section }) => !ASKING_SECTIONS.includes(section) && !TELLING_SECTIONS.includes(section))
    // Where a posting lists its requirements, what its duties mention is not one more.
    .filter(({ section }) => section !== 'duties' || listed.length < 4);
  const inTitle = listed.filter(({ section }) => section === 'title');
  const facts = [...listed.slice(inTitle.length, MAX_MENTIONS), ...elsewhere, ...inTitle].flatMap(factsIn);

  const seen = new Set<string>();
  const firstOf = (topic: Fact['topic']): Fact[] =>
    facts.filter((fact) => fact.topic === topic && !seen.has(fact.value) && seen.add(fact.value));
  return [...firstOf('skill').slice(0, MAX_REQUIRED), ...firstOf('preferredSkill').slice(0, MAX_PREFERRED)];
};
