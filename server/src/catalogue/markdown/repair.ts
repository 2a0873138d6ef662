// Repairs for the damage that text suffers on its way through scrapers and exports.

/** Words that open sentences, and that no name such as "LinkedIn" or "React.Component" ends in. */
const OPENER = String.raw`(?:The|This|These|Those|That|Our|You|Your|We|Are|If|It|An|Each|Who|What|Why|(?<!Linked|Check|Plug|Sign|Log)In|[BM]Sc)[ '’]`;
/** Words that end a heading or a label, and so are often left stuck to what follows. */
const LABEL = String.raw`\b(?:[Oo]verview|Description|Summary|[Rr]equirements|Responsibilities|Qualifications|Assessment|Category|Dates|(?:Sept|Nov|Dec)ember|October|January)`;
/** Two paragraphs run together: "…resources spent.This is…", "Key informationYou will…". */
const LOST_BREAK = new RegExp(
  [
    String.raw`(?<=\p{Ll}{2}[.!?:])(?=\p{Lu}\p{Ll}+(?:[ ,'’-]|$)|${LABEL}|A |[BM]Sc )`,
    String.raw`(?<=\p{Ll}{3})(?=${OPENER})`,
    String.raw`(?<= \p{Ll}{6,20})(?=\p{Lu}\p{Ll}{2,} \p{Ll})`,
    String.raw`(?<=${LABEL})(?=\p{Lu}\p{Ll})`,
  ]
    // Looking for the capital first spares nearly every position the slow looks behind.
    .map((pattern) => String.raw`(?=\p{Lu})${pattern}`)
    .join('|'),
  'gu',
);
/** The same within a text that has kept its other breaks: "Relocation:Not offered", "with data.Fluent in…". */
const LOST_SPACE = new RegExp(
  [
    String.raw`(?:[.!?](?=${OPENER})|[:;](?=[A-Z][a-z]+(?:[\s;-]|$)))(?<=(?:^|[\s;])[A-Za-z][a-z]{2,20}.)`,
    String.raw`[.!?](?=[A-Z][a-z]+ )(?<= [a-z]{4,20}.)`,
  ].join('|'),
  'g',
);
/** "…real problemsCompetitive salary…", and also a name from code such as "localStorage". */
const JOINED_WORDS = /[A-Z](?<=[ -][a-z]{4,20}.)(?=[a-z]{2,}[ ,])/g;
/** A text has lost the breaks of a list when this many of them open a phrase. */
const MIN_JOINED = 3;
const JOINED_PHRASE = /[A-Z](?<= [a-z]{4,20}.)[a-z]{2,} (?!and |or )[a-z]+/g;
const ESCAPED_TWICE = /\\\\(?=[-+&#.()_|=<>~!*[\]])/g;
const HEADING_MID_LINE = /#(?<=[^\s#\\]#)#{1,5} /g;
const STAR_AFTER_STOP = /(?<=[:.]|[^\s*]\*\*)\* (?=\**[\p{Lu}\d])/u;
const STAR_AFTER_WORD_OR_STOP = /(?<=[:.\p{Ll}]|[^\s*]\*\*)\* (?=\**[\p{Lu}\d])/u;
const LONG_LINE = 200;

export const repairSpacing = (text: string): string => text.replace(LOST_SPACE, '$& ');

/** In "Duties:* Write code", the star that pairs with no other is the first bullet of a list. */
const freeFirstBullet = (line: string, at: number, lines: string[]): string => {
  if (!line.includes('* ', 1) || line.replace(/^\s*\* /, '').split('*').length % 2 === 1) return line;
  // Straight after a word, it could be a footnote's, unless the list goes on below.
  const star = /^\s*\* /.test(lines[at + 1] ?? '') ? STAR_AFTER_WORD_OR_STOP : STAR_AFTER_STOP;
  return line.replace(star, '\n\n* ');
};

/** One such join is a name. Several different ones are a list whose items were run together. */
const withItemsApart = (text: string): string =>
  new Set(text.match(JOINED_PHRASE)).size >= MIN_JOINED ? text.replace(JOINED_WORDS, '\n$&') : text;

export const repairLayout = (source: string): string => {
  const text = source.replace(ESCAPED_TWICE, '\\').replace(HEADING_MID_LINE, '\n\n$&');
  if (text.length > LONG_LINE && !text.includes('\n')) {
    return withItemsApart(text.replace(LOST_BREAK, '\n\n'))
      .replace(/ (?=• )/g, '\n')
      .replace(/(?<=\S) {4,}(?=\S)/g, '\n\n');
  }
  return withItemsApart(text.includes('\n* ') ? text.split('\n').map(freeFirstBullet).join('\n') : text);
};
