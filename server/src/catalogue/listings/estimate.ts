import { moneyInSentence } from '@student-career/contract/catalogue/costs';
import type { CostEstimate } from '@student-career/contract/catalogue/costs';
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { formatAmount } from '@student-career/contract/catalogue/money';
import type { Fee } from '@student-career/contract/catalogue/money';
import type { FeeStatus } from '@student-career/contract/catalogue/tuition';
import dayjs from 'dayjs';

import { fromDollars, toDollars } from '../money/rates';
import type { Rates } from '../money/rates';

export interface CostInputs extends Pick<ListingContent, 'tuition' | 'durationMonths' | 'studyModes'> {
  /** Which of the program's fees `tuition` is. Null where it has one for all. */
  status: FeeStatus | null;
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

const overTime = (name: string, fee: Fee, times: number, time: string): Part => {
  const cost = mapped(fee, (amount) => amount * times);
  const sum = times === 1 ? '' : `, so ${moneyInSentence(cost)} over ${time}`;
  return { cost, step: `${name}: ${moneyInSentence(fee)}${sum}.` };
};

const inMonths = (months: number): string => `${Number(months.toFixed(1))} months`;

const offersOnly = (modes: CostInputs['studyModes'], mode: 'online' | 'parttime'): boolean =>
  modes.includes(mode) && !modes.includes(mode === 'online' ? 'campus' : 'fulltime');

const tuitionPart = ({ tuition, status, usualTuition, studyModes }: CostInputs, months: number): Part => {
  if (status && !tuition) return unknown(`No fee for ${status} students was found.`);
  // A university's usual figure is for full-time study on campus.
  const isUsual = !offersOnly(studyModes, 'online') && !offersOnly(studyModes, 'parttime');
  const fee = tuition ?? (isUsual ? usualTuition : null);
  if (!fee) return unknown('No tuition fee was found.');
  const ownName = status ? `Tuition for ${status} students` : 'Tuition';
  const name = tuition ? ownName : 'Usual tuition at this university, as none was found for the program';
  if (fee.max === 0) return { cost: mapped(fee, Number), step: `${name}: no charge.` };

  // Within one year, a yearly fee and a whole fee are the same.
  if (fee.period === 'total' || (fee.period === null && months <= 12)) {
    return { cost: mapped(fee, Number), step: `${name}: ${moneyInSentence(fee)}.` };
  }
  if (fee.period === null) {
    return unknown(
      `Tuition is ${moneyInSentence(fee)}, but it is not clear whether that is for a year or in all.`,
    );
  }
  if (fee.period === 'semester') {
    const semesters = Math.ceil(months / 6);
    return overTime(name, fee, semesters, `${semesters} semesters`);
  }
  // A nine-month course is a whole academic year.
  return overTime(name, fee, fee.period === 'month' ? months : Math.max(1, months / 12), inMonths(months));
};

const livingPart = ({ living, studyModes }: CostInputs, months: number): Part => {
  if (offersOnly(studyModes, 'online'))
    return unknown('It is taught online, so living costs depend on where you are.');
  if (!living) return unknown('No living costs are known for that place.');
  return overTime(`Living, ${living.source}`, living.fee, months / 12, inMonths(months));
};

// An imported figure can be rent and insurance alone.
const CAVEAT = 'Expect more: the living figure may leave out food, travel and visa fees.';

/** Three figures are as many as an estimate deserves. */
const roughly = (amount: number): number => Number(amount.toPrecision(3));

/** Tuition and living for the whole program, in the tuition's currency. Any conversion is one of the steps. */
export const estimateCost = (inputs: CostInputs, rates: Rates): CostEstimate => {
  const months = inputs.durationMonths;
  if (months === null) {
    return { total: null, steps: ['No duration was found.', livingPart(inputs, 12).step] };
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
