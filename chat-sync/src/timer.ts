import type { ChatPlatform } from './types';

/** One task that is either due or not. */
export class Timer {
  private cancelDue: (() => void) | undefined;

  constructor(
    private readonly platform: Pick<ChatPlatform, 'schedule'>,
    private readonly task: () => unknown,
  ) {}

  /** Leaves it alone if it is already due. */
  start(milliseconds: number): void {
    this.cancelDue ??= this.platform.schedule(() => this.flush(), milliseconds);
  }

  restart(milliseconds: number): void {
    this.cancel();
    this.start(milliseconds);
  }

  cancel(): void {
    this.cancelDue?.();
    this.cancelDue = undefined;
  }

  /** Runs it now, if it is due. */
  flush(): void {
    if (!this.cancelDue) return;
    this.cancel();
    this.task();
  }
}
