import type { Fact, VisaTerms } from '@student-career/contract/catalogue/listings';

import { anyOf, around, matchesIn } from './patterns';
import { factFrom } from './sentences';
import type { Sentence } from './sentences';

const REACH = 170;
const KEYWORD = /sponsor|visa|visum|citizen|u\.?s\.? person|nationals\b|staatsbürger/gi;

/** Sponsorship also means events, clinical trials and study fees, so one of these must be near. */
const ABOUT_IMMIGRATION = anyOf(
  /visa|visum|immigration|h-?1b|work(?:ing)? (?:permit|pass|right)|employment pass|skilled worker|green card/,
  /authori[sz]|to work\b|candidate|applicant|\b(?:role|position|job|vacancy|post|internship|opportunity)\b/,
  /\b(?:offer|provide|require|need)\w* (?:\w+ )?sponsorship(?! (?:of|for|to|opportunities))|sponsorship(?: is)?(?: not)? available|\bno sponsorship/,
);

const NO_SPONSORSHIP = anyOf(
  /(?:\bnot|n['’]t|\bcannot|\bunable|\bno longer)\b(?: (?!guarantee|only|just|mean)[\w,/-]+){0,6}? (?:sponsor|visa (?:support|assistance|transfer))/,
  /(?:\bnot|n['’]t|\bcannot|\bunable to) (?:[\w-]+ ){0,3}(?:support|provide|offer|assist with) (?:[\w-]+ ){0,3}(?:visas?|work permits?)\b/,
  /\bnot (?:\w+ ){0,3}(?:meet|qualify|eligible|suitable)\b[^.;]{0,60}sponsorship/,
  /\bwithout\b(?: [\w,/()-]+){0,12}? sponsor|\b(?:no|ineligible for) (?:[\w/-]+ ){0,3}sponsor/,
  /sponsorship\b(?: [\w,/()-]+){0,12}? (?:(?:is|are|will|can) ?(?:not|n['’]t) (?:be |currently |being )?|not |un)(?:available|offered|provided|possible|supported|considered|eligible|an option)/,
  /sponsor\w*(?: \w+){0,4} ?[:?–-] ?(?:no|none|not)\b/,
  /\bkeine? (?:visa|visum)s?-? ?(?:sponsoring|unterstützung)|pas de (?:parrainage|sponsoring) de visa/,
);
const SPONSORSHIP = anyOf(
  /\b(?:we|will|can|able to|happy to|willing to|open to)(?: (?:do|also|can|will|fully))? sponsor(?:ing)? (?:[\w-]+ ){0,4}(?:visas?|permits?|pass|h-?1bs?|international|candidates|applicants)\b/,
  /\b(?:offers?|provides?|including|includes?) (?:[\w,-]+ ){0,3}(?:visa|immigration|h-?1b|permit) (?:sponsorships?|support)/,
  /\b(?:visa|immigration|h-?1b|permit) sponsorships?(?: (?:and|&) [\w ]{1,25}?)?(?: (?:is|are|will be|can be))?(?: also)? (?:available|offered|provided|possible|supported)/,
  /\b(?:is|are) eligible for (?:visa |immigration )sponsorship|^sponsorship (?:is )?available(?!\?)/,
  /\brequir\w+ (?:\w+ ){0,3}sponsorship (?:\w+ ){0,5}are welcome/,
  /sponsor\w*(?: \w+){0,4} ?[:?–-] ?(?:yes|available)\b/,
  /unterstütz\w+ (?:\S+ ){0,4}(?:visum|visa)|visa-?sponsoring (?:ist )?möglich/,
);
/** Neither a promise nor a refusal. */
const HEDGED = anyOf(
  /\b(?:may|might) (?:not )?(?:be|sponsor|offer|provide|require)|case.by.case|\bguarantee|whether|with or without/,
  /\b(?:every|all|some|certain|select|most) (?:other )?(?:\w+ )?(?:roles?|positions?|jobs?)\b/,
);

const CITIZENS_ONLY = anyOf(
  /\b(?:must|need to|required to|have to|^)\s?be (?:an? )?(?:\(\w\) )?(?:[\w.“"]+ ){1,3}(?:citizen|national\b)/,
  /\b(?:must be|requires?|restricted to|limited to|only) (?:an? |only )?[“"]?u\.?s\.? persons?\b|u\.?s\.? person.{0,50}\b(?:is )?required/,
  /\bcitizenship(?: status)?(?: (?:or|and) [\w ]{1,40}?)?(?: is|:)? (?:required|mandatory|a requirement)|citizenship required\W+yes/,
  /\b(?:requires?|must (?:have|hold|possess)) (?:proof of )?(?:[\w.]+ ){1,2}citizenship/,
  /\b(?:only|limited to|restricted to) (?:\S+ ){0,4}(?:citizens|nationals)\b|\b(?:citizens?|nationals)(?: (?:and|or) [\w ]{1,30})? only\b/,
  /^(?:is an? |an? )?(?:u\.?s\.?|united states|canadian|british|uk|australian) citizen(?:ship)?\b/,
  /\b(?:must|requires?)\b[^.;]{0,70}\b(?:be|and) an? (?:[\w.]+ ){1,2}citizen\b/,
  /\bmust be an? citizen of\b|deutsche staatsbürgerschaft (?:ist )?(?:erforderlich|voraussetzung)/,
);
/** Citizenship as one way among others, a preference, or a word in an equal-opportunity notice. */
const OTHERS_WELCOME = anyOf(
  /\bor\b.{0,70}\b(?:permit|visa|authori[sz]|(?:entitled|eligible|able|right) to work|eligible to obtain)/,
  /priority|prefer|regard|discriminat|citizenship(?: is)? not|not (?:require|need|have to)|(?:good|corporate|global|responsible|first.class) citizen|required\W+no\b/,
);

const termsOf = (words: string): VisaTerms | undefined => {
  if (HEDGED.test(words)) return undefined;
  if (CITIZENS_ONLY.test(words) && !OTHERS_WELCOME.test(words) && !words.endsWith('?')) return 'citizens';
  if (NO_SPONSORSHIP.test(words)) return ABOUT_IMMIGRATION.test(words) ? 'none' : undefined;
  return SPONSORSHIP.test(words) && !words.endsWith('?') ? 'sponsors' : undefined;
};

const statementsIn = ({ text }: Sentence): Fact[] => {
  const statements: Fact[] = [];
  let readUpTo = 0;
  for (const match of matchesIn(text, KEYWORD)) {
    if (match.index < readUpTo) continue;
    readUpTo = match.index + REACH / 2;
    const { before, after } = around(text, match, REACH);
    const terms = termsOf(before + match[0] + after);
    if (terms) statements.push(factFrom('visa', terms, text, match.index));
  }
  return statements;
};

/** What the posting says about visas. One that both offers and refuses sponsorship gets no tag. */
export const readVisa = (sentences: Sentence[]): Fact | undefined => {
  const statements = sentences.filter(({ text }) => text.search(KEYWORD) >= 0).flatMap(statementsIn);
  const saying = (terms: VisaTerms): Fact | undefined => statements.find(({ value }) => value === terms);
  const [refusal, offer] = [saying('citizens') ?? saying('none'), saying('sponsors')];
  return refusal && offer ? undefined : (refusal ?? offer);
};
