import { listOf, text } from '@student-career/contract/platform/fields';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import { mixed, object } from 'yup';

import { callStore, shortLivedToken, StoreError } from '../../platform/app-stores/calls';
import type { PlaySettings } from '../../platform/app-stores/settings';
import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { earlier, notConfirmed } from './purchase';
import type { PurchaseKey, Standing } from './purchase';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Google's access tokens last an hour. */
const ACCESS_REUSE_MS = 30 * MINUTE_MS;
/** Google's answers for a token that is malformed, unknown or long expired. */
const BAD_TOKEN = [400, 404, 410];

/** A state that is missing here, such as a payment still pending, confirms nothing. */
const STATES: Record<string, Pick<Standing, 'status' | 'paid'> & { entitled: boolean }> = {
  SUBSCRIPTION_STATE_ACTIVE: { status: 'active', entitled: true, paid: true },
  SUBSCRIPTION_STATE_CANCELED: { status: 'canceled', entitled: true, paid: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { status: 'past_due', entitled: true, paid: false },
  SUBSCRIPTION_STATE_ON_HOLD: { status: 'past_due', entitled: false, paid: false },
  SUBSCRIPTION_STATE_PAUSED: { status: 'canceled', entitled: false, paid: false },
  SUBSCRIPTION_STATE_EXPIRED: { status: 'canceled', entitled: false, paid: false },
};

const purchaseSchema = object({
  subscriptionState: text,
  acknowledgementState: text.optional(),
  testPurchase: mixed(),
  externalAccountIdentifiers: object({ obfuscatedExternalAccountId: text.lowercase().optional() }),
  lineItems: listOf(object({ productId: text, expiryTime: text.optional() })),
});

const lastAccess = perServer(() => ({ token: '', until: 0 }));

const accessToken = async (
  ctx: Context,
  { email, key, tokenUrl }: PlaySettings['account'],
): Promise<string> => {
  const access = lastAccess(ctx);
  if (access.until > ctx.now().getTime()) return access.token;
  const assertion = await shortLivedToken(ctx, { iss: email, aud: tokenUrl, scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .sign(key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await callStore(tokenUrl, { method: 'POST', body });
  access.token = object({ access_token: text }).validateSync(await response.json()).access_token;
  access.until = ctx.now().getTime() + ACCESS_REUSE_MS;
  return access.token;
};

export const readPlayReceipt = (token: string): PurchaseKey => {
  // It becomes part of a path, where dots alone would name another route.
  if (!/^\w[\w.-]{0,1999}$/.test(token)) throw notConfirmed();
  return { store: 'play', reference: token };
};

export const askPlay = async (ctx: Context, { reference: token }: PurchaseKey): Promise<Standing> => {
  const { play, sandbox } = ctx.config.stores;
  if (!play) throw notConfirmed();
  const headers = { authorization: `Bearer ${await accessToken(ctx, play.account)}` };
  const purchases = `${play.url}/androidpublisher/v3/applications/${play.packageName}/purchases`;
  const response = await callStore(`${purchases}/subscriptionsv2/tokens/${token}`, { headers }).catch(
    (error: unknown) => {
      throw error instanceof StoreError && BAD_TOKEN.includes(error.status) ? notConfirmed() : error;
    },
  );

  const purchase = purchaseSchema.validateSync(await response.json());
  const state = STATES[purchase.subscriptionState];
  const expiry = purchase.lineItems.find(({ productId }) => productId === play.productId)?.expiryTime;
  if (!state || !expiry || (purchase.testPurchase && !sandbox)) throw notConfirmed();

  // Google refunds a purchase that nobody acknowledges within three days.
  const acknowledge = (): Promise<unknown> =>
    callStore(`${purchases}/subscriptions/${play.productId}/tokens/${token}:acknowledge`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: '{}',
    });
  return {
    userId: purchase.externalAccountIdentifiers.obfuscatedExternalAccountId,
    status: state.status,
    paid: state.paid,
    premiumUntil: state.entitled ? new Date(expiry) : earlier(expiry, ctx.now()),
    ...(state.entitled &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
  };
};
