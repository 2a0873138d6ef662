// What an amount is of. Postings also name bonuses, budgets, funding rounds and the size of deals.
import { anyOf, matchesIn } from '../patterns';
import type { Section } from '../sentences';
import type { Amount } from './amounts';

const BASE_PAY = anyOf(
  /salar(?:y|ies|ied)|\bpay(?:s|ing|rate)?\b|\bwages?\b|compensation|\bcomp\b|remuneration|\brates?\b|\bhourly\b|\bbase\b|\bctc\b|pro.rata|\bdoe\b|^ to start$|\bpaid\b(?! time| \w+ leave| holiday| vacation)/,
  /(?:hiring|annuali[sz]ed|starting|target) range|range for (?:this|the)|budget for (?:this|the) (?:role|position)|(?:current|expected|estimated) range|\bsba\b|^\W*(?:(?:the|monthly|weekly|internship) ){0,2}stipend|(?:interns?|internship|position|role|fellows?) (?:\w+ ){1,4}stipend/,
  /gehalt|vergütung|lohn\b|entgelt|verdienst|salaire|rémunération|gratification|salario|sueldo|retribución|remuneración|wynagrodzenie|stawka/,
);
/** Includes commission, so it counts only where no base pay is given. */
const EARNINGS =
  /\bote\b|on.target|\bearn(?:ings?)?\b|\bincome\b|(?:potential|expect|opportunity) to make|\b(?:can|will|could) make\b|^make(?= up to)|\b(?:drivers|reps|technicians) average|total (?:target |cash )?comp\w*|\bpackage\b/;
const SOMETHING_ELSE = anyOf(
  /bonus|commission|budget|allowance|reimburs|stipend|credit|\bmatch|contribut|relocat|housing|tuition|mileage|per diem|differential|premium|\btips\b|referr|donat|discount|insurance(?! (?:agent|broker|advis|produc|sales))|equity|\brsus?\b|stock/,
  /raised?\b|fund(?:ing|ed|rais)|revenue|\barr\b|valu(?:e|ation)|\bsales\b(?! [a-z])|\bdeals?\b|quota|assets|invest(?:ed|ment|ors)|portfolio|projects?\b(?! manag| coord| eng)|\bcost|\bprice|\bfees?\b|\bspend|worth|\bsav(?:e|ing)|volume|less than|loan|prize/,
  /zuschuss|gutschein|prämie|umsatz|\bprime\b|ticket|chiffre d'affaires/,
);
/** "Salary plus commission: …" is still about the salary. */
const ON_TOP_OF_PAY = /(?:plus|and|[+&]) (?:bonus|commission|equity)\w*\)?(?=:| is )/;
const SUBJECT = new RegExp(`(${EARNINGS.source})|(${BASE_PAY.source})|${SOMETHING_ELSE.source}`, 'g');

const CURRENCY_AFTER = String.raw`^\+?(?: ?(?:[€$£]|zł|euros?|[a-z]{3}\b(?<!per|day|par|pro|ote|and|for|arr)))?(?: ?\/? ?(?:gross|net|brutt?o?|netto|bruts?|brutos?)\b)?`;
const PERIOD_AFTER = new RegExp(
  String.raw`${CURRENCY_AFTER}[ (,]*(h(?:ou)?r\b|(?:\/ ?|per |an? |each |every |pro |im |die |par |de l'|por |al )(?:\d |two )?(?:hour|hr|h|day|weeks?|wk|month|mo|year|yr|annum|annual\w*|stunde|std|tag|woche|monat|jahr|heure|jour|semaine|mois|an|hora|mes|año|godz\w*)\b|hourly|daily|(?:bi-?|semi-?)?(?:weekly|monthly)|annual(?:ly)?|yearly|p\.?[ah]\b|pcm|mtl|monatlich|jährlich|mensuels?|annuels?|mensuales|anuales)`,
);
const PERIOD_BEFORE =
  /hourly|per (?:hour|day|week|month|year|annum)|(?:daily|day) rate|(?:bi-?|semi-?)?(?:weekly|monthly)|annual|yearly|stunden|monats|monatlich|jahres|horaire|mensuel|annuel|mensual|anual/g;
const NAMED_AFTER =
  /^[^.,;:+&()|•–—-]{0,32}?(?= (?:plus|and|with|based|depending|for|or|in addition)\b|[.,;:+&()|•–—-]|$)/;

/** Words that may give the amount's period, the most trustworthy first. With none, its size may tell. */
export const periodWordsOf = ({ before, after, written }: Amount, label: string): string[] => {
  const stated = PERIOD_AFTER.exec(after)?.[1]
    ?.replace('std', 'stunde')
    .replace('mtl', 'monatlich')
    .replace('anual', 'annual');
  if (stated ?? /lpa/i.test(written)) return [stated ?? 'a year'];
  const earlier = matchesIn(`${label} ${before}`, PERIOD_BEFORE).at(-1)?.[0];
  return earlier ? [earlier.replace(/^anual/, 'annual').replace('horaire', 'hour'), ''] : [''];
};

/** 3: base pay, named. 2: unnamed, and shaped like pay. 1: earnings with commission. 0: something else. */
const strengthOfLast = (words: string): number | undefined => {
  const last = matchesIn(words, SUBJECT).at(-1);
  return last && (last[1] ? 1 : last[2] ? 3 : 0);
};

/** From the bottom of a band of pay to its top. Budgets and deals span far more. */
const MAX_SPREAD = 5;
const USUAL_SALARY = { from: 20_000, to: 400_000 };
const OFFERED = /\b(?:offer(?:s|ing)?|start(?:s|ing)? at|[–|-] up to) \W{0,4}$/;

/** For an amount that no word names. */
const strengthByShape = ({ range: { min, max }, before, after }: Amount, opensLine: boolean): number => {
  const period = PERIOD_AFTER.exec(after);
  const rest = after.slice(period?.[0].length);
  if (/hour|hr|\bh\b|stunde|heure|day/.test(period?.[1] ?? '')) return 2;
  const [low, high] = [min ?? max ?? 0, max ?? min ?? 0];
  if (high > low * MAX_SPREAD || (high > 2 * USUAL_SALARY.to && !period)) return 0;

  const isSetApart = opensLine || period !== null || /^ ?\+ /.test(rest) || /[:|–-] ?\W{0,4}$/.test(before);
  if (low < high ? isSetApart : opensLine && /^\W*(?:$|\+|gross)/.test(rest)) return 2;
  const isSalarySized = low >= USUAL_SALARY.from && high <= USUAL_SALARY.to;
  return isSalarySized && (low < high || OFFERED.test(before)) ? 1 : 0;
};

const LEAST_HOURLY = 12;
const AFTER_A_PERK =
  /(?:bonus|tuition|insurance|equity|relocation|discount)[a-z ]{0,14}(?:,| and| [|–-]) \W?$/;

/** In "Tuition help and $22 an hour", the amount is too large to be the perk. */
const standsApartFromPerk = ({ range: { min, max }, before }: Amount, period: string): boolean => {
  if (min === null || !AFTER_A_PERK.test(before)) return false;
  if (/hour|hr/.test(period)) return min >= LEAST_HOURLY;
  return (
    /year|yr|annu/.test(period) &&
    min >= 2 * USUAL_SALARY.from &&
    (max ?? min) <= USUAL_SALARY.to &&
    !/(?:bonus|equity) [–-] \W?$/.test(before)
  );
};

export const strengthAsPay = (
  amount: Amount,
  label: string,
  section: Section,
): { strength: number; usesLabel: boolean } => {
  const { range, before, after } = amount;
  const period = PERIOD_AFTER.exec(after);
  const rest = after.slice(period?.[0].length);
  const namedAfter = /^\W{0,3}[mb](?:illion|n|m)?\b|^ ?(?:mio|mrd)/.test(after)
    ? 0
    : strengthOfLast(NAMED_AFTER.exec(rest)?.[0] ?? '');
  // In "housing assistance, $35 - $44 per hour", the rate is an item of its own.
  const isListedRate = /hour|hr/.test(period?.[1] ?? '') && /, \W?$/.test(before) && range.min !== range.max;
  const namedBefore = isListedRate ? 3 : strengthOfLast(before.replace(ON_TOP_OF_PAY, ''));
  const isStipend = namedBefore === 3 && /^ stipend/.test(rest);
  if (namedAfter !== undefined && !isStipend) return { strength: namedAfter, usesLabel: false };

  const isRange = range.min !== null && range.max !== null && range.min < range.max;
  // "Salary plus up to $5,000" adds something else to the salary.
  const isExtra = /(?:plus|\+|additional|extra|another) (?:an? |up to )?\W{0,4}$/.test(before);
  if (isExtra) return { strength: 0, usesLabel: false };
  // "Salary and bonus vary, with a range of" still gives the pay.
  const isPayRange = isRange && /range (?:of|is) \W{0,4}$/.test(before) && BASE_PAY.test(before);
  if (isPayRange) return { strength: 2, usesLabel: false };
  if (namedBefore === 0 && standsApartFromPerk(amount, period?.[1] ?? ''))
    return { strength: 1, usesLabel: false };
  if (namedBefore !== undefined) return { strength: namedBefore, usesLabel: false };

  const labelled = /\d/.test(label) ? undefined : strengthOfLast(label);
  const opensLine = before.replace(/\W|usd|cad|up to|from/g, '').length < 3;
  if (labelled && (opensLine || isRange || period)) return { strength: labelled, usesLabel: true };

  return { strength: strengthByShape(amount, opensLine || section === 'title'), usesLabel: false };
};
