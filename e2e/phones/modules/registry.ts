import { randomUUID } from 'node:crypto';

import { noEffect } from '../engine/AppProcess';
import type { AppProcess } from '../engine/AppProcess';
import { elementMethods } from '../views/fabric';
import type { ViewTree } from '../views/ViewTree';
import { animationModules } from './animation';
import { expoModules } from './expo';
import { ExpoObject } from './ExpoObject';
import { networkModules } from './networking';
import { reactNativeModules } from './reactNative';

export type Modules = Record<string, object>;

/** Optional modules that libraries look for, and do without. */
const ABSENT =
  /^(ExpoGo|ExpoUpdates|ExpoObserve|ExpoAppMetrics|(EX|Expo)Dev\w+|NativeUnimoduleProxy|UIManager|PlatformLocalStorage|RNC_AsyncSQLiteDBStorage|NativePerformanceCxx)$/;

/** Notes each call on the device. Members that start with a capital are classes and constants. */
const recorded = (app: AppProcess, module: string, members: object): object =>
  Object.fromEntries(
    Object.entries(members).map(([key, member]) => {
      if (typeof member !== 'function' || /^[A-Z]/.test(key)) return [key, member];
      const call = (...args: unknown[]): unknown => {
        app.device.calls.push({ name: `${module}.${key}`, args });
        const result: unknown = member(...args);
        return result instanceof Promise ? app.loop.deliver(result) : app.realm.adopt(result);
      };
      return [key, call];
    }),
  );

/** A module with no stand-in can be imported, and any call to it is a fault. */
const registry = (app: AppProcess, modules: Modules, base: () => object, made: Modules = {}): object =>
  new Proxy(made, {
    get: (_, name) => {
      if (typeof name !== 'string' || ABSENT.test(name)) return undefined;
      return (made[name] ??= app.strict(
        name,
        Object.assign(base(), recorded(app, name, modules[name] ?? {})),
      ));
    },
  });

export const installModules = (tree: ViewTree, link: string | null): void => {
  const { app } = tree;
  const turboModules = {
    ...reactNativeModules(app, link),
    ...networkModules(app),
    ...animationModules(tree),
    NativeDOMCxx: elementMethods(tree),
  };
  const turboModule = (): object => ({
    ...noEffect('addListener', 'removeListeners'),
    getConstants: () => ({}),
  });
  // With no answer, each flag has its default.
  const NativeReactNativeFeatureFlagsCxx = {};

  app.realm.define({
    nativeModuleProxy: registry(app, turboModules, turboModule, { NativeReactNativeFeatureFlagsCxx }),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    expo: {
      EventEmitter: ExpoObject,
      NativeModule: ExpoObject,
      SharedObject: ExpoObject,
      SharedRef: ExpoObject,
      uuidv4: () => randomUUID(),
      getViewConfig: () => ({ validAttributes: { source: true }, directEventTypes: {} }),
      modules: registry(app, expoModules(app, link), () => new ExpoObject()),
    },
  });
};
