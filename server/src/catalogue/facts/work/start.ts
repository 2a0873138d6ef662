import type { Fact } from '@student-career/contract/catalogue/facts';

import { datesWritten, daysBetween } from '../calendar';
import type { Calendar, WrittenDate } from '../calendar';
import { anyOf } from '../patterns';
import { factAt, withAnswer } from '../prose';
import type { Mention, Prose } from '../prose';

const STARTING =
  /\bstart|begin|commenc|first day|joining date|effective date|kicks? off|à pourvoir|eintritt|\bab (?=\S+ ?\S*\d)|début|à partir d|prise de poste|dès |inicio|incorporación|a partir de/;
/** Introduces both ends: "Program dates: 9 June to 15 August". */
const RUNNING = /\bdates\b|duration|period|\bruns?\b|\bfrom\b|between|\bterm\b|internship(?= \()|zeitraum/;
const CUE = new RegExp(`${STARTING.source}|${RUNNING.source}`, 'g');

const THE_WORK =
  /you(?:'ll| will) start|intern|apprentic|trainee|program|placement|co-?op|\bterm\b|contract|appointment|period of work|position|\brole\b|\bjob\b|employment|assignment|availab|commit|\bwork\b|cohort|praktik|stelle|stage|poste|alternance|prácticas|puesto/;
const NAMES_ITSELF =
  /^(?:start(?:ing)?(?: date|termin|datum| ?:)|beginn|commencing|first day (?:is|will)|joining date|eintritt|début|prise de poste|inicio|incorporación|duration|zeitraum|dates ?:)/;
const OTHER_DATE = anyOf(
  /graduat(?:ing|ion|e (?:in|by|betw))|applications?\b|apply|posting|interview|review|founded|launch|since|dated|born|vacation|accru|closing|deadline|bewerbung|candidature/,
);
const LEADS_TO_DATE =
  /^[a-zé']*(?:[ :,(–-]+(?:and|&|end|dates?|of|on|in|is|are|will|be|from|the|around|about|approx\w*\.?|either|at|between|early|mid|late|as|soon|week|w\/c|no later than|by|\w+day|group \d|cohort \d|work|internship|zum|am|ab|dem|dès|le|en|du|de|el|du contrat)(?![a-z]))*[ :,(–-]*$/;
const JOINS_ENDS =
  /^,? ?(?:[-–—]+|to|through|thru|until|till|and(?: ending| ends?)?(?: in| on| approximately)?|bis(?: zum)?|au|al|hasta) ?(?:\w+day,? |early |mid.|late )?$/;

/** Postings are often a little late, and older dates tell the employer's history. */
const EARLIEST_DAYS = -60;
const DAYS_IN_MONTH = 30.44;

const monthsBetween = (from: WrittenDate, to: WrittenDate): number | undefined => {
  if (from.value.length !== 10 || to.value.length !== 10) return undefined;
  const months = Math.round((2 * (daysBetween(from.value, to.value) + 1)) / DAYS_IN_MONTH) / 2;
  return months > 0 && months <= 60 ? months : undefined;
};

const factsAt = (found: Mention, calendar: Calendar): Fact[] => {
  const mention = /\d/.test(found.after) || found.after.length > 20 ? found : withAnswer(found);
  const { before, word, after } = mention;
  const isStart = STARTING.test(word + after.slice(0, 12));
  if (!/\d/.test(isStart ? after.slice(0, 60) : after.slice(0, 45)) || OTHER_DATE.test(before.slice(-45)))
    return [];
  const opens = before.length < 3 && isStart;
  if (!opens && !NAMES_ITSELF.test(word + after) && !THE_WORK.test(before + word + after.slice(0, 9)))
    return [];

  const [first, second] = datesWritten(after, calendar);
  if (!first || !LEADS_TO_DATE.test(after.slice(0, first.start))) return [];
  if (calendar.postedOn && daysBetween(calendar.postedOn, first.value) < EARLIEST_DAYS) return [];
  const isSpan = second !== undefined && JOINS_ENDS.test(after.slice(first.end, second.start));
  // "Begin between 9 and 16 June" is a choice of starts, and "between May and September" only a window.
  const isChoice =
    /between $/.test(after.slice(0, first.start)) || (word === 'between' && first.value.length < 10);
  if (!isStart && (!isSpan || isChoice)) return [];

  const months = isSpan && !isChoice ? monthsBetween(first, second) : undefined;
  return [
    factAt('start', first.value, mention),
    ...(months ? [factAt('duration', String(months), mention)] : []),
  ];
};

/** When the work begins at the earliest and, where its last day is given too, how long it lasts. */
export const readStart = (prose: Prose, calendar: Calendar): Fact[] => {
  const readings = prose
    .mentions(CUE)
    .map((mention) => factsAt(mention, calendar))
    .filter((facts) => facts.length > 0);
  return readings.find(([start]) => start?.value.length === 10) ?? readings[0] ?? [];
};
