import { BLANK_LISTING, isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent, ListingKind } from '@student-career/contract/catalogue/listings';
import { SUBJECT_LABELS, SUBJECTS } from '@student-career/contract/catalogue/subjects';

import { addToDay } from '../../../platform/local-time';
import { consistent } from '../../listings/rules';
import type { Deadline } from '../../values/deadline';
import type { MappedRow } from '../columns/row';
import { digestOf, identityOf } from '../matching/identity';
import type { Identity } from '../matching/identity';
import { quoted, RowProblem } from '../problems';
import { clipped, nameKey } from '../text';
import { durationOf, programFrom, scholarshipFrom } from './academic';
import type { FileContext } from './context';
import { payFrom } from './cost';
import { isActive, kindOf, termsOf } from './nature';
import { descriptionOf, requirementsOf } from './prose';
import { whereOf } from './where';

/** One row, read as a listing. */
export interface Posting {
  row: number;
  orgName: string;
  content: ListingContent;
  active: boolean;
  identity: Identity;
  digest: string;
  /** Of a source's row, if the same cells will always be read the same way. */
  fingerprint?: string;
}

const MAX_ORG_NAME_LENGTH = 200;
const MAX_REFERENCE_LENGTH = 500;

const SUBJECT_BY_NAME = new Map(
  SUBJECTS.flatMap((subject) =>
    [subject, nameKey(SUBJECT_LABELS[subject])].map((name) => [name, subject] as const),
  ),
);

export const orgNameOf = (row: MappedRow, name = row.text('organisation')): string => {
  const bare = name.replace(/^(sponsor|provider|company|employer): */i, '');
  if (!bare)
    throw new RowProblem('The row names no organisation. Fill it in, or name one for the whole file.');
  if (bare.length > MAX_ORG_NAME_LENGTH) {
    throw new RowProblem(`An organisation's name can have at most ${MAX_ORG_NAME_LENGTH} characters.`);
  }
  return bare;
};

/** Programs and scholarships often describe their deadline in words. A job's has to be a date. */
const deadlineOf = (row: MappedRow, kind: ListingKind, file: FileContext): Deadline => {
  const text = row.text('deadline');
  const { value, problem, isUsableNote } = file.deadline(text);
  if (isWork(kind) && value.deadlineRecurs) throw new RowProblem(`The deadline ${quoted(text)} has no year.`);
  if (problem && (isWork(kind) || !isUsableNote)) throw new RowProblem(`The deadline ${problem}.`);
  if (problem) row.warnings.push(`The deadline ${problem}, so its words are shown in place of one.`);
  return value;
};

const DAYS_AGO = /^(?:posted )?(?:today|(yesterday)|(\d\d?) days? ago)$/i;

const postedAtOf = (row: MappedRow, file: FileContext): string | null => {
  const stated = row.text('posted');
  const [isRelative, yesterday, days = yesterday ? 1 : 0] = DAYS_AGO.exec(stated) ?? [];
  const text = isRelative && file.isFresh ? addToDay(file.today, -Number(days), 'day') : stated;
  const date = text ? file.date(text) : undefined;
  if (date?.problem) row.warnings.push(`The date posted ${date.problem}, so it is left out.`);
  return date?.day ? date.instant : null;
};

export const referenceOf = (row: MappedRow): string => clipped(row.text('reference'), MAX_REFERENCE_LENGTH);

/** A partial link starts from the base's own path, unless it repeats that. */
const resolved = (link: string, base: URL | null): URL | null => {
  const folder = base?.pathname.replace(/\/$/, '') ?? '';
  const whole = /^\/(?!\/)/.test(link) && !link.startsWith(folder) ? folder + link : link;
  return URL.parse(whole.replace(/^(?=www\.)/, 'https://'), base?.href);
};

export const linkOf = (row: MappedRow): string | null => {
  const links = [
    ...row.cells('url').map(({ values }) => values.find(Boolean)?.trim() ?? ''),
    ...row.cells('title').flatMap(({ column }) => row.source.hyperlinks?.get(column) ?? []),
  ];
  const base = URL.parse(row.text('baseUrl'));
  const url = links
    .map((link) => resolved(link, base))
    .find((each) => each && /^https?:$/.test(each.protocol));
  if (!url && links[0])
    row.warnings.push(
      `The link ${quoted(links[0])} is not a full web address, so it is left out. To keep it, name the site that it starts from.`,
    );
  return url?.href ?? null;
};

/** A bare domain will do. */
export const websiteOf = (row: MappedRow): string | null => {
  const url = URL.parse(row.text('website').replace(/^(?=[\w-]+(\.[\w-]+)+(\/|$))/, 'https://'));
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
};

const particularsOf = (
  row: MappedRow,
  content: ListingContent,
  file: FileContext,
): Partial<ListingContent> => {
  if (content.kind === 'program') return programFrom(row, content, file);
  if (content.kind === 'scholarship') return scholarshipFrom(row, content);
  return { ...termsOf(row, content.kind), ...payFrom(row, content.countries) };
};

export const postingOf = (row: MappedRow, file: FileContext): Posting => {
  const title = row.text('title');
  if (!title) throw new RowProblem('The row has no title.');
  if (/^(grand |sub)?totals?:?$/i.test(title)) throw new RowProblem('The row is a total, not a listing.');
  if (row.isFiller()) throw new RowProblem('The row has a title and only placeholders such as "N/A".');
  const orgName = orgNameOf(row);
  const kind = kindOf(row, file.kind);
  const starts = row.text('starts');
  const common: ListingContent = {
    ...BLANK_LISTING,
    ...deadlineOf(row, kind, file),
    ...whereOf(row, file),
    kind,
    title,
    description: descriptionOf(row),
    requirements: requirementsOf(row),
    subject: SUBJECT_BY_NAME.get(nameKey(row.text('subject'))) ?? null,
    durationMonths: durationOf(row),
    startsOn: (starts && file.date(starts).day) || null,
    timeZone: row.text('timeZone') || null,
    postedAt: postedAtOf(row, file),
    applyUrl: linkOf(row),
  };
  const content = file.validated(consistent({ ...common, ...particularsOf(row, common, file) }));
  const active = isActive(row);
  return {
    row: row.source.number,
    orgName,
    content,
    active,
    digest: digestOf(content, active),
    identity: identityOf(content, referenceOf(row), file.isNumbered),
  };
};
