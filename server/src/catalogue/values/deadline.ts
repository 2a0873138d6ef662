import type { DateOrder } from '@student-career/contract/catalogue/imports';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { quoted } from '../import/problems';
import { clipped } from '../import/text';
import { datesIn, readFigures } from './dates';

export type Deadline = Pick<ListingContent, 'deadline' | 'deadlineRecurs' | 'deadlineNote'>;

export interface DeadlineReading {
  value: Deadline;
  /** Why the text gave no date although it does not say that there is none. */
  problem?: string;
  /** The text is about when to apply, so it can be shown in place of a date. */
  isUsableNote?: boolean;
}

const NONE: Deadline = { deadline: null, deadlineRecurs: false, deadlineNote: null };
const SAYS_NONE = /^(none|unrestricted|open|no)\.?$|\bno (\w+ )?deadlines?\b/i;
const SAYS_OPEN_ENDED =
  /\b(rolling|ongoing|continuous(ly)?|until filled|open[- ]ended|any ?time|(all[- ]year|year[- ]round)|throughout the year|var(y|ies|ied|iable|ious)|asap|tb[acd])\b/i;
const ABOUT_TIMING =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?|spring|summer|fall|autumn|winter|semesters?|terms?|deadlines?|dates?|appl(y|ic\w+)|admissions?|website|https?|contact|link|positions?|recurring|weeks?|months?|monthly|annual(ly)?|years?|quarterly)\b/i;
/** Has the shape of one date and was not read as one, as "31 February 2027". */
const IMPOSSIBLE_DATE = /^(\d\d?\S{0,2} \p{L}+|\p{L}+ \d\d?(st|nd|rd|th)?)(,? \d{4})?$/u;
const NOT_A_CLOSING_DATE =
  /\b(open\w*|start\w*|begin\w*|from|after|between|notif\w+|announc\w+|award\w*|results?)\b( \w+){0,3}:? *$/i;
/** Longer texts give dates for different applicants and purposes, and picking one would mislead. */
const MAX_READABLE_LENGTH = 140;

/** Of several closing dates the next one counts, and the source's words are kept beside it. */
export const readDeadline = (text: string, order: DateOrder | undefined, today: string): DeadlineReading => {
  // Some sites write the start of Unix time for "none".
  if (!text || text.startsWith('1970-01-01')) return { value: NONE };
  const figures = readFigures(text, order);
  if (figures) return { value: { ...NONE, deadline: figures.day ?? null }, problem: figures.problem };

  const noted = { ...NONE, deadlineNote: clipped(text, 1000) };
  const mentions = text.length > MAX_READABLE_LENGTH ? [] : datesIn(text, today);
  const dates = mentions
    .filter(({ textBefore }) => !NOT_A_CLOSING_DATE.test(textBefore))
    .sort((a, b) => a.day.localeCompare(b.day));
  // "15 May 2026 + 2 more" has not passed just because the one date given has.
  const last = /\d more\b/.test(text) ? undefined : dates.at(-1);
  const chosen = dates.find(({ day }) => day >= today) ?? last;
  if (chosen) {
    const saysMore = mentions.length > 1 || text.split(' ').length > 5;
    return { value: { ...(saysMore ? noted : NONE), deadline: chosen.day, deadlineRecurs: !chosen.hasYear } };
  }

  if (!/\d/.test(text) && SAYS_NONE.test(text) && text.length < 40) return { value: NONE };
  if (!/\d/.test(text) && SAYS_OPEN_ENDED.test(text)) return { value: noted };
  return {
    value: noted,
    problem: `${quoted(text)} cannot be read as one date`,
    isUsableNote: ABOUT_TIMING.test(text) && !IMPOSSIBLE_DATE.test(text),
  };
};
