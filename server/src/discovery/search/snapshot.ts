import { createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { deserialize, serialize } from 'node:v8';

import { READING_VERSION } from '../../catalogue/listings/reading-version';
import type { Rates } from '../../catalogue/money/rates';
import { inBatches } from '../../platform/database/batches';
import { TOKEN } from '../../platform/text/words';
import { INDEXED_TOPICS } from './engine/entry';
import type { Traits } from './engine/entry';
import { ListingIndex } from './engine/listing-index';
import type { Postings } from './engine/postings';
import { Vocabulary } from './engine/vocabulary';
import { TRAIT_NAMES } from './replica';
import { PAIRS } from './text/synonyms';

/** A file in another format is ignored. Raise the number when words are read or weighed differently. */
const FORMAT = [4, READING_VERSION, TOKEN.source, ...TRAIT_NAMES, ...INDEXED_TOPICS, ...PAIRS].join();
/** Other work waits while a frame is encoded. */
const ENTRIES_PER_FRAME = 100;
const POSTINGS_PER_FRAME = 250_000;
const LENGTH_BYTES = 4;
const ROOM_TO_GROW = 1.25;
const FIELDS = ['titles', 'bodies'] as const;

/**
 * After it come, in pieces: each field's pool, the slots' sequences, and their traits as JSON. The traits are last
 * because every 64 MB of buffers sets off a collection, which is quick while the heap is small.
 */
interface Header {
  format: string;
  texts: string[];
  slots: number;
  postings: Record<(typeof FIELDS)[number], Pick<Postings, 'rows' | 'used'>>;
}

const encode = (frame: unknown): Buffer => {
  const body = serialize(frame);
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32LE(body.length);
  return Buffer.concat([length, body]);
};

/** The listings' sequences stay views of the buffer that their frame was read into. */
const readFrame = async <Frame>(file: FileHandle): Promise<Frame> => {
  const length = await file.read(Buffer.alloc(LENGTH_BYTES));
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafeSlow(length.buffer.readUInt32LE()));
  return deserialize(buffer.subarray(0, bytesRead)) as Frame;
};

/** Stores the index as it is now, a frame at a time, while it goes on serving and changing. */
export const writeSnapshot = async (path: string, index: ListingIndex): Promise<void> => {
  const entries = [...index.entries];
  // A copy of the rows hides whatever is added to the pools from now on.
  const freeze = ({ rows, used }: Postings): Header['postings']['titles'] => ({ rows: rows.slice(), used });
  const header: Header = {
    format: FORMAT,
    texts: index.vocabulary.words.map(({ text }) => text),
    slots: entries.length,
    postings: { titles: freeze(index.titles), bodies: freeze(index.bodies) },
  };

  const frames = function* (): Generator<Buffer> {
    yield encode(header);
    for (const field of FIELDS) {
      const { used } = header.postings[field];
      for (let at = 0; at < used; at += POSTINGS_PER_FRAME) {
        yield encode(index[field].pool.subarray(at, Math.min(used, at + POSTINGS_PER_FRAME)));
      }
    }
    const batches = [...inBatches(entries, ENTRIES_PER_FRAME)];
    for (const batch of batches) yield encode(batch.map((entry) => entry?.sequence));
    for (const batch of batches) yield encode(JSON.stringify(batch.map((entry) => entry?.traits)));
  };
  const draft = `${path}.${process.pid}.tmp`;
  try {
    await pipeline(frames, createWriteStream(draft, { flush: true }));
    await rename(draft, path);
  } finally {
    // After a failure it would keep a full disk full.
    await rm(draft, { force: true });
  }
};

const restore = async (file: FileHandle, rates: Rates): Promise<ListingIndex> => {
  const { format, texts, slots, postings } = await readFrame<Header>(file);
  if (format !== FORMAT) throw new Error('The search snapshot is in another format');
  const index = new ListingIndex(rates, new Vocabulary(texts));

  for (const field of FIELDS) {
    const { rows, used } = postings[field];
    const pool = new Uint32Array(Math.ceil(used * ROOM_TO_GROW));
    for (let at = 0; at < used; at += POSTINGS_PER_FRAME) pool.set(await readFrame<Uint32Array>(file), at);
    Object.assign(index[field], { rows: rows.slice(), pool, used });
  }
  for (const { id } of index.vocabulary.words) if (index.titles.hasMet(id)) index.vocabulary.noteInTitle(id);

  const sequences: (Buffer | undefined)[] = [];
  while (sequences.length < slots) sequences.push(...(await readFrame<typeof sequences>(file)));
  while (index.entries.length < slots) {
    for (const traits of JSON.parse(await readFrame<string>(file)) as (Traits | null)[]) {
      const sequence = sequences[index.entries.length];
      if (traits && sequence) index.fillSlot({ traits, sequence });
      else index.skipSlot();
    }
  }
  return index;
};

/** Rejects when the file is missing, cut short or in another format. */
export const readSnapshot = async (path: string, rates: Rates): Promise<ListingIndex> => {
  const file = await open(path);
  return restore(file, rates).finally(() => file.close());
};
