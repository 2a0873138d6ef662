import type { Fact } from '@student-career/contract/catalogue/facts';

import { clauseOf, isConditional, isDenied, isQuestion } from '../clauses';
import { anyOf } from '../patterns';
import { factAt, withLabel } from '../prose';
import type { Mention, Prose } from '../prose';
import { numberOf } from '../spans';

type Mode = 'remote' | 'hybrid' | 'onsite';

const REMOTE =
  /remot(?:ely|e|o)\b|work(?:ing)?.(?:from|at).home|\bwfh\b|home.?(?:based|office)|telecommut\w*|télétravail|teletrabajo|mobiles arbeiten/;
const HYBRID = /h[yí]brid\w*/;
const ONSITE =
  /on.?site\b|in.office\b|in.person\b|office.based|(?:in|at|from|to) (?:the|our) (?:\w+ ){0,2}office\b|présentiel|presencial|vor ort|im büro/;
const CUE = new RegExp([REMOTE, HYBRID, ONSITE].map(({ source }) => source).join('|'), 'g');

/** How surely a statement is about this job. */
const [OF_THE_EMPLOYER, OF_THE_JOB, IN_TITLE] = [1, 2, 3];

const JOB = '(?:role|position|job|opportunity|internship|contract|post|vacancy|gig|stelle|poste|puesto)';
const FILLER = String.raw`(?:(?:100 ?%|fully|full|entirely|completely|primarily|mostly|an?|full.time|part.time|paid|based|flexible|permanent|en|est|es|ist|un)[ ,]+){0,3}`;
const JOB_AFTER = new RegExp(
  String.raw`^\)?(?: \(\w+\))?,?(?: (?:\w+-\w+|unpaid|paid|contract|work|summer|flexible|remote),?){0,2} ${JOB}\b(?! sites?)|^ nature of (?:this|the)`,
);
const JOB_BEFORE = anyOf(
  new RegExp(
    String.raw`\b(?:${JOB}|work|program(?:me)?|posting)(?: is| will be| has been| will| is being| can be| works)(?: (?:conducted|performed|held|done|designated as|located|take place))? ${FILLER}\(?$`,
  ),
  new RegExp(
    String.raw`\b(?:this is|${JOB}(?= en| ist| es| 100)) ${FILLER}$|\b(?:you|interns?|candidate)(?:'ll| will)(?: be)? work(?:ing)? ${FILLER}$`,
  ),
  /\b(?:hiring|seeking|looking for|as) an? (?:fully )?$|\b(?:full|part).time, $/,
  /\b(?:role|position|job) (?:requires|follows|operates|offers) (?:\w+ ){0,3}$|#?\bli-$/,
);
const LABEL_BEFORE =
  /(?:locations?|arrangement|work(?:place)? (?:type|mode|model|setting|style|environment|conditions)|workplace|setting|schedule|format|type(?: of hire)?|working conditions|place of work|arbeitsort|standort|lieu|modalidad|ubicación)\W{0,3}(?:(?::| is:?) ?(?:[^.:]{0,45}[(,|–-] ?|\S+ )?| )(?:100 ?% |fully |full )?$/;
const WHOLLY_BEFORE =
  /(?:100 ?%\)?|💯%|fully|full|completely|entirely|vollständig|komplett|totalmente) (?:en |im )?$/;
const ARRANGEMENT_AFTER =
  /^(?:[ -]\w+)?[ -](?:work(?:ing|place)?|schedule|model|policy|basis|arrangement|environment|company|first|arbeit\w*)\b/;
const OTHER_SENSE_AFTER = anyOf(
  /^[ -](?:cloud|sens|areas?|sites?|communit|locations?|access|desktop|support|monitor|control|teams?|employees|staff|workers|colleagues|vehicle|electric|app|search|infra|patient)/,
  /^[ -](?:parking|gym|fitness|cafe|child|meet|interview|visit|event|training|orientation|perks|stipend|set.?up|allowance|budget|equipment|friendly|eligible|roles|positions)/,
);
const ASKS_OF_APPLICANT = /\bability to \w* ?(?:\w+ and )?$|experience (?:\w+ing|in|with)|thrive|comfortable/;
const CHOICE =
  /^\W{0,2}(?:or|and|\/|oder|ou) ?(?:\w+ )?(?:remote|hybrid|on.?site|in.)|^ ?\/(?! ?(?:work from|home|wfh))|for eligible/;
const DAYS =
  /\b(\d|one|two|three|four|five|zwei|drei|deux|trois|dos|tres)(?: ?(?:-|–|to|or|bis|à) ?\w+)?(?: \(\d\))?\+? ?(?:x\b|(?:\w+ )?(?:days?|times|tagen?|jours?|días?)\b)/;
const A_WEEK = /week|\bwk\b|woche|semaine|semana/;

/** "Three days a week in the office" and "2 jours de télétravail" give the mode without naming it. */
const modeByDays = ({ before, after }: Mention, mode: Mode): Mode | undefined => {
  const [near, wider] = [
    before.slice(-32) + ' ' + after.slice(0, 65),
    before.slice(-45) + after.slice(0, 80),
  ];
  const days = DAYS.exec(near);
  const isAdjacent = days !== null && before.trimEnd().replace(/ de$/, '').endsWith(days[0]);
  if (!days || !(isAdjacent || A_WEEK.test(wider)) || /month|year|jahr|\ban\b|quarter/.test(near))
    return undefined;
  const count = numberOf(days[1] ?? '');
  return count < 5 ? 'hybrid' : count <= 6 && mode !== 'hybrid' ? mode : undefined;
};

const strengthOf = (mention: Mention, mode: Mode): number => {
  const { before, word, after, sentence } = mention;
  if (sentence.section === 'title')
    return /^\W*$|^ ?[-–|,)(\]]|^ work/.test(after) || before === '' ? IN_TITLE : 0;
  if (/ the | our |vor ort|im büro/.test(` ${word}`) || ASKS_OF_APPLICANT.test(before.slice(-45))) return 0;
  if (JOB_AFTER.test(after) || JOB_BEFORE.test(before) || LABEL_BEFORE.test(withLabel(mention).before))
    return OF_THE_JOB;

  const standsAlone =
    /(?:^|[|(•–-] ?)[^a-z]*(?:fully )?$/.test(before) &&
    /^\W*$|^ ?[|()–:]|^ ?- |^ (?:in|within) |^ ?\//.test(after) &&
    word !== 'remotely' &&
    sentence.text.length < 110;
  // "Work from home" among the perks does not say how often.
  if (/home|télé|tele|mobil/.test(word) && !WHOLLY_BEFORE.test(before))
    return standsAlone && word.startsWith('work') && sentence.section !== 'benefits' ? OF_THE_EMPLOYER : 0;
  if (/^\W*work $/.test(before) && /^\W*$|^ from (?:home|anywhere)/.test(after)) return OF_THE_EMPLOYER;
  if (standsAlone) return OF_THE_JOB - 0.5;
  if (mode !== 'hybrid' && WHOLLY_BEFORE.test(before)) return OF_THE_EMPLOYER + 0.25;
  const isPolicy =
    mode === 'hybrid' ||
    /^.first/.test(after) ||
    (mode === 'remote' && /\b(?:we|offers?|benefits)\b|^\W*$/.test(before));
  return (isPolicy && ARRANGEMENT_AFTER.test(after)) || /\bwe (?:all )?(?:work|are) $/.test(before)
    ? OF_THE_EMPLOYER
    : 0;
};

/** The employer works remotely, or this job lets whoever takes it do so. */
const ALLOWS_REMOTE = anyOf(
  /\bwe(?:'re| are) (?:mostly )?an? (?:fully |mostly )?remote (?:team|company)/,
  /^location: .{2,40} or remote\W*$|^location: remote or /,
  /\bthis (?:role|position|job) (?:offers the \w+ to work|can be [\w -]{0,25} or|is open to) remote(?:ly)?(?:[.,]| candidates|$)/,
);

const statementAt = (mention: Mention): { mode: Mode; strength: number; mention: Mention }[] => {
  const { before, word, after } = clauseOf(mention);
  const named: Mode = HYBRID.test(word) ? 'hybrid' : REMOTE.test(word) ? 'remote' : 'onsite';
  if (named === 'remote' && ALLOWS_REMOTE.test(before + word + after))
    return [{ mode: named, strength: OF_THE_EMPLOYER, mention }];
  if (OTHER_SENSE_AFTER.test(after) || isQuestion(mention) || isDenied(mention, 5)) return [];
  const byDays = modeByDays(mention, named);
  if (byDays) return [{ mode: byDays, strength: OF_THE_JOB, mention }];
  const isChoice =
    CHOICE.test(after) ||
    /(?:\bor|(?:site|office|person) and|\/) ?(?:fully )?$|option (?:for|to|of)/.test(before.slice(-32));
  if (isChoice || isConditional({ before: before.slice(-50), after })) return [];
  // Job boards write "Hybrid remote" for hybrid.
  const strength = named === 'remote' && before.endsWith('hybrid ') ? 0 : strengthOf(mention, named);
  return strength > 0
    ? [
        {
          mode: named,
          strength,
          mention:
            before === '' && LABEL_BEFORE.test(withLabel(mention).before) ? withLabel(mention) : mention,
        },
      ]
    : [];
};

/** The surest statement decides. Hybrid includes the other two, and where those two disagree nothing is read. */
export const readWorkMode = (prose: Prose): Fact | undefined => {
  const statements = prose.mentions(CUE).flatMap(statementAt);
  const surest = Math.max(...statements.map(({ strength }) => strength));
  const best = statements.filter(({ strength }) => strength === surest);
  const chosen =
    best.find(({ mode }) => mode === 'hybrid') ??
    (new Set(best.map(({ mode }) => mode)).size === 1 ? best[0] : undefined);
  return chosen && factAt('workMode', chosen.mode, chosen.mention);
};
