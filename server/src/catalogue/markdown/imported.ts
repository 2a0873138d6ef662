import { PROSE_SYNTAX } from '@student-career/contract/platform/markdown';
import { decodeHTML } from 'entities';
import { Marked } from 'marked';

import { printable } from './characters';
import { linesOfHtml } from './html';
import { repairLayout, repairSpacing } from './repair';
import { withStructure } from './structure';
import { writeMarkdown } from './write';

const BLOCK_TAG = /(?<!\\)<\/?(p|div|ul|ol|li|h[1-6]|table|section)(\s[^<>]*)?>/i;
const ESCAPED_TAG = /&(amp;)?lt;\/?(p|div|ul|ol|li|h[1-6]|br|b|strong|span)(&(amp;)?gt;|[\s/])/i;
/** In plain text, "<name>" and "List<String>" are words. */
const UNKNOWN_TAG =
  /(?<!\\)<(?!https?:|\/?(?:a|b|i|u|br|hr|em|strong|span|font|su[bp]|img)[\s/>]|!--)(?=[a-z/!?])/gi;
/** In plain text, one that is never closed is a mention, as in "the <script> tag". */
const EMBEDDED_CODE = /<(script|style|iframe|svg)\b[^]{0,5000}?<\/\1>/gi;
const SOFT_BREAK = /[\u00ad\u200b]/g;
/** Scrapers drop the spaces around bold words: "By**submitting**your", "Prepare and****Manage". */
const BOLD_BETWEEN_WORDS = /[A-Za-z][a-z](?:<\/?strong>(?=[A-Za-z]{2})|\*{2,4}(?=[A-Z]))/g;

/** Converters underline headings and write emphasis with underscores, so those count here. */
const scraped = new Marked({
  breaks: true,
  tokenizer: {
    ...PROSE_SYNTAX,
    lheading: () => false,
    url: () => undefined,
    emStrong: (source, _masked, before = '') =>
      /^[a-z\d][*_][a-z\d]/i.test(before + source.slice(0, 2)) ? undefined : false,
  },
});

const parseable = (text: string): string =>
  repairLayout(text.replace(EMBEDDED_CODE, '').replace(/([*_])\1{4,}/g, '$1$1$1$1')).replace(
    UNKNOWN_TAG,
    '\\<',
  );

/** Bold marks that are left once the text is parsed did not pair up. */
const htmlOfText = (text: string): string =>
  scraped
    .parse(parseable(text), { async: false })
    .replace(BOLD_BETWEEN_WORDS, '$& ')
    .replace(/\*{2,}/g, '');

/**
 * Turns a file's HTML, escaped HTML, Markdown or plain text into stored Markdown, and repairs what scrapers and
 * exports did to it. The repairs guess, so typed text goes through `safeMarkdown` instead.
 */
export const importedMarkdown = (source: string): string => {
  let text = printable(source).normalize().replace(SOFT_BREAK, '').trim();
  for (let layer = 0; layer < 2 && ESCAPED_TAG.test(text) && !BLOCK_TAG.test(text); layer++) {
    text = decodeHTML(text);
  }
  if (!text) return '';
  const html = BLOCK_TAG.test(text) ? text : htmlOfText(text);
  return printable(repairSpacing(writeMarkdown(withStructure(linesOfHtml(html)))));
};
