import { object } from 'yup';
import type { InferType } from 'yup';

import { APPLICATION_STATUSES } from '../applying/applications';
import { SUBJECTS } from '../catalogue/subjects';
import { EDUCATION_LEVELS, personSchema } from '../people/accounts';
import { endpoint } from '../platform/endpoint';
import {
  amount,
  choice,
  countryCode,
  flag,
  id,
  instant,
  integer,
  listOf,
  text,
  typed,
} from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_EXPORTED_APPLICANTS = 10_000;

/** A person with the part of their profile that an organisation chooses by. */
export const candidateSchema = personSchema.shape({
  country: text.nullable(),
  educationLevel: choice(EDUCATION_LEVELS).nullable(),
  interests: listOf(text),
  skills: listOf(text),
  graduationYear: integer.nullable(),
});

/** An application as the listing's owners see it. Withdrawing empties the note and all that follows it here. */
export const applicantSchema = object({
  id,
  listingId: id,
  listingTitle: text,
  status: choice(APPLICATION_STATUSES),
  boosted: flag,
  createdAt: instant,
  /** Null once they have deleted their account. */
  person: candidateSchema.nullable(),
  coverNote: text,
  cvUrl: text.nullable(),
  email: text.nullable(),
  gpa: amount.nullable(),
  /** Null unless the scholarship is need-based, and was when they applied. */
  needFlag: flag.nullable(),
});

/** With no filter, the applicants of every organisation that you own. */
const applicantFilter = object({
  orgId: id.optional(),
  listingId: id.optional(),
  status: choice(APPLICATION_STATUSES).optional(),
});

const prospectFilter = object({
  q: typed('Search', 80).optional(),
  country: countryCode.optional(),
  educationLevel: choice(EDUCATION_LEVELS).optional(),
  interest: choice(SUBJECTS).optional(),
});

export type Candidate = InferType<typeof candidateSchema>;
export type Applicant = InferType<typeof applicantSchema>;
export type ApplicantFilter = InferType<typeof applicantFilter>;
export type ProspectFilter = InferType<typeof prospectFilter>;

export const listApplicants = endpoint({
  method: 'GET',
  path: '/console/applicants',
  summary: 'Applications to your listings: boosted ones first, then the newest',
  query: pageQuery.concat(applicantFilter),
  response: pageOf(applicantSchema),
});

export const listUndecided = endpoint({
  method: 'GET',
  path: '/console/applicants/undecided',
  summary: 'The ids of all in that list who are neither accepted, rejected nor withdrawn',
  query: applicantFilter,
  response: object({ ids: listOf(id) }),
});

export const getApplicant = endpoint({
  method: 'GET',
  path: '/console/applicants/:id',
  summary: 'One application to a listing of yours',
  response: applicantSchema,
});

export const exportApplicants = endpoint({
  method: 'GET',
  path: '/console/applicants/export',
  summary: 'The same list as CSV, in which no cell can run as a formula',
  query: applicantFilter,
  response: object({ csv: text }),
});

export const listProspects = endpoint({
  method: 'GET',
  path: '/console/prospects',
  summary: 'For verified educators: the students who let universities contact them, newest first',
  query: pageQuery.concat(prospectFilter),
  response: pageOf(candidateSchema),
});
