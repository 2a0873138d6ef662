import {
  commitImport,
  IMPORT_UPLOAD_LIMITS,
  previewImport,
} from '@student-career/contract/catalogue/imports';
import {
  createFeedKey,
  FEED_LIMITS,
  getFeed,
  listSources,
  pushFeed,
  revokeFeedKey,
} from '@student-career/contract/catalogue/sources';
import type { FastifyRequest } from 'fastify';

import type { Account } from '../../people/accounts/tables';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import type { Api, Call } from '../../platform/http/api';
import { bearerToken } from '../../platform/http/guards';
import { pageBySeq } from '../../platform/paging';
import { notFound, Refusal } from '../../platform/refusal';
import { ORGANISATION_NAME } from '../listings/export-names';
import { editableOrganisations } from '../organisations/ownership';
import type { Limits } from './read/table';
import { holderOf, readFeed, replaceKey, revokeKey } from './sources/keys';
import { settleQuietSources } from './sources/offers';
import { selectSources } from './sources/read';
import { signalTraffic } from './store/pace';
import type { Upload } from './upload';

type Sender = Pick<Upload, 'only' | 'accountId'>;

const senderFor = async (
  ctx: Context,
  user: Pick<Account, 'id' | 'email'>,
  orgId: string,
): Promise<Sender> => {
  const { status, ...organisation } = await ctx.db
    .selectFrom('organisations')
    .select(['id', 'type', 'name', 'country', 'status'])
    .where('id', '=', orgId)
    .where('id', 'in', editableOrganisations(ctx, user.id))
    .executeTakeFirstOrThrow(notFound('organisation'));
  const asDrafts = status === 'draft';
  return {
    accountId: user.id,
    only: { ...organisation, asDrafts, ownerEmails: asDrafts ? [] : [user.email] },
  };
};

const fileOf = async (request: FastifyRequest, { bytes }: Limits): Promise<Upload['file']> => {
  // One byte over the limit is enough for the reader to refuse the file in its own words.
  const limits = { fileSize: bytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (!part) throw new Refusal('INVALID_INPUT', 'Send one file as multipart/form-data.');
  return { name: part.filename, bytes: await part.toBuffer() };
};

const receive = async (call: Call<typeof previewImport | typeof commitImport>): Promise<Upload> => ({
  ...(await senderFor(call.ctx, call.user, call.params.id)),
  file: await fileOf(call.request, IMPORT_UPLOAD_LIMITS),
  query: call.query,
});

/** A server loads the importer only when somebody imports. */
const pipeline = () => import('./upload');

const NO_TRANSACTION = { transaction: false };
/** Each is held in memory until its import ends. A preview that the app has given up on may still be among them. */
const MAX_FILES_AT_ONCE = 4;

const uploadRoutes = (api: Api): void => {
  const underWay = new Map<string, number>();
  const limited = async <T>(accountId: string, work: () => Promise<T>): Promise<T> => {
    const count = (): number => underWay.get(accountId) ?? 0;
    if (count() >= MAX_FILES_AT_ONCE) {
      throw new Refusal('RATE_LIMITED', 'Your other files are still being read. Please try again shortly.');
    }
    underWay.set(accountId, count() + 1);
    return work().finally(() =>
      count() > 1 ? underWay.set(accountId, count() - 1) : underWay.delete(accountId),
    );
  };

  api.handle(
    previewImport,
    (call) =>
      limited(call.user.id, async () => (await pipeline()).previewUpload(call.ctx, await receive(call))),
    NO_TRANSACTION,
  );
  api.handle(
    commitImport,
    (call) =>
      limited(call.user.id, async () => (await pipeline()).commitUpload(call.ctx, await receive(call))),
    NO_TRANSACTION,
  );
  api.handle(
    pushFeed,
    async ({ ctx, query, request }) => {
      const holder = await holderOf(ctx, bearerToken(request));
      const sender = await senderFor(ctx, holder, holder.orgId);
      return limited(holder.id, async () =>
        (await pipeline()).importFeed(ctx, { ...sender, query, file: await fileOf(request, FEED_LIMITS) }),
      );
    },
    NO_TRANSACTION,
  );
};

const requireVerified = async (ctx: Context, user: Account, orgId: string): Promise<void> => {
  if ((await senderFor(ctx, user, orgId)).only.asDrafts) {
    throw new Refusal('NOT_VERIFIED', 'You can have a feed once a moderator has verified your organisation.');
  }
};

const sourceRoutes = (api: Api): void => {
  api.handle(listSources, ({ ctx, query }) => pageBySeq(selectSources(ctx), 'seq', query));
  api.handle(getFeed, async ({ ctx, user, params: { id } }) => {
    await requireVerified(ctx, user, id);
    return readFeed(ctx, id);
  });
  api.handle(
    createFeedKey,
    async ({ ctx, user, params: { id } }) => {
      await requireVerified(ctx, user, id);
      return replaceKey(ctx, user.id, id);
    },
    // A transaction would store the answer, and so the key, under its `Idempotency-Key`.
    NO_TRANSACTION,
  );
  api.handle(revokeFeedKey, async ({ ctx, user, params: { id } }) => {
    await requireVerified(ctx, user, id);
    await revokeKey(ctx, id);
  });
};

export const imports: Feature = {
  routes: (api) => {
    signalTraffic(api.ctx);
    uploadRoutes(api);
    sourceRoutes(api);
  },
  jobs: [{ name: 'settle-quiet-sources', cron: '23 3 * * *', run: settleQuietSources }],
  exported: {
    sources: { owner: 'owner_id', orderBy: ['seq'], omit: ['options', 'last_run'] },
    feed_keys: { owner: 'user_id', orderBy: ['org_id'], omit: ['key_hash'], add: ORGANISATION_NAME },
  },
};
