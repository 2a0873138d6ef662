import { isProxy } from 'node:util/types';
import { createContext, runInContext } from 'node:vm';
import type { Script } from 'node:vm';

import { MISSING_IN_HERMES } from '../../../mobile/testing/hermes.cjs';

export type Callback = (...args: unknown[]) => unknown;

/** What the native side has attached to a JavaScript object, out of the app's sight. */
export const nativeState = new WeakMap<object, unknown>();

/** An empty JavaScript world with what Hermes has built in, and nothing of Node or a browser. */
export class Realm {
  private readonly context = createContext({ TextEncoder, atob, btoa });
  readonly global = this.evaluate('globalThis') as typeof globalThis & Record<string, unknown>;

  constructor() {
    // Node looks up each global through a slow hook. These bindings get round it.
    this.evaluate(
      'const { Array, JSON, Map, Math, Number, Object, Reflect, Set, String, Symbol } = globalThis',
    );
    this.evaluate('delete globalThis.console');
    for (const { object = 'Array.prototype', property } of MISSING_IN_HERMES as Record<string, string>[])
      this.evaluate(`delete ${object}.${property}`);
    this.define({ HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) } });
  }

  evaluate(code: string | Script): unknown {
    return typeof code === 'string' ? runInContext(code, this.context) : code.runInContext(this.context);
  }

  define(globals: object): void {
    Object.assign(this.global, globals);
  }

  call(name: string, ...args: unknown[]): unknown {
    return (this.global[name] as Callback | undefined)?.(...args);
  }

  /** Copies plain data into this realm. */
  adopt(value: unknown): unknown {
    if (value instanceof Array) return this.global.Array.from(value, (item) => this.adopt(item));
    if (!value || Object.getPrototypeOf(value) !== Object.prototype || isProxy(value)) return value;
    return this.global.Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, this.adopt(item)]),
    );
  }

  /** Libraries know a plain object by its prototype, which is each realm's own. */
  object(state?: unknown): object {
    const object = new this.global.Object();
    if (state) nativeState.set(object, state);
    return object;
  }
}
