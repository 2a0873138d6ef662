import { mixed, object } from 'yup';

import { endpoint } from '../platform/endpoint';
import { id, instant, listOf, repeated, text } from '../platform/fields';

export const DELETE_WORD = 'DELETE';

export const deletionSchema = object({
  confirm: text.trim().matches(new RegExp(`^${DELETE_WORD}$`), `Type ${DELETE_WORD} to confirm`),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and everything personal in it. Applications stay, without their author',
  body: deletionSchema,
});

export const findDeletedAccounts = endpoint({
  method: 'GET',
  path: '/auth/deleted-accounts',
  summary: 'Which of these accounts were deleted. A device asks before it erases what it holds for one',
  access: 'anyone',
  query: object({ id: repeated(id) }),
  response: object({ ids: listOf(id) }),
});

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything stored about the account, by table',
  response: object({ exportedAt: instant, data: mixed<Record<string, object[]>>().defined() }),
});

export const createExportLink = endpoint({
  method: 'POST',
  path: '/me/export/link',
  summary:
    "An address at which a browser can download the account's data and files for the next five minutes",
  response: object({ url: text }),
});

export const readExportArchive = endpoint({
  method: 'GET',
  path: '/me/export/archive',
  summary: 'A ZIP of the same JSON as `GET /me/export`, and of the uploads',
  access: 'anyone',
  query: object({ pass: text.max(100) }),
});

export const getOperator = endpoint({
  method: 'GET',
  path: '/operator',
  summary: 'How to reach whoever runs this server, and their terms',
  response: object({ email: text.nullable(), termsUrl: text.nullable(), privacyUrl: text.nullable() }),
});
