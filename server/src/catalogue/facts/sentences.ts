import type { Fact } from '@student-career/contract/catalogue/listings';

import { anyOf, matchesIn, WISHED_FOR } from './patterns';

/** What the nearest heading above a sentence announces. */
export type Section = 'required' | 'preferred' | 'other';

export interface Sentence {
  text: string;
  section: Section;
}

const MAX_HEADING_LENGTH = 90;
const MAX_QUOTE_LENGTH = 320;

/** A line that starts in lower case carries on the one above: "this role\n**does not**\noffer sponsorship". */
const WRAPPED_LINE = /\n {0,3}(?=\*{0,2}[a-z])(?<=[^\n:]\n {0,3})/g;
const ODD_SPACING = /[\t\u00a0][\t\u00a0 ]*| [\t\u00a0 ]+/g;
const LINE_MARKER = /^(?:#{1,6} |[-+*>] |[•·▪●➢] ?|\d{1,2}\\?[.)] )+/;
const MORE_THAN_EMPHASIS = /[\\[`_]/;
const INLINE_MARKUP = /\\{1,2}([!-/:-@[-`{-~])|\[([^[\]]{1,200})\]\([^\s()]{1,500}\)|[*`]+|\b_+|_\b/g;
/** A stop between a word and a capital, unless the word is an abbreviation such as "U.S." or "min.". */
const SENTENCE_END = /[.!?] (?=[A-ZÄÖÜÉ])(?<!\b(?:[A-Za-z]|[Mm]in|[Mm]ind|vs|Inc|Ph|Sc|incl|ca)\. )|。/g;
const BARE_ANSWER = /^(?:yes|no|\d[\w +–-]{0,25}years?)\.?$/i;

const REQUIRED_HEADING = anyOf(
  /require|qualifications|must.have|essential|minimum|eligib|skills|exp[eé]rience|looking for/,
  /about you|who you are|you(?:'ll| will| should)? (?:need|bring|have)|profil|anforderung|mitbring|bringst/,
);
const PREFERRED_HEADING = anyOf(
  WISHED_FOR,
  /^(?:bonus|assets?|pluses|ideally)\b|stand out|extra credit|even better/,
);
const FIRM_HEADING = /\b(?:required|minimum|essential|must)\b(?<!not required)/i;
/** Plain text has no markup, so there a heading is known by its words. */
const PLAIN_HEADING =
  /^(?:[\w-]+ ){0,2}(?:qualifications?|requirements|responsibilities|benefits|skills|to.haves?|preferred)$/i;

const isHeading = (line: string, text: string): boolean =>
  text.length <= MAX_HEADING_LENGTH &&
  (line.startsWith('#') ||
    (line.startsWith('**') && line.endsWith('**')) ||
    (!LINE_MARKER.test(line) && (text.endsWith(':') || PLAIN_HEADING.test(text))));

const sectionUnder = (heading: string): Section => {
  if (PREFERRED_HEADING.test(heading) && !FIRM_HEADING.test(heading)) return 'preferred';
  return REQUIRED_HEADING.test(heading) ? 'required' : 'other';
};

const plainText = (line: string): string => {
  const content = line.slice(LINE_MARKER.exec(line)?.[0].length);
  if (MORE_THAN_EMPHASIS.test(content)) return content.replace(INLINE_MARKUP, '$1$2').trim();
  return content.includes('*') ? content.replaceAll('*', '').trim() : content;
};

/** Splits Markdown into plain sentences. A list item or a heading counts as one. */
export const sentencesOf = (markdown: string, opening: Section): Sentence[] => {
  const sentences: Sentence[] = [];
  let section = opening;
  const unwrapped = markdown.replace(WRAPPED_LINE, ' ');
  const hasOddSpacing = ['  ', '\t', '\u00a0'].some((spacing) => unwrapped.includes(spacing));
  for (const rawLine of (hasOddSpacing ? unwrapped.replace(ODD_SPACING, ' ') : unwrapped).split('\n')) {
    const line = rawLine.trim();
    const plain = line && plainText(line);
    if (!plain || plain.startsWith('---')) continue;

    // Forms put "Sponsorship available?" or "Experience:" on one line and the answer on the next.
    const previous = sentences.at(-1);
    if (previous && previous.text.length <= MAX_HEADING_LENGTH && BARE_ANSWER.test(plain)) {
      previous.text += ` ${plain}`;
      continue;
    }

    if (isHeading(line, plain)) section = sectionUnder(plain);
    let start = 0;
    for (const stop of matchesIn(plain, SENTENCE_END)) {
      sentences.push({ text: plain.slice(start, stop.index + 1), section });
      start = stop.index + stop[0].length;
    }
    if (start < plain.length) sentences.push({ text: plain.slice(start), section });
  }
  return sentences;
};

/** A fact with its sentence. Of a run-on sentence, only the words around `position` are kept. */
export const factFrom = (topic: Fact['topic'], value: string, text: string, position: number): Fact => {
  if (text.length <= MAX_QUOTE_LENGTH) return { topic, value, sentence: text };
  const start = Math.max(0, position - MAX_QUOTE_LENGTH / 2);
  const end = start + MAX_QUOTE_LENGTH;
  const words = text.slice(start, end).split(' ');
  if (start > 0) words[0] = '…';
  if (end < text.length) words[words.length - 1] = '…';
  return { topic, value, sentence: words.join(' ') };
};
