import { mixed, object } from 'yup';

import { endpoint } from '../platform/endpoint';
import { instant, text } from '../platform/fields';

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

export const exportMe = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything stored about the account, by table',
  response: object({ exportedAt: instant, data: mixed<Record<string, object[]>>().defined() }),
});

export const getOperator = endpoint({
  method: 'GET',
  path: '/operator',
  summary: 'How to reach whoever runs this server, and their terms',
  response: object({ email: text.nullable(), termsUrl: text.nullable(), privacyUrl: text.nullable() }),
});
