import { wordsOf } from '../../../platform/text/words';
import { packIds, SECTION_BREAK } from './sequence';

const SPACE = 32;
const SHELF_BYTES = 64 * 1024;
const HASH_BITS = 19;
/** No text has more words than bytes. */
const MOST_BYTES_PER_ID = 4;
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
    for (const section of sections) this.readBytes(Buffer.from(`${section} `));
    // Node's own pool would mix these few lasting bytes with passing ones, and keep both.
    if (this.shelf.length < this.length) this.shelf = Buffer.alloc(Math.max(SHELF_BYTES, this.length));
    const sequence = this.shelf.subarray(0, this.output.copy(this.shelf, 0, 0, this.length));
    this.shelf = this.shelf.subarray(this.length);
    return sequence;
  }

  private readBytes(text: Buffer): void {
    const { cells } = this;
    const needed = this.length + text.length * MOST_BYTES_PER_ID;
    if (needed > this.output.length) this.output = Buffer.concat([this.output], needed * 2);
    const { output } = this;
    let { length } = this;

    for (let at = 0; at < text.length; at++) {
      const start = at;
      let hash = 0;
      for (let byte = text[at] ?? SPACE; byte > SPACE; byte = text[++at] ?? SPACE) {
        hash = Math.imul(hash ^ byte, 0x9e3779b1);
      }
      const size = at - start;
      if (size === 0) continue;

      const cell = (hash >>> (32 - HASH_BITS)) * CELL_BYTES;
      const run = cell + CELL_HEADER;
      let same = 0;
      if (cells[cell] === size) while (same < size && cells[run + same] === text[start + same]) same++;
      if (same === size) {
        const end = run + size + (cells[cell + 1] ?? 0);
        for (let from = run + size; from < end; from++) output[length++] = cells[from] ?? 0;
      } else length += this.learn(text.subarray(start, at), cell).copy(output, length);
    }
    output[length] = SECTION_BREAK;
    this.length = length + 1;
  }

  private learn(run: Buffer, cell: number): Buffer {
    const packed = packIds(wordsOf(run.toString()).map(this.idOf));
    if (CELL_HEADER + run.length + packed.length <= CELL_BYTES) {
      this.cells.set([run.length, packed.length, ...run, ...packed], cell);
    }
    return packed;
  }
}
