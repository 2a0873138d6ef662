import type { Line } from './html';

const BULLET = /^\s*(?:[•·▪●◦■‣⁃➢►✓✔・\uf0a7\uf0b7]\s*|[-–*+]\s+)/u;
const NUMBER = /^\s*(\d{1,2})[.)]\s+/;
const UNFINISHED = / (at|for|an?|the|of|as|our|and) ?$/;
const MAX_HEADING_LENGTH = 80;
const SECTION_NAME =
  /^(about (us|you|(the|this) \w+)|(job |role |position |company )?(description|summary|overview)|(key |main |your |job )?(responsibilities|duties)|(minimum |basic |required |preferred |entry |job )?(qualifications|requirements|skills)|benefits|what (you|we)\b[\w'’ ]{3,25}|who (we|you) are|nice to have|how to apply|eligibility|modules):?$/i;

const textOf = (line: Line): string =>
  line.runs
    .map(({ text }) => text)
    .join('')
    .trim();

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
  if (line.depth > 0 || !following || text.length > MAX_HEADING_LENGTH) return false;
  if (/[.,;!]$|:\s*\S/.test(text) || line.runs.some(({ href }) => href)) return false;
  if (!text.endsWith(':') && !following.marker && /^\p{Ll}/u.test(textOf(following))) return false;
  const isBold = line.runs.every((run) => run.style === '**' || /^[\s:]*$/.test(run.text));
  const introducesList = text.endsWith(':') && text.split(' ').length <= 4 && following.marker !== undefined;
  return isBold || introducesList || SECTION_NAME.test(text) || /^About( \S+){1,3}$/.test(text);
};

/** Scrapers put bold words on a line of their own: "The team at", "Acme", "is hiring". */
const rejoined = (lines: Line[]): Line[] => {
  const kept: Line[] = [];
  let isOpen = false;
  for (const line of lines) {
    const last = kept.at(-1);
    const standsOut = line.heading !== undefined || line.runs.every(({ style }) => style === '**');
    const goesOn = isOpen && /^\p{Ll}/u.test(textOf(line));
    const interrupts = standsOut && UNFINISHED.test(last?.runs.at(-1)?.text.slice(-12) ?? '');
    isOpen = false;
    if (last && !last.heading && !line.marker && (interrupts || goesOn)) {
      last.runs.push({ text: ' ', style: '' }, ...line.runs);
      isOpen = interrupts;
    } else kept.push(line);
  }
  return kept;
};

/** Finds the headings and lists that writers make with bold type, capitals and bullet characters. */
export const withStructure = (all: Line[]): Line[] => {
  all.forEach(recogniseItem);
  const lines = rejoined(all.filter((line) => /[^\s\-–—_=*#.|:\\]/.test(textOf(line))));
  lines.forEach((line, at) => {
    const text = textOf(line);
    if (line.depth > 0 || text.length > 2 * MAX_HEADING_LENGTH) line.heading = undefined;
    else if (!line.heading && looksLikeHeading(line, text, lines[at + 1])) line.heading = 3;
    if (line.heading) line.runs = [{ text: text.replace(/[\s:#]{1,9}$/, ''), style: '' }];
  });
  return lines;
};
