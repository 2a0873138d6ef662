import { withRoom } from './lists';
import { noSlots } from './slots';
import type { Slots } from './slots';

export const IMPACT_BITS = 8;
export const MAX_IMPACT = (1 << IMPACT_BITS) - 1;

/** A word's row: where its latest block starts, ends and is filled to, and how many listings hold the word now. */
const START = 0;
const END = 1;
const FILLED = 2;
const LISTINGS = 3;
const ROW = 4;

/** A block begins with where the word's previous block starts and ends. */
const LINK = 2;
const LARGEST_BLOCK = 1024;

/**
 * Where each word occurs. An entry packs a listing's slot above the word's impact in that listing. A word's
 * entries are a chain of blocks that double in size, all in one array: no object for a word, and no garbage.
 */
export class Postings {
  rows: Uint32Array = new Uint32Array(0);
  pool: Uint32Array = new Uint32Array(0);
  used = 0;

  listingsWith(word: number): number {
    return this.rows[word * ROW + LISTINGS] ?? 0;
  }

  /** True even if every listing that held the word has gone. */
  hasMet(word: number): boolean {
    return (this.rows[word * ROW + END] ?? 0) > 0;
  }

  add(word: number, slot: number, impact: number): void {
    const row = word * ROW;
    if (row >= this.rows.length - ROW) this.rows = withRoom(this.rows, row + ROW);
    const { rows } = this;
    if (rows[row + FILLED] === rows[row + END]) this.beginBlock(row);
    const at = rows[row + FILLED] ?? 0;
    this.pool[at] = (slot << IMPACT_BITS) | impact;
    rows[row + FILLED] = at + 1;
    rows[row + LISTINGS] = this.listingsWith(word) + 1;
  }

  /** One listing with the word has gone. Its entry stays, and points at an empty slot. */
  release(word: number): void {
    this.rows[word * ROW + LISTINGS] = this.listingsWith(word) - 1;
  }

  /** Visits the stretches of `pool` that hold the word's entries for the slots from `since` on, and maybe a few more. */
  forEachBlock(
    word: number,
    since: number,
    visit: (pool: Uint32Array, from: number, to: number) => void,
  ): void {
    const { rows, pool } = this;
    let start = rows[word * ROW + START] ?? 0;
    for (let end = rows[word * ROW + FILLED] ?? 0; end > 0;) {
      visit(pool, start + LINK, end);
      if ((pool[start + LINK] ?? 0) >>> IMPACT_BITS < since) return;
      end = pool[start + 1] ?? 0;
      start = pool[start] ?? 0;
    }
  }

  /** A new set, emptied slots included. */
  slotsWithAny(words: number[], capacity: number): Slots {
    const slots = noSlots(capacity);
    for (const word of words) {
      this.forEachBlock(word, 0, (pool, from, to) => {
        for (let at = from; at < to; at++) slots.add((pool[at] ?? 0) >>> IMPACT_BITS);
      });
    }
    return slots;
  }

  private beginBlock(row: number): void {
    const { rows, used } = this;
    const start = rows[row + START] ?? 0;
    const end = rows[row + END] ?? 0;
    this.used += Math.min(LARGEST_BLOCK, Math.max(LINK + 2, (end - start) * 2));
    this.pool = withRoom(this.pool, this.used);
    this.pool[used] = start;
    this.pool[used + 1] = end;
    rows[row + START] = used;
    rows[row + END] = this.used;
    rows[row + FILLED] = used + LINK;
  }
}
