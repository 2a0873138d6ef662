import type { Fact } from '@student-career/contract/catalogue/facts';

import { isConditional, isDenied, isQuestion } from '../clauses';
import { anyOf } from '../patterns';
import { factAt } from '../prose';
import type { Mention, Prose } from '../prose';

const NAMED =
  /(?:full|part).?time|werkstudent|minijob|(?:voll|teil)zeit|temps (?:plein|partiel|complet)|(?:tiempo|jornada) (?:complet[oa]|parcial)|media jornada/g;
const PART_TIME = /part|teil|werk|mini|parcial|media/;
const WEEKLY_HOURS =
  /(?:hours?|hrs?|stunden|std\.?|heures|horas|h)(?: ?\/ ?|[ -](?:per|a|each|pro|par|por)[ -])(?:week|wk|woche|semaine|semana)|wochenstunden/g;
const HOURS_BEFORE = /(?<![\d.$])(?:(\d\d?(?:\.\d+)?) ?(?:-|–|to|bis|à) ?)?(\d\d?(?:[.,]\d+)?)[ -]?$/;
const [FULL_TIME_FROM, PART_TIME_UP_TO] = [35, 29];

/** Benefits for "full-time employees", a "full-time student", and a later "full-time offer". */
const OTHER_SUBJECT = anyOf(
  /^,?(?: \w+)? (?:employees?|staff|team members|associates|colleagues|students?|stud(?:y|ies)|degree|education|undergrad|graduate|mba|offers?|hires?|experience|roles|positions|opportunities|equivalent|benefits)\b/,
  /^.{0,50}\b(?:may|benefits)\b/,
);
const OTHER_SUBJECT_BEFORE =
  /enrol|conver|transition|lead to|return|years? |potential|after|upon|eligible|authori|benefits|\bfor (?:all )?$|\bbei $/;
const JOB_AFTER =
  /^\)?,?(?: [\w()-]+,?){0,3} (?:role|position|job|internship|opportunity|contract|basis|schedule|co-?op|stelle)\b/;
const JOB_BEFORE =
  /(?:type|types|status|schedule|hours|commitment|classification|contract|term|employment|position|anstellung|arbeitszeit|contrat|jornada)[^.:]{0,12}: ?[^.:]{0,25}$|\b(?:is|be|work|working|commit|hiring|seeking|looking for) (?:an? )?(?:\w+,? )?$|\b(?:in|à|a|en) $|^[^a-z]*(?:(?:permanent|regular|temporary)\W+)?$/;

const isAboutTheJob = (mention: Mention): boolean => {
  const { before, after, sentence } = mention;
  if (sentence.section === 'title') return true;
  if (OTHER_SUBJECT.test(after) || OTHER_SUBJECT_BEFORE.test(before.slice(-45))) return false;
  if (isQuestion(mention) || isDenied(mention, 3) || isConditional({ before: before.slice(-40), after }))
    return false;
  // The second half of "full-time or part-time".
  return (
    JOB_AFTER.test(after) ||
    JOB_BEFORE.test(before) ||
    /(?:time|zeit|full|part|voll)-?(?:,| or| and| oder| ?\/) ?$/.test(before)
  );
};

const typeByHours = ({ before }: Mention): string | undefined => {
  const [, low, high = ''] = HOURS_BEFORE.exec(before) ?? [];
  const [least, most] = [parseFloat(low ?? high), parseFloat(high)];
  if (/up to|bis zu/.test(before.slice(-14))) return most <= PART_TIME_UP_TO ? 'parttime' : undefined;
  if (least >= FULL_TIME_FROM) return 'fulltime';
  return most <= PART_TIME_UP_TO && !/least|minimum|more than|over|\bor\b|office/.test(before.slice(-25))
    ? 'parttime'
    : undefined;
};

const agreed = (facts: Fact[]): Fact | undefined =>
  new Set(facts.map(({ value }) => value)).size === 1 ? facts[0] : undefined;

/** Full-time or part-time, by name or else by the weekly hours. A job that offers both is neither. */
export const readHours = (prose: Prose): Fact | undefined => {
  const named = prose.mentions(NAMED).filter(isAboutTheJob);
  const inTitle = named.filter(({ sentence }) => sentence.section === 'title');
  if (named.some(({ before }) => /(?:full|part|voll|teil)-? (?:or|and|oder|und) $/.test(before)))
    return undefined;
  if (named.length > 0) {
    return agreed(
      (inTitle.length > 0 ? inTitle : named).map((mention) =>
        factAt('employmentType', PART_TIME.test(mention.word) ? 'parttime' : 'fulltime', mention),
      ),
    );
  }
  return agreed(
    prose.mentions(WEEKLY_HOURS).flatMap((mention) => {
      const type = /eligib|benefit|employees/.test(mention.before) ? undefined : typeByHours(mention);
      return type ? [factAt('employmentType', type, mention)] : [];
    }),
  );
};
