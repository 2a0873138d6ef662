/** A line that starts in lower case carries on the one above: "this role\n**does not**\noffer sponsorship". */
const WRAPPED_LINE = /\n {0,3}(?=\*{0,2}[a-z]|: )(?<=[^\n:]\n {0,3})/g;
const ODD_SPACING = /[\t\u00a0][\t\u00a0 ]*| [\t\u00a0 ]+/g;
const LINE_MARKER = /^(?:#{1,6} |[-+*>] |[•·▪●➢] ?|\d{1,2}\\?[.)] )+/;
const MORE_THAN_EMPHASIS = /[\\[`_]/;
const INLINE_MARKUP = /\\{1,2}([!-/:-@[-`{-~])|\[([^[\]]{1,200})\]\([^\s()]{1,500}\)|[*`]+|\b_+|_\b/g;

/** Text copied out of a web page often loses its line breaks: "Pay: $20 per hourBenefits:Dental". */
const LOOKS_RUN_TOGETHER =
  /[A-Z](?:(?<=[a-z]{3}[.:].)[a-z]|(?<=[a-z]{5}.)[A-Za-z]{2,12}[ :]|(?<=\d[\dkK].)[a-z]{4})|[•●·](?<=[a-z.] ?.) /;
const ENDS_A_LINE = [
  /(?:[a-z]{2}|[A-Z]{3}|\d)[.!?:)]/,
  /\b[a-z]{3,20}|\/[hy]r|\d\d(?![KMB]\b)|\d(?:[kK]|st|nd|rd|th)|\b[A-Z]{4,20}/,
  // A capitalised word may be half of a name, such as "PowerPoint", so only common endings count.
  /[A-Za-z]{3}(?:[a-z]s|ion|[ae]nce|ent|ing|ity|ed|ary|ote|ime|act|hip|[a-z]er)/,
];
const BEFORE_LABEL =
  /(?=[A-Z]{4,20}[ :])(?<=[a-z]{4}|[\d)])|(?=(?:Location|Duration|Pay|Salary|Rate|Posting|Closing|Hours|Schedule|Benefits|Job)[ :-])(?<=\w\w)/;
const LOST_BREAK = new RegExp(
  String.raw`(?=[A-Z])(?:(?=.[a-z ])(?<=${ENDS_A_LINE.map(({ source }) => source).join('|')})|${BEFORE_LABEL.source})|(?=[•●·] )(?<=\S ?)`,
  'g',
);

export interface Line {
  /** As written, with its Markdown. */
  source: string;
  text: string;
}

const plainText = (line: string): string => {
  const content = line.slice(LINE_MARKER.exec(line)?.[0].length);
  if (MORE_THAN_EMPHASIS.test(content)) return content.replace(INLINE_MARKUP, '$1$2').trim();
  return content.includes('*') ? content.replaceAll('*', '').trim() : content;
};

/** The lines of a Markdown text as its author meant them, each with its plain words. */
export const linesOf = (markdown: string): Line[] => {
  let text = markdown.replace(WRAPPED_LINE, ' ');
  if (['  ', '\t', '\u00a0'].some((spacing) => text.includes(spacing))) text = text.replace(ODD_SPACING, ' ');
  if (LOOKS_RUN_TOGETHER.test(text)) text = text.replace(LOST_BREAK, '\n');

  const lines: Line[] = [];
  for (const each of text.split('\n')) {
    const source = each.trim();
    const plain = source && plainText(source);
    if (plain && !plain.startsWith('---')) lines.push({ source, text: plain });
  }
  return lines;
};
