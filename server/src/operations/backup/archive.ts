// A backup is a gzipped tar file: `manifest.json`, `tables/NAME/N.json`, `rates.json`, `media/ID`, `end.json`.
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { extract, pack } from 'tar-stream';
import { array, number, object, string } from 'yup';
import type { InferType } from 'yup';

import type { Mode } from '../../platform/config';
import { moveDurably } from '../../platform/media/files/disk';
import { Refusal } from '../../platform/refusal';

export const FORMAT = 'student-career backup 1';

const names = array(string().required()).required();

const manifestSchema = object({
  format: string().required().oneOf([FORMAT]),
  createdAt: string().required(),
  mode: string<Mode>().required().oneOf(['local', 'production']),
  migrations: names,
  sequences: array(object({ name: string().required(), value: number().required() })).required(),
});

/** Comes last, so it also shows that the file is whole. */
const endSchema = object({
  /** Uploads that were deleted between the snapshot and their turn to be copied. */
  deletedUploads: names,
});

export type Manifest = InferType<typeof manifestSchema>;
export type End = InferType<typeof endSchema>;
export type Content = AsyncIterable<Buffer>;

export interface ArchiveWriter {
  addText: (name: string, text: string) => Promise<void>;
  addStream: (name: string, size: number, content: Content) => Promise<void>;
}

/** The file appears, or replaces an older one, only once it is whole and on disk. */
export const writeArchive = async <T>(path: string, fill: (to: ArchiveWriter) => Promise<T>): Promise<T> => {
  const partial = `${path}.${process.pid}.part`;
  const tar = pack();
  const written = pipeline(
    tar as Content,
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(partial, { mode: 0o600 }),
  );
  const addStream = (name: string, size: number, content: Content | Buffer[]): Promise<void> =>
    pipeline(content, tar.entry({ name, size, mode: 0o600 }) as unknown as NodeJS.WritableStream);
  const addText = (name: string, text: string): Promise<void> =>
    addStream(name, Buffer.byteLength(text), [Buffer.from(text)]);
  const filled = fill({ addText, addStream }).then((result) => (tar.finalize(), result));

  try {
    const [result] = await Promise.all([filled, written]);
    await moveDurably(partial, path);
    return result;
  } catch (error) {
    tar.destroy();
    await Promise.allSettled([filled, written]);
    await rm(partial, { force: true });
    throw error;
  }
};

/** Calls `read` for each entry in turn, and skips whatever it leaves unread. */
export const readArchive = (
  path: string,
  read: (name: string, content: Content) => Promise<void>,
): Promise<void> => {
  const tar = extract();
  const fed = pipeline(createReadStream(path), createGunzip(), tar as unknown as NodeJS.WritableStream);
  // A fault in the file also ends the loop, which reports it.
  fed.catch(() => undefined);
  const readAll = async (): Promise<void> => {
    for await (const entry of tar) {
      await read(entry.header.name, entry as Content);
      entry.resume();
    }
    await fed;
  };
  return readAll();
};

/** Reads the whole file, which checks gzip's checksum, and changes nothing. */
export const inspectArchive = async (path: string): Promise<Manifest & End> => {
  const parts = new Map<string, unknown>();
  try {
    await readArchive(path, async (name, content) => {
      if (name === 'manifest.json' || name === 'end.json') parts.set(name, await json(content));
    });
    return {
      ...manifestSchema.validateSync(parts.get('manifest.json')),
      ...endSchema.validateSync(parts.get('end.json')),
    };
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const fault = syscall ? `cannot be read (${code})` : 'is damaged, cut short or not a backup';
    throw new Refusal('INVALID_INPUT', `${path} ${fault}. Nothing was changed.`);
  }
};
