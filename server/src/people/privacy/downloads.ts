import type { Readable } from 'node:stream';

import { readExportArchive } from '@student-career/contract/people/privacy';
import { MINUTE_MS } from '@student-career/contract/platform/time';
import type { FastifyReply } from 'fastify';

import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { Refusal } from '../../platform/refusal';
import { newToken, sha256 } from '../../platform/secrets';

const PASS_LIFETIME_MS = 5 * MINUTE_MS;
const STALL_MS = 2 * MINUTE_MS;
/** Each open download holds a page of rows. */
const MAX_OPEN = { perAccount: 4, inAll: 50 };

const openDownloads = perServer(() => new Set<{ userId: string }>());

const checkRoom = (ctx: Context, userId: string): void => {
  const open = [...openDownloads(ctx)];
  if (open.filter((download) => download.userId === userId).length >= MAX_OPEN.perAccount) {
    throw new Refusal('RATE_LIMITED', 'Your data is already downloading. Wait for that to finish.');
  }
  if (open.length >= MAX_OPEN.inAll) {
    throw new Refusal('UNAVAILABLE', 'Many people are downloading their data. Please try again shortly.');
  }
};

export const sendDownload = (
  ctx: Context,
  reply: FastifyReply,
  userId: string,
  headers: Record<string, string>,
  open: (ctx: Context, userId: string) => Readable,
): FastifyReply => {
  checkRoom(ctx, userId);
  // A client that left while it was being recognised has had its `close` already.
  if (reply.raw.closed) return reply.send();
  const download = { userId };
  openDownloads(ctx).add(download);
  reply.raw.once('close', () => openDownloads(ctx).delete(download));
  reply.raw.setTimeout(STALL_MS, () => reply.raw.destroy());
  return reply.headers({ ...headers, 'cache-control': 'no-store' }).send(open(ctx, userId));
};

/** A browser's download sends no bearer token, so the address holds a pass. It ends with the session that made it. */
export const createArchiveLink = async (
  ctx: Context,
  userId: string,
  sessionToken: string,
): Promise<string> => {
  checkRoom(ctx, userId);
  const pass = newToken();
  const expiresAt = shifted(ctx.now(), PASS_LIFETIME_MS);
  await ctx.db
    .insertInto('exportPasses')
    .values({ tokenHash: sha256(pass), sessionHash: sha256(sessionToken), expiresAt })
    .execute();
  return `${readExportArchive.path}?pass=${pass}`;
};

export const holderOfPass = async (ctx: Context, pass: string): Promise<string> => {
  const { userId } = await ctx.db
    .selectFrom('exportPasses')
    .innerJoin('sessions', 'sessions.tokenHash', 'sessionHash')
    .select('userId')
    .where('exportPasses.tokenHash', '=', sha256(pass))
    .where('expiresAt', '>', ctx.now().toISOString())
    .executeTakeFirstOrThrow(
      () => new Refusal('NOT_FOUND', 'This link has expired. Choose Download my data again.'),
    );
  return userId;
};

export const forgetExpiredPasses = ({ db, now }: Context): Promise<unknown> =>
  db.deleteFrom('exportPasses').where('expiresAt', '<', now().toISOString()).execute();
