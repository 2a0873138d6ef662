import { setImmediate as nextTick, setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../../platform/context';

const MAX_BATCH_SIZE = 500;

/**
 * Works through items in order, one batch at a time. Whatever arrives during one batch makes up the next,
 * so a lone item waits for nothing, and batches grow with the load. `pauseMs` makes them gather for longer.
 */
export class Batcher<Item> {
  private readonly waiting: Item[] = [];
  private working: Promise<void> | undefined;

  constructor(
    private readonly ctx: Context,
    private readonly work: (batch: Item[]) => Promise<void>,
    private readonly pauseMs = 0,
  ) {
    ctx.onClose(() => this.working);
  }

  add(...items: Item[]): void {
    this.waiting.push(...items);
    this.working ??= this.drain();
  }

  private async drain(): Promise<void> {
    // It always waits once, so `working` is set before it is cleared, also when nothing was added.
    do {
      await (this.pauseMs > 0 && this.waiting.length < MAX_BATCH_SIZE ? sleep(this.pauseMs) : nextTick());
      await this.work(this.waiting.splice(0, MAX_BATCH_SIZE)).catch((err: unknown) =>
        this.ctx.log.error({ err }, 'A batch of chat work failed'),
      );
    } while (this.waiting.length > 0);
    this.working = undefined;
  }
}
