import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, id, instant, text, typed } from '../platform/fields';
import { DOCUMENT_MIME_TYPES } from '../platform/media';
import { pageOf, pageQuery } from '../platform/paging';

export const EVIDENCE_MIME_TYPES = [...DOCUMENT_MIME_TYPES, 'image/jpeg', 'image/png'];

export const claimSchema = object({
  id,
  userId: id,
  orgId: id,
  orgName: text,
  /** The claimant's draft page that goes with this claim. */
  draftId: id.nullable(),
  evidenceUrl: text.nullable(),
  status: choice(['pending', 'approved', 'rejected']),
  /** Why a moderator rejected it. */
  reason: text.nullable(),
  createdAt: instant,
});

export const claimFormSchema = object({
  orgName: typed('Organisation', 200).required('Enter the name of your organisation'),
  /** Says which of several with that name is meant. */
  orgId: id.nullable().optional(),
  /** One of your draft pages that was meant for this organisation. It goes with this claim, listings included. */
  draftId: id.nullable().optional(),
  evidenceUrl: text.max(200).nullable().optional(),
});

/** The API calls this a verification request. */
export type Claim = InferType<typeof claimSchema>;
export type ClaimForm = InferType<typeof claimFormSchema>;

export const createClaim = endpoint({
  method: 'POST',
  path: '/verification-requests',
  summary: 'Claim an organisation. A new name starts a private draft page; a moderator decides either way',
  body: claimFormSchema,
  response: claimSchema,
});

export const listClaims = endpoint({
  method: 'GET',
  path: '/verification-requests',
  summary: 'Your claims, newest first',
  query: pageQuery,
  response: pageOf(claimSchema),
});
