import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';
import { extractTextItems, getDocumentProxy } from 'unpdf';
import type { StructuredTextItem } from 'unpdf';

import { Refusal } from '../../platform/refusal';

const MAX_PAGES = 20;
const MAX_CHARACTERS = 100_000;
/** A scanner's app may stamp its own name on the page. */
const MIN_LETTERS = 40;

const tooLong = (): Refusal =>
  new Refusal('TOO_LARGE', `That is too long to read as a CV. Choose one of up to ${MAX_PAGES} pages.`);

/** PDF.js fills a gap with one space, however wide it is. */
const itemText = ({ str, width, fontSize, hasEOL }: StructuredTextItem): string =>
  (str === ' ' && width > fontSize ? '\t' : str) + (hasEOL ? '\n' : '');

const pdfText = async (bytes: Buffer): Promise<string> => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  if (pdf.numPages > MAX_PAGES) throw tooLong();
  const { items: pages } = await extractTextItems(pdf);
  return pages.map((items) => items.map(itemText).join('')).join('\n');
};

const BODY_PARTS = ['word/document.xml', 'content.xml'];
/** What each element of DOCX (`w:`) or ODT (`text:`) ends with. */
const ENDINGS = new Map([
  ...['w:p', 'w:br', 'text:p', 'text:h', 'text:line-break'].map((tag) => [tag, '\n'] as const),
  ...['w:tab', 'text:tab'].map((tag) => [tag, '\t'] as const),
  ['text:s', ' '],
  ['w:noBreakHyphen', '-'],
]);
/** Deleted text, field codes, a drawing's position, and the second copy that Word keeps of each text box. */
const UNSEEN = /^(?:w:delText|w:instrText|wp:posOffset|wp:align|wp14:.*|mc:Fallback|text:tracked-changes)$/;

const officeText = (bytes: Buffer): string => {
  const parts = unzipSync(bytes, { filter: ({ name }) => BODY_PARTS.includes(name) });
  let [text, unseenDepth] = ['', 0];
  const add = (more = ''): void => void (text += unseenDepth > 0 ? '' : more);
  const parser = new Parser(
    {
      onopentagname: (tag) => void (UNSEEN.test(tag) && unseenDepth++),
      ontext: add,
      onclosetag: (tag) => (UNSEEN.test(tag) ? void unseenDepth-- : add(ENDINGS.get(tag))),
    },
    { xmlMode: true },
  );
  parser.end(
    Object.values(parts)
      .map((part) => strFromU8(part))
      .join(''),
  );
  return text;
};

const refusalFor = (error: unknown): Refusal => {
  if (error instanceof Refusal) return error;
  const why =
    (error as Error).name === 'PasswordException'
      ? 'That PDF has a password. Save a copy without one.'
      : 'That file is damaged and cannot be read. Save it again as a PDF or DOCX.';
  return new Refusal('UNSUPPORTED_MEDIA', why);
};

const extract = async (bytes: Buffer): Promise<string> =>
  bytes.toString('latin1', 0, 2) === 'PK' ? officeText(bytes) : pdfText(bytes);

/** The lines of a PDF, DOCX or ODT, with a tab wherever one has a wide gap. */
export const documentText = async (bytes: Buffer): Promise<string> => {
  const text = await extract(bytes).catch((error: unknown) => Promise.reject(refusalFor(error)));
  if (text.length > MAX_CHARACTERS) throw tooLong();
  const distinctLines = [...new Set(text.split('\n'))].join('');
  if (distinctLines.replace(/\P{L}/gu, '').length >= MIN_LETTERS) return text;
  throw new Refusal(
    'UNSUPPORTED_MEDIA',
    'This CV has no text to read, so it is probably a scan or a photo. Choose the file that you wrote it in, or a PDF saved from that.',
  );
};
