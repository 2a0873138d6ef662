import {
  commitImport,
  IMPORT_UPLOAD_LIMITS,
  previewImport,
} from '@student-career/contract/catalogue/imports';

import type { Feature } from '../../platform/feature';
import type { Call } from '../../platform/http/api';
import { notFound, Refusal } from '../../platform/refusal';
import { editableOrganisations } from '../organisations/ownership';
import type { Upload } from './upload';

type UploadCall = Call<typeof previewImport | typeof commitImport>;

const receive = async ({ ctx, user, params, query, request }: UploadCall): Promise<Upload> => {
  const { status, ...organisation } = await ctx.db
    .selectFrom('organisations')
    .select(['id', 'type', 'name', 'country', 'status'])
    .where('id', '=', params.id)
    .where('id', 'in', editableOrganisations(ctx, user.id))
    .executeTakeFirstOrThrow(notFound('organisation'));

  // One byte over the limit is enough for the reader to refuse the file in its own words.
  const limits = { fileSize: IMPORT_UPLOAD_LIMITS.bytes + 1, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  if (!part) throw new Refusal('INVALID_INPUT', 'Send one file as multipart/form-data.');

  const asDrafts = status === 'draft';
  const only = { ...organisation, asDrafts, ownerEmails: asDrafts ? [] : [user.email] };
  return { file: { name: part.filename, bytes: await part.toBuffer() }, query, only };
};

/** A server loads the importer only when somebody imports. */
const pipeline = () => import('./upload');

export const imports: Feature = {
  routes: (api) => {
    const inSteps = { transaction: false };
    api.handle(
      previewImport,
      async (call) => (await pipeline()).previewUpload(call.ctx, await receive(call)),
      inSteps,
    );
    api.handle(
      commitImport,
      async (call) => (await pipeline()).commitUpload(call.ctx, await receive(call)),
      inSteps,
    );
  },
};
