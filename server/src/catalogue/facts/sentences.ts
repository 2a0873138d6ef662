import type { Fact } from '@student-career/contract/catalogue/facts';

import { isHeading, isListItem, isPlainHeading, sectionOf } from './headings';
import type { SectionKind } from './headings';
import { linesOf } from './lines';
import { matchesIn } from './patterns';

export type Section = SectionKind | 'title' | 'other';

export interface Sentence {
  text: string;
  /** What the nearest heading above announces. */
  section: Section;
  /** The short line right above, which may name what this one gives: "Closing date". */
  label?: string;
  /** If this is such a line, the sentence right below it. */
  answer?: string;
}

const MAX_LABEL_LENGTH = 90;
const MAX_QUOTE_LENGTH = 320;

/** A stop between a word and a capital, unless the word is an abbreviation such as "U.S." or "min.". */
const SENTENCE_END =
  /[.!?] (?=[A-ZÄÖÜÉ])(?<!\b(?:[A-Za-z]|[Mm]in|[Mm]ind|vs|Inc|Ph|Sc|St|incl|ca|\d\d?(?=\. (?:Jan|Feb|Mär|Apr|Mai|Ju[nl]|Aug|Sep|Okt|Nov|Dez)))\. )|。/g;
const BARE_ANSWER = /^(?:yes|no|none|\d[\w +–-]{0,25}years?)\.?$/i;
const OPENING_LABEL = /^([^:.]{3,40}): /;

const isLabel = (text: string): boolean =>
  text.endsWith(':') || (text.length <= MAX_LABEL_LENGTH && !/[.!]$/.test(text));

const split = (line: string): string[] => {
  const parts: string[] = [];
  let start = 0;
  for (const stop of matchesIn(line, SENTENCE_END)) {
    parts.push(line.slice(start, stop.index + 1));
    start = stop.index + stop[0].length;
  }
  if (start < line.length) parts.push(line.slice(start));
  return parts;
};

/** Splits Markdown into plain sentences. A list item or a heading counts as one. */
export const sentencesOf = (markdown: string, opening: Section): Sentence[] => {
  const sentences: Sentence[] = [];
  let current = opening;
  for (const { source, text: line } of linesOf(markdown)) {
    // Forms put "Sponsorship available?" or "Experience:" on one line and the answer on the next.
    const previous = sentences.at(-1);
    if (previous && previous.text.length <= MAX_LABEL_LENGTH && BARE_ANSWER.test(line)) {
      previous.text += ` ${line}`;
      continue;
    }

    // "Nice to have: Go" is a heading and its section on one line.
    const inline = line.includes(': ') ? OPENING_LABEL.exec(line)?.[1] : undefined;
    if (isHeading(source, line)) current = sectionOf(line) ?? opening;
    else if (inline && !isListItem(source) && isPlainHeading(inline)) current = sectionOf(inline) ?? current;
    const isAside = inline && current !== 'preferred' && sectionOf(inline) === 'preferred';
    const section = isAside ? 'preferred' : current;

    split(line).forEach((text, index) => {
      const isLabelled = index === 0 && previous !== undefined && isLabel(previous.text);
      if (isLabelled) previous.answer = text;
      sentences.push({ text, section, label: isLabelled ? previous.text : undefined, answer: undefined });
    });
  }
  return sentences;
};

/** A fact with its sentence. Of a run-on sentence, only the words around `position` are kept. */
export const factFrom = (topic: Fact['topic'], value: string, text: string, position: number): Fact => {
  if (text.length <= MAX_QUOTE_LENGTH) return { topic, value, sentence: text };
  const start = Math.max(0, position - MAX_QUOTE_LENGTH / 2);
  const end = start + MAX_QUOTE_LENGTH;
  // A cut may fall between the halves of an emoji, which the database would refuse.
  const words = text
    .slice(start, end)
    .replace(/\p{Cs}/gu, '')
    .split(' ');
  if (start > 0 && words.length > 2) words[0] = '…';
  if (end < text.length && words.length > 2) words[words.length - 1] = '…';
  return { topic, value, sentence: words.join(' ') };
};
