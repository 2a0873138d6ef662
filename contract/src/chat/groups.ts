// The ways into a group other than being added: an invitation link, or asking to join one that is listed.
import { object } from 'yup';
import type { InferType } from 'yup';

import { contactSchema } from '../people/relations';
import { endpoint } from '../platform/endpoint';
import { choice, flag, id, instant, integer, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

export const MAX_GROUP_DESCRIPTION_LENGTH = 300;

/** It needs a listing or an organisation. With a listing, the organisation is that listing's. */
export const directoryEntrySchema = object({
  description: typed('The description', MAX_GROUP_DESCRIPTION_LENGTH),
  orgId: id.optional(),
  listingId: id.nullable().optional(),
});

/** All that somebody outside a group learns of it. */
export const groupCardSchema = object({
  id,
  name: text,
  size: integer,
  /** Null unless it is listed. */
  listed: object({
    description: text,
    orgId: id,
    orgName: text,
    listingId: id.nullable(),
    listingTitle: text.nullable(),
  }).nullable(),
  /** Yours. Somebody who was `removed` comes back only by being added. */
  standing: choice(['none', 'asked', 'declined', 'removed', 'member']),
});

const inviteTermsSchema = object({ needsApproval: flag, expiresAt: instant.nullable() });
export const inviteSchema = inviteTermsSchema.shape({ code: text });

/** `ownerOf` names the organisation under which the group is listed, if this person is one of its owners. */
export const joinRequestSchema = contactSchema.shape({ ownerOf: text.nullable() });

export type DirectoryEntry = InferType<typeof directoryEntrySchema>;
export type GroupCard = InferType<typeof groupCardSchema>;
export type Invite = InferType<typeof inviteSchema>;
export type JoinRequest = InferType<typeof joinRequestSchema>;

export const createInvite = endpoint({
  method: 'POST',
  path: '/conversations/:id/invites',
  summary:
    'As an admin, make an invitation to a group. Without `expiresInHours` it lasts until it is revoked',
  body: object({
    needsApproval: flag.optional(),
    expiresInHours: integer
      .min(1)
      .max(365 * 24)
      .optional(),
  }),
  response: inviteSchema,
});

export const listInvites = endpoint({
  method: 'GET',
  path: '/conversations/:id/invites',
  summary: "As an admin, a group's invitations that still work, newest first",
  response: pageOf(inviteSchema),
});

export const revokeInvite = endpoint({
  method: 'DELETE',
  path: '/invites/:code',
  summary: 'As an admin, revoke an invitation',
});

export const getInvite = endpoint({
  method: 'GET',
  path: '/invites/:code',
  summary: 'The group to which an invitation leads',
  response: inviteTermsSchema.shape({ group: groupCardSchema }),
});

export const joinByInvite = endpoint({
  method: 'POST',
  path: '/invites/:code/join',
  summary: 'Join the group or, if the invitation needs approval, ask to',
  response: groupCardSchema,
});

export const listGroup = endpoint({
  method: 'PUT',
  path: '/groups/:id',
  summary: 'As an admin, list a group under an organisation or a listing, where anyone can find it',
  body: directoryEntrySchema,
});

export const unlistGroup = endpoint({
  method: 'DELETE',
  path: '/groups/:id',
  summary: 'As an admin, stop listing a group. The group itself stays',
});

export const searchGroups = endpoint({
  method: 'GET',
  path: '/groups',
  summary:
    "Listed groups, newest first. `listingId` gives that listing's and those of its organisation as a whole",
  query: pageQuery.shape({
    q: typed('The search', 100).optional(),
    orgId: id.optional(),
    listingId: id.optional(),
  }),
  response: pageOf(groupCardSchema),
});

export const getGroup = endpoint({
  method: 'GET',
  path: '/groups/:id',
  summary: 'A listed group, or one of your own, as outsiders see it',
  response: groupCardSchema,
});

export const askToJoin = endpoint({
  method: 'PUT',
  path: '/groups/:id/request',
  summary: 'Ask the admins of a listed group to let you in',
  response: groupCardSchema,
});

export const cancelJoinRequest = endpoint({
  method: 'DELETE',
  path: '/groups/:id/request',
  summary: 'Take back your request to join',
});

export const listJoinRequests = endpoint({
  method: 'GET',
  path: '/conversations/:id/join-requests',
  summary: 'As an admin, who has asked to join, oldest first',
  query: pageQuery,
  response: pageOf(joinRequestSchema),
});

export const answerJoinRequest = endpoint({
  method: 'PUT',
  path: '/conversations/:id/join-requests/:userId',
  summary: 'As an admin, let somebody in or decline',
  body: object({ approved: flag }),
});

export const countGroupsAddedBy = endpoint({
  method: 'GET',
  path: '/groups-added-by/:userId',
  summary: 'How many of your groups this person added you to',
  response: object({ count: integer }),
});

export const leaveGroupsAddedBy = endpoint({
  method: 'DELETE',
  path: '/groups-added-by/:userId',
  summary: 'Leave every group to which this person added you',
});
