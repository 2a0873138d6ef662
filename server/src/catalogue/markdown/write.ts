import type { Line, Run } from './html';

/** Only what a Markdown reader would take for markup, so that ordinary text stays as it was typed. */
const INLINE_MARKUP =
  /\\(?=[!-/:-@[-`{-~]|$)|`|\*(?! )|(?<! )\*|(?<![\p{L}\d])_|_(?![\p{L}\d])|<(?=[a-z/!?]|\S{1,64}@)|\](?=[(:[])|&(?=#?\w{1,32};)|~(?=.{0,500}~)/giu;
const MAY_HOLD_MARKUP = /[\\`*_<\]&~]/;

const escaped = (text: string): string =>
  MAY_HOLD_MARKUP.test(text) ? text.replace(INLINE_MARKUP, '\\$&') : text;

const linked = (text: string, href: string): string => {
  const target = href.replace(/[()<>\\"`]/g, (char) => `%${char.charCodeAt(0).toString(16).toUpperCase()}`);
  // Some readers undo the escape of a bracket inside a link, and then find a second link there.
  return `[${escaped(text.replaceAll('[', '(').replaceAll(']', ')'))}](${target})`;
};

const WORD_CHARACTER = /[^\s\p{P}\p{S}]/u;

const writeRun = ({ text, style, href }: Run, at: number, runs: Run[]): string => {
  if (!style && !href) return escaped(text);
  const core = text.trim();
  const [before, after] = [text.startsWith(' ') ? ' ' : '', text.endsWith(' ') ? ' ' : ''];
  if (href) return before + linked(core, href) + after;

  // Emphasis does not open or close between punctuation and a letter, so a space goes in between.
  const needsSpace = (inside = '', outside = ''): boolean =>
    !WORD_CHARACTER.test(inside) && WORD_CHARACTER.test(outside);
  const lead = before || (needsSpace(core[0], runs[at - 1]?.text.at(-1)) ? ' ' : '');
  const trail = after || (needsSpace(core.at(-1), runs[at + 1]?.text[0]) ? ' ' : '');
  return lead + style + escaped(core) + style + trail;
};

/** Drops styles that would add nothing, and joins plain neighbours so that they are escaped as one text. */
const simplified = (runs: Run[]): Run[] => {
  const kept: Run[] = [];
  for (const run of runs) {
    const { text, style, href } = run;
    const isPlain =
      (href ? href.replace(/^mailto:/i, '') === text.trim() : !style) || !WORD_CHARACTER.test(text);
    const last = kept.at(-1);
    if (isPlain && last && !last.style && !last.href) last.text += text;
    else kept.push(isPlain ? { text, style: '' } : run);
  }
  return kept;
};

const MAY_OPEN_BLOCK = /^[->#+*~\d]/;

const writeText = ({ runs }: Line): string => {
  let text = '';
  for (const run of simplified(runs).map(writeRun)) {
    // "!" before a link would make it an image.
    text += run.startsWith('[') && text.endsWith('!') ? ` ${run}` : run;
  }
  // A bare address runs up to the next "<", and would take that bracket's escape with it.
  if (text.includes('<')) text = text.replace(/\\<(?<=(?:\/\/|www\.)\S{0,2000})/gi, ' $&');
  text = (text.includes('  ') ? text.replace(/ {2,}/g, ' ') : text).trim();
  if (!MAY_OPEN_BLOCK.test(text)) return text;
  return text
    .replace(/^(?=>|#{1,6}(\s|$)|[-+*](\s|$)|~~~)/, '\\')
    .replace(/^(\d{1,9})(?=[.)](\s|$))/, '$1\\');
};

export const writeMarkdown = (lines: Line[]): string => {
  /** The marker of the item that is open at each level of nesting. */
  let markers: string[] = [];
  let afterHeading = false;
  const indent = (): string => ' '.repeat(markers.reduce((width, { length }) => width + length + 1, 0));

  const parts = lines.map((line) => {
    const [outermost] = markers;
    const inList = outermost !== undefined;
    const joinsText = line.continues && !afterHeading;
    afterHeading = line.heading !== undefined;
    markers = markers.slice(0, line.marker ? line.depth - 1 : line.depth);
    if (line.heading) return `\n\n${'#'.repeat(line.heading)} ${writeText(line)}`;
    if (line.marker) {
      const goesOn = inList && (line.depth > 1 || (line.marker === '-') === (outermost === '-'));
      const start = `${goesOn ? '\n' : '\n\n'}${indent()}${line.marker} `;
      markers.push(line.marker);
      return start + writeText(line);
    }
    const staysClose = markers.length > 0 || (joinsText && !inList);
    return (staysClose ? '\n' : '\n\n') + indent() + writeText(line);
  });
  return parts.join('').trimStart();
};
