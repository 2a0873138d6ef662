import type { Fact } from '@student-career/contract/listings';

import { anyOf, WISHED_FOR } from './patterns';

/** What the nearest heading above a sentence announces. */
export type Section = 'required' | 'preferred' | 'other';

export interface Sentence {
  text: string;
  section: Section;
}

const MAX_HEADING_LENGTH = 90;
const MAX_QUOTE_LENGTH = 320;

const LINE_MARKER = /^(?:#{1,6} |[-+*>] |[•·▪●➢] ?|\d{1,2}\\?[.)] )+/;
const INLINE_MARKUP = /\\([!-/:-@[-`{-~])|\[([^[\]]{1,200})\]\([^\s()]{1,2000}\)|[*`]+|\b_+|_\b/g;
/** A stop between a word and a capital, unless the word is an abbreviation such as "U.S." or "min.". */
const SENTENCE_END = /[.!?](?<!\b(?:[A-Za-z]|[Mm]in|[Mm]ind|vs|Inc|Ph|Sc|incl|ca)\.) (?=[A-ZÄÖÜÉ])|。/g;
const BARE_ANSWER = /^(?:yes|no)\b.{0,2}$/i;

const REQUIRED_HEADING = anyOf(
  /require|qualifications|must.have|essential|minimum|eligib|skills|experience|looking for/,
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

const plainText = (line: string): string =>
  line
    .replace(LINE_MARKER, '')
    .replace(INLINE_MARKUP, '$1$2')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** Splits Markdown into plain sentences. A list item or a heading counts as one. */
export const sentencesOf = (markdown: string, opening: Section): Sentence[] => {
  const sentences: Sentence[] = [];
  let section = opening;
  for (const rawLine of markdown.split('\n')) {
    const line = rawLine.trim();
    const plain = line && plainText(line);
    if (!plain) continue;

    // Forms put "Sponsorship available?" on one line and "No" on the next.
    const previous = sentences.at(-1);
    if (previous && BARE_ANSWER.test(plain)) {
      previous.text += ` ${plain}`;
      continue;
    }

    if (isHeading(line, plain)) section = sectionUnder(plain);
    for (const text of plain.replace(SENTENCE_END, '$&\n').split('\n')) {
      if (text) sentences.push({ text: text.trimEnd(), section });
    }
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

/** The text just before and after a match. Rules look no further, which keeps them linear on any input. */
export const around = (
  text: string,
  match: RegExpExecArray,
  reach: number,
): { before: string; after: string } => {
  const end = match.index + match[0].length;
  return {
    before: text.slice(Math.max(0, match.index - reach), match.index),
    after: text.slice(end, end + reach),
  };
};
