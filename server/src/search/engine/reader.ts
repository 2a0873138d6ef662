import { wordsOf } from '../text/words';
import { packIds, SECTION_BREAK } from './sequence';

const SPACE = 32;
const SHELF_BYTES = 64 * 1024;
const BREAK = packIds([SECTION_BREAK]);
const HASH_BITS = 17;
/** A cell holds the length of a run, the length of its packed ids, then the bytes of both. */
const CELL_BYTES = 32;
const CELL_HEADER = 2;

/**
 * Turns text into packed word ids. Nearly every run between two spaces has been seen before, so runs are
 * looked up by hash in a table of fixed size. With no string cut out, that is many times quicker than `wordsOf`.
 */
export class Reader {
  private readonly cells = Buffer.alloc(CELL_BYTES << HASH_BITS);
  private output = Buffer.alloc(0);
  private length = 0;
  private shelf = Buffer.alloc(0);

  constructor(private readonly idOf: (word: string) => number) {}

  read(sections: string[]): Buffer {
    this.length = 0;
    for (const section of sections) {
      this.readBytes(Buffer.from(`${section} `));
      this.append(BREAK);
    }
    // Node's own pool would mix these few lasting bytes with passing ones, and keep both.
    if (this.shelf.length < this.length) this.shelf = Buffer.alloc(Math.max(SHELF_BYTES, this.length));
    const sequence = this.shelf.subarray(0, this.output.copy(this.shelf, 0, 0, this.length));
    this.shelf = this.shelf.subarray(this.length);
    return sequence;
  }

  private readBytes(text: Buffer): void {
    for (let at = 0, start = 0, hash = 0; at < text.length; at++) {
      const byte = text[at] ?? SPACE;
      if (byte > SPACE) hash = Math.imul(hash ^ byte, 0x9e3779b1);
      else {
        if (at > start) this.readRun(text, start, at - start, (hash >>> (32 - HASH_BITS)) * CELL_BYTES);
        start = at + 1;
        hash = 0;
      }
    }
  }

  private readRun(text: Buffer, start: number, size: number, cell: number): void {
    const { cells } = this;
    const run = cell + CELL_HEADER;
    let same = 0;
    if (cells[cell] === size) while (same < size && cells[run + same] === text[start + same]) same++;
    if (same === size) return this.append(cells, run + size, cells[cell + 1]);

    const packed = packIds(wordsOf(text.toString('utf8', start, start + size)).map(this.idOf));
    this.append(packed);
    if (CELL_HEADER + size + packed.length > CELL_BYTES) return;
    cells.set([size, packed.length], cell);
    text.copy(cells, run, start, start + size);
    cells.set(packed, run + size);
  }

  private append(source: Buffer, start = 0, size = source.length): void {
    if (this.length + size > this.output.length)
      this.output = Buffer.concat([this.output], (this.length + size) * 2);
    for (let at = 0; at < size; at++) this.output[this.length++] = source[start + at] ?? 0;
  }
}
