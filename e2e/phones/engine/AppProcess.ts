import type { Device } from '../device/Device';
import { EventLoop } from './EventLoop';
import { Realm } from './Realm';

/** One run of the app, from its launch until the system ends it. */
export class AppProcess {
  readonly realm = new Realm();
  readonly loop = new EventLoop((error) => this.report(error));

  constructor(readonly device: Device) {
    this.loop.installIn(this.realm);
  }

  /** Fails the test, even where the app catches what is thrown. */
  report(fault: unknown): void {
    this.device.faults.add((fault as Error | undefined)?.stack ?? String(fault));
  }

  /** Sends one of React Native's device events. */
  emit(name: string, payload?: unknown): void {
    const emitter = this.realm.global.__rctDeviceEventEmitter as NodeJS.EventEmitter;
    this.loop.post(() => emitter.emit(name, this.realm.adopt(payload)));
  }

  /** Makes a call to any method that `members` lacks a fault. */
  strict<Members extends object>(name: string, members: Members): Members {
    return new Proxy(members, {
      get: (target, key) => {
        const isMethod = typeof key === 'string' && /^[a-z]/.test(key) && key !== 'then';
        if (key in target || !isMethod) return Reflect.get(target, key);
        return () => {
          const fault = new this.realm.global.Error(
            `${name}.${key} has no stand-in. Add one in e2e/phones/modules.`,
          );
          this.report(fault.message);
          throw fault;
        };
      },
    });
  }
}

/** Methods whose effect no test can see, such as a vibration. As in Expo, a name that ends in Async gives a promise. */
export const noEffect = (...names: string[]): Record<string, () => unknown> =>
  Object.fromEntries(
    names.map((name) => [name, () => (name.endsWith('Async') ? Promise.resolve() : undefined)]),
  );
