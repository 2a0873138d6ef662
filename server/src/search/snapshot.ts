import { createWriteStream } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { deserialize, serialize } from 'node:v8';

import type { Rates } from '../rates/rates';
import { TRAIT_FIELDS } from './engine/entry';
import type { Entry } from './engine/entry';
import { ListingIndex } from './engine/listing-index';
import { Vocabulary } from './engine/vocabulary';
import type { Word } from './engine/vocabulary';
import { PAIRS } from './text/synonyms';
import { TOKEN } from './text/words';

/** A file in another format is ignored. Raise the number when words are read or weighed differently. */
const FORMAT = [1, TOKEN.source, ...TRAIT_FIELDS, ...PAIRS].join();
const ITEMS_PER_FRAME = 250;
const LENGTH_BYTES = 4;

type StoredWord = [
  id: number,
  listings: number,
  titleListings: number,
  titles: Uint32Array,
  bodies: Uint32Array,
];

type Frame =
  | { format: string; texts: string[] }
  | { words: StoredWord[] }
  | { entries: (Entry | undefined)[] }
  | { end: true };

const encode = (frame: Frame): Buffer => {
  const body = serialize(frame);
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32LE(body.length);
  return Buffer.concat([length, body]);
};

/** The listings' sequences stay views of the buffer that their frame was read into. */
const readFrame = async (file: FileHandle): Promise<Frame> => {
  const length = await file.read(Buffer.alloc(LENGTH_BYTES));
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafeSlow(length.buffer.readUInt32LE()));
  return deserialize(buffer.subarray(0, bytesRead)) as Frame;
};

/** Stores the index as it is now, a frame at a time, while it goes on serving and changing. */
export const writeSnapshot = async (path: string, index: ListingIndex): Promise<void> => {
  const entries = [...index.entries];
  const words = [...index.vocabulary.words];
  const listings = words.map((word) => word.listings);
  const titleListings = words.map((word) => word.titleListings);
  const store = ({ id, titles, bodies }: Word): StoredWord => [
    id,
    listings[id] ?? 0,
    titleListings[id] ?? 0,
    titles.before(entries.length),
    bodies.before(entries.length),
  ];

  const frames = function* (): Generator<Buffer> {
    yield encode({ format: FORMAT, texts: words.map(({ text }) => text) });
    for (let at = 0; at < words.length; at += ITEMS_PER_FRAME) {
      yield encode({ words: words.slice(at, at + ITEMS_PER_FRAME).map(store) });
    }
    for (let at = 0; at < entries.length; at += ITEMS_PER_FRAME) {
      yield encode({ entries: entries.slice(at, at + ITEMS_PER_FRAME) });
    }
    yield encode({ end: true });
  };
  const draft = `${path}.${process.pid}.tmp`;
  await pipeline(frames, createWriteStream(draft, { flush: true }));
  await rename(draft, path);
};

const restoreWord = (
  vocabulary: Vocabulary,
  [id, listings, titleListings, titles, bodies]: StoredWord,
): void => {
  const word = vocabulary.words[id];
  if (!word) throw new Error('The search snapshot is damaged');
  Object.assign(word, { listings, titleListings });
  word.titles.restore(titles);
  word.bodies.restore(bodies);
  if (titles.length > 0) vocabulary.noteInTitle(word);
};

/** Rejects when the file is missing, cut short or in another format. */
export const readSnapshot = async (path: string, rates: Rates): Promise<ListingIndex> => {
  const file = await open(path);
  try {
    const header = await readFrame(file);
    if (!('format' in header) || header.format !== FORMAT)
      throw new Error('The search snapshot is in another format');
    const index = new ListingIndex(rates, new Vocabulary(header.texts));
    for (let frame = await readFrame(file); !('end' in frame); frame = await readFrame(file)) {
      if ('words' in frame) for (const word of frame.words) restoreWord(index.vocabulary, word);
      for (const entry of 'entries' in frame ? frame.entries : []) {
        if (entry) index.seat(entry);
        else index.skipSlot();
      }
    }
    return index;
  } finally {
    await file.close();
  }
};
