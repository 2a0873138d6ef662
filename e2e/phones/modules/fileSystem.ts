// After FileSystemPath and FileSystemUploadTask in expo-file-system, in Kotlin and in Swift.
import { posix } from 'node:path';

import type { Answer } from '../device/Network';
import type { AppProcess } from '../engine/AppProcess';
import { ExpoObject } from './ExpoObject';

/** Android parses each address with java.net.URI, which refuses these in a path. */
const ILLEGAL_IN_JAVA = /[\s"<>[\\\]^`{|}]/;

interface CreateOptions {
  intermediates?: boolean;
  idempotent?: boolean;
  overwrite?: boolean;
}

interface UploadOptions {
  httpMethod: string;
  headers: Record<string, string>;
  fieldName: string;
  mimeType: string;
}

export const fileSystem = ({ device: { disk, network, platform }, loop }: AppProcess): object => {
  class Entry {
    constructor(public uri: string) {}

    get path(): string {
      if (platform === 'android' && ILLEGAL_IN_JAVA.test(this.uri))
        throw new Error(`Illegal character in ${this.uri}`);
      return disk.pathOf(this.uri);
    }

    get exists(): boolean {
      return disk.entries.has(this.path);
    }

    validatePath(): void {}

    delete(): void {
      disk.remove(this.path);
    }

    store(content: Buffer | null, options: CreateOptions = {}): void {
      if (this.exists && !options.overwrite && !options.idempotent)
        throw new Error(`${this.path} already exists`);
      disk.write(this.path, content, options);
    }
  }

  class FileSystemDirectory extends Entry {
    create(options?: CreateOptions): void {
      this.store(null, options);
    }

    listAsRecords(): { isDirectory: boolean; uri: string }[] {
      return [...disk.entries]
        .filter(([path]) => posix.dirname(path) === this.path)
        .map(([path, content]) => ({ isDirectory: !content, uri: disk.uriOf(content ? path : `${path}/`) }));
    }
  }

  class FileSystemFile extends Entry {
    get size(): number {
      return disk.read(this.path).length;
    }

    create(options?: CreateOptions): void {
      this.store(Buffer.alloc(0), options);
    }

    write(text: string): void {
      this.store(Buffer.from(text), { overwrite: true });
    }

    copy(target: Entry): Promise<void> {
      return loop.deliver(Promise.resolve().then(() => target.store(disk.read(this.path))));
    }

    rename(name: string): void {
      const path = posix.join(posix.dirname(this.path), name);
      disk.write(path, disk.read(this.path));
      this.delete();
      this.uri = disk.uriOf(path);
    }
  }

  class FileSystemUploadTask extends ExpoObject {
    private readonly transfer = new AbortController();

    start(
      url: string,
      { path }: Entry,
      { httpMethod, headers, fieldName, mimeType }: UploadOptions,
    ): Promise<Answer> {
      const content = new Blob([new Uint8Array(disk.read(path))], { type: mimeType });
      const body = new FormData();
      body.append(fieldName, content, posix.basename(path));
      loop.post(() => this.emit('progress', { bytesSent: content.size / 2, totalBytes: content.size }));
      return loop.deliver(
        network.send(url, { method: httpMethod, headers, body, signal: this.transfer.signal }),
      );
    }

    cancel(): void {
      this.transfer.abort();
    }
  }

  return {
    FileSystemDirectory,
    FileSystemFile,
    FileSystemUploadTask,
    cacheDirectory: disk.uriOf('cache/'),
    documentDirectory: disk.uriOf('documents/'),
  };
};
