// Repairs for the damage that text suffers on its way through scrapers and exports.

const GARBLED: Record<string, string> = {
  '¢': '•',
  '™': '’',
  '˜': '‘',
  œ: '“',
  '“': '–',
  '”': '—',
  '¦': '…',
};

/** Words that open sentences, and that no name such as "LinkedIn" or "React.Component" ends in. */
const OPENER = String.raw`(?:The|This|These|Those|Our|You|Your|We|Are|If|(?<!Linked|Check|Plug|Sign|Log)In|[BM]Sc)[ '’]`;
/** Two paragraphs run together: "…resources spent.This is…", "Key informationYou will…". */
const LOST_BREAK = new RegExp(
  [
    String.raw`(?<=\p{Ll}{2}[.!?:])(?=\p{Lu}\p{Ll}+ |A |[BM]Sc )`,
    String.raw`(?<=\p{Ll}{3})(?=${OPENER})`,
    String.raw`(?<= \p{Ll}{6,20}|(?:Sept|Nov|Dec)ember|October|January)(?=\p{Lu}\p{Ll}{2,} \p{Ll})`,
  ].join('|'),
  'gu',
);
/** The same within a text that has kept its other breaks: "Relocation:Not offered", "with data.Fluent in…". */
const LOST_SPACE = new RegExp(
  [
    String.raw`(?:[.!?](?=${OPENER})|:(?=[A-Z][a-z]+ ))(?<=(?:^|\s)[A-Za-z][a-z]{2,20}.)`,
    String.raw`[.!?](?=[A-Z][a-z]+ )(?<= [a-z]{4,20}.)`,
  ].join('|'),
  'g',
);
const ESCAPED_TWICE = /\\\\(?=[-+&#.()_|=<>~!*[\]])/g;
const HEADING_MID_LINE = /#(?<=[^\s#\\]#)#{1,5} /g;
const LONG_LINE = 200;

/** Quotes, dashes and bullets that were once read in the wrong encoding. */
export const mendPunctuation = (text: string): string =>
  text.replace(/â€(.?)/g, (_all, last: string) => GARBLED[last] ?? `”${last}`);

export const mendSpacing = (text: string): string => text.replace(LOST_SPACE, '$& ');

/** In "Duties:* Write code", the star that pairs with no other is the first bullet of a list. */
const freeFirstBullet = (line: string): string =>
  line.includes('* ', 1) && line.replace(/^\s*\* /, '').split('*').length % 2 === 0
    ? line.replace(/(?<=[:.]|[^\s*]\*\*)\* (?=\**[\p{Lu}\d])/u, '\n\n* ')
    : line;

export const mendLayout = (source: string): string => {
  const text = source.replace(ESCAPED_TWICE, '\\').replace(HEADING_MID_LINE, '\n\n$&');
  if (text.length > LONG_LINE && !text.includes('\n')) {
    return text
      .replace(LOST_BREAK, '\n\n')
      .replace(/ (?=• )/g, '\n')
      .replace(/(?<=\S) {4,}(?=\S)/g, '\n\n');
  }
  return text.includes('\n* ') ? text.split('\n').map(freeFirstBullet).join('\n') : text;
};
