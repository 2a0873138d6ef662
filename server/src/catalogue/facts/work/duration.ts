import type { Fact } from '@student-career/contract/catalogue/facts';

import { anyOf } from '../patterns';
import { factAt, withLabel } from '../prose';
import type { Mention, Prose } from '../prose';
import { NUMBER, numberOf } from '../spans';

const UNIT = /week|month|year|woch|monat|jahr|semaine|mois|\bans?\b|semana|\bmes|\baño/g;
const COUNT_BEFORE = new RegExp(
  String.raw`(?<![\w$£€.,])(${NUMBER})(?: ?\(\d+\))?(?: ?(?:[-–]|-? to|or|bis|à|a) ?(?:${NUMBER}))?\+?[ -]?$`,
);
/** A little under the true figure for weeks, so that 12 make three months and 16 make four. */
const MONTHS_IN: [RegExp, number][] = [
  [/^(?:w|sem)/, 1 / 4.25],
  [/^m/, 1],
  [/./, 12],
];

const ENGAGEMENT =
  'internships?|intern|co-?op|placement|contract(?:ing)?|ftc|fixed.term|term|secondment|maternity cover|apprenticeship|fellowship|assignment|commitment|engagement|(?:pflicht)?praktikum|traineeprogramm|traineeship|graduate (?:scheme|program(?:me)?)|stage|alternance|cdd|contrat|prácticas|contrato';
const KIND_AFTER = new RegExp(
  `^[a-z]*(?:[ -]long)?,? (?:(?!of |in |to |from |the |for |experience|after |with |and |or )[a-z/-]+,? ){0,3}?(?:${ENGAGEMENT}|(?<programme>program(?:me)?|position|role|opportunity))\\b(?! experience| manag| negot| admin)`,
);
const KIND_BEFORE = anyOf(
  new RegExp(
    `(?:^|[^a-z] ?|contract |term |project |internship |program |programme |assignment |praktikums|vertrags)(?:duration|length|dauer|durée|duración)(?: of (?:the |our |this )?\\w+| du \\w+)?(?: ?[:–-]| is| (?:will|to) be| of| de| von| beträgt)? ?(?:up to |mind\\. |mindestens |minimum |approx\\w*\\.? |about |initial |ca\\. )?$`,
  ),
  new RegExp(
    `\\b(?:${ENGAGEMENT}|temporary|befristet)(?: position| role| program(?:me)?)?(?: ?[:,(–-]| (?:that |which )?(?:will )?(?:lasts?|lasting|runs?|be|is)(?: for)?| for| of| de| d'une durée de| von| auf| für)? ?(?:an? )?(?:approximately |about |initial |(?:minimum|period) of |at least |up to )?$`,
  ),
  /\b(?:program(?:me)?|position|role) (?:will )?(?:lasts?|runs?|is for)(?: for)? (?:approximately |about )?$|\bavailable to (?:work|intern)(?: full.time)? for (?:at least |a minimum of )?$/,
  /\b(?:able|available|ability|must) (?:to )?(?:complete|commit (?:to|for)|work full.time for) (?:at least |a minimum (?:of )?)?$|\bfor a consecutive $/,
);
/** "12 weeks in length", "10 weeks during the summer". */
const LENGTH_AFTER = /^s? (?:in (?:length|duration)|(?:during|over|this) (?:the )?summer)/;
const OTHER_LENGTH = anyOf(
  /probation|probezeit|notice|leave|vacation|training|orientation|onboarding|within|\bafter\b|\bfirst\b|\bevery\b|\bnext\b|\bpast\b|\blast \d|enrolled|pursuing|degree|\bmba\b|completed|previous|prior/,
);
const NOT_A_LENGTH_AFTER =
  /^[a-z]*'? (?:of |de |d')?(?:[a-z-]+ ){0,2}?(?:exp[eé]rience|old|ago|degree|erfahrung)|^[a-z]* (?:per|a|pro|par) /;
const MAX_MONTHS = 48;

const factOf = (found: Mention): Fact | undefined => {
  const count = COUNT_BEFORE.exec(found.before.slice(-30));
  if (!count || NOT_A_LENGTH_AFTER.test(found.after)) return undefined;
  const mention = found.before.length - count[0].length < 10 ? withLabel(found) : found;
  const before = mention.before.slice(0, -count[0].length);
  const perUnit = MONTHS_IN.find(([unit]) => unit.test(found.word))?.[1] ?? 1;

  const kind = KIND_AFTER.exec(found.after);
  // A "two-year program" is more often a degree, and "3 years in a role" is experience.
  const isNamedAfter =
    LENGTH_AFTER.test(found.after) ||
    (kind !== null && !(perUnit === 12 && (kind.groups?.programme ?? /^s/.test(found.after))));
  const isInTitle = found.sentence.section === 'title' && !(perUnit === 12 && /[+–-] ?\d* $/.test(count[0]));
  if (!isNamedAfter && !isInTitle && !KIND_BEFORE.test(before)) return undefined;
  if (OTHER_LENGTH.test(before.slice(-28) + (kind?.[0] ?? found.after.slice(0, 18)))) return undefined;

  const months = Math.round(2 * numberOf(count[1] ?? '') * perUnit) / 2;
  return months > 0 && months <= MAX_MONTHS
    ? factAt('duration', String(months), isNamedAfter ? found : mention)
    : undefined;
};

/** How long the work lasts, to the half month. Of a range, the shorter end. */
export const readDuration = (prose: Prose): Fact | undefined => {
  for (const mention of prose.mentions(UNIT)) {
    const fact = factOf(mention);
    if (fact) return fact;
  }
  return undefined;
};
