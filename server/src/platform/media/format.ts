import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { FORMATS, formatsOf, nameFormats } from '@student-career/contract/platform/media-formats';
import type { Format, UploadKind } from '@student-career/contract/platform/media-formats';
import { fileTypeFromFile } from 'file-type';

import { Refusal } from '../refusal';

/** What the sender says of a file. None of it decides how the file is served. */
export interface Declared {
  name: string;
  mimeType?: string;
  /** Given, only formats of this kind are taken. */
  kind?: UploadKind;
}

/** The container that DOC, XLS and PPT share. */
const OLD_OFFICE = 'application/x-cfb';
const OLD_OFFICE_LABELS = ['DOC', 'XLS', 'PPT'];
const TEXT_SAMPLE_BYTES = 8192;
const UTF_16_MARKS = ['fffe', 'feff'];

/** Extensions such as ".exe" and ".HTA", and trailing dots, but not the end of "J.Doe" or "v1.2". */
const EXTENSIONS = /(\.([a-z][a-z\d]{1,3}|[A-Z][A-Z\d]{1,3})|[.\s])+$/;

const formatOfType = (mimeType: string | undefined): Format | undefined =>
  FORMATS.find((format) => format.mimeType === mimeType);

const formatOfName = (name: string): Format | undefined =>
  FORMATS.find(({ extensions }) => extensions.includes(extname(name).slice(1).toLowerCase()));

const isText = async (path: string): Promise<boolean> => {
  const start = await buffer(createReadStream(path, { end: TEXT_SAMPLE_BYTES }));
  return !start.includes(0) || UTF_16_MARKS.includes(start.toString('hex', 0, 2));
};

/** What somebody who named no kind was most likely sending, so that a refusal can name formats that help. */
const likelyKind = (mimeTypes: (string | undefined)[], named: Format | undefined): UploadKind =>
  (['image', 'video'] as const).find((kind) => mimeTypes.some((type) => type?.startsWith(`${kind}/`))) ??
  named?.kind ??
  'file';

/** Reads a file's format from its bytes. The name only chooses among formats that the bytes cannot tell apart. */
export const detectFormat = async (path: string, declared: Declared): Promise<Format> => {
  const named = formatOfName(declared.name);
  const detected = (await fileTypeFromFile(path).catch(() => undefined))?.mime;
  // Text has no signature, and may start like one: "BMI,Age" looks like a bitmap.
  const isAsNamed = named?.mimeType.startsWith('text/')
    ? await isText(path)
    : detected === OLD_OFFICE && OLD_OFFICE_LABELS.includes(named?.label ?? '');
  const format = isAsNamed ? named : formatOfType(detected);

  if (format && formatsOf(declared.kind ?? format.kind).includes(format)) return format;
  const kind = declared.kind ?? likelyKind([detected, declared.mimeType], named);
  throw new Refusal('UNSUPPORTED_MEDIA', `That file cannot be used. Choose ${nameFormats(kind)}.`);
};

/** A system opens a download by its extension, so that comes from the format: a PDF named cv.hta is cv.pdf. */
export const safeName = ({ name, mimeType }: { name: string; mimeType: string }): string => {
  const plain = name.replace(/[/\\:*?"<>|]/g, '-');
  const format = formatOfType(mimeType);
  if (format && formatOfName(plain) === format) return plain;
  return `${plain.replace(EXTENSIONS, '') || 'file'}.${format?.extensions[0] ?? 'bin'}`;
};
