import { integer, listOf, text } from '@student-career/contract/platform/fields';
import { object } from 'yup';

import { callStore, signForApple } from '../../platform/app-stores/calls';
import type { Context } from '../../platform/context';
import { earlier, notConfirmed } from './purchase';
import type { PurchaseKey, Standing } from './purchase';
import { readSignedData } from './signed-data';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const transactionSchema = object({
  originalTransactionId: text,
  bundleId: text,
  productId: text,
  environment: text,
  expiresDate: integer,
  revocationDate: integer.optional(),
  appAccountToken: text.lowercase().optional(),
});

const renewalSchema = object({ autoRenewStatus: integer, gracePeriodExpiresDate: integer.optional() });

const latestSchema = object({
  originalTransactionId: text,
  status: integer,
  signedTransactionInfo: text,
  signedRenewalInfo: text,
});

const statusesSchema = object({ data: listOf(object({ lastTransactions: listOf(latestSchema) })) });

/** A signed transaction stays valid after a refund, so it only says which subscription to ask about. */
export const readAppStoreReceipt = async ({ config }: Context, jws: string): Promise<PurchaseKey> => {
  const { appStore } = config.stores;
  const transaction =
    appStore && (await readSignedData(jws, appStore.root, transactionSchema).catch(() => null));
  if (!transaction || transaction.bundleId !== appStore.bundleId) throw notConfirmed();
  const store = transaction.environment === 'Production' ? 'app-store' : 'app-store-sandbox';
  return { store, reference: transaction.originalTransactionId };
};

export const askAppStore = async (ctx: Context, { store, reference }: PurchaseKey): Promise<Standing> => {
  const { appStore, sandbox } = ctx.config.stores;
  if (!appStore || (store === 'app-store-sandbox' && !sandbox)) throw notConfirmed();
  const token = await signForApple(ctx, appStore.signer, {
    aud: 'appstoreconnect-v1',
    bid: appStore.bundleId,
  });
  const base = store === 'app-store' ? appStore.url : appStore.sandboxUrl;
  const response = await callStore(`${base}/inApps/v1/subscriptions/${encodeURIComponent(reference)}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const latest = statusesSchema
    .validateSync(await response.json())
    .data.flatMap((group) => group.lastTransactions)
    .find((found) => found.originalTransactionId === reference);
  if (!latest) throw notConfirmed();

  const transaction = await readSignedData(latest.signedTransactionInfo, appStore.root, transactionSchema);
  const renewal = await readSignedData(latest.signedRenewalInfo, appStore.root, renewalSchema);
  if (transaction.productId !== appStore.productId) throw notConfirmed();

  const { appAccountToken: userId, expiresDate, revocationDate } = transaction;
  if (latest.status === STATUS.active) {
    const status = renewal.autoRenewStatus === 1 ? 'active' : 'canceled';
    return { userId, status, premiumUntil: new Date(expiresDate), paid: true };
  }
  if (latest.status === STATUS.gracePeriod) {
    const premiumUntil = new Date(renewal.gracePeriodExpiresDate ?? expiresDate);
    return { userId, status: 'past_due', premiumUntil, paid: false };
  }
  const status = latest.status === STATUS.billingRetry ? 'past_due' : 'canceled';
  return { userId, status, premiumUntil: earlier(revocationDate ?? expiresDate, ctx.now()), paid: false };
};
