import type { Entry } from '@student-career/contract/tracker/tracked';

import { localDay } from '../platform/local-time';
import { toCsv } from '../platform/text/csv';

/** Days are those of `timeZone`. */
export const entriesAsCsv = (entries: Entry[], timeZone: string): string => {
  const dayOf = (moment: string): string => localDay(new Date(moment), timeZone);
  return toCsv<Entry>(
    [
      ['Title', ({ title }) => title],
      ['Organisation', ({ organisation }) => organisation],
      ['Stage', ({ stage }) => stage],
      ['Applied on', ({ appliedAt }) => dayOf(appliedAt)],
      ['Applied through', ({ source }) => (source === 'here' ? 'Student Career' : 'Elsewhere')],
      ["Organisation's status", ({ application }) => application?.status],
      ['Next step', ({ nextStep }) => nextStep],
      ['Next step on', ({ nextStepOn }) => nextStepOn],
      ['Interviews', ({ interviews }) => interviews.map(({ startsAt }) => dayOf(startsAt)).join(', ')],
      ['Link', ({ url }) => url],
      ['Notes', ({ notes }) => notes],
      [
        'Timeline',
        ({ timeline }) =>
          timeline
            .map(({ event, at }) => `${dayOf(at)} ${event === 'followedUp' ? 'followed up' : event}`)
            .join('\n'),
      ],
    ],
    entries,
  );
};
