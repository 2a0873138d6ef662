import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where the bytes of uploads are kept. A file never changes once it is stored. */
export interface FileStore {
  /** Stores the local file at `path` durably, whole or not at all. It may move the file. */
  put: (id: string, path: string) => Promise<void>;
  /** Null if there is no such file. */
  read: (id: string, range?: ByteRange) => Promise<Readable | null>;
  /** Removing what is not there succeeds. */
  remove: (id: string) => Promise<void>;
  /** Refuses if the store cannot be used with the settings given. */
  check: () => Promise<void>;
}
