import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { flag, id, integer, listOf, text, typed } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';
import { personSchema } from './accounts';

/** A search gives at most this many people whom you do not follow, so that nobody can page through every account. */
export const MAX_STRANGERS_FOUND = 50;

/** One letter would match too many strangers. In Chinese, Japanese and Korean, one character can be a name. */
export const findsStrangers = (typed: string): boolean =>
  /[^\s!-/:-@[-`{-~]{2}|[\u3400-\u9fff\uac00-\ud7af]/.test(typed);

/** A person, with the organisation for which a moderator has verified them. */
export const contactSchema = personSchema.shape({ orgId: id.nullable(), orgName: text.nullable() });

/** A row in a list of people. `following` says whether you follow them. */
export const listedPersonSchema = contactSchema.shape({
  following: flag,
  // These are empty unless the person has chosen to show them.
  headline: text,
  university: text,
  fieldOfStudy: text,
});

export const personProfileSchema = listedPersonSchema.shape({
  country: text.nullable(),
  interests: listOf(text),
  followsYou: flag,
  /** You have blocked them. */
  blocked: flag,
  canMessage: flag,
  followerCount: integer,
  followingCount: integer,
});

export type Contact = InferType<typeof contactSchema>;
export type ListedPerson = InferType<typeof listedPersonSchema>;
export type PersonProfile = InferType<typeof personProfileSchema>;

const peoplePage = { query: pageQuery, response: pageOf(listedPersonSchema) };

export const searchPeople = endpoint({
  method: 'GET',
  path: '/people',
  summary: `People whom you may message, by the start of any word of their name, their organisation, or the university, field and headline that they show. Those you follow come first, and then matches by name. Two letters or more also find up to ${MAX_STRANGERS_FOUND} others`,
  query: pageQuery.shape({ q: typed('The search', 100).default('') }),
  response: pageOf(listedPersonSchema),
});

export const getPerson = endpoint({
  method: 'GET',
  path: '/people/:id',
  summary: "A person's public profile",
  response: personProfileSchema,
});

export const listFollowing = endpoint({
  method: 'GET',
  path: '/follows',
  summary: 'The people whom you follow, latest first',
  ...peoplePage,
});

export const listFollowers = endpoint({
  method: 'GET',
  path: '/followers',
  summary: 'The people who follow you, latest first',
  ...peoplePage,
});

export const followPerson = endpoint({ method: 'PUT', path: '/follows/:userId', summary: 'Follow a person' });

export const unfollowPerson = endpoint({
  method: 'DELETE',
  path: '/follows/:userId',
  summary: 'Stop following a person',
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The people whom you have blocked, latest first',
  ...peoplePage,
});

export const blockPerson = endpoint({
  method: 'PUT',
  path: '/blocks/:userId',
  summary: 'Block a person, which stops direct messages, group invitations and follows both ways',
});

export const unblockPerson = endpoint({
  method: 'DELETE',
  path: '/blocks/:userId',
  summary: 'Unblock a person',
});
