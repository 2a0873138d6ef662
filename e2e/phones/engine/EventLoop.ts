import type { Callback, Realm } from './Realm';

const FRAME_MS = 16;

/** The app's tasks and its clock, which runs in real time and can be moved ahead. */
export class EventLoop {
  private readonly timers = new Map<number, { task: () => void; due: number; timeout: NodeJS.Timeout }>();
  private lastId = 0;
  private skipped = 0;
  private stopped = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  readonly now = (): number => Date.now() + this.skipped;

  post(task: () => void, delay = 0, id = ++this.lastId): number {
    if (this.stopped) return id;
    const run = (): void => {
      this.timers.delete(id);
      try {
        task();
      } catch (error) {
        this.onError(error);
      }
    };
    this.cancel(id);
    this.timers.set(id, { task, due: this.now() + delay, timeout: setTimeout(run, Math.max(0, delay)) });
    return id;
  }

  readonly nextFrame = (draw: (time: number) => void): number => this.post(() => draw(this.now()), FRAME_MS);

  readonly cancel = (id: number): void => {
    clearTimeout(this.timers.get(id)?.timeout);
    this.timers.delete(id);
  };

  /** Hands the result of native work back as a task, so that an app which has been ended never sees it. */
  deliver<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      work.then(
        (result) => this.post(() => resolve(result)),
        (error: Error) => this.post(() => reject(error)),
      );
    });
  }

  skip(milliseconds: number): void {
    this.skipped += milliseconds;
    const waiting = [...this.timers].sort(([, a], [, b]) => a.due - b.due);
    for (const [id, { task, due }] of waiting) this.post(task, due - this.now(), id);
  }

  stop(): void {
    this.stopped = true;
    for (const id of this.timers.keys()) this.cancel(id);
  }

  installIn(realm: Realm): void {
    realm.global.Date.now = this.now;
    realm.define({
      Date: new Proxy(realm.global.Date, {
        construct: (Base, args, target) =>
          Reflect.construct(Base, args.length > 0 ? args : [this.now()], target),
      }),
      nativePerformanceNow: this.now,
      setTimeout: (task: Callback, delay?: number, ...args: unknown[]) =>
        this.post(() => task(...args), delay),
      setInterval: (task: Callback, delay?: number) => {
        const repeat = (): void => {
          this.post(repeat, delay, id);
          task();
        };
        const id = this.post(repeat, delay);
        return id;
      },
      requestAnimationFrame: this.nextFrame,
      clearTimeout: this.cancel,
      clearInterval: this.cancel,
      cancelAnimationFrame: this.cancel,
    });
  }
}
