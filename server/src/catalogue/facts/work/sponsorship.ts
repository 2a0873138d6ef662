import { clauseOf, isDenied, isQuestion } from '../clauses';
import { anyOf } from '../patterns';
import { wordsAround } from '../prose';
import type { Mention } from '../prose';

export const SPONSORSHIP_CUE =
  /sponsor|visas?\b|visum|\bh-?1-?b|work permit|employment pass|blue card|blaue karte|immigration/g;

/** Sponsorship also means events, clinical trials and study fees, so one of these must be near. */
const ABOUT_IMMIGRATION = anyOf(
  /visa|visum|immigration|h-?1-?b|work(?:ing)? (?:permit|pass|right)|employment pass|skilled worker|green card/,
  /authori[sz]|to work\b|candidate|applicant|\b(?:role|position|job|vacancy|post|internship|opportunity)s?\b/,
  /\b(?:offer|provide|require|need)\w* (?:\w+ )?sponsorship(?! (?:of|for|to|opportunities))|sponsorship(?: is)?(?: not)? (?:available|provided|offered)|\bno sponsorship|(?:work|employment) sponsorship/,
  // With nothing else named as its object, it means a visa: "We can't sponsor."
  /(?:\bnot?|n't|cannot|unable)\b(?: \w+){0,3} sponsor(?:ship)?(?: at this time| currently)?\W*$/,
  /sponsor(?:ship)? licen[cs]e|licen[cs]ed sponsor|^sponsorship(?: ?[:?]| is not| can be| will be)/,
);
const SPONSORS_SOMETHING_ELSE = anyOf(
  /^\w* (?:of |for )?(?:your |an? |the )?(?:\w+ )?(?:clearance|licensing|certif|events?\b|exams?\b|conferences?)/,
  /^ed (?!visa|work|skilled)|^s? (?:and|or) (?:donors|partners|investigators)/,
);
const PAYMENT_CARD = /mastercard|master card|\bamex\b|payments|debit/;

const HELP = String.raw`(?:offer|provid|support|assist|help|handl|cover|arrang|pay|fil|facilitat|process|transfer|pursu)\w*`;

const HELP_AFTER = /^(?:\W{1,3}(?:and |& )?[a-z]+){0,2}?\W{1,3}(?:support|assistance|help|unterstützung)\b/;
const HELP_BEFORE = new RegExp(
  String.raw`\b(?:${HELP}|unterstütz\w+|(?:role|position|job|post) (?:is|is not|isn't) eligible for) (?:[\w'-]+ ){0,6}$`,
);

/** The employer's help is named: as sponsorship, as "visa support", or by a verb before "visa". */
const namesHelp = ({ before, word, after }: Mention): boolean => {
  if (word === 'sponsor') return !SPONSORS_SOMETHING_ELSE.test(after);
  return HELP_AFTER.test(after) || HELP_BEFORE.test(before);
};

const REFUSAL = anyOf(
  /\bwithout\b(?: [\w,/()'-]+){0,14}? sponsor|\b(?:ineligible for|no|kein\w*) (?:[\w/-]+[ -]){0,3}sponsor|^no h-?1-?b/,
  /(?:\bnot|n't|\bcannot|\bunable|\bno longer)\b(?: (?!guarantee|only|just|mean)[\w,/'-]+){0,8}? sponsor/,
  /\bnot (?:\w+ ){0,3}(?:meet|qualify|eligible|suitable)\b[^.;]{0,70}sponsor/,
  /sponsorship\b(?: [\w,/()-]+){0,14}? (?:(?:is|are|will|can) ?(?:not|n't) (?:be |currently |being )?|not |un)(?:available|offered|provided|possible|supported|considered|eligible|accepted|an option|apply)/,
  /sponsor\w*(?: \w+){0,4} ?[:?–-] ?(?:no|none|not)\b|pas de (?:parrainage|sponsoring) de visa/,
);
/** A refusal that never speaks of the employer's help. */
const TURNS_AWAY =
  /^no h-?1-?b|\b(?:need|requir)\w* an? (?:\w+ )?(?:visa|work permit)[\w ]{0,40} (?:cannot|can't|will not|won't) be considered/;
/** The employer is the subject, or the help is said to be there. */
const OFFER = anyOf(
  new RegExp(
    String.raw`\b(?:we(?:'ll|'re| are)?|will|can|able to|happy to|willing to|open to|wir)(?: (?:do|also|can|will|fully|gladly|even|actively))? (?:sponsor(?:s|ing)?\b|${HELP}|unterstütz)`,
  ),
  /\b(?:offers?|provides?|sponsors|including|includes?) (?:[\w,&-]+ ){0,8}(?:visa|immigration|h-?1-?b|permit)\b/,
  /(?:sponsorships?|support|assistance|sponsoring)(?: (?:and|&|for) [\w ]{1,30}?)?(?: (?:is|are|will be|can be|ist))?(?: also)? (?:available|offered|provided|possible|supported|considered|möglich)/,
  /\b(?:(?:is|are) eligible|qualifies) for (?:\w+ ){0,3}(?:sponsorship|visa)\b(?! through)|\b(?:hold|have) an? (?:\w+ )?sponsor(?:ship)? licen[cs]e|licen[cs]ed (?:visa )?sponsor/,
  /\brequir\w+ (?:\w+ ){0,3}sponsorship (?:\w+ ){0,5}(?:are welcome|will be considered)|sponsor\w*(?: \w+){0,4} ?[:?–-] ?(?:yes|available)\b/,
);
const NAMES_A_VISA =
  /visa|visum|immigration|h-?1-?b|permit|\bpass\b|card|karte|international|candidates|applicants|skilled worker|^sponsorship|sponsorship (?:is )?available/;
/** Neither a promise nor a refusal. */
const HEDGED = anyOf(
  /\b(?:may|might) (?:not )?(?:be|sponsor|offer|provide|require|consider|meet)|case.by.case|\bguarantee|whether|with or without/,
  /\b(?:every|all|some|certain|select|most) (?:other )?(?:\w+ )?(?:roles?|positions?|jobs?)\b/,
);
/** An offer to other people than this job's applicants. */
const LIMITED = /\b(?:only|exceptional|senior|eligible (?:roles|positions)|in (?:some|limited))\b/;
/** Helping others with their visas is a duty of some jobs. */
const FOR_OTHERS = /\b(?:students|clients|customers|travell?ers|families|experience|knowledge)\b/;

const isListedAsBenefit = (mention: Mention): boolean => {
  const { before, word, after, sentence } = mention;
  const isNamed = word !== 'sponsor' || /(?:visa|immigration|h-?1-?b|permit) $/.test(before);
  const isBare =
    before.length + after.length < 22 &&
    /sponsorship/.test(word + after) &&
    !/[:?]$|statement|require/.test(after);
  return (
    isNamed &&
    (sentence.section === 'benefits' ||
      /benefits|perks|\bpto\b|401|,.+,.+, and (?:visa )?$/.test(before) ||
      (isBare && before.length > 0 && !sentence.answer?.includes('sponsor')))
  );
};

/** Whether these words offer or refuse to sponsor a visa for this job. */
export const sponsorshipAt = (mention: Mention): 'sponsors' | 'none' | undefined => {
  const words = wordsAround(mention);
  const clause = wordsAround(clauseOf(mention));
  const isAnswered = /\? ?(?:yes|no)\b/.test(words);
  if (TURNS_AWAY.test(words)) return 'none';
  if (!namesHelp(mention) || HEDGED.test(clause)) return undefined;
  if (
    mention.word !== 'sponsor' &&
    (PAYMENT_CARD.test(words) || /\b(?:costs?|expenses|reimburs\w+)\b/.test(clause))
  )
    return undefined;
  if (isQuestion(mention) && !isAnswered) return undefined;
  if (mention.word === 'sponsor' && !ABOUT_IMMIGRATION.test(words)) return undefined;

  if (mention.word === 'sponsor' ? REFUSAL.test(clause) : isDenied(mention, 9)) return 'none';
  const isDuty = mention.sentence.section === 'duties' && !/\bwe\b|sponsorship/.test(clause);
  if (LIMITED.test(clause) || isDuty || (mention.word !== 'sponsor' && FOR_OTHERS.test(clause)))
    return undefined;
  return NAMES_A_VISA.test(clause) && !isDenied(mention) && (OFFER.test(clause) || isListedAsBenefit(mention))
    ? 'sponsors'
    : undefined;
};
