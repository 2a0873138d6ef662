import { isHeading } from '../facts/headings';

export interface Line {
  /** Where it starts in the Markdown. */
  start: number;
  /** Its opening words, without markup. */
  text: string;
  kind: 'heading' | 'item' | 'prose';
  /** A heading's level, 1 to 6. One that is only bold, or ends in a colon, counts as 7. */
  depth: number;
}

/** Rules look no further into a line, which keeps them linear. */
const MAX_READ_LENGTH = 700;
const LINE = /^.*\S.*$/gm;
const ITEM = /^ *(?:[-+*] |[•·▪●➢◦–] ?|\\[-*] |\d{1,2}\\?[.)] )/;
const MARKUP = /^#+ |\]\([^\s()]{1,300}\)|[*[\\]/g;
/** A table's row, or the rest of a sentence that was wrapped. Neither may be parted from the line above. */
const CONTINUATION = /^ *(?:\||\**[a-z(,.;:])/;
const IN_CAPITALS = /^\p{Lu}[\p{Lu} '&/,-]{6,60}\??$/u;
const NAMES_EMPLOYER = /^(?:About|Why(?: [Jj]oin| [Ww]ork \w+)?)(?: \p{Lu}[\p{L}&,'-]*){1,4}[.?]?$/u;

export const linesOf = (markdown: string): Line[] =>
  [...markdown.matchAll(LINE)].flatMap(({ 0: whole, index: start }, at): Line[] => {
    const line = whole.slice(0, MAX_READ_LENGTH).trim();
    if (at > 0 && (CONTINUATION.test(line) || !/[\p{L}\d]/u.test(line))) return [];
    const isItem = ITEM.test(line);
    const text = line.replace(ITEM, '').replace(MARKUP, '').replaceAll('’', "'").trim();
    const kind = isItem
      ? 'item'
      : isHeading(line, text) || IN_CAPITALS.test(text) || NAMES_EMPLOYER.test(text)
        ? 'heading'
        : 'prose';
    return [{ start, text, kind, depth: /^#+(?= )/.exec(line)?.[0].length ?? 7 }];
  });
