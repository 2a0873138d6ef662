import { object } from 'yup';
import type { InferType, Schema } from 'yup';

import { endpoint } from '../platform/endpoint';
import {
  amount,
  choice,
  countryCode,
  day,
  flag,
  id,
  instant,
  integer,
  listOf,
  text,
  timeZone,
  typed,
  webAddress,
} from '../platform/fields';
import { facetFields } from './facets';
import type { FacetValue } from './facets';
import { factSchema } from './facts';
import { feeSchema, paySchema } from './money';
import { passageSchema } from './sections';
import { SUBJECTS } from './subjects';
import { termSchema } from './terms';

export const LISTING_KINDS = ['job', 'internship', 'program', 'scholarship'] as const;
export const isWork = (kind: ListingKind): boolean => kind === 'job' || kind === 'internship';
export const LISTING_STATUSES = ['draft', 'open', 'closed'] as const;
export const DEGREE_LEVELS = ['undergrad', 'postgrad'] as const;
export const WORK_MODES = ['onsite', 'hybrid', 'remote'] as const;
export const STUDY_MODES = ['fulltime', 'parttime', 'campus', 'online'] as const;
export const VISA_TERMS = ['sponsors', 'none', 'citizens'] as const;
export const LISTING_LEVELS = ['student', 'entry', 'experienced', 'senior'] as const;
export const isEntryLevel = (level: ListingLevel): boolean => level === 'student' || level === 'entry';
const MAX_DESCRIPTION_LENGTH = 50_000;

export type ListingKind = (typeof LISTING_KINDS)[number];
export type ListingStatus = (typeof LISTING_STATUSES)[number];
export type ListingLevel = (typeof LISTING_LEVELS)[number];
export type Qualification = FacetValue<'qualification'>;
export type VisaTerms = (typeof VISA_TERMS)[number];

/** A place that could not be settled keeps its text in `city` and has no country. */
export const placeSchema = object({
  city: typed('City', 200).nullable(),
  region: typed('Region', 100).optional(),
  country: countryCode.nullable(),
});

/** The part of the content that rows show and search filters by. Null means that nothing was found. */
export const headlineSchema = object({
  kind: choice(LISTING_KINDS),
  title: typed('Title', 300).required('Enter a title'),
  ...facetFields,
  /** True for the levels `student` and `entry`. A poster who gives no level may set it. */
  entryLevel: flag,
  degreeLevel: choice(DEGREE_LEVELS).nullable(),
  minGpa: amount.label('Minimum GPA').min(0).max(4).nullable(),
  /** For a scholarship, whose nationals may apply (empty: anyone). Otherwise, the countries of `locations`. */
  countries: listOf(countryCode).max(250),
  locations: listOf(placeSchema).max(100),
  workMode: choice(WORK_MODES).nullable(),
  remoteAnywhere: flag,
  pay: paySchema.nullable(),
  tuition: feeSchema.nullable(),
  award: feeSchema.nullable(),
  durationMonths: amount.label('Duration').positive().max(120).nullable(),
  deadline: day.nullable(),
  /** The source gave no year, so `deadline` is its next occurrence: "Usually 31 December". */
  deadlineRecurs: flag,
  postedAt: instant.nullable(),
  subject: choice(SUBJECTS).nullable(),
  minYears: amount.label('Years of experience').min(0).max(50).nullable(),
  visa: choice(VISA_TERMS).nullable(),
  /** Teaching languages, by their English names. */
  languages: listOf(typed('A language', 40).required()).max(10),
  /** Months of the year in which a program starts, 1 to 12. */
  intakes: listOf(integer.min(1).max(12)).max(12),
  studyModes: listOf(choice(STUDY_MODES)).max(STUDY_MODES.length),
  // A new field needs a default, so that a client that does not know it can still post.
  level: choice(LISTING_LEVELS).nullable().default(null),
  terms: listOf(termSchema).max(12).default([]),
  /** The occupation that the title names. */
  role: typed('Role', 100).nullable().default(null),
  /** Where a program charges them differently. `tuition` then spans both. */
  homeTuition: feeSchema.nullable().default(null),
  internationalTuition: feeSchema.nullable().default(null),
});

/** The part that only the listing's own page shows. */
export const bodySchema = object({
  /** Markdown: headings, paragraphs, lists, emphasis and links. No HTML and no images. */
  description: typed('Description', MAX_DESCRIPTION_LENGTH),
  /** Markdown, as above. */
  requirements: typed('Requirements', 20_000),
  startsOn: day.nullable(),
  /** The zone in which the deadline's day ends. */
  timeZone: timeZone.nullable(),
  /** The source's own words where they say more than the figure or date does, or stand in for one. */
  deadlineNote: typed('Deadline note', 1000).nullable(),
  moneyNote: typed('Note on pay or fees', 1000).nullable(),
  modules: listOf(typed('A module', 200).required()).max(100),
  applyUrl: webAddress('Address').nullable(),
});

/** Everything that a poster or an imported file says about a listing. */
export const listingContentSchema = headlineSchema.concat(bodySchema);

export const listingSummarySchema = headlineSchema.shape({
  id,
  orgId: id,
  orgName: text,
  orgLogoUrl: text.nullable(),
  /** The organisation has a verified owner, so the listing takes applications here. */
  appliesHere: flag,
  /** The organisation's record with applicants, once there is enough of one to judge. */
  answers: object({ rate: amount, usualDays: amount.nullable() }).nullable(),
  /** Closed once the deadline has passed, whatever is stored. */
  status: choice(LISTING_STATUSES),
  /** Open, but its term or year has passed, or it is over a year old with no sign of life. */
  probablyClosed: flag.optional(),
  isSample: flag,
  createdAt: instant,
  saved: flag,
  applied: flag,
  seen: flag,
});

export const convertedSchema = feeSchema.omit(['period']).shape({ rateDate: day }).nullable();

export const listingSchema = listingSummarySchema.concat(bodySchema).shape({
  facts: listOf(factSchema),
  /** The fields whose values were read from the text. The others come from `source`. */
  readFields: listOf(text),
  /** Who gave its fields: the organisation, or the site that it was imported from. Null for an unnamed file. */
  source: text.nullable(),
  /** When a feed last offered it. Null where none ever has. */
  confirmedAt: instant.nullable(),
  /** How its text sorts into sections. Empty where it is best read as posted. */
  outline: listOf(passageSchema),
  /** Its pay, award or the caller's fee, in the currency of the caller's country. */
  converted: convertedSchema,
  orgWebsite: text.nullable(),
  /** The employer's entry in a government's register of visa sponsors. Null too where the posting refuses. */
  sponsorLicence: object({ country: text, name: text, registerDate: day }).nullable(),
  /** The caller's private note. */
  note: text,
  /** The owner whom Message reaches. */
  contactId: id.nullable(),
});

export type Place = InferType<typeof placeSchema>;
export type Fact = InferType<typeof factSchema>;
export type Headline = InferType<typeof headlineSchema>;
export type ListingContent = InferType<typeof listingContentSchema>;
export type ListingSummary = InferType<typeof listingSummarySchema>;
/** The API calls this an opportunity. */
export type Listing = InferType<typeof listingSchema>;

const blankOf = ({ spec, type }: Schema): unknown =>
  spec.nullable ? null : { array: [], boolean: false, string: '' }[type];

/** Content with nothing stated, to spread what is known over. */
export const BLANK_LISTING = {
  ...Object.fromEntries(
    Object.entries(listingContentSchema.fields).map(([name, field]) => [name, blankOf(field as Schema)]),
  ),
  kind: 'job',
} as ListingContent;

export const getListing = endpoint({
  method: 'GET',
  path: '/opportunities/:id',
  summary: 'One listing in full',
  response: listingSchema,
});

export const closeListing = endpoint({
  method: 'POST',
  path: '/opportunities/:id/close',
  summary: "Close your organisation's listing, which refunds the applications not yet reviewed",
  response: listingSchema,
});

export const renewListings = endpoint({
  method: 'POST',
  path: '/opportunities/renew',
  summary: "Give your organisation's open listings with no deadline another 90 days",
  body: object({ ids: listOf(id).min(1).max(1000) }),
  response: object({ renewed: integer }),
});
