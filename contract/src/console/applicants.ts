import { object } from 'yup';
import type { InferType } from 'yup';

import { APPLICATION_STATUSES } from '../applying/applications';
import { screeningAnswerSchema } from '../applying/screening';
import { SUBJECTS } from '../catalogue/subjects';
import { MAX_MESSAGE_LENGTH } from '../chat/messages';
import { EDUCATION_LEVELS, personSchema } from '../people/accounts';
import { gradeSchema } from '../people/grades';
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
export const MAX_REVIEW_NOTE_LENGTH = 2000;
export const MAX_MESSAGED_AT_ONCE = 100;
/** `newest` puts boosted applications first. `match` counts the listing's skills, so it needs a `listingId`. */
export const APPLICANT_SORTS = ['newest', 'match', 'name', 'graduation'] as const;

/** A person with the part of their profile that an organisation chooses by. */
export const candidateSchema = personSchema.shape({
  country: text.nullable(),
  educationLevel: choice(EDUCATION_LEVELS).nullable(),
  interests: listOf(text),
  skills: listOf(text),
  graduationYear: integer.nullable(),
});

/** The organisation's own marks. The applicant never sees them. */
export const reviewSchema = object({ shortlisted: flag, note: typed('The note', MAX_REVIEW_NOTE_LENGTH) });

/** An application as the listing's owners see it. Withdrawing empties the cover note and all that follows it here. */
export const applicantSchema = reviewSchema.shape({
  id,
  listingId: id,
  listingTitle: text,
  status: choice(APPLICATION_STATUSES),
  boosted: flag,
  createdAt: instant,
  /** Null once they have deleted their account. */
  person: candidateSchema.nullable(),
  /** The listing's skills that are in their profile, and how many it names. */
  matchedSkills: listOf(text),
  listingSkillCount: integer,
  coverNote: text,
  /** When the latest interview that was booked in chat starts. */
  interviewAt: instant.nullable(),
  answers: listOf(screeningAnswerSchema),
  cvUrl: text.nullable(),
  email: text.nullable(),
  university: text,
  fieldOfStudy: text,
  headline: text,
  gpa: amount.nullable(),
  /** In place of the GPA, where they gave it on another scale. */
  grade: gradeSchema.nullable().defined(),
  /** Null unless the scholarship is need-based, and was when they applied. */
  needFlag: flag.nullable(),
});

/** With no filter, the applicants of every organisation that you own. */
export const applicantFilter = object({
  orgId: id.optional(),
  listingId: id.optional(),
  status: choice(APPLICATION_STATUSES).optional(),
  q: typed('Search', 80).optional(),
  skill: typed('A skill', 40).optional(),
  year: integer.min(1900).max(2200).optional(),
  shortlisted: flag.optional(),
  sort: choice(APPLICANT_SORTS).optional(),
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
export type ApplicantSort = (typeof APPLICANT_SORTS)[number];
export type Review = InferType<typeof reviewSchema>;
export type ProspectFilter = InferType<typeof prospectFilter>;

export const listApplicants = endpoint({
  method: 'GET',
  path: '/console/applicants',
  summary: 'Applications to your listings. Unless sorted otherwise, boosted ones come first, then the newest',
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

export const getApplicantOptions = endpoint({
  method: 'GET',
  path: '/console/applicants/options',
  summary: 'The skills and graduation years by which that list can be filtered',
  query: applicantFilter.pick(['orgId', 'listingId']),
  response: object({ skills: listOf(text), years: listOf(integer) }),
});

export const getNeighbours = endpoint({
  method: 'GET',
  path: '/console/applicants/:id/neighbours',
  summary: 'The applications before and after this one in that list, even if it has left the list',
  query: applicantFilter,
  response: object({ previousId: id.nullable(), nextId: id.nullable() }),
});

export const reviewApplicant = endpoint({
  method: 'PATCH',
  path: '/console/applicants/:id',
  summary: "Change your organisation's private shortlist mark or note",
  body: reviewSchema.partial().shape({
    /** The note that the writer started from. If a colleague has changed it since, theirs stays. */
    noteWas: text.max(MAX_REVIEW_NOTE_LENGTH).optional(),
  }),
  response: reviewSchema,
});

export const bulkMessageSchema = object({
  text: typed('A message', MAX_MESSAGE_LENGTH).required('Write a message first'),
});

export const messageApplicants = endpoint({
  method: 'POST',
  path: '/console/applicants/message',
  summary: 'Send one text to several applicants, each in their own conversation',
  body: bulkMessageSchema.shape({
    ids: listOf(id)
      .min(1)
      .max(MAX_MESSAGED_AT_ONCE, `Message at most ${MAX_MESSAGED_AT_ONCE} applicants at once`),
  }),
  /** `sent` counts people. `failed` names applications. */
  response: object({ sent: integer, failed: listOf(object({ id, reason: text })) }),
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
