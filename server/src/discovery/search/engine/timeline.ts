import { noSlots } from './slots';
import type { Slots } from './slots';

/** A moment for each slot, such as its expiry, and which slots have reached theirs. */
export class Timeline {
  private readonly moments: number[] = [];
  /** The last answer. No moment falls after `from` and before `until`, so it holds for all that time. */
  private known = { from: Infinity, until: 0, reached: noSlots() };

  /** For the next slot. Null is never. */
  push(moment: number | null): void {
    this.note(this.moments.push(moment ?? NaN) - 1);
  }

  /** Callers must not change the answer. */
  at(now: number): Slots {
    if (now < this.known.from || now >= this.known.until) {
      this.known = { from: -Infinity, until: Infinity, reached: noSlots() };
      for (let slot = 0; slot < this.moments.length; slot++) this.note(slot, now);
    }
    return this.known.reached;
  }

  private note(slot: number, now = this.known.from): void {
    const { known } = this;
    const moment = this.moments[slot] ?? NaN;
    if (moment <= now) {
      known.reached.add(slot);
      known.from = Math.max(known.from, moment);
    } else if (moment < known.until) known.until = moment;
  }
}
