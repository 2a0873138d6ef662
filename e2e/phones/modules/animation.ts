// Worklets run as on a phone, in a second runtime that shares nothing with the app's. The bottom sheet is placed there.
import reanimatedFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';
import workletsFlags from 'react-native-worklets/src/featureFlags/staticFlags.json';

import { noEffect } from '../engine/AppProcess';
import type { AppProcess } from '../engine/AppProcess';
import { Realm } from '../engine/Realm';
import type { Callback } from '../engine/Realm';
import { runCommand, viewOf } from '../views/fabric';
import type { Props } from '../views/View';
import type { ViewTree } from '../views/ViewTree';
import type { Modules } from './registry';
import { serializableOf, serializers } from './serializables';

const installWorklets = (app: AppProcess, ui: Realm): void => {
  const { realm, loop } = app;
  const onUI = (ref: object): Callback => serializableOf(ref)(ui) as Callback;
  const runNow = (worklet: object): unknown => serializableOf(onUI(worklet)() as object)(realm);
  const schedule = (worklets: object): void =>
    void loop.post(() => {
      for (const worklet of [onUI(worklets)].flat()) worklet();
      ui.call('__callMicrotasks');
    });
  const inApp = (ref?: object): unknown => serializableOf(ref)(realm);

  const moduleFor = (home: Realm): object =>
    app.strict('Worklets', {
      ...serializers(home, ui),
      ...noEffect('synchronizableLock', 'synchronizableUnlock', 'getUIRuntimeHolder', 'getUISchedulerHolder'),
      ...noEffect('setDynamicFeatureFlag'),
      getStaticFeatureFlag: (name: string) => Reflect.get(workletsFlags, name),
      // Each unpacker comes as its code, its location and its source map.
      loadUnpackers: (...parts: string[]) =>
        parts.forEach((code, index) => index % 3 === 0 && ui.evaluate(`(${code})()`)),
      runOnUISync: runNow,
      runOnRuntimeSyncWithId: (_id: number, worklet: object) => runNow(worklet),
      scheduleOnUI: schedule,
      scheduleOnRuntimeWithId: (_id: number, worklet: object) => schedule(worklet),
      scheduleOnRN: (task: object, args?: object) =>
        loop.post(() => (inApp(task) as Callback)(...((inApp(args) ?? []) as unknown[]))),
      handlePromise: (settle: object, value: object) =>
        loop.post(() => (inApp(settle) as Callback)(inApp(value))),
    });

  realm.define({
    __RUNTIME_KIND: 1,
    __RUNTIME_NAME: 'RN',
    _WORKLET: false,
    __workletsModuleProxy: moduleFor(realm),
  });
  ui.define({
    ...Object.fromEntries(Object.entries(serializers(ui, ui)).map(([name, pack]) => [`_${name}`, pack])),
    global: ui.global,
    __DEV__: false,
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    __workletsModuleProxy: moduleFor(ui),
    __nativeRequestAnimationFrame: loop.nextFrame,
    performance: { now: loop.now },
  });
};

const installReanimated = (tree: ViewTree, ui: Realm): void => {
  const { app } = tree;
  app.realm.define({
    _REANIMATED_IS_REDUCED_MOTION: false,
    __reanimatedModuleProxy: app.strict('Reanimated', {
      // No gesture or keyboard event is ever sent, and views appear and go without animation.
      ...noEffect('registerEventHandler', 'unregisterEventHandler', 'configureLayoutAnimationBatch'),
      ...noEffect('setViewStyle', 'markNodeAsRemovable', 'unmarkNodeAsRemovable'),
      ...noEffect('setDynamicFeatureFlag'),
      getStaticFeatureFlag: (name: string) => Reflect.get(reanimatedFlags, name),
      getSettledUpdates: () => [],
    }),
  });
  ui.define({
    ...noEffect('_maybeFlushUIUpdatesQueue'),
    _getAnimationTimestamp: app.loop.now,
    _dispatchCommand: runCommand.bind(null, tree),
    _updateProps: (operations: { shadowNodeWrapper: object; updates: Props }[]) => {
      for (const { shadowNodeWrapper, updates } of operations) {
        const view = viewOf(tree, shadowNodeWrapper);
        if (view) tree.setDirectly(view, updates);
      }
    },
  });
};

/** React Native's own animations move nothing, and end at once unless they loop. */
const nativeAnimated = ({ loop }: AppProcess): object => ({
  ...noEffect('createAnimatedNode', 'dropAnimatedNode', 'connectAnimatedNodes', 'disconnectAnimatedNodes'),
  ...noEffect('connectAnimatedNodeToView', 'disconnectAnimatedNodeFromView', 'restoreDefaultValues'),
  ...noEffect(
    'addAnimatedEventToView',
    'removeAnimatedEventFromView',
    'setAnimatedNodeValue',
    'stopAnimation',
  ),
  ...noEffect('startListeningToAnimatedNodeValue', 'stopListeningToAnimatedNodeValue', 'getValue'),
  ...noEffect('startOperationBatch', 'finishOperationBatch'),
  startAnimatingNode: (
    _id: number,
    _node: number,
    config: { iterations: number; toValue: number },
    end: Callback,
  ) => {
    if (config.iterations !== -1) loop.post(() => end({ finished: true, value: config.toValue }));
  },
});

export const animationModules = (tree: ViewTree): Modules => {
  const ui = new Realm();
  const installing = (install: () => void): object => ({
    ...noEffect('start'),
    installTurboModule: () => {
      install();
      return true;
    },
  });
  return {
    WorkletsModule: installing(() => installWorklets(tree.app, ui)),
    ReanimatedModule: installing(() => installReanimated(tree, ui)),
    NativeAnimatedModule: nativeAnimated(tree.app),
    NativeAnimatedTurboModule: nativeAnimated(tree.app),
  };
};
