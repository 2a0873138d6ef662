import type { Fact } from '@student-career/contract/catalogue/facts';

import { datesWritten } from '../calendar';
import type { Calendar } from '../calendar';
import { anyOf } from '../patterns';
import { factAt, withAnswer } from '../prose';
import type { Mention, Prose } from '../prose';

const CUE =
  /deadline|(?:last|final) da(?:te|y)|applications? (?:window|period|from)|clos(?:ing|es?)\b|end date|expir|until|through(?= (?:\w+,? ){0,2}\d)|\bby\b(?=:? (?:\w+,? ){0,5}?\d)|no later than|before|\bdue\b|frist|schluss|\bbis\b|date limite|avant le|jusqu|clôture|fecha límite|plazo|hasta el|antes del/g;

const APPLYING =
  /appl(?:y|ications?|icants)|résumé|resume|\bcv\b|cover letter|submi|posting|competition|vacancy|advert|bew[ei]rb|candidat|postul|solicitud|inscri/;
/** Words that mean the closing date with no further subject. */
const NAMES_ITSELF = anyOf(
  /^(?:closing|close) date|^(?:deadline|closes|closing)(?: ?:| is\b| for\b| to apply|$)|^date limite|^fecha límite/,
  /^(?:last|final) da\w+ (?:to apply|for appl|of appl)|^application/,
);
const OTHER_DATE = anyOf(
  /internal|priority|early|first (?:review|consid|round)|(?:full|best) consideration|at least|graduat|degree|\bstart|\bbegin|interview|notif|project deadline/,
);
const LEADS_TO_DATE = /^(?:(?!\b(?:start|begin|open|posted|interview|from|between|after)\w*\b)[^;]){0,60}$/;

const isAboutApplying = (mention: Mention): boolean => {
  const { before, word, after } = mention;
  if (OTHER_DATE.test(before.slice(-32) + word + after.slice(0, 12))) return false;
  if (/priority|\b(?:were|was|had)\b/.test(before)) return false;
  if (NAMES_ITSELF.test(word + after) || before + word === 'open until') return true;
  // "Start - end date" is the job's, where "Posting end date" is the advert's.
  const subject = word === 'end date' ? before.slice(-14) : before;
  return (
    APPLYING.test(subject) ||
    (word.startsWith('clos') && /\b(?:role|position|job|opportunity)\b/.test(before))
  );
};

/** The last day for applying. One before the day of posting is left over from an earlier advert. */
export const readDeadline = (prose: Prose, calendar: Calendar): Fact | undefined => {
  for (const found of prose.mentions(CUE)) {
    const mention = /\d/.test(found.after) || found.after.length > 25 ? found : withAnswer(found);
    if (!/\d/.test(mention.after) || !isAboutApplying(found)) continue;
    const [first, second] = datesWritten(mention.after, calendar).filter(({ value }) => value.length === 10);
    if (!first || !LEADS_TO_DATE.test(mention.after.slice(0, first.start))) continue;
    // A window for applying gives its opening day first.
    const isWindow = found.word.startsWith('application');
    const date = isWindow ? second && second.start - first.end < 10 && second : first;
    if (date && date.value >= (calendar.postedOn ?? '')) return factAt('deadline', date.value, mention);
  }
  return undefined;
};
