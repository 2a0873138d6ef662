import { Marked, Tokenizer } from 'marked';
import type { Token, TokenizerObject } from 'marked';

const MAX_LIST_DEPTH = 8;
const MAX_TABLE_COLUMNS = 20;

/** A tokenizer that gives nothing is switched off. One that gives `false` leaves the work to marked's own. */
const off = (): undefined => undefined;

let listDepth = 0;

/**
 * Headings, lists, tables, emphasis with stars, and links. The rest of Markdown stays text, since people type its
 * marks for other reasons: "> 3 years", "~5 to ~10", "__init__", "5*3*2". Lists and tables are bounded, because
 * marked recurses into the first and fills every missing cell of the second.
 */
export const PROSE_SYNTAX: TokenizerObject = {
  blockquote: off,
  code: off,
  codespan: off,
  def: off,
  del: off,
  fences: off,
  lheading: off,
  emStrong: (source, _masked, before = '') =>
    source.startsWith('_') || /^[a-z\d]\*[a-z\d]/i.test(before + source.slice(0, 2)) ? undefined : false,
  table: (source) =>
    (/^.*\n(.*)/.exec(source)?.[1] ?? '').split('|').length > MAX_TABLE_COLUMNS + 2 ? undefined : false,
  list(source) {
    if (listDepth >= MAX_LIST_DEPTH) return undefined;
    listDepth++;
    try {
      return Tokenizer.prototype.list.call(this, source);
    } finally {
      listDepth--;
    }
  },
};

const parser = new Marked({ breaks: true, tokenizer: { ...PROSE_SYNTAX, html: off, tag: off } });

/** Reads stored rich text. The server, the app and the tests all read it through this. */
export const parseMarkdown = (source: string): Token[] => parser.lexer(source);
