const NONE = new Uint32Array(0);

export const IMPACT_BITS = 8;
export const MAX_IMPACT = (1 << IMPACT_BITS) - 1;

/** Where a word occurs. Each entry packs a listing's slot above the word's impact in that listing. */
export class Postings {
  entries: Uint32Array = NONE;
  length = 0;

  push(slot: number, impact: number): void {
    if (this.length === this.entries.length) {
      const grown = new Uint32Array(Math.ceil(this.length * 1.4) + 4);
      grown.set(this.entries);
      this.entries = grown;
    }
    this.entries[this.length++] = (slot << IMPACT_BITS) | impact;
  }

  /** The entries of earlier slots, which never change. */
  before(slot: number): Uint32Array {
    let end = this.length;
    while (end > 0 && (this.entries[end - 1] ?? 0) >>> IMPACT_BITS >= slot) end--;
    return end === 0 ? NONE : this.entries.subarray(0, end);
  }

  restore(entries: Uint32Array): void {
    this.entries = entries.length === 0 ? NONE : entries.slice();
    this.length = entries.length;
  }
}
