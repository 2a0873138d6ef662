import { formatMoney } from '@student-career/contract/catalogue/money';
import { feeStatusOf, tuitionFor } from '@student-career/contract/catalogue/tuition';

import type { Cell, KeyFact } from '@/features/listings/detail/keyFact';
import type { ShownListing } from '@/features/listings/detail/shown';
import { feeText } from '@/features/listings/wording';
import { longDate } from '@/utils/wording/dates';

const withConversion = ({ converted, moneyNote }: ShownListing, value: string | null): Cell => {
  const amount = converted && formatMoney({ ...converted, period: null });
  return {
    value,
    note: moneyNote,
    aside: amount && `≈ ${amount.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase())}`,
    remarks: [
      converted && `In your currency: ${amount}, at the reference rate of ${longDate(converted.rateDate)}.`,
    ],
  };
};

export const PAY: KeyFact = {
  label: 'Pay',
  missing: 'pay',
  fields: ['pay'],
  topics: ['pay'],
  read: (listing) => withConversion(listing, listing.pay && formatMoney(listing.pay)),
};

export const AWARD: KeyFact = {
  label: 'Award',
  missing: 'amount',
  fields: ['award'],
  read: (listing) => withConversion(listing, listing.award && formatMoney(listing.award)),
};

const STATUS_ADVICE =
  'This goes by your country and nationalities. Only the university can settle which fee you pay.';

export const TUITION: KeyFact = {
  label: 'Tuition',
  missing: 'tuition',
  fields: ['tuition'],
  topics: ['tuition'],
  read: (listing, viewer) => {
    const status = feeStatusOf(listing, viewer);
    const fee = tuitionFor(listing, viewer);
    const cell = withConversion(listing, fee && feeText(fee));
    const isUnclear = !!fee?.max && !fee.period && (listing.durationMonths ?? 0) > 12;
    cell.aside = [cell.aside, isUnclear && 'No period found'].filter(Boolean).join('\n');
    if (!status) return cell;
    const otherStatus = status === 'home' ? 'international' : 'home';
    const other = listing[`${otherStatus}Tuition`];
    const otherFee = other && `For ${otherStatus} students: ${feeText(other)}`;
    if (!fee) return { ...cell, value: `No ${status} fee found`, aside: otherFee, remarks: [STATUS_ADVICE] };
    return {
      ...cell,
      aside: [`For you, as ${status === 'home' ? 'a home' : 'an international'} student`, cell.aside]
        .filter(Boolean)
        .join('\n'),
      remarks: [otherFee && `${otherFee}.`, STATUS_ADVICE, ...(cell.remarks ?? [])],
    };
  },
};
