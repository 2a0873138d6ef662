import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, flag, id, integer, listOf, repeated, text } from '../platform/fields';
import { LISTING_KINDS, listingContentSchema } from './listings';

/** Everything that a file's column can be matched to, with its label in the console. */
export const IMPORT_FIELD_LABELS = {
  title: 'Title',
  organisation: 'Organisation',
  kind: 'Kind',
  description: 'Description',
  section: 'Extra section of the description',
  sectionTitle: 'Heading of an extra section',
  requirements: 'Requirements',
  location: 'Location',
  otherLocations: 'Other locations',
  city: 'City',
  region: 'State or region',
  country: 'Country',
  workMode: 'Work mode',
  remote: 'Remote (yes or no)',
  hybrid: 'Hybrid (yes or no)',
  employmentType: 'Employment type',
  level: 'Seniority or degree level',
  minYears: 'Years of experience',
  visa: 'Visa sponsorship',
  subject: 'Field',
  pay: 'Pay',
  payMin: 'Lowest pay',
  payMax: 'Highest pay',
  payShown: 'Show the pay (yes or no)',
  payType: 'Type of pay',
  currency: 'Currency',
  period: 'Period of pay or fees',
  tuition: 'Tuition',
  award: 'Award',
  deadline: 'Deadline',
  timeZone: 'Time zone of the deadline',
  posted: 'Date posted',
  starts: 'Start date or intakes',
  duration: 'Duration',
  languages: 'Teaching languages',
  studyMode: 'Study mode',
  online: 'Online (yes or no)',
  modules: 'Modules',
  basis: 'Scholarship basis',
  minGpa: 'Minimum GPA',
  nationalities: 'Eligible nationalities',
  url: 'Link',
  baseUrl: 'Site that partial links start from',
  website: "Organisation's website",
  orgAbout: 'About the organisation',
  orgSize: 'Number of employees',
  reference: 'Reference number',
  active: 'Open (yes or no)',
  ranking: 'Ranking',
  livingCost: 'Living cost a year',
  rent: 'Rent a month',
  insurance: 'Insurance a year',
  ignore: 'Leave out',
} as const;

export const ENCODING_LABELS = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1254': 'Turkish',
  'windows-1256': 'Arabic',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];
export const IMPORT_KINDS = [...LISTING_KINDS, 'university'] as const;
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export const IMPORT_UPLOAD_LIMITS = { bytes: 5 * 1024 * 1024, rows: 5000 } as const;
export const PREVIEW_ITEMS = 10;

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `row` is the row as a spreadsheet numbers it, or the record's position in JSON and XML, from 1. */
const remarkSchema = object({ row: integer, reason: text });

/** What happens to a listing that is already stored. */
const changeSchema = object({
  id,
  /** As it was before. */
  title: text,
  action: choice(['updated', 'closed', 'reopened']),
  /** Null for one that has vanished from its source. */
  row: integer.nullable(),
  /** Which of these an update changes. It may change only something smaller. */
  aspects: listOf(choice(['title', 'place', 'description', 'pay', 'deadline', 'link'])),
});

/** Every row is counted once: as created, updated, unchanged, a duplicate or refused. */
export const importReportSchema = object({
  created: integer,
  updated: integer,
  unchanged: integer,
  duplicates: integer,
  /** Listings that close, because their row is marked inactive or has vanished from its source. */
  closed: integer,
  refused: listOf(remarkSchema),
  /** Rows that went in without something that could not be read. */
  warnings: listOf(remarkSchema),
  duplicateRows: listOf(remarkSchema),
  changes: listOf(changeSchema),
  /** Columns of unknown name that were matched by what they hold. */
  guessedColumns: listOf(object({ name: text, field: choice(IMPORT_FIELDS) })),
  /** Columns that hold something and were left out, the fullest first. */
  unusedColumns: listOf(text),
});

/** `field` is null for a column whose name is unknown; it is left out unless `map` matches it. */
const columnSchema = object({ name: text, field: choice(IMPORT_FIELDS).nullable(), example: text });

export const importPreviewSchema = importReportSchema.shape({
  columns: listOf(columnSchema),
  items: listOf(listingContentSchema),
  /** The uploader is not verified, so the listings are saved as drafts. */
  asDrafts: flag,
});

export const uploadQuery = object({
  /** For rows that do not state their own. */
  kind: choice(LISTING_KINDS).optional(),
  /** Each as "Their column=field". */
  map: repeated(text.max(300)),
  dateOrder: choice(DATE_ORDERS).optional(),
  /** For a text file that is not Unicode, such as windows-1252. */
  encoding: text.max(40).optional(),
});

export type ImportRemark = InferType<typeof remarkSchema>;
export type ImportChange = InferType<typeof changeSchema>;
export type ImportReport = InferType<typeof importReportSchema>;
export type ImportColumn = InferType<typeof columnSchema>;
export type ImportPreview = InferType<typeof importPreviewSchema>;

export const previewImport = endpoint({
  method: 'POST',
  path: '/organisations/:id/imports/preview',
  summary: 'What importing one file (multipart/form-data) into your organisation would do. Stores nothing',
  query: uploadQuery,
  response: importPreviewSchema,
});

export const commitImport = endpoint({
  method: 'POST',
  path: '/organisations/:id/imports',
  summary: 'Import one file (multipart/form-data) into your organisation. Sending it again changes nothing',
  query: uploadQuery,
  response: importReportSchema,
});
