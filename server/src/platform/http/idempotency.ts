import { KEY_REUSED_MESSAGE } from '@student-career/contract/platform/idempotency';
import { DAY_MS } from '@student-career/contract/platform/time';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { toJson } from '../database/tables';
import type { Job } from '../feature';
import { shifted } from '../local-time';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';

const MAX_KEY_LENGTH = 200;
const KEY_LIFETIME_MS = 2 * DAY_MS;

/**
 * Does a write once per `Idempotency-Key`, and gives its first answer to every retry. The key is stored in the
 * write's own transaction: a retry that overtakes the first try waits for it, and a refusal leaves the key free.
 */
export const oncePerKey = async <T>(
  ctx: Context,
  request: FastifyRequest,
  write: () => Promise<T> | T,
): Promise<T> => {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !key || !request.user) return write();
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('INVALID_INPUT', `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);
  }

  const row = { userId: request.user.id, key };
  const requestHash = sha256(JSON.stringify([request.method, request.url, request.body]));
  const stored = await ctx.db
    .insertInto('idempotencyKeys')
    .values({ ...row, requestHash, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['requestHash', 'response'])
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) {
    throw new Refusal('CONFLICT', KEY_REUSED_MESSAGE);
  }
  if (stored.response) return stored.response.value as T;

  const value = await write();
  await ctx.db
    .updateTable('idempotencyKeys')
    .set({ response: toJson({ value }) })
    .where((eb) => eb.and(row))
    .execute();
  return value;
};

export const forgetOldKeys: Job = {
  name: 'forget-idempotency-keys',
  cron: '7 * * * *',
  run: ({ db, now }) =>
    db.deleteFrom('idempotencyKeys').where('createdAt', '<', shifted(now(), -KEY_LIFETIME_MS)).execute(),
};
