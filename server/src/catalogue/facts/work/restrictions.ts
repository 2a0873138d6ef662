import type { Fact, Restriction } from '@student-career/contract/catalogue/facts';

import { clauseOf, isDenied, isNotice, isQuestion, isWished } from '../clauses';
import { anyOf } from '../patterns';
import { distinct, factAt, withAnswer, wordsAround } from '../prose';
import type { Mention, Prose } from '../prose';

const RIGHTS =
  /(?:authori[sz](?:ed|ation)|entitle(?:d|ment)|eligib(?:le|ility)|right|permi(?:tted|ssion)|legally able) (?:to work|for employment)|(?:work|employment) (?:authori[sz]|eligib|rights)|working rights|arbeitserlaubnis|indefinite leave/;
const STUDENT_VISA =
  /\b(?:f-?1|j-?1|opt|cpt)\b|(?:student|temporary|graduate) (?:work )?visa|study permit|international students/;
const EXPORT_RULES = /\bitar\b|export.(?:control|regulation|law|rule|administration)/;
const CLEARANCE = /clearance|\bcleared\b|vetting|ts\/sci|sicherheitsüberprüfung/;
const CUE = new RegExp(
  [RIGHTS, STUDENT_VISA, EXPORT_RULES, CLEARANCE].map(({ source }) => source).join('|'),
  'g',
);

const PERMANENT =
  /\b(?:permanent(?:ly)?(?! (?:role|position|contract|resid|address))|indefinite(?:ly)?|unrestricted|without (?:any )?(?:restriction|time limit))\b/;
const DEMAND =
  /\b(?:must|need|required?s?|should|have to|only|essential|necessary|voraussetzung|erforderlich)\b/;

const rightsAt = (mention: Mention): Restriction | undefined => {
  const words = wordsAround(mention);
  const { before, after, sentence } = mention;
  const isAsked =
    DEMAND.test(words) || (sentence.section === 'required' && after.length > 4) || before.length < 14;
  if (
    !isAsked ||
    after.length + before.length < 6 ||
    /verif|please indicate|\bif\b|welcome|\bable to obtain|do not (?:currently )?(?:have|assess)/.test(
      before + after.slice(0, 30),
    )
  )
    return undefined;
  if (/^ in (?:an? |surround|team)|^ (?:from|remotely|on|independ|with)\b/.test(after)) return undefined;
  return PERMANENT.test(before.slice(-45) + mention.word + after.slice(0, 55))
    ? 'permanent-rights'
    : 'work-rights';
};

const EXCLUDED_AFTER =
  /\b(?:(?:not|cannot|n't|never) (?:be )?(?:eligible|considered|accepted|hired|qualify|supported|permitted|apply)|ineligible)/;
const EXCLUDED_BEFORE = anyOf(
  /(?:\bnot|n't|\bcannot|\bunable to|\bno longer)(?: \w+){0,3} (?:hir|accept|consider|employ|support|sponsor|open to|available to|eligible|intended for)/,
  /\bno (?:[\w-]+[,/] ?)*$|(?:\bnot|n't) (?:now or in the future )?(?:require|need)|without\b.{0,60}sponsor/,
);

const excludesStudentVisas = (mention: Mention): boolean => {
  const { before, word, after } = clauseOf(mention);
  // "Opt" is also a verb.
  if (word === 'opt' && !mention.sentence.text.startsWith('OPT', mention.position)) return false;
  return EXCLUDED_AFTER.test(after) || EXCLUDED_BEFORE.test(before);
};

/** Knowing the rules is a skill that some jobs ask for. */
const limitsByExportRules = (mention: Mention): boolean =>
  !/knowledge|experience|familiar|understanding|ensure|manage/.test(mention.before.slice(-70)) &&
  /u\.?s\.? person|citizen|resident|contingent|subject to|eligib|\bmust\b|access to|licen[cs]e|conform/.test(
    wordsAround(mention),
  );

const SECURITY =
  /\b(?:security|secret|ts|sci|e?dv|sc|ctc|dod|doe|government|federal|nato|nppv\d?|public trust|reliability|developed|[ql])\b/;
const HELD =
  /\b(?:must|requir\w+|need\w*|obtain\w*|eligib\w+|active|current|hold|undergo|maintain|possess\w*|subject to|able|will be|willing)\b/;

const needsClearance = (found: Mention): boolean => {
  const mention = found.after.length < 28 ? withAnswer(found) : found;
  const near = `${mention.before.slice(-32)}${mention.word}${found.after.slice(0, 24)}`;
  if (
    !SECURITY.test(near) ||
    /bonus|customs|criminal|abuse|background check c|\w\/\w+\/|-vetting/.test(near) ||
    isWished(found)
  )
    return false;
  if (
    isDenied(mention, 3) ||
    /\b(?:may|might|some|certain|all positions with)\b/.test(wordsAround(clauseOf(found)))
  )
    return false;
  return (
    HELD.test(wordsAround(found)) ||
    found.sentence.section === 'required' ||
    found.sentence.section === 'title'
  );
};

const restrictionAt = (mention: Mention): Restriction | undefined => {
  if (isQuestion(mention) || isNotice(mention)) return undefined;
  if (CLEARANCE.test(mention.word)) return needsClearance(mention) ? 'clearance' : undefined;
  if (EXPORT_RULES.test(mention.word)) return limitsByExportRules(mention) ? 'export-rules' : undefined;
  if (STUDENT_VISA.test(mention.word)) return excludesStudentVisas(mention) ? 'no-student-visas' : undefined;
  return rightsAt(mention);
};

/** Who may take the job, apart from citizenship and sponsorship. A sentence is quoted before a heading. */
export const readRestrictions = (prose: Prose): Fact[] => {
  const facts = prose.mentions(CUE).flatMap((mention) => {
    const restriction = restrictionAt(mention);
    return restriction ? [factAt('restriction', restriction, mention)] : [];
  });
  const isPermanent = facts.some(({ value }) => value === 'permanent-rights');
  const isShort = ({ sentence }: Fact): number => Number(sentence.length < 35);
  return distinct(facts.sort((a, b) => isShort(a) - isShort(b))).filter(
    ({ value }) => !isPermanent || value !== 'work-rights',
  );
};
