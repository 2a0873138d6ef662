import { object } from 'yup';
import type { InferType } from 'yup';

import { listingSummarySchema } from '../catalogue/listings';
import { rankSchema } from '../catalogue/ranking';
import { endpoint } from '../platform/endpoint';
import { amount, choice, flag, id, integer, listOf, text } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { criteriaSchema } from './search';

export const MAX_COMPARED = 3;
export const MAX_SAVED_UNIVERSITIES = 200;

/** `best` is by ranking, after a university of exactly that name. */
export const UNIVERSITY_SORTS = ['best', 'name', 'tuition'] as const;

export const UNIVERSITY_FILTERS = ['country', 'maxRanking', 'minTuition', 'maxTuition'] as const;

export const organisationSummarySchema = rankSchema.shape({
  id,
  type: choice(['university', 'company']),
  name: text,
  country: text.nullable(),
  city: text.nullable(),
  logoUrl: text.nullable(),
  tuitionPerYear: amount.nullable(),
  livingCostPerYear: amount.nullable(),
  /** Of the two costs. */
  currency: text.nullable(),
  /** Open programs. */
  programCount: integer,
  isSample: flag,
  saved: flag,
});

export const organisationSchema = organisationSummarySchema
  .concat(listingSummarySchema.pick(['answers']))
  .shape({
    coverUrl: text.nullable(),
    website: text.nullable(),
    /** How many people it employs, such as "51–200". */
    size: text.nullable(),
    /** Markdown, as `requirements` is. */
    about: text,
    requirements: text,
    status: choice(['draft', 'published']),
    /** Verified owners. */
    ownerIds: listOf(id),
  });

export const universityCriteriaSchema = criteriaSchema
  .pick(['q', 'country', 'minTuition', 'maxTuition', 'currency'])
  .shape({ maxRanking: integer.min(1).max(100_000).optional() });

const counted = listOf(object({ value: text, count: integer }));

export const universityResultSchema = pageOf(organisationSummarySchema).shape({
  /** Both on the first page only. Each filter is counted without its own choice. */
  total: integer.nullable(),
  counts: object({
    country: counted,
    maxRanking: counted,
    minTuition: counted,
    maxTuition: counted,
  }).nullable(),
  /** With no results: the one filter whose removal brings back the most. */
  dropFilter: object({ name: choice(UNIVERSITY_FILTERS), count: integer }).nullable(),
  /** The query as it was understood, where a typo was mended. */
  correctedQuery: text.nullable(),
});

export type OrganisationSummary = InferType<typeof organisationSummarySchema>;
export type Organisation = InferType<typeof organisationSchema>;
export type UniversityCriteria = InferType<typeof universityCriteriaSchema>;
export type UniversityResult = InferType<typeof universityResultSchema>;
export type UniversitySort = (typeof UNIVERSITY_SORTS)[number];

export const searchUniversities = endpoint({
  method: 'GET',
  path: '/universities',
  summary: 'Search universities by name or initials, country, ranking and tuition',
  query: universityCriteriaSchema.concat(pageQuery).shape({
    sort: choice(UNIVERSITY_SORTS).default('best'),
    /** Longer than other lists' cursors, since it carries a name. */
    cursor: text.max(4000).optional(),
  }),
  response: universityResultSchema,
});

export const getOrganisation = endpoint({
  method: 'GET',
  path: '/organisations/:id',
  summary: "A university's or a company's page",
  response: organisationSchema,
});

export const listSavedUniversities = endpoint({
  method: 'GET',
  path: '/saved-universities',
  summary: 'Saved universities, latest first',
  query: pageQuery,
  response: pageOf(organisationSummarySchema),
});

export const saveUniversity = endpoint({
  method: 'PUT',
  path: '/saved-universities/:id',
  summary: 'Save a university',
});

export const unsaveUniversity = endpoint({
  method: 'DELETE',
  path: '/saved-universities/:id',
  summary: 'Remove a saved university',
});
