import { moneyInSentence } from '@student-career/contract/catalogue/costs';
import type { CostEstimate } from '@student-career/contract/catalogue/costs';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { formatAmount, PERIODS_PER_YEAR } from '@student-career/contract/catalogue/money';
import type { Fee } from '@student-career/contract/catalogue/money';
import dayjs from 'dayjs';

import { fromDollars, toDollars } from '../money/rates';
import type { Rates } from '../money/rates';

export interface CostInputs extends Pick<ListingContent, 'tuition' | 'durationMonths' | 'studyModes'> {
  /** What the university's page gives for its programs in general. */
  usualTuition: Fee | null;
  /** `source` says whose figure it is. */
  living: { fee: Fee; source: string } | null;
}

interface Part {
  /** Null where it cannot be known, which `step` then explains. */
  cost: Fee | null;
  step: string;
}

const unknown = (step: string): Part => ({ cost: null, step });

const mapped = (fee: Fee, change: (amount: number) => number): Fee => ({
  min: fee.min === null ? null : Math.round(change(fee.min)),
  max: fee.max === null ? null : Math.round(change(fee.max)),
  currency: fee.currency,
  period: null,
});

const overTime = (name: string, fee: Fee, times: number, months: number): Part => {
  const cost = mapped(fee, (amount) => amount * times);
  const sum = times === 1 ? '' : `, so ${moneyInSentence(cost)} over ${Math.round(months)} months`;
  return { cost, step: `${name}: ${moneyInSentence(fee)}${sum}.` };
};

const offersOnly = (modes: CostInputs['studyModes'], mode: 'online' | 'parttime'): boolean =>
  modes.includes(mode) && !modes.includes(mode === 'online' ? 'campus' : 'fulltime');

const tuitionPart = ({ tuition, usualTuition, studyModes }: CostInputs, months: number): Part => {
  // A university's usual figure is for full-time study on campus.
  const isUsual = !offersOnly(studyModes, 'online') && !offersOnly(studyModes, 'parttime');
  const fee = tuition ?? (isUsual ? usualTuition : null);
  if (!fee) return unknown('Tuition is not stated.');
  const name = tuition ? 'Tuition' : 'Usual tuition at this university, as the program states none';
  if (fee.max === 0) return { cost: mapped(fee, Number), step: `${name}: no charge.` };

  // Within one year, a yearly fee and a whole fee are the same.
  if (fee.period === 'total' || (fee.period === null && months <= 12)) {
    return { cost: mapped(fee, Number), step: `${name}: ${moneyInSentence(fee)}.` };
  }
  if (fee.period === null) {
    return unknown(
      `Tuition is ${moneyInSentence(fee)}, and the listing does not say whether that is for a year or in all.`,
    );
  }
  // A nine-month course is a whole academic year.
  const charged =
    fee.period === 'month' ? months : Math.max(Math.ceil(months / 6) * 6, fee.period === 'year' ? 12 : 6);
  return overTime(name, fee, (charged / 12) * PERIODS_PER_YEAR[fee.period], months);
};

const livingPart = ({ living, studyModes }: CostInputs, months: number): Part => {
  if (offersOnly(studyModes, 'online'))
    return unknown('It is taught online, so living costs depend on where you are.');
  if (!living) return unknown('Living costs there are not stated.');
  return overTime(`Living, ${living.source}`, living.fee, months / 12, months);
};

// An imported figure can be rent and insurance alone.
const CAVEAT = 'The living figure may leave out food, travel and visa fees.';

/** Three figures are as many as an estimate deserves. */
const roughly = (amount: number): number => Number(amount.toPrecision(3));

/** Tuition and living for the whole program, in the tuition's currency. Any conversion is one of the steps. */
export const estimateCost = (inputs: CostInputs, rates: Rates): CostEstimate => {
  const months = inputs.durationMonths;
  if (months === null) {
    return { total: null, steps: ['The duration is not stated.', livingPart(inputs, 12).step] };
  }

  const [tuition, living] = [tuitionPart(inputs, months), livingPart(inputs, months)];
  const steps = [tuition.step, living.step];
  if (!tuition.cost || !living.cost) return { total: null, steps };

  const [from, to] = [living.cost.currency, tuition.cost.currency];
  let livingCost = living.cost.min ?? 0;
  if (from !== to) {
    livingCost = Math.round(fromDollars(rates, toDollars(rates, livingCost, from), to));
    if (Number.isNaN(livingCost)) {
      return {
        total: null,
        steps: [...steps, `There is no rate from ${from} to ${to}, so the two are not added.`],
      };
    }
    const date = dayjs(rates.date).format('D MMMM YYYY');
    steps.push(`Living is ${formatAmount(livingCost, to)} at the reference rate of ${date}.`);
  }
  return { total: mapped(tuition.cost, (amount) => roughly(amount + livingCost)), steps: [...steps, CAVEAT] };
};
