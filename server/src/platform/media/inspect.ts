import { stat, writeFile } from 'node:fs/promises';

import {
  DOCUMENT_MIME_TYPES,
  MAX_CLIP_SECONDS,
  MAX_IMAGE_SIDE,
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_SECONDS,
} from '@student-career/contract/platform/media';
import type { Media } from '@student-career/contract/platform/media';
import { fileTypeFromFile } from 'file-type';
import { FilePathSource, Input, MP4, QTFF, WEBM } from 'mediabunny';
import sharp from 'sharp';

import { Refusal } from '../refusal';
import { removeVideoTags } from './video-tags';

export type Inspection = Omit<Media, 'url' | 'name'> & { mimeType: string };
type Kind = keyof typeof MAX_UPLOAD_BYTES;

const MAX_IMAGE_PIXELS = 60_000_000;

const MIME_TYPES: Record<Kind, string[]> = {
  image: ['image/jpeg', 'image/png', 'image/webp', 'image/gif'],
  video: ['video/mp4', 'video/quicktime', 'video/webm'],
  document: DOCUMENT_MIME_TYPES,
};

// The cache would keep a file open, and its old bytes, after it has been rewritten.
sharp.cache(false);

export const tooLarge = (kind: Kind): Refusal =>
  new Refusal('TOO_LARGE', `The limit for ${kind}s is ${MAX_UPLOAD_BYTES[kind] / 2 ** 20} MB.`);

const unreadable = (kind: Kind) => (): never => {
  throw new Refusal('UNSUPPORTED_MEDIA', `That ${kind} is damaged or too large to read.`);
};

/** Encoding the image anew drops its metadata, the place where it was taken included. */
const cleanImage = async (path: string, mimeType: string): Promise<Inspection> => {
  const { data, info } = await sharp(path, { limitInputPixels: MAX_IMAGE_PIXELS })
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable('image'));
  await writeFile(path, data);
  return {
    type: 'image',
    mimeType,
    bytes: info.size,
    width: info.width,
    height: info.height,
    durationSec: null,
  };
};

const measureVideo = async (
  path: string,
): Promise<{ width: number; height: number; durationSec: number }> => {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('No picture');
    const durationSec = Math.round(await input.computeDuration());
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationSec };
  } finally {
    input.dispose();
  }
};

/** Learns what the file at `path` is from its bytes, checks the limits, and makes an image safe to share. */
export const inspectUpload = async (path: string): Promise<Inspection> => {
  const mimeType = (await fileTypeFromFile(path).catch(() => undefined))?.mime ?? '';
  const kind = (Object.keys(MIME_TYPES) as Kind[]).find((name) => MIME_TYPES[name].includes(mimeType));
  if (!kind) {
    throw new Refusal(
      'UNSUPPORTED_MEDIA',
      'Upload a PDF, DOCX, ODT, JPEG, PNG, WebP, GIF, MP4, MOV or WebM file.',
    );
  }
  const { size: bytes } = await stat(path);
  if (bytes > MAX_UPLOAD_BYTES[kind]) throw tooLarge(kind);

  if (kind === 'image') return cleanImage(path, mimeType);
  if (kind === 'document')
    return { type: kind, mimeType, bytes, width: null, height: null, durationSec: null };

  const video = await measureVideo(path).catch(unreadable('video'));
  if (video.durationSec > MAX_VIDEO_SECONDS) {
    throw new Refusal('TOO_LARGE', `A video can last ${MAX_VIDEO_SECONDS / 60} minutes at most.`);
  }
  if (mimeType !== 'video/webm') await removeVideoTags(path).catch(unreadable('video'));
  return { type: video.durationSec <= MAX_CLIP_SECONDS ? 'clip' : 'video', mimeType, bytes, ...video };
};
