import type { Callback } from '../engine/Realm';

/** What Expo's modules and shared objects have in common. */
export class ExpoObject {
  private readonly listeners: Record<string, Set<Callback>> = {};

  addListener(event: string, listener: Callback): { remove: () => void } {
    (this.listeners[event] ??= new Set()).add(listener);
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Callback): void {
    this.listeners[event]?.delete(listener);
  }

  emit(event: string, payload: unknown): void {
    for (const listener of this.listeners[event] ?? []) listener(payload);
  }

  // Expo's older emitter calls these three on Android.
  removeListeners(): void {}

  startObserving(): void {}

  stopObserving(): void {}

  release(): void {}
}
