import type { Fact } from '@student-career/contract/catalogue/facts';
import { formatMoney, PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Pay } from '@student-career/contract/catalogue/money';

import { currencyIn } from '../../values/currencies';
import { payOf } from '../../values/money';
import { isDenied } from '../clauses';
import { factAt } from '../prose';
import type { Prose } from '../prose';
import { factFrom } from '../sentences';
import type { Sentence } from '../sentences';
import { amountsIn } from './amounts';
import type { Amount } from './amounts';
import { periodWordsOf, strengthAsPay } from './pay-subject';

const CUE =
  /[$€£₹¥₦₱]|\d ?k? ?(?:eur|usd|cad|gbp|aud|chf|pln|sek|nok|dkk|czk|inr|mxn|sgd|aed|zł|lpa|lakh)|(?:eur|usd|cad|gbp|aud|nzd|chf|pln|sek|nok|dkk|inr|pkr|mxn|sgd|aed|zar|\brs\.?) ?\d|(?:salary|pay|wage|compensation|range|rate|gehalt|salaire|salario)\b(?=\D{0,36}\d)|\/ ?h(?:ou)?r|(?:per|an) hour|\d(?<=\n\d)\d{1,2}[,.]\d/g;
const UNPAID = /\bunpaid\b|unbezahlt|non rémunéré|no remunerad/g;

/** In dollars a year. Smaller sums in a text are perks. */
const LEAST_PAY = 3600;

interface Candidate {
  pay: Pay;
  strength: number;
  sentence: Sentence;
  quote: string;
  position: number;
}

const candidateOf = (amount: Amount, sentence: Sentence, local: string | undefined): Candidate[] => {
  const label = amount.position < 45 ? (sentence.label?.slice(-90) ?? '') : '';
  const { strength, usesLabel } = strengthAsPay(amount, label.toLowerCase(), sentence.section);
  if (strength === 0) return [];

  // "$60,000 a year, in CAD" names its dollar a few words later.
  const currency = currencyIn(
    `${amount.written} ${/^\D{0,14}\b(usd|cad|aud)\b/.exec(amount.after)?.[1] ?? ''}`,
    local,
  );
  const pay = periodWordsOf(amount, /\d/.test(label) ? '' : label.toLowerCase())
    .map((words) => payOf(amount.range, words, { local: currency ?? local }))
    .find((each) => each !== null);
  if (!pay || (pay.max ?? pay.min ?? 0) * PERIODS_PER_YEAR[pay.period] < LEAST_PAY) return [];

  const lead = usesLabel && label === sentence.label ? label : '';
  const quote = lead ? `${lead} ${sentence.text}` : sentence.text;
  const isForeign = local !== undefined && pay.currency !== local;
  return [{ pay, strength: strength - Number(isForeign) / 2, sentence, quote, position: amount.position }];
};

const isBand = (low: Sentence, high: Sentence): boolean =>
  /\bmin(?:imum)?\b/i.test(low.label ?? '') && /\bmax(?:imum)?\b/i.test(high.label ?? '');

/** Lines that follow one another, such as a rate for each degree or region, are one range. */
const withNeighbours = (best: Candidate, candidates: Candidate[]): Candidate => {
  let joined = best;
  for (const next of candidates.slice(candidates.indexOf(best) + 1)) {
    const [a, b] = [joined.pay, next.pay];
    const follows = next.sentence.label === joined.sentence.text || isBand(joined.sentence, next.sentence);
    if (!follows || next.strength < 1.5 || a.currency !== b.currency || a.period !== b.period) continue;
    const ends = [a.min, a.max, b.min, b.max].filter((end) => end !== null);
    const pay = { ...a, min: Math.min(...ends), max: Math.max(...ends) };
    if (pay.min === a.min && pay.max === a.max) continue;
    joined = { ...joined, pay, sentence: next.sentence, quote: `${joined.quote} ${next.sentence.text}` };
  }
  return joined;
};

const unpaidIn = (prose: Prose): Fact | undefined => {
  const mention = prose
    .mentions(UNPAID)
    .find(
      (each) =>
        !isDenied(each) &&
        !/^ (?:\w+ )?(?:leave|time|break|lunch|day|meal|inv|bal|claim|acc|exp|work|or\b)/.test(each.after) &&
        !/(?:or|and|\/) ?$/.test(each.before),
    );
  return mention && factAt('pay', 'Unpaid', mention);
};

/** What the job pays. Work that is called unpaid has a fact and no amount. */
export const readPay = (prose: Prose, local: string | undefined): { pay: Pay | null; fact?: Fact } => {
  const candidates = prose
    .sentencesWith(CUE)
    .flatMap((sentence) =>
      amountsIn(sentence.text, sentence.label).flatMap((amount) => candidateOf(amount, sentence, local)),
    );
  const [best] = candidates.toSorted((a, b) => b.strength - a.strength);
  if (!best) return { pay: null, fact: unpaidIn(prose) };
  const { pay, quote, position } = withNeighbours(best, candidates);
  return { pay, fact: factFrom('pay', formatMoney(pay), quote, position) };
};
