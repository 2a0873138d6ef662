import { printable } from './characters';
import { linesOfHtml } from './html';
import { writeMarkdown } from './write';

/** What any Markdown reader would take for HTML, an image, or a link to something other than the web or mail. */
const UNSAFE_MARK = String.raw`<(?=[a-z/!?])(?!https?://[^\s<>]+>)|(?<=!)\[|\](?=:|\((?!https?://|mailto:))`;
const UNESCAPED = new RegExp(String.raw`\\[^]|(${UNSAFE_MARK})`, 'gi');
const ESCAPED = /\\([<[\]])|\\[^]/g;
const HTML_DOCUMENT = /^<(?:p|div|ul|ol|h[1-6]|section|html)[\s>][^]*>$/i;
/** A bare address runs up to the next "<", and would take that bracket's escape with it. */
const TAG_AFTER_ADDRESS = /((?::\/\/|www\.)[^\s<]*)(<(?=[a-z/!?]))?/gi;

/**
 * What is stored for rich text that a person typed: the same text, with unsafe marks escaped. Nothing is repaired
 * or rearranged. Only a text that is HTML from end to end is converted, since nobody wants its tags shown.
 */
export const safeMarkdown = (typed: string): string => {
  const text = printable(typed).replace(/\r\n?/g, '\n').trim();
  if (HTML_DOCUMENT.test(text)) return writeMarkdown(linesOfHtml(text));
  return text
    .replace(TAG_AFTER_ADDRESS, (all, address: string, tag?: string) => (tag ? `${address} <` : all))
    .replace(UNESCAPED, (all, mark?: string) => (mark ? `\\${mark}` : all));
};

/** Stored rich text as its editor shows it, without the escapes that saving it would put back. */
export const editableMarkdown = (stored: string): string => {
  const bare = stored.replace(ESCAPED, (all, mark?: string) => mark ?? all);
  return safeMarkdown(bare) === stored ? bare : stored;
};
