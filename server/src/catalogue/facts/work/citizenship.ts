import { isNotice, isQuestion } from '../clauses';
import { anyOf } from '../patterns';
import { wordsAround } from '../prose';
import type { Mention } from '../prose';

export const CITIZENSHIP_CUE =
  /citizen|u\.?s\.? person|\b(?:uk|british|us|eu) national\b|nationals\b|\busc\b|singaporeans|staatsbürger|staatsangehörig/g;

const DEMANDED = anyOf(
  /\b(?:must|need to|required to|have to|also to|^)\s?be (?:either )?(?:an? )?(?:\(\w\) )?(?:[\w.“"]+ ){1,3}(?:citizen|national\b)/,
  /\b(?:must (?:be|qualify as)|requires?|restricted to|limited to|only) (?:an? |only )?[“"]?u\.?s\.? persons?\b|u\.?s\.? person.{0,50}\b(?:is )?required/,
  /\bcitizenship(?: status)?(?: (?:or|and) [\w' ]{1,50}?)?(?: is| are|:| -)? \(?(?:required|mandatory|a requirement|a must)|citizenship required\W+yes/,
  /\b(?:requires?|must (?:have|hold|possess)) (?:proof of )?(?:[\w.]+ ){1,2}citizenship/,
  /\b(?:only|limited to|restricted to) (?:\S+ ){0,4}(?:citizens|nationals)\b|\b(?:citizens?|nationals)(?:(?: and | or |\/)[\w ]{1,30})? only\b/,
  /(?:^|^required: ?|requirements \()(?:is an? |an? )?(?:u\.?s\.?|united states|canadian|british|uk|australian) citizen(?:ship)?\b(?! requirements)/,
  /\b(?:must|requires?)\b[^.;]{0,90}\b(?:be|and) an? (?:[\w.]+ ){1,2}citizen\b/,
  /\b(?:usc(?: or | and |, ?|\/)gc|singaporeans)(?: holders)? only|\bonly (?:usc\W|singaporeans)|\bcitizen (?:is )?required/,
  /\bmust be (?:an? )?citizens? of\b|staats(?:bürgerschaft|angehörigkeit) (?:ist )?(?:erforderlich|voraussetzung)/,
);
/** Citizenship as one way among others, a preference, or a figure of speech. */
const OTHERS_WELCOME = anyOf(
  /\bor\b.{0,70}\b(?:permit|visa|authori[sz]|(?:entitled|eligible|able|right) to work|eligible to obtain|daca)/,
  /priority|prefer|citizenship(?: is)? not|not (?:require|need|have to)|(?:good|corporate|global|responsible|first.class|senior) citizen|required\W+no\b/,
  /\b(?:some|certain|all) (?:other )?(?:roles|positions) |\bmay (?:be )?require/,
);

/** Whether only citizens may apply. Permanent residents are usually accepted beside them. */
export const demandsCitizenship = (mention: Mention): boolean => {
  const words = wordsAround(mention);
  if (!DEMANDED.test(words) || OTHERS_WELCOME.test(words) || isNotice(mention)) return false;
  return (
    (!isQuestion(mention) || /\? ?yes/.test(words)) &&
    !(mention.sentence.section === 'preferred' && !/must|require/.test(words))
  );
};
