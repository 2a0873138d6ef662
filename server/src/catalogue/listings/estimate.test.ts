import type { Fee } from '@student-career/contract/catalogue/money';
import { expect, test } from 'vitest';

import { estimateCost } from './estimate';
import type { CostInputs } from './estimate';

const RATES = { date: '2027-01-04', source: 'test', perDollar: { USD: 1, EUR: 0.8 } };
const fee = (amount: number, period: Fee['period'], currency = 'EUR') => ({
  min: amount,
  max: amount,
  currency,
  period,
});
const living = (amount: number, currency = 'EUR') => ({
  fee: fee(amount, 'year', currency),
  source: 'as stated',
});
const estimate = (inputs: Partial<CostInputs>) =>
  estimateCost(
    {
      tuition: null,
      status: null,
      usualTuition: null,
      durationMonths: 24,
      studyModes: [],
      living: living(12_000),
      ...inputs,
    },
    RATES,
  );

test.each<[string, Partial<CostInputs>, number | undefined]>([
  ['a yearly fee', { tuition: fee(10_000, 'year') }, 44_000],
  ['a whole fee', { tuition: fee(10_000, 'total') }, 34_000],
  ['three semesters', { tuition: fee(1500, 'semester'), durationMonths: 18 }, 22_500],
  ['nine months pay a whole year of tuition', { tuition: fee(10_000, 'year'), durationMonths: 9 }, 19_000],
  ['14 months pay for 14', { tuition: fee(12_000, 'year'), durationMonths: 14 }, 28_000],
  ['a fee for others only', { status: 'international', usualTuition: fee(5000, 'year') }, undefined],
  ['no tuition', { tuition: fee(0, null) }, 24_000],
  ['a fee with no period, for one year', { tuition: fee(8400, null), durationMonths: 12 }, 20_400],
  ['a fee with no period, for two years', { tuition: fee(8400, null) }, undefined],
  ["the university's usual fee", { usualTuition: fee(5000, 'year') }, 34_000],
  [
    'the usual fee is not for part-time study',
    { usualTuition: fee(5000, 'year'), studyModes: ['parttime'] },
    undefined,
  ],
  ['online', { tuition: fee(10_000, 'year'), studyModes: ['online'] }, undefined],
  ['no duration', { tuition: fee(10_000, 'year'), durationMonths: null }, undefined],
  ['no living costs', { tuition: fee(10_000, 'year'), living: null }, undefined],
])('tuition and living: %s', (_name, inputs, total) => {
  expect(estimate(inputs).total?.min).toBe(total);
});

test('a conversion is one of the steps, and an open range stays open', () => {
  expect(estimate({ tuition: { ...fee(10_000, 'year'), max: null }, living: living(10_000, 'USD') })).toEqual(
    {
      total: { min: 36_000, max: null, currency: 'EUR', period: null },
      steps: [
        'Tuition: from €10,000 a year, so from €20,000 over 24 months.',
        'Living, as stated: $10,000 a year, so $20,000 over 24 months.',
        'Living is €16,000 at the reference rate of 4 January 2027.',
        'Expect more: the living figure may leave out food, travel and visa fees.',
      ],
    },
  );
});

test('currencies with no rate between them are not added', () => {
  const { total, steps } = estimate({ tuition: fee(10_000, 'year', 'KES') });
  expect(total).toBeNull();
  expect(steps.at(-1)).toBe('There is no rate from EUR to KES, so the two are not added.');
});
