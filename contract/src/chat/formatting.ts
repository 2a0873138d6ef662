// The marks that chat apps share: *bold*, _italic_, `code`, fenced code and lists. All else stays as it was typed.
import { Lexer } from 'marked';
import type { MarkedToken, Token } from 'marked';

export interface Run {
  text: string;
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
}

export type Block =
  | { kind: 'code'; text: string }
  /** With a `marker`, such as "•" or "2.", it is an item of a list. */
  | { kind: 'prose'; text: string; runs: Run[]; marker?: string };

/** Reading marks takes quadratic time, and a text with more than this many is no prose. */
const MAX_MARKS = 200;
const FENCED = /\n?```(?:[\w+#-]*\n)?([^]+?)\n?```\n?/;
const LIST_ITEM = /(?:^|\n)( {0,8}(?:[-*•]|\d{1,3}[.)])) +(\S.*)/;

/** Marks that touch these are part of a sum, a path or a name, as in 2*3*4 or src/_app_/. */
const JOINS_MARK = /[a-z0-9/\\=.]/i;

const runsIn = (tokens: Token[], style: Omit<Run, 'text'>): Run[] => {
  const runs: Run[] = [];
  let plain = '';
  for (const token of tokens as MarkedToken[]) {
    const isEmphasis = token.type === 'strong' || token.type === 'em';
    let styled: Run[] | undefined;
    if (token.type === 'codespan') styled = [{ ...style, text: token.text, code: true }];
    else if (isEmphasis && !token.raw.startsWith('__') && !JOINS_MARK.test(plain.slice(-1))) {
      styled = runsIn(token.tokens, { ...style, [token.raw.startsWith('*') ? 'bold' : 'italic']: true });
    }
    if (styled) runs.push({ ...style, text: plain }, ...styled);
    plain = styled ? '' : plain + token.raw;
  }
  return [...runs, { ...style, text: plain }].filter(({ text }) => text !== '');
};

const prose = (text: string, marker?: string): Block => {
  const isMarked = /[*_`]/.test(text) && (text.match(/[*_`[<~]/g) ?? []).length <= MAX_MARKS;
  return { kind: 'prose', text, marker, runs: isMarked ? runsIn(Lexer.lexInline(text), {}) : [{ text }] };
};

/** `split` gives the text before each item, then its marker, then its own text. */
const proseBlocks = (text: string): Block[] =>
  text.split(LIST_ITEM).flatMap((part, index, parts) => {
    if (index % 3 === 2) return prose(part, parts[index - 1]?.replace(/[-*]/, '•'));
    const between = index % 3 === 0 && part.replace(/^\n/, '');
    return between ? prose(between) : [];
  });

export const blocksOf = (text: string): Block[] =>
  text.split(FENCED).flatMap((part, index) => (index % 2 ? { kind: 'code', text: part } : proseBlocks(part)));

/** The text as it reads, without its marks. */
export const withoutMarks = (text: string): string =>
  blocksOf(text)
    .map((block) =>
      block.kind === 'code'
        ? block.text
        : (block.marker ? `${block.marker} ` : '') + block.runs.map((run) => run.text).join(''),
    )
    .join('\n');
