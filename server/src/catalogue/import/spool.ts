import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** A value, or where it waits on disk. Any thread of the process can take it. */
export type Spooled<T> = { value: T } | { file: number; position: number; length: number };

export interface Spool {
  put: <T>(value: T) => Spooled<T>;
}

/** For a file that is small enough to hold. */
export const IN_MEMORY: Spool = { put: (value) => ({ value }) };

export const unspool = <T>(spooled: Spooled<T>): T => {
  if ('value' in spooled) return spooled.value;
  const bytes = Buffer.allocUnsafe(spooled.length);
  readSync(spooled.file, bytes, 0, spooled.length, spooled.position);
  return deserialize(bytes) as T;
};

/** Keeps a long file's text out of memory. Its file has no name, so nothing is left even after a kill. */
export const withSpool = async <T>(work: (spool: Spool) => Promise<T>): Promise<T> => {
  const path = join(tmpdir(), `student-career-${randomUUID()}`);
  const file = openSync(path, 'ax+', 0o600);
  unlinkSync(path);
  let size = 0;
  const put: Spool['put'] = (value) => {
    const bytes = serialize(value);
    writeFileSync(file, bytes);
    size += bytes.length;
    return { file, position: size - bytes.length, length: bytes.length };
  };
  try {
    return await work({ put });
  } finally {
    closeSync(file);
  }
};
