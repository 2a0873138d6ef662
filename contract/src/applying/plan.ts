import { object } from 'yup';
import type { InferType } from 'yup';

import { userSchema } from '../people/accounts';
import { endpoint } from '../platform/endpoint';
import { choice, flag, instant, text } from '../platform/fields';

export const TEST_RECEIPT_PREFIX = 'test:';

export const subscriptionSchema = object({
  status: choice(['active', 'past_due', 'canceled']),
  currentPeriodEnd: instant,
});

export const planSchema = object({
  /** Null for an account that has never subscribed. */
  subscription: subscriptionSchema.nullable(),
  /** Whether this server takes test receipts, as it does in local mode. */
  testPurchases: flag,
});

export type Subscription = InferType<typeof subscriptionSchema>;
export type Plan = InferType<typeof planSchema>;

export const getPlan = endpoint({
  method: 'GET',
  path: '/subscriptions/current',
  summary: 'Your subscription, and how one can be bought here',
  response: planSchema,
});

export const verifyReceipt = endpoint({
  method: 'POST',
  path: '/subscriptions/verify',
  summary: "Turn a receipt into premium and the period's coins",
  body: object({ receipt: text.required('Send a receipt').max(20_000) }),
  response: userSchema,
});

export const cancelSubscription = endpoint({
  method: 'POST',
  path: '/subscriptions/cancel',
  summary: 'Mark your subscription as cancelled. Premium lasts to the end of the paid period',
});
