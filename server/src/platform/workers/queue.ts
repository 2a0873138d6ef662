import { Refusal } from '../refusal';

/** Who a piece of heavy work is for, and what it takes. */
export interface Cost {
  /** Absent for the operator's and the server's own work, which may use every slot and has no time limit. */
  accountId?: string;
  /** The most that it may hold at once. Only work that can pass `smallMb` needs to say. */
  memoryMb?: number;
}

export interface QueueLimits {
  slots: number;
  /** Shared by all large work. A piece that needs more than this runs with no other large one. */
  budgetMb: number;
  /** Work up to this size is outside the budget, so it never waits for a large piece to end. */
  smallMb: number;
  maxWaitingPerAccount: number;
  maxWaiting: number;
  maxWaitMs: number;
}

interface Entry {
  accountId: string | undefined;
  chargeMb: number;
  start: () => void;
}

const busy = (): Refusal => new Refusal('UNAVAILABLE', 'The server is busy. Please try again shortly.');

/** Runs one piece of work at a time for each account, takes the accounts in rotation, and keeps to a budget. */
export class FairQueue {
  /** In order of arrival, except that an account goes to the back each time that its work ends. */
  private waiting: Entry[] = [];
  private readonly running = new Set<Entry>();

  constructor(private readonly limits: QueueLimits) {}

  async run<T>({ accountId, memoryMb = 0 }: Cost, work: () => Promise<T>): Promise<T> {
    const { smallMb, budgetMb } = this.limits;
    if (accountId) this.checkRoom(accountId);
    const entry = await this.wait(accountId, memoryMb > smallMb ? Math.min(memoryMb, budgetMb) : 0);
    try {
      return await work();
    } finally {
      this.running.delete(entry);
      const others = this.waiting.filter((other) => other.accountId !== accountId);
      this.waiting = [...others, ...this.waitingFor(accountId)];
      this.startWhatFits();
    }
  }

  private waitingFor(accountId: string | undefined): Entry[] {
    return this.waiting.filter((entry) => entry.accountId === accountId);
  }

  private checkRoom(accountId: string): void {
    if (this.waitingFor(accountId).length >= this.limits.maxWaitingPerAccount) {
      throw new Refusal('RATE_LIMITED', 'You are sending too much at once. Please try again shortly.');
    }
    if (this.waiting.length >= this.limits.maxWaiting) throw busy();
  }

  private wait(accountId: string | undefined, chargeMb: number): Promise<Entry> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        this.waiting = this.waiting.filter((other) => other !== entry);
        reject(busy());
        this.startWhatFits();
      };
      const timer = accountId ? setTimeout(giveUp, this.limits.maxWaitMs) : undefined;
      const start = (): void => {
        clearTimeout(timer);
        resolve(entry);
      };
      const entry: Entry = { accountId, chargeMb, start };
      this.waiting.push(entry);
      this.startWhatFits();
    });
  }

  private startWhatFits(): void {
    // An account that has been passed over keeps its own order. So does large work, or it could wait for ever.
    const held = new Set([...this.running].map(({ accountId }) => accountId));
    let freeMb = [...this.running].reduce((free, { chargeMb }) => free - chargeMb, this.limits.budgetMb);

    for (const entry of this.waiting) {
      if (this.running.size === this.limits.slots) break;
      if (entry.accountId && held.has(entry.accountId)) continue;
      held.add(entry.accountId);
      freeMb -= entry.chargeMb;
      if (entry.chargeMb > 0 && freeMb < 0) continue;
      this.running.add(entry);
      entry.start();
    }
    this.waiting = this.waiting.filter((entry) => !this.running.has(entry));
  }
}
