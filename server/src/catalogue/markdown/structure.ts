import type { Line } from './html';

const BULLET = /^\s*(?:[•·▪●◦■‣⁃➢►✓✔・\uf0a7\uf0b7]\s*|[-–*+]\s+)/u;
const NUMBER = /^\s*(\d{1,2})[.)]\s+/;
const UNFINISHED = /(^At| (at|for|an?|the|of|as|our|and|to|in|on|with|by|from|both)) ?$/;
/** Punctuation that no line starts with, unless it was cut from the one before. */
const LEFTOVER = /^([,;)]|\.(\s|$))/;
const MAX_HEADING_LENGTH = 80;
const SECTION_NAME =
  /^(about (us|you|(the|this) \w+)|(job |role |position |company )?(description|summary|overview)|(key |main |your |job )?(responsibilities|duties)|(minimum |basic |required |preferred |entry |job )?(qualifications|requirements|skills)|benefits|what (you|we)\b[\w'’ ]{3,25}|who (we|you) are|nice to have|how to apply|eligibility|modules):?$/i;

const textOf = ({ runs }: Line): string => runs.reduce((all, { text }) => all + text, '').trim();

const isBold = ({ runs }: Line): boolean =>
  runs.every((run) => run.style === '**' || /^[\s:]*$/.test(run.text));

/** Makes a list item of a line that was typed as one. */
const recogniseItem = (line: Line): void => {
  const [first] = line.runs;
  if (!first || line.heading) return;
  const typed = BULLET.exec(first.text) ?? (line.marker ? null : NUMBER.exec(first.text));
  if (!typed) return;
  first.text = first.text.slice(typed[0].length);
  line.marker ??= typed[1] ? `${typed[1]}.` : '-';
  line.depth ||= 1;
};

const looksLikeHeading = (line: Line, text: string, following: Line | undefined): boolean => {
  if (!following || text.length > MAX_HEADING_LENGTH) return false;
  if (/[.,;!]$|:\s*\S/.test(text) || line.runs.some(({ href }) => href)) return false;
  if (!text.endsWith(':') && !following.marker && /^\p{Ll}/u.test(textOf(following))) return false;
  const introducesList = text.endsWith(':') && text.split(' ').length <= 4 && following.marker !== undefined;
  return isBold(line) || introducesList || SECTION_NAME.test(text) || /^About( \S+){1,3}$/.test(text);
};

const opening = (line: Line | undefined): string => line?.runs[0]?.text.trimStart() ?? '';

/** Whether a line in bold is part of the sentence that the one before it began. */
const interrupts = (last: Line, line: Line, following: Line | undefined): boolean => {
  if (isBold(last) || !(line.heading || isBold(line))) return false;
  const ending = last.runs.at(-1)?.text.slice(-12) ?? '';
  return UNFINISHED.test(ending) || (LEFTOVER.test(opening(following)) && !/[.!?:]\s*$/.test(ending));
};

/** Scrapers put bold words on a line of their own: "The team at", "Acme", "is hiring". */
const rejoined = (lines: Line[]): Line[] => {
  const kept: Line[] = [];
  let isOpen = false;
  lines.forEach((line, at) => {
    const last = kept.at(-1);
    const wasOpen = isOpen;
    isOpen = false;
    if (!last || last.heading || line.marker) return void kept.push(line);
    isOpen = interrupts(last, line, lines[at + 1]);
    if (LEFTOVER.test(opening(line))) {
      const tail = last.runs.at(-1);
      if (tail) tail.text = tail.text.trimEnd();
      last.runs.push(...line.runs.map((run, at) => (at > 0 ? run : { ...run, text: opening(line) })));
    } else if (isOpen || (wasOpen && /^\p{Ll}/u.test(opening(line)))) {
      last.runs.push({ text: ' ', style: '' }, ...line.runs);
    } else kept.push(line);
  });
  return kept;
};

const SAYS_SOMETHING = /[^\s\-–—_=*#.|:\\]/;

/** Finds the headings and lists that writers make with bold type, capitals and bullet characters. */
export const withStructure = (all: Line[]): Line[] => {
  all.forEach(recogniseItem);
  const lines = rejoined(all.filter(({ runs }) => runs.some(({ text }) => SAYS_SOMETHING.test(text))));
  lines.forEach((line, at) => {
    if (line.depth > 0) return void (line.heading = undefined);
    const text = textOf(line);
    if (text.length > 2 * MAX_HEADING_LENGTH) line.heading = undefined;
    else if (!line.heading && looksLikeHeading(line, text, lines[at + 1])) line.heading = 3;
    if (line.heading) line.runs = [{ text: text.replace(/[\s:#]{1,9}$/, ''), style: '' }];
  });
  return lines;
};
