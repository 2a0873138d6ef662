import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

/** The app's own folder, in memory. A path is relative to it, and a folder's entry is null. */
export class Disk {
  readonly entries = new Map<string, Buffer | null>([
    ['cache', null],
    ['documents', null],
  ]);
  private root = 'file:///app/';

  uriOf(path: string): string {
    return this.root + path.split('/').map(encodeURIComponent).join('/');
  }

  pathOf(uri: string): string {
    if (!uri.startsWith(this.root)) throw new Error(`The app has no permission for ${uri}`);
    return decodeURIComponent(uri.slice(this.root.length)).replace(/\/$/, '');
  }

  read(path: string): Buffer {
    const content = this.entries.get(path);
    if (!content) throw new Error(`${path} does not exist`);
    return content;
  }

  write(path: string, content: Buffer | null, { intermediates = false } = {}): void {
    const folder = posix.dirname(path);
    if (Buffer.byteLength(posix.basename(path)) > 255) throw new Error('File name too long');
    if (!this.entries.has(folder)) {
      if (!intermediates) throw new Error(`${folder} does not exist`);
      this.write(folder, null, { intermediates });
    }
    this.entries.set(path, content);
  }

  /** Stores a file under a random name in a folder of the cache, as the pickers do, and gives its address. */
  cache(folder: string, extension: string, content: Buffer): string {
    const path = `cache/${folder}/${randomUUID()}${extension}`;
    this.write(path, content, { intermediates: true });
    return this.uriOf(path);
  }

  remove(path: string): void {
    if (!this.entries.delete(path)) throw new Error(`${path} does not exist`);
    for (const other of this.entries.keys()) if (other.startsWith(`${path}/`)) this.entries.delete(other);
  }

  files(): string[] {
    return [...this.entries].flatMap(([path, content]) => (content ? [path] : []));
  }

  /** As the system does when it runs short of space. */
  purgeCache(): void {
    this.remove('cache');
    this.entries.set('cache', null);
  }

  /** As iOS does when it updates the app. */
  relocate(): void {
    this.root = `file:///${randomUUID()}/`;
  }
}
