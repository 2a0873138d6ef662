import { Parser } from 'htmlparser2';

/** A stretch of text in one style. */
export interface Run {
  text: string;
  style: '' | '*' | '**';
  href?: string;
}

export interface Line {
  runs: Run[];
  heading?: 2 | 3;
  /** How many lists enclose it. */
  depth: number;
  /** Set on the first line of a list item: "-" or "1.". */
  marker?: string;
  /** It follows a line break, not the end of a block. */
  continues: boolean;
}

const HEADINGS = new Set('h1 h2 h3 h4 h5 h6'.split(' '));
const BLOCKS = new Set([
  ...HEADINGS,
  ...'p div section article header footer blockquote pre table tr dl dt dd hr ul ol li'.split(' '),
]);
const HIDDEN = new Set(
  'script style head title svg iframe object noscript template button select textarea'.split(' '),
);
const SAFE_LINK = /^(https?:\/\/|mailto:)\S+$/i;
const MAX_LIST_DEPTH = 4;

/** Reads HTML as lines of styled text. Whatever a line cannot hold (images, scripts, layout) is dropped. */
export const linesOfHtml = (html: string): Line[] => {
  const lines: Line[] = [];
  /** For each open list, the next item's number, or null for bullets. */
  const lists: (number | null)[] = [];
  const open = { bold: 0, italic: 0, hidden: 0, items: 0 };
  let line: Line | undefined;
  const next: Pick<Line, 'heading' | 'marker' | 'continues'> = { continues: false };
  let href: string | undefined;

  const write = (raw: string): void => {
    const text = raw.replace(/\s{2,}|[^\S ]/g, ' ');
    if (open.hidden > 0 || (!line && text === ' ')) return;
    if (!line) {
      const depth = open.items > 0 ? Math.min(lists.length || 1, MAX_LIST_DEPTH) : 0;
      line = { runs: [], depth, heading: next.heading, marker: next.marker, continues: next.continues };
      lines.push(line);
      next.marker = undefined;
      next.continues = false;
    }
    const style = (open.bold > 0 && '**') || (open.italic > 0 && '*') || '';
    const last = line.runs.at(-1);
    if (last && ((last.style === style && last.href === href) || text === ' ')) last.text += text;
    else line.runs.push({ text, style, href });
  };

  const track = (name: string, change: 1 | -1): void => {
    if (name === 'b' || name === 'strong') open.bold += change;
    else if (name === 'i' || name === 'em') open.italic += change;
    else if (name === 'li') open.items += change;
    else if (HIDDEN.has(name)) open.hidden += change;
    if (!BLOCKS.has(name)) return;
    line = undefined;
    next.continues = false;
    if (HEADINGS.has(name)) next.heading = change < 0 ? undefined : name < 'h3' ? 2 : 3;
  };

  const nextMarker = (): string => {
    const number = lists.at(-1);
    if (number == null) return '-';
    lists[lists.length - 1] = number + 1;
    return `${number}.`;
  };

  new Parser({
    ontext: write,
    onopentag: (name, attributes) => {
      track(name, 1);
      if (name === 'ul') lists.push(null);
      else if (name === 'ol') lists.push(Number(/^\d{1,4}$/.exec(attributes.start ?? '')?.[0] ?? 1));
      else if (name === 'li') next.marker = nextMarker();
      else if (name === 'a') href = SAFE_LINK.exec(attributes.href?.trim() ?? '')?.[0];
      else if ((name === 'td' || name === 'th') && line) write(' · ');
      else if (name === 'br') {
        next.continues = line !== undefined;
        line = undefined;
      }
    },
    onclosetag: (name) => {
      track(name, -1);
      if (name === 'ul' || name === 'ol') lists.pop();
      else if (name === 'li') next.marker = undefined;
      else if (name === 'a') href = undefined;
    },
  }).end(html);
  return lines;
};
