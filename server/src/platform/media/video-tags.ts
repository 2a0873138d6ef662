import { open } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';

// An MP4 or MOV file is a tree of boxes, each a 32-bit size and a four-letter type before its content.
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const MAX_BOXES = 10_000;

/** Where cameras write their tags: under the movie, or under one of its tracks. */
const HOLDS_TAGS = /^(moov\/(trak\/)?)?(udta|meta)$/;
const LEADS_TO_TAGS = /^moov(\/trak)?$/;

const blankTags = async (file: FileHandle, size: number): Promise<void> => {
  const header = Buffer.alloc(LONG_HEADER_BYTES);
  let boxes = 0;

  const walk = async (parent: string, start: number, end: number): Promise<void> => {
    for (let at = start; at + HEADER_BYTES <= end;) {
      await file.read(header, 0, header.length, at);
      const path = parent + header.toString('latin1', 4, HEADER_BYTES);
      // A size of 1 says that a 64-bit one follows, and 0 that the box runs to the end.
      const stated = header.readUInt32BE();
      const content = at + (stated === 1 ? LONG_HEADER_BYTES : HEADER_BYTES);
      const next =
        stated === 0 ? end : Math.min(end, at + (stated === 1 ? Number(header.readBigUInt64BE(8)) : stated));
      if (next < content || ++boxes > MAX_BOXES) throw new Error('The boxes make no sense');

      if (HOLDS_TAGS.test(path)) {
        await file.write('free', at + 4, 'latin1');
        await file.write(Buffer.alloc(next - content), 0, next - content, content);
      } else if (LEADS_TO_TAGS.test(path)) await walk(`${path}/`, content, next);
      at = next;
    }
  };
  await walk('', 0, size);
};

/**
 * Turns a phone video's tags, the place where it was filmed among them, into padding of the same size.
 * Copying the tracks into a new file would not do: it takes decoders wherever a track starts before zero.
 */
export const removeVideoTags = async (path: string): Promise<void> => {
  const file = await open(path, 'r+');
  try {
    await blankTags(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
};
