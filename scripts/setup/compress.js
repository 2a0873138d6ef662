import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

/** The highest quality is too slow for a build that runs on first start. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes compressed twins of the scripts, styles and fonts, which the server sends as they are. */
export const compressFolder = (folder) => {
  for (const name of readdirSync(folder, { recursive: true }).filter((file) =>
    /\.(js|css|ttf)$/.test(file),
  )) {
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
};
