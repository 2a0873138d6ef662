import { object } from 'yup';
import type { InferType, StringSchema } from 'yup';

import { userSchema } from '../people/accounts';
import { changesTo } from '../platform/changes';
import { CURRENCIES } from '../platform/currencies';
import { endpoint } from '../platform/endpoint';
import {
  amount,
  choice,
  countryCode,
  id,
  integer,
  listOf,
  text,
  typed,
  webAddress,
} from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

const MAX_PAGE_TEXT_LENGTH = 20_000;

/** A field that a form leaves empty is stored as "Not stated". */
export const emptyAsNull = (value: string | null): string | null => value?.trim() || null;

export const typedCurrency = text
  .trim()
  .uppercase()
  .test('currency', 'Enter a currency code such as EUR', (code) => code == null || CURRENCIES.has(code));

/** People leave out the scheme, as they do in a browser. */
const withScheme = (address: string | null): string | null =>
  address && /^([\p{L}\p{N}-]+\.)+\p{L}{2,}(:\d+)?([/?#]|$)/u.test(address) ? `https://${address}` : address;

export const typedAddress = (label: string): StringSchema<string | null> =>
  webAddress(label).nullable().transform(emptyAsNull).transform(withScheme);

const cost = (label: string) => amount.label(label).min(0).max(1e12).nullable();

/** The name is missing on purpose: it is what a moderator verified. */
export const pageFormSchema = object({
  logoUrl: text.max(200).nullable(),
  coverUrl: text.max(200).nullable(),
  about: typed('About', MAX_PAGE_TEXT_LENGTH),
  requirements: typed('Requirements', MAX_PAGE_TEXT_LENGTH),
  country: countryCode.nullable(),
  city: typed('City', 200).nullable().transform(emptyAsNull),
  website: typedAddress('Website'),
  ranking: integer.label('Ranking').min(1).max(100_000).nullable(),
  tuitionPerYear: cost('Tuition'),
  livingCostPerYear: cost('Living cost'),
  currency: typedCurrency
    .nullable()
    .transform(emptyAsNull)
    .when(['tuitionPerYear', 'livingCostPerYear'], (costs, currency) =>
      costs.some((value) => value !== null) ? currency.required('Say which currency this is in') : currency,
    ),
});

const managedOrganisationSchema = object({
  id,
  name: text,
  type: choice(['university', 'company']),
  logoUrl: text.nullable(),
  /** A draft until a moderator approves its claim. */
  status: choice(['draft', 'published']),
});

export const workspaceSchema = managedOrganisationSchema.shape({
  page: pageFormSchema,
  /** Applications that nobody has answered, and that have not been refunded. */
  unreviewed: integer,
  /** Listings with no deadline that are about to close unless they are renewed. */
  endingIds: listOf(id),
});

export type PageForm = InferType<typeof pageFormSchema>;
export type ManagedOrganisation = InferType<typeof managedOrganisationSchema>;
export type Workspace = InferType<typeof workspaceSchema>;

export const listManagedOrganisations = endpoint({
  method: 'GET',
  path: '/console/organisations',
  summary: 'The organisations that you own or are drafting, by name',
  query: pageQuery.shape({ q: typed('Search', 200).optional() }),
  response: pageOf(managedOrganisationSchema),
});

export const getWorkspace = endpoint({
  method: 'GET',
  path: '/console/organisations/:id',
  summary: "Your organisation's page, and what waits for you there",
  response: workspaceSchema,
});

export const updatePage = endpoint({
  method: 'PUT',
  path: '/console/organisations/:id',
  summary: "Replace your organisation's page",
  body: pageFormSchema,
  response: workspaceSchema,
});

export const changePage = endpoint({
  method: 'PATCH',
  path: '/console/organisations/:id',
  summary: 'Change some fields of the page. With `previous`, a field that has changed meanwhile is refused',
  body: changesTo(pageFormSchema),
  response: workspaceSchema,
});

export const switchOrganisation = endpoint({
  method: 'POST',
  path: '/console/organisations/:id/switch',
  summary: 'Make this the organisation that your console shows',
  response: userSchema,
});
