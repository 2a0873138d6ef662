import { object } from 'yup';
import type { InferType } from 'yup';

import { endpoint } from '../platform/endpoint';
import { choice, id, instant, integer, text } from '../platform/fields';
import { pageOf, pageQuery } from '../platform/paging';

const COIN_REASONS = ['activity', 'apply', 'boost', 'redeem', 'premium_grant', 'refund'] as const;

export const coinTransactionSchema = object({
  id,
  userId: id,
  amount: integer,
  reason: choice(COIN_REASONS),
  refId: text.nullable(),
  /** What it was for, in words: a listing's or an activity's title. */
  label: text,
  createdAt: instant,
});

export type CoinTransaction = InferType<typeof coinTransactionSchema>;

export const getWallet = endpoint({
  method: 'GET',
  path: '/wallet',
  summary: 'The balance and the ledger, newest first',
  query: pageQuery,
  response: pageOf(coinTransactionSchema).shape({ coins: integer }),
});
