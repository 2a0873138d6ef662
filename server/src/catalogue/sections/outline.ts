import { isWork } from '@student-career/contract/catalogue/listings';
import type { Listing } from '@student-career/contract/catalogue/listings';
import type { Passage, SectionName } from '@student-career/contract/catalogue/sections';

import {
  hasBuriedHeading,
  isOnlyAWish,
  isWish,
  introducesTheRole,
  sectionOfLabel,
  isAboutTheCompany,
  isAboutTheRole,
  mayContinue,
  onlyRecruits,
  opensLikeADuty,
  sectionOfHeading,
  sectionOfList,
  sectionOfParagraph,
  sectionOfRunIn,
} from './cues';
import type { Names } from './cues';
import { linesOf } from './lines';
import type { Line } from './lines';

const CORE = new Set<SectionName>(['duties', 'required', 'preferred', 'benefits']);
const ASKING = new Set<SectionName>(['required', 'preferred']);
/** What is folded away must not take the next paragraphs with it. */
const FOLDED = new Set<SectionName>(['about', 'legal']);
/** Sorting runs on each read. It must stay quick for any text. */
const MAX_LINES = 600;
const ITEMS_TO_SAMPLE = 12;
const MAX_LEAD_IN_LENGTH = 80;
const MIN_CLEAR_LIST = 4;
const MIN_ASIDE_LENGTH = 40;
const MAX_BARE_HEADING_WORDS = 6;
const MAX_BARE_ITEM_LENGTH = 220;

/** Where the reading has got to. */
interface Position {
  /** That of the last heading, and its level. */
  headed: SectionName;
  depth: number;
  /** That of the last line. */
  current: SectionName;
  /** What has come since the heading. */
  body: 'nothing' | 'prose' | 'list';
}

/** Wishes read like requirements, and what one will gain often reads like a duty. */
const goesWith = (listed: SectionName | undefined, headed: SectionName): boolean =>
  (listed === 'required' && headed === 'preferred') || (listed === 'duties' && headed === 'benefits');

const itemsAfter = (lines: Line[], at: number): string[] => {
  const next = lines.slice(at + 1, at + 1 + ITEMS_TO_SAMPLE);
  const end = next.findIndex(({ kind }) => kind !== 'item');
  return next.slice(0, end < 0 ? undefined : end).map(({ text }) => text);
};

/** Also a list that has lost its bullets, which is a run of short paragraphs. */
const listAfter = (lines: Line[], at: number): string[] => {
  if (lines[at + 1]?.kind !== 'prose') return itemsAfter(lines, at);
  const next = lines.slice(at + 1, at + 1 + ITEMS_TO_SAMPLE);
  const end = next.findIndex(
    (line, index) =>
      line.kind !== 'prose' ||
      line.text.length > MAX_BARE_ITEM_LENGTH ||
      isBareHeading(line, next[index + 1]),
  );
  const run = next.slice(0, end < 0 ? undefined : end);
  return run.length < MIN_CLEAR_LIST ? [] : run.map(({ text }) => text);
};

const isSentence = ({ text }: Line): boolean => /[^.](?<!Inc|Ltd)\.$/.test(text);

/** A heading with no markup: a few words with no full stop, or the sentence that leads into a list. */
const isBareHeading = ({ kind, text }: Line, next: Line | undefined): boolean =>
  (kind === 'prose' || (kind === 'item' && text.endsWith(':') && !opensLikeADuty(text))) &&
  !/\d|[^.]\.(?!\.)|: ./.test(text) &&
  text.split(' ').length <= MAX_BARE_HEADING_WORDS &&
  !/^(?:strong|excellent|good|proven) /i.test(text) &&
  next !== undefined &&
  (next.kind === 'item' || next.text.length > 2 * text.length);

/** "About the role" is an overview where the duties follow under a heading of their own. */
const introducesDuties = (lines: Line[], at: number): boolean => {
  const following = lines.slice(at + 1, at + 1 + ITEMS_TO_SAMPLE);
  const end = following.findIndex(({ kind }) => kind !== 'prose');
  const next = following[end];
  return (
    end > 0 &&
    next?.kind === 'heading' &&
    sectionOfHeading(next.text) === 'duties' &&
    following[end + 1]?.kind === 'item'
  );
};

const isIntroduction = (lines: Line[], at: number): boolean =>
  lines[at]?.kind === 'prose' && onlyRecruits(lines[at].text) && lines[at + 1]?.kind !== 'item';

const NAMES_DUTIES = /responsibilities|duties|you(?:'ll| will) (?:do|be doing)/i;
const NAMES_A_TOPIC =
  /(?:customer|user|developer|client|patient|guest|employee) experience|reporting(?! to)|management|analysis|development$/i;

/** Among duties, "Customer experience" and "Reporting" head some more of them. */
const isGroupOfDuties = (lines: Line[], at: number, named: SectionName): boolean =>
  named !== 'benefits' &&
  NAMES_A_TOPIC.test((lines[at] as Line).text) &&
  sectionOfList(listAfter(lines, at)) === 'duties';

/** "What we value" may head the requirements, which must not be folded away. */
const underKnownHeading = (lines: Line[], at: number, { headed }: Position): SectionName | undefined => {
  const line = lines[at] as Line;
  const named = isSentence(line) ? undefined : sectionOfHeading(line.text);
  if (named === 'duties' && !NAMES_DUTIES.test(line.text) && introducesDuties(lines, at)) return 'overview';
  if (named && headed === 'duties' && isGroupOfDuties(lines, at, named)) return headed;
  if (named !== 'about' && named !== 'overview') return named;
  const listed = sectionOfList(listAfter(lines, at));
  // A company's values are worded like duties: "Build trust".
  return named === 'about' && listed === 'duties' ? named : (listed ?? named);
};

const underUnknownHeading = (lines: Line[], at: number, position: Position, names: Names): SectionName => {
  const [line, next] = [lines[at] as Line, lines[at + 1]];
  const { headed, body, depth } = position;
  const isSubheading = body === 'nothing' || isSentence(line) || (line.depth > depth && line.depth < 7);
  const stated = sectionOfParagraph(line.text);
  if (stated) return stated;
  const listed = sectionOfList(listAfter(lines, at));
  if (isSubheading && CORE.has(headed)) return headed === 'duties' && listed === 'required' ? listed : headed;
  if (
    /^why\b/i.test(line.text) &&
    (/join|this role/i.test(line.text) || line.text.toLowerCase().includes(names.company))
  )
    return at === 0 || /exists/i.test(line.text) ? 'about' : 'benefits';
  if (listed || next?.kind === 'item') {
    // Wishes seldom have subheadings, so a heading after them starts something else.
    if (headed === 'preferred' || FOLDED.has(headed)) return listed ?? 'details';
    return goesWith(listed, headed) ? headed : (listed ?? headed);
  }
  const following = next?.kind === 'prose' ? next.text : '';
  const own = sectionOfParagraph(following);
  if (own && !(own === 'legal' && lines[at + 2]?.kind === 'item')) return own;
  if (isAboutTheCompany(following, names) || (headed === 'about' && !isAboutTheRole(following, names)))
    return 'about';
  return headed === 'overview' ||
    isSubheading ||
    (CORE.has(headed) && following !== '' && mayContinue(headed, following))
    ? headed
    : 'details';
};

/** "To succeed in this role, you should have:" announces its list as a heading would. */
const announcedBy = (leadIn: string, items: string[], headed: SectionName): SectionName | undefined => {
  const lastSentence = leadIn.slice(leadIn.lastIndexOf('. ') + 1);
  const named = leadIn.endsWith(':') ? sectionOfHeading(lastSentence.slice(-MAX_LEAD_IN_LENGTH)) : undefined;
  const listed = sectionOfList(items);
  if (named === 'preferred' || (headed === 'required' && isWish(lastSentence))) return 'preferred';
  if (!CORE.has(headed)) return listed ?? (named && CORE.has(named) ? named : undefined);
  const isClear = named === listed || items.length >= MIN_CLEAR_LIST;
  return isClear && !goesWith(listed, headed) ? listed : undefined;
};

const ofParagraph = ({ text }: Line, items: string[], position: Position, names: Names): SectionName => {
  const { headed, current, body } = position;
  const own = sectionOfParagraph(text) ?? (CORE.has(headed) ? undefined : sectionOfLabel(text));
  if (own === 'required' && headed === 'preferred' && /^skills: /i.test(text)) return headed;
  if (own === 'details' && headed === 'benefits' && mayContinue(headed, text)) return headed;
  if (own && !(own === 'legal' && items.length > 0 && headed !== 'legal')) return own;
  if (headed === 'about' && (current === 'overview' || introducesTheRole(text, names))) return 'overview';
  if (items.length > 0) return announcedBy(text, items, headed) ?? headed;
  if (headed === 'duties' && body !== 'list' && onlyRecruits(text)) return 'overview';
  if (headed === 'overview') {
    const hasBegun = body !== 'nothing' && current === headed;
    return !hasBegun && isAboutTheCompany(text, names) ? 'about' : headed;
  }
  if (current === 'legal' && !isAboutTheRole(text, names)) return current;
  if (
    ASKING.has(headed) &&
    body === 'prose' &&
    text.length > MAX_LEAD_IN_LENGTH &&
    !mayContinue(headed, text) &&
    isAboutTheCompany(text, names)
  )
    return 'about';
  if (body !== 'list' || !CORE.has(headed)) return headed;
  // After its list, a section goes on only while the paragraphs keep to its subject.
  if (headed !== 'benefits' && isAboutTheCompany(text, names)) return 'about';
  if (current === headed && (mayContinue(headed, text) || text.length < MIN_ASIDE_LENGTH)) return headed;
  return current === 'about' && !isAboutTheRole(text, names) ? current : 'details';
};

/** The section of each line, and those that a heading named. */
const classify = (
  lines: Line[],
  opening: SectionName,
  names: Names,
  named: Set<SectionName>,
): SectionName[] => {
  let position: Position = { headed: opening, depth: 0, current: opening, body: 'nothing' };
  return lines.map((line, at) => {
    const isTitle = line.kind === 'heading' || isBareHeading(line, lines[at + 1]);
    const known = isTitle
      ? underKnownHeading(lines, at, position)
      : line.kind === 'prose' && sectionOfRunIn(line.text);
    if (known) {
      if (known !== 'overview') named.add(known);
      // A heading stays with the paragraph below it.
      const opensOverview = known === 'duties' && isTitle && isIntroduction(lines, at + 1);
      position = {
        headed: known,
        depth: line.depth,
        current: opensOverview ? 'overview' : known,
        body: 'nothing',
      };
    } else if (line.kind === 'heading' || (isTitle && line.kind === 'prose' && position.body === 'list')) {
      const section = underUnknownHeading(lines, at, position, names);
      if (CORE.has(section)) named.add(section);
      const depth = section === position.headed ? position.depth : line.depth;
      position = {
        headed: position.headed === 'overview' && !CORE.has(section) ? 'overview' : section,
        depth,
        current: section,
        body: 'nothing',
      };
    } else if (line.kind === 'item') {
      position.body = 'list';
      if (position.headed === 'overview' && CORE.has(position.current)) named.add(position.current);
    } else if (!isTitle) {
      position.current = ofParagraph(
        line,
        (line.text.endsWith(':') ? listAfter : itemsAfter)(lines, at),
        position,
        names,
      );
      if (position.body === 'nothing') position.body = 'prose';
    }
    return position.current === 'required' && isOnlyAWish(line.text) ? 'preferred' : position.current;
  });
};

type Source = Pick<Listing, 'kind' | 'title' | 'orgName' | 'description' | 'requirements'>;

/**
 * Divides a job's text into passages, each in one section. In the order given, they are the whole text.
 * It is empty where headings name too few sections for sorting to help.
 */
export const outlineOf = (listing: Source): Passage[] => {
  const text = `${listing.description}\n${listing.requirements}`;
  if (!isWork(listing.kind) || text.split(/[\n\r\u2028\u2029]+/).length > MAX_LINES || hasBuriedHeading(text))
    return [];
  const names = {
    company: listing.orgName.toLowerCase().replace(/^the /, '').split(/[ ,]/)[0] ?? '',
    title: listing.title.toLowerCase().split(/,| [-–(|]/)[0] ?? '',
  };
  const named = new Set<SectionName>(listing.requirements ? ['required'] : []);
  const outline: Passage[] = [];
  for (const [field, opening] of [
    ['description', 'overview'],
    ['requirements', 'required'],
  ] as const) {
    const lines = linesOf(listing[field]);
    const sections = classify(lines, opening, names, named);
    for (const [at, section] of sections.entries()) {
      if (section === sections[at - 1]) continue;
      const start = at === 0 ? 0 : (lines[at] as Line).start;
      if (at > 0) (outline.at(-1) as Passage).end = start;
      outline.push({ section, field, start, end: listing[field].length });
    }
  }
  return named.size > 1 && [...named].some((section) => CORE.has(section)) ? outline : [];
};
