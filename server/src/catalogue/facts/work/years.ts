import type { Fact } from '@student-career/contract/catalogue/facts';

import { anyOf, QUALIFICATION, WISHED_FOR } from '../patterns';
import { factAt } from '../prose';
import type { Prose } from '../prose';
import { factFrom } from '../sentences';
import type { Sentence } from '../sentences';
import { spansIn, TIME_UNIT } from '../spans';
import type { Span } from '../spans';

/** Larger figures are nearly always a company's age. */
const MOST_YEARS_ASKED = 20;

const EXPERIENCE = /no (?:\w+ ){0,2}experience|experience (?:is )?not|erfahrung|aucune exp/g;
const EXPERIENCE_AFTER =
  /^[^.;:]{0,90}?(?:exp[eé]rienc[ei]|erfahrung|doświadcz|\bexp\b|track record)|^ ?\(required\)/i;
const EXPERIENCE_BEFORE =
  /(?:exp[eé]rience|erfahrung)(?: required| level| needed)?(?: ?[:(–-]| of| von| de| d['’]au moins)? ?(?:minimum |at least |typically |mindestens )?(?:of )?$/i;
const EXPERIENCE_THEN_BRACKET = /\bexperience\b[^.;()]{0,90}\((?:typically |at least |minimum (?:of )?)?$/i;
const EXPERIENCE_FOR = /^(?:experience|(?:you )?have (?:worked|been))\b.{0,100} for (?:at least )?$/i;
const MINIMUM_BEFORE = /\b(?:minimum(?: of)?|min\.?|at least|mindestens|au moins) $/i;
/** A demand that leaves "of experience" unsaid: "At least five years.", "We ask for at least five years". */
const BARE_DEMAND =
  /(?:^|\b(?:asks?|asking|looking) for |\b(?:requires?|needs?|wants?|expects?|have|brings?) |\b(?:requirements?|required): )(?:at least|(?:a )?minimum(?: of)?) $/i;
const NOTHING_AFTER = /^(?: (?:is |are )?(?:required|needed))?[.!]?$/i;
const OPENS_CLAUSE =
  /(?:^|[:;,] |\(|\b(?:have|has|brings?|with|and|or|plus|including|you['’]ve spent|\+) )$/i;
const WORK_AFTER =
  /^['’]?s? (?:of|in|as|at|with|on|across|\w+ing|full.\w+|hands.on|prior|relevant|professional|deep)\b/i;

const NOT_WORK_AFTER = anyOf(
  /^['’]?[ -](?:old|ago|of age|or older|alt|from|after|since|before|remaining|post.?graduat)\b/,
  /^['’]? (?:(?!of |in |experience)[\w-]+ )?(?:degree|diploma|program(?:me)?|course|term|contract|placement|bachelor\S*)\b(?! manage| admin| coord| deliver| develop| experience| nego)/,
  /^ (?:paid |full.time |fixed.term |summer )?(?:internship|apprenticeship|college|university|post.secondary|role|position)\b(?! experience| or)/,
  /^['’]? (?:of |in |at )?(?:(?!experience)[\w-]+ ){0,2}(?:stud(?:y|ies)|school(?:ing)?|college|coursework|residen\w+|verifiable|address|references|history|runway|warranty)\b(?! experience)/,
  /^ of (?:service|(?:(?!experience)[\w-]+ ){0,2}(?:education|university|training))\b(?! experience| or)|^ of (?:a|an|your|the) /,
  /^ (?:of )?(?:collective|shared|academic(?! (?:or|and|research)))\b/,
);
const NOT_WORK_BEFORE = anyOf(
  /\b(?:(?<!looking |asking )for|after|within|in|past|last|next|every|first|since|seit|nach|depuis|on) (?:over |more than |nearly |almost |about |über |plus de )?$/,
  /\b(?:gain|get|earn|provides?|offers?|gives? you|aged?|duration:?|term:?|length:?) (?:up to |over )?$/,
);
/** "We have 15 years of experience", unless the sentence is about the person sought. */
const EMPLOYER_BEFORE = anyOf(
  /\b(?:we|our|wir|unser\w*|nous|notre|(?:company|firm|team|founder|ceo|cto)s?)\b.{0,60}\b(?:ha(?:ve|s)|brings?|with|haben|mit|spent) (?:over |more than |über )?$/,
  /^(?:with|mit|avec|backed by) (?:over |more than |nearly |über |mehr als |plus de )?$|\bour $/,
  /\bwith (?:over|more than|nearly|almost) $|\b(?:is|are) (?:an?|the) .{0,120}\bwith $/,
);
const CANDIDATE =
  /\b(?:you|candidates?|applicants?|someone|somebody|looking|seek|hiring|need|require|degree|suchen)/i;
const CEILING_BEFORE =
  /\b(?:up to|less than|fewer than|under|no more than|not more than|max(?:imum|\.)?(?: of)?|bis zu) $/i;

const WISH_BEFORE =
  /(?:\b(?:ideally|preferably|prefer|preference|idealerweise|idéalement)\b[^,;()]{0,45}|^ideally,[^;]{0,40}|^(?:preferred|desired) |(?:preferred|desired|desirable|nice.to.have|bonus)[\w ]{0,20}[:–-][^;]{0,60})$/i;
const CLAUSE_END =
  /;|\. |\brequired\b(?<!not required)| [–—-] |, (?:with|including|ideally|preferably)\b| (?:ideally|preferably) /i;
const INSTEAD_OF_DEGREE = /in lieu of|substitut|equivalent combination of[^.;]{0,30}$/i;
const OR_BEFORE = /\b(?:or|oder|ou),? (?:an? |have |at least |minimum |of |equivalent ){0,4}$/i;
const OR_AT_EDGE = /^or\b|\bor[,:]?$/i;

const NONE_NEEDED = anyOf(
  /\bno (?:(?:prior|previous|work|professional|commercial) ){0,2}experience (?:is )?(?:required|needed|necessary)\b(?! (?:in|with))/,
  /^(?:(?:prior|previous|work|professional) ){0,2}experience (?:is )?not (?:required|needed|necessary)/,
  /keine (?:berufs|vor)erfahrung (?:ist )?(?:nötig|notwendig|erforderlich)|berufserfahrung ist nicht (?:nötig|erforderlich)/,
  /aucune expérience (?:préalable |professionnelle )?(?:n['’]est )?(?:requise|exigée)/,
);

const isWorkExperience = ({ years, isThreshold, inMonths, before, after }: Span): boolean => {
  if (EXPERIENCE_FOR.test(before)) return !inMonths;
  if (years > MOST_YEARS_ASKED || NOT_WORK_AFTER.test(after) || NOT_WORK_BEFORE.test(before)) return false;
  if (EMPLOYER_BEFORE.test(before) && !CANDIDATE.test(before + after)) return false;
  if (EXPERIENCE_AFTER.test(after) || EXPERIENCE_BEFORE.test(before)) return true;
  if (!inMonths && EXPERIENCE_THEN_BRACKET.test(before)) return true;
  if (!inMonths && BARE_DEMAND.test(before) && NOTHING_AFTER.test(after)) return true;
  return (
    !inMonths &&
    WORK_AFTER.test(after) &&
    (MINIMUM_BEFORE.test(before) || (isThreshold && OPENS_CLAUSE.test(before)))
  );
};

/** "2 years in retail preferred" is a wish. In "2 years of coding, Go preferred", only Go is. */
const isOnlyWished = ({ before, after }: Span): boolean => {
  if (WISH_BEFORE.test(before)) return true;
  const [clause = ''] = after.replace(/\((?!\w+\)\.?$)[^()]*\)?/g, '').split(CLAUSE_END);
  const wish = WISHED_FOR.exec(clause);
  if (!wish) return false;
  const between = clause.slice(0, wish.index);
  const lastItem = between.slice(between.lastIndexOf(',') + 1);
  const namesAnotherThing = /experience.*experience|\d\+? years/i.test(between);
  return !namesAnotherThing && (lastItem === between || /\b(?:or|and|but)\b|^ (?:is )?$/.test(lastItem));
};

const isAlternative = ({ before }: Span): boolean => {
  const afterLastOr = /\bor\b(?!.*\bor\b).{0,70}$/i.exec(before)?.[0] ?? '';
  return OR_BEFORE.test(before) || QUALIFICATION.test(afterLastOr);
};

interface Demand {
  years: number;
  text: string;
  position: number;
  /** One of several ways to qualify, which postings list as a degree and its years on each line. */
  isRoute: boolean;
}

const lowest = (demands: Demand[]): Demand[] => demands.toSorted((a, b) => a.years - b.years).slice(0, 1);
const highest = (demands: Demand[]): Demand[] => demands.toSorted((a, b) => b.years - a.years).slice(0, 1);

/** What one sentence asks: the lowest of alternatives, or else the highest of its parts. */
const demandOf = ({ text }: Sentence, neighbours: Sentence[]): Demand[] => {
  const spans = spansIn(text).filter((span) => isWorkExperience(span) && !isOnlyWished(span));
  const [first, ...others] = spans;
  if (!first) return [];

  const namesDegree = QUALIFICATION.test(text);
  const replacesDegree = OR_BEFORE.test(first.before) && QUALIFICATION.test(first.before);
  if (others.length === 0 && (replacesDegree || INSTEAD_OF_DEGREE.test(first.before))) return [];

  const isRoute = namesDegree || neighbours.some((sentence) => OR_AT_EDGE.test(sentence.text));
  const demands = spans.map(({ years, before, position }) => ({
    years: CEILING_BEFORE.test(before) ? 0 : years,
    text,
    position,
    isRoute,
  }));
  return others.some(isAlternative) ? lowest(demands) : highest(demands);
};

/** The fewest years of experience with which somebody meets every stated requirement. */
export const readYears = (prose: Prose): Fact | undefined => {
  const { sentences } = prose;
  const demands = prose.sentencesWith(TIME_UNIT).flatMap((sentence) => {
    if (sentence.section === 'preferred') return [];
    const index = sentences.indexOf(sentence);
    return demandOf(sentence, sentences.slice(Math.max(0, index - 1), index + 2));
  });
  const routes = demands.filter(({ isRoute }) => isRoute);
  const [asked] = highest([...demands.filter(({ isRoute }) => !isRoute), ...lowest(routes)]);
  if (asked) return factFrom('years', String(asked.years), asked.text, asked.position);

  const open = prose
    .mentions(EXPERIENCE)
    .find(({ sentence }) => NONE_NEEDED.test(sentence.text.slice(0, 600)));
  return open && factAt('years', '0', open);
};
