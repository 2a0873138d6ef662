import type { ServerFrame } from '@student-career/contract/chat/frames';
import type { Store } from './store';
import type { Failure } from './types';

export interface Load<Answer> {
  /** Called when it reaches the front of the queue. With no answer there is nothing to apply. */
  fetch: () => Promise<Answer> | undefined;
  apply: (answer: Answer) => void;
  fail: (failure: Failure) => void;
}

export const isGone = (failure: Failure): boolean => failure.code === 'NOT_FOUND';

/**
 * Runs loads one at a time. An answer can be older than frames that overtook it on the way,
 * so those are played again on top of it.
 */
export class LoadQueue {
  private readonly waiting = new Map<string, Promise<void>>();
  private overtaking: ServerFrame[] | undefined;
  /** Settles when every load that has been asked for so far is done. */
  idle: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly applyFrame: (frame: ServerFrame) => void,
  ) {}

  receive(frame: ServerFrame): void {
    this.overtaking?.push(frame);
    this.applyFrame(frame);
  }

  /** A load that is still waiting under the same key serves this call too. */
  run<Answer>(key: string, load: Load<Answer>): Promise<void> {
    const same = this.waiting.get(key);
    if (same) return same;
    this.idle = this.idle.then(async () => {
      this.waiting.delete(key);
      const frames: ServerFrame[] = (this.overtaking = []);
      try {
        const answer = await load.fetch();
        this.store.batch(() => {
          if (answer === undefined) return;
          load.apply(answer);
          frames.forEach(this.applyFrame);
        });
      } catch (failure) {
        this.store.batch(() => load.fail(failure as Failure));
      }
      this.overtaking = undefined;
    });
    this.waiting.set(key, this.idle);
    return this.idle;
  }
}
