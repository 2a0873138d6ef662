import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const SERVER_ROOT = dirname(createRequire(import.meta.url).resolve('#root/package.json'));

/** A file that ships with the server. The path is the same from source and from the bundle. */
export const shippedFile = (path: string): string => join(SERVER_ROOT, path);
