import type { Subscription } from '@student-career/contract/applying/plan';

import type { Timestamp } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';

/** Names one subscription at one store, across its renewals. */
export interface PurchaseKey {
  store: 'app-store' | 'app-store-sandbox' | 'play';
  /** Apple's original transaction id, or Google's purchase token. */
  reference: string;
}

/** What the store says of a subscription now. */
export interface Standing {
  /** The account that the app named at checkout. */
  userId: string | undefined;
  status: Subscription['status'];
  /** Not in the future once the subscription has lapsed or been refunded. */
  premiumUntil: Date;
  /** False in a grace period, which gives Premium but no coins. */
  paid: boolean;
  /** What the store still needs to be told, once the purchase is stored. */
  acknowledge?: () => Promise<unknown>;
}

declare module '../../platform/database/tables' {
  interface Tables {
    storePurchases: PurchaseKey & {
      userId: string;
      status: Subscription['status'];
      premiumUntil: Timestamp;
      /** When to ask the store again. Null once the subscription is long over. */
      checkAt: Timestamp | null;
    };
  }
}

export const notConfirmed = (): Refusal =>
  new Refusal('INVALID_RECEIPT', 'This server cannot confirm that purchase.');

export const earlier = (one: Date | number | string, other: Date): Date =>
  new Date(one) < other ? new Date(one) : other;
