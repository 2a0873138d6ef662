import { rename, rm, stat } from 'node:fs/promises';

import { MAX_CLIP_SECONDS, MAX_UPLOAD_BYTES, MEGABYTE } from '@student-career/contract/platform/media';
import type { Media } from '@student-career/contract/platform/media';
import type { Format, UploadKind } from '@student-career/contract/platform/media-formats';

import { Refusal } from '../refusal';
import { threadTasks } from '../workers/threads';
import { PARTIAL_SUFFIX } from './files/keep';
import { detectFormat } from './format';
import type { Declared } from './format';
import { cleanImage } from './image';
import type * as videoTasks from './video.tasks';

type Measures = Pick<Media, 'type' | 'width' | 'height' | 'durationSec'>;
export type Inspection = Measures & { mimeType: string; bytes: number };

/** mediabunny's buffers for reading and writing, and the index of a long video. */
const REMUX_MEMORY_MB = 128;

const inThread = threadTasks<typeof videoTasks>('video');

const cleanVideo = async (path: string, { mimeType }: Format, accountId: string): Promise<Measures> => {
  const to = path + PARTIAL_SUFFIX;
  try {
    const video = await inThread(
      'remux',
      { from: path, to, mimeType },
      { accountId, memoryMb: REMUX_MEMORY_MB },
    );
    await rename(to, path);
    return { ...video, type: video.durationSec <= MAX_CLIP_SECONDS ? 'clip' : 'video' };
  } finally {
    await rm(to, { force: true });
  }
};

const clean = async (path: string, format: Format, bytes: number, accountId: string): Promise<Measures> => {
  if (format.kind === 'video') return cleanVideo(path, format, accountId);
  if (format.kind === 'image')
    return { ...(await cleanImage(path, accountId)), type: 'image', durationSec: null };
  const type = bytes > MAX_UPLOAD_BYTES.document ? 'file' : format.kind;
  return { type, width: null, height: null, durationSec: null };
};

const checkSize = (bytes: number, kind: UploadKind): void => {
  if (bytes <= MAX_UPLOAD_BYTES[kind]) return;
  throw new Refusal('TOO_LARGE', `The limit for ${kind}s is ${MAX_UPLOAD_BYTES[kind] / MEGABYTE} MB.`);
};

/** Learns what the file at `path` is, checks the limits, and rewrites an image or video so that it is safe to share. */
export const inspectUpload = async (
  path: string,
  declared: Declared,
  accountId: string,
): Promise<Inspection> => {
  const { size } = await stat(path);
  if (size === 0) throw new Refusal('UNSUPPORTED_MEDIA', 'That file is empty.');
  if (declared.kind) checkSize(size, declared.kind);
  const format = await detectFormat(path, declared);
  // A document that is too large for a CV can still be sent as a file.
  checkSize(size, format.kind === 'document' ? 'file' : format.kind);
  const measures = await clean(path, format, size, accountId);
  return { ...measures, mimeType: format.mimeType, bytes: (await stat(path)).size };
};
