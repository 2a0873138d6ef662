import { decodeHTML } from 'entities';
import MarkdownIt from 'markdown-it';

import { linesOfHtml } from './html';
import { mendLayout, mendPunctuation, mendSpacing } from './mend';
import { withStructure } from './structure';
import { writeMarkdown } from './write';

const BLOCK_TAG = /(?<!\\)<\/?(p|div|ul|ol|li|h[1-6]|table|section)(\s[^<>]*)?>/i;
const ESCAPED_TAG = /&(amp;)?lt;\/?(p|div|ul|ol|li|h[1-6]|br|b|strong|span)(&(amp;)?gt;|[\s/])/i;
/** In plain text, "<name>" and "List<String>" are words. */
const UNKNOWN_TAG =
  /(?<!\\)<(?!https?:|\/?(?:a|b|i|u|br|hr|em|strong|span|font|su[bp]|img|script|style|iframe|svg)[\s/>]|!--)(?=[a-z/!?])/gi;
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\u00ad\u200b\u202a-\u202e\ufeff\p{Cs}]/gu;
/** Several times quicker to rule out than `INVISIBLE`, which has to tell whole surrogate pairs from halves. */
const MAY_BE_INVISIBLE = /[^\t\n\r -~\u00a0-\u00ac\u00ae-\u200a\u2010-\u2027]/;

const markdown = new MarkdownIt({ html: true, breaks: true }).disable(['code', 'strikethrough']);

/** Scrapers drop the spaces around bold words: "By**submitting**your", "Prepare and****Manage". */
const BOLD_BETWEEN_WORDS = /[A-Za-z][a-z](?:<\/?strong>(?=[A-Za-z]{2})|\*{2,4}(?=[A-Z]))/g;

/** Bold marks that are left once the text is parsed did not pair up. */
const htmlOfText = (text: string): string =>
  markdown
    .render(mendLayout(text).replace(UNKNOWN_TAG, '\\<'))
    .replace(BOLD_BETWEEN_WORDS, '$& ')
    .replace(/\*{2,}/g, '');

/**
 * Turns HTML, escaped HTML, Markdown or plain text into the one form that is stored: Markdown with headings,
 * paragraphs, lists, emphasis and web links, and no HTML or images. Ordinary plain text comes back unchanged.
 */
export const cleanMarkdown = (source: string): string => {
  let text = mendPunctuation(source.normalize());
  text = (MAY_BE_INVISIBLE.test(text) ? text.replace(INVISIBLE, '') : text).trim();
  for (let layer = 0; layer < 2 && ESCAPED_TAG.test(text) && !BLOCK_TAG.test(text); layer++) {
    text = decodeHTML(text);
  }
  if (!text) return '';
  const html = BLOCK_TAG.test(text) ? text : htmlOfText(text);
  return mendSpacing(writeMarkdown(withStructure(linesOfHtml(html))));
};
