import { object } from 'yup';
import type { InferType, Schema, StringSchema } from 'yup';

import { byFacet } from '../catalogue/facets';
import { factSchema } from '../catalogue/facts';
import {
  BLANK_LISTING,
  LISTING_STATUSES,
  listingContentSchema,
  listingSummarySchema,
} from '../catalogue/listings';
import type { ListingContent, ListingKind } from '../catalogue/listings';
import { feeSchema, paySchema } from '../catalogue/money';
import type { Money } from '../catalogue/money';
import { changesTo } from '../platform/changes';
import { endpoint } from '../platform/endpoint';
import { amount, choice, countryCode, flag, instant, integer, listOf, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { emptyAsNull, typedAddress, typedCurrency } from './workspace';

const WORK: ListingKind[] = ['job', 'internship'];

/** The fields that only some kinds have. */
const KINDS_WITH: Partial<Record<keyof ListingContent, ListingKind[]>> = {
  pay: WORK,
  ...byFacet(({ kinds }) => kinds),
  entryLevel: WORK,
  workMode: [...WORK, 'program'],
  remoteAnywhere: [...WORK, 'program'],
  minYears: WORK,
  visa: WORK,
  level: WORK,
  terms: WORK,
  role: WORK,
  tuition: ['program'],
  homeTuition: ['program'],
  internationalTuition: ['program'],
  modules: ['program'],
  languages: ['program'],
  intakes: ['program'],
  studyModes: ['program'],
  award: ['scholarship'],
  countries: ['scholarship'],
  deadlineRecurs: ['program', 'scholarship'],
};

export const kindHas = (kind: ListingKind, field: keyof ListingContent): boolean =>
  KINDS_WITH[field]?.includes(kind) ?? true;

/** What was typed under another kind must neither be stored nor fail the form from out of sight. */
const blankOtherKinds = (form: { kind: ListingKind } | null): unknown => {
  const foreign = Object.entries(BLANK_LISTING).filter(
    ([field]) => form && !kindHas(form.kind, field as keyof ListingContent),
  );
  return form && { ...form, ...Object.fromEntries(foreign) };
};

const figure = amount.label('The amount').min(0).max(1e12).nullable();
const figures = {
  min: figure,
  max: figure.test('order', 'The highest amount is below the lowest', (max, { parent }) => {
    return max === null || max >= ((parent as Money).min ?? 0);
  }),
  currency: typedCurrency,
};
const unstatedAsNull = (money: Money | null): Money | null =>
  money?.min === null && money.max === null ? null : money;
const feeForm = feeSchema.shape(figures).nullable().transform(unstatedAsNull);

const placeForm = object({
  city: typed('City', 200).nullable().transform(emptyAsNull),
  region: typed('Region', 100)
    .optional()
    .transform((region: string) => region || undefined),
  country: countryCode.nullable(),
});

const optionalText = (field: 'deadlineNote' | 'moneyNote'): Schema<string | null> =>
  (listingContentSchema.fields[field] as StringSchema<string | null>).transform(emptyAsNull);

/** A listing as its poster writes it. The server adds their time zone and the date of posting. */
export const listingFormSchema = listingContentSchema
  .omit(['timeZone', 'postedAt'])
  .shape({
    pay: paySchema.shape(figures).nullable().transform(unstatedAsNull),
    tuition: feeForm,
    homeTuition: feeForm.default(null),
    internationalTuition: feeForm.default(null),
    award: feeForm,
    locations: listOf(placeForm).max(100),
    deadlineNote: optionalText('deadlineNote'),
    moneyNote: optionalText('moneyNote'),
    applyUrl: typedAddress('Address'),
  })
  .transform(blankOtherKinds);

export const managedRowSchema = listingSummarySchema.shape({
  /** Withdrawn applications are not counted. */
  applicants: integer,
  unreviewed: integer,
  /** A moderator has hidden it, so its owner cannot open it. */
  hidden: flag,
  expiresAt: instant.nullable(),
  /** It has left search by its date, but nobody has closed it, so unreviewed applications await their refund. */
  awaitsClosing: flag,
});

export const managedListingSchema = managedRowSchema.shape({
  /** What the editor starts from. A value that the text itself gives is null here, so that it follows the text. */
  form: listingFormSchema,
  /** Somebody has applied, if only to withdraw. That fixes the kind, and rules out going back to draft. */
  hasApplications: flag,
  /** Set when an entry-level listing asks for years of experience. */
  warning: text.nullable(),
  /** A closing date found in the text. It counts only once it is saved as the deadline. */
  deadlineHint: factSchema.nullable(),
});

export type ListingForm = InferType<typeof listingFormSchema>;
export type ManagedRow = InferType<typeof managedRowSchema>;
export type ManagedListing = InferType<typeof managedListingSchema>;

export const listManagedListings = endpoint({
  method: 'GET',
  path: '/console/organisations/:id/listings',
  summary: "Your organisation's listings, newest first",
  query: pageQuery.shape({ status: choice(LISTING_STATUSES).optional(), q: typed('Search', 200).optional() }),
  response: pageOf(managedRowSchema),
});

export const createListing = endpoint({
  method: 'POST',
  path: '/console/organisations/:id/listings',
  summary: 'Write a listing, which starts as a draft',
  body: listingFormSchema,
  response: managedListingSchema,
});

export const getManagedListing = endpoint({
  method: 'GET',
  path: '/console/listings/:id',
  summary: 'One of your listings, as its editor needs it',
  response: managedListingSchema,
});

export const updateListing = endpoint({
  method: 'PUT',
  path: '/console/listings/:id',
  summary: 'Replace one of your listings. Imports leave it alone from then on',
  body: listingFormSchema,
  response: managedListingSchema,
});

export const changeListing = endpoint({
  method: 'PATCH',
  path: '/console/listings/:id',
  summary: 'Change some fields of a listing. With `previous`, a field that has changed meanwhile is refused',
  body: changesTo(listingFormSchema),
  response: managedListingSchema,
});

export const publishListing = endpoint({
  method: 'POST',
  path: '/console/listings/:id/publish',
  summary: 'Open a draft, or reopen a closed listing. Refused with NOT_VERIFIED until your claim is approved',
  response: managedListingSchema,
});

export const publishDrafts = endpoint({
  method: 'POST',
  path: '/console/organisations/:id/publish-drafts',
  summary: 'Open all your drafts, as after an import, except those whose deadline has passed',
  response: object({ published: integer }),
});

export const unpublishListing = endpoint({
  method: 'POST',
  path: '/console/listings/:id/unpublish',
  summary: 'Turn a listing that nobody has applied to back into a draft',
  response: managedListingSchema,
});

export const deleteDraft = endpoint({
  method: 'DELETE',
  path: '/console/listings/:id',
  summary: 'Delete one of your drafts',
});
