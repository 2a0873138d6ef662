import type { ChatState } from './types';

const EMPTY: ChatState = {
  connection: 'connecting',
  restored: false,
  conversations: {},
  lists: {},
  attention: [],
  threads: {},
  outbox: [],
  typing: {},
  drafts: {},
};

/** The held value if the fresh one says the same, so that what shows it need not be drawn again. */
export const reuse = <T>(held: T | undefined, fresh: T): T =>
  held !== undefined && JSON.stringify(held) === JSON.stringify(fresh) ? held : fresh;

/** A copy with one entry set or, for `undefined`, taken out. The record itself if that changes nothing. */
export const withEntry = <T>(
  record: Record<string, T>,
  key: string,
  value: T | undefined,
): Record<string, T> => {
  if (record[key] === value) return record;
  if (value !== undefined) return { ...record, [key]: value };
  return Object.fromEntries(Object.entries(record).filter(([name]) => name !== key));
};

export class Store {
  state = EMPTY;
  private readonly listeners = new Set<() => void>();
  private announced = EMPTY;
  private depth = 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Calls `listener` when any of the named parts has changed. */
  watch(parts: (keyof ChatState)[], listener: () => void): void {
    let seen = this.state;
    this.subscribe(() => {
      const changed = parts.some((part) => seen[part] !== this.state[part]);
      seen = this.state;
      if (changed) listener();
    });
  }

  set(changes: Partial<ChatState>): void {
    if (Object.entries(changes).every(([part, value]) => this.state[part as keyof ChatState] === value))
      return;
    this.batch(() => (this.state = { ...this.state, ...changes }));
  }

  /** Listeners are called once, after all that `work` changes. */
  batch(work: () => unknown): void {
    this.depth++;
    try {
      work();
    } finally {
      this.depth--;
    }
    if (this.depth > 0 || this.announced === this.state) return;
    this.announced = this.state;
    for (const listener of [...this.listeners]) listener();
  }
}
