import type { CostEstimate } from '@student-career/contract/costs';
import type { ListingContent } from '@student-career/contract/listings';
import { formatAmount, formatMoney, PERIODS_PER_YEAR } from '@student-career/contract/money';
import type { Fee } from '@student-career/contract/money';
import dayjs from 'dayjs';

import { fromDollars, toDollars } from '../rates/rates';
import type { Rates } from '../rates/rates';

export interface CostInputs extends Pick<ListingContent, 'tuition' | 'durationMonths' | 'studyModes'> {
  /** The university's figures, both in `currency`. */
  tuitionPerYear: number | null;
  livingCostPerYear: number | null;
  currency: string | null;
}

interface Part {
  /** Null where it cannot be known, which `step` then explains. */
  cost: Fee | null;
  step: string;
}

const unknown = (step: string): Part => ({ cost: null, step });

const yearly = (amount: number | null, currency: string | null): Fee | null =>
  amount === null || !currency ? null : { min: amount, max: amount, currency, period: 'year' };

const mapped = (fee: Fee, change: (amount: number) => number): Fee => ({
  min: fee.min === null ? null : Math.round(change(fee.min)),
  max: fee.max === null ? null : Math.round(change(fee.max)),
  currency: fee.currency,
  period: null,
});

const overTime = (name: string, fee: Fee, times: number, months: number): Part => {
  const cost = mapped(fee, (amount) => amount * times);
  return {
    cost,
    step: `${name}: ${formatMoney(fee)} for ${Math.round(months)} months is ${formatMoney(cost)}.`,
  };
};

const tuitionPart = (inputs: CostInputs, months: number): Part => {
  const fee = inputs.tuition ?? yearly(inputs.tuitionPerYear, inputs.currency);
  if (!fee) return unknown('Tuition is not stated.');
  const name = inputs.tuition ? 'Tuition' : "Tuition (the university's usual, as the program states none)";

  // Within one year, a yearly fee and a whole fee are the same.
  if (fee.period === 'total' || (fee.period === null && (months <= 12 || fee.max === 0))) {
    return { cost: mapped(fee, Number), step: `${name}: ${formatMoney(fee)}.` };
  }
  if (fee.period === null) {
    return unknown(
      `Tuition is ${formatMoney(fee)}, and the listing does not say whether that is for a year or in all.`,
    );
  }
  // A nine-month course is a whole academic year.
  const charged =
    fee.period === 'month' ? months : Math.max(Math.ceil(months / 6) * 6, fee.period === 'year' ? 12 : 6);
  return overTime(name, fee, (charged / 12) * PERIODS_PER_YEAR[fee.period], months);
};

const livingPart = ({ livingCostPerYear, currency, studyModes }: CostInputs, months: number): Part => {
  if (studyModes.includes('online') && !studyModes.includes('campus')) {
    return unknown('It is taught online, so living costs depend on where you are.');
  }
  const fee = yearly(livingCostPerYear, currency);
  return fee ? overTime('Living', fee, months / 12, months) : unknown('Living costs there are not stated.');
};

/** Three figures are as many as an estimate deserves. */
const roughly = (amount: number): number => Number(amount.toPrecision(3));

/** Tuition and living for the whole program, in the tuition's currency. Any conversion is one of the steps. */
export const estimateCost = (inputs: CostInputs, rates: Rates): CostEstimate => {
  const months = inputs.durationMonths;
  if (months === null) {
    const living = yearly(inputs.livingCostPerYear, inputs.currency);
    const known = living ? [`Living costs about ${formatMoney(living)}.`] : [];
    return { total: null, steps: ['The duration is not stated.', ...known] };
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
  return { total: mapped(tuition.cost, (amount) => roughly(amount + livingCost)), steps };
};
