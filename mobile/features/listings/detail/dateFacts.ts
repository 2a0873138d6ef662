import { factsOn } from '@student-career/contract/catalogue/fit/rule';
import { termLabel } from '@student-career/contract/catalogue/terms';
import dayjs from 'dayjs';

import type { KeyFact } from '@/features/listings/detail/keyFact';
import { deadlineText, durationText } from '@/features/listings/wording';
import { longDate, monthName } from '@/utils/wording/dates';

export const DEADLINE: KeyFact = {
  label: 'Apply by',
  missing: 'closing date',
  fields: ['deadline'],
  topics: ['deadline'],
  read: (listing) => {
    const note = listing.deadlineNote;
    const [hint] = listing.deadline ? [] : factsOn(listing, 'deadline');
    if (!hint) return { value: deadlineText(listing), note };
    return {
      value: longDate(hint.value),
      aside: 'From the text, not confirmed',
      note,
      remarks: [`${listing.orgName} has not confirmed this date, so the listing does not close on it.`],
    };
  },
};

export const START: KeyFact = {
  label: 'Starts',
  missing: 'start date',
  fields: ['startsOn', 'terms'],
  topics: ['start', 'term'],
  read: (listing) => {
    const [month] = factsOn(listing, 'start');
    const date = listing.startsOn
      ? longDate(listing.startsOn)
      : month && dayjs(month.value).format('MMMM YYYY');
    const terms = listing.terms.map(termLabel).join(', ');
    return { value: date ?? terms, aside: !!date && terms };
  },
};

export const INTAKES: KeyFact = {
  label: 'Starts',
  missing: 'start date',
  fields: ['startsOn', 'intakes'],
  read: ({ intakes, startsOn }) => ({
    value: startsOn
      ? longDate(startsOn)
      : intakes.map((month) => monthName(month, intakes.length > 2 ? 'MMM' : 'MMMM')).join(', '),
  }),
};

export const LENGTH: KeyFact = {
  label: 'Length',
  missing: 'length',
  fields: ['durationMonths'],
  topics: ['duration'],
  read: ({ durationMonths }) => ({ value: durationMonths === null ? null : durationText(durationMonths) }),
};
