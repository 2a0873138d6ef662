// Copies values between the app's runtime and the UI runtime, after SharedItems/ in react-native-worklets.
import { nativeState } from '../engine/Realm';
import type { Callback, Realm } from '../engine/Realm';

/** Makes the value anew in any realm. */
export type Serializable = (realm: Realm) => unknown;

export const serializableOf = (ref: object | undefined): Serializable =>
  ref === undefined ? () => undefined : (nativeState.get(ref) as Serializable);

const retained = (make: Serializable): Serializable => {
  const made = new Map<Realm, unknown>();
  return (realm) => made.get(realm) ?? made.set(realm, make(realm)).get(realm);
};

const listOf = (refs: object[]): ((realm: Realm) => unknown[]) => {
  const items = Array.from(refs, serializableOf);
  return (realm) => realm.global.Array.from(items, (item) => item(realm));
};

const objectOf = (refs: object, stateSource?: object): Serializable => {
  const fields = Object.entries(refs).map(([key, ref]) => [key, serializableOf(ref)] as const);
  const state = stateSource && nativeState.get(stateSource);
  return (realm) => {
    const object = realm.object(state);
    for (const [key, field] of fields) Reflect.set(object, key, field(realm));
    return object;
  };
};

const unpacked = (refs: object): Serializable => {
  const packed = objectOf(refs);
  return (realm) => realm.call('__valueUnpacker', packed(realm));
};

const synchronized = new WeakMap<Serializable, Serializable>();

/** The part of the Worklets module that `home` uses to pack its values. Shared values live in `ui`. */
export const serializers = (home: Realm, ui: Realm): Record<string, (...args: never[]) => unknown> => {
  const refTo = (value: Serializable, realm = home): object =>
    Object.assign(realm.object(value), { __serializableRef: true });
  const scalar = (value: unknown): object => refTo(() => value);
  const read = (ref: object): unknown => synchronized.get(serializableOf(ref))?.(home);

  return {
    createSerializableString: scalar,
    createSerializableNumber: scalar,
    createSerializableBoolean: scalar,
    createSerializableHostObject: scalar,
    createSerializableUndefined: () => scalar(undefined),
    createSerializableNull: () => scalar(null),
    createSerializableArray: (refs: object[], retain?: boolean) =>
      refTo(retain ? retained(listOf(refs)) : listOf(refs)),
    createSerializableObject: (refs: object, retain: boolean, stateSource?: object) =>
      refTo(retain ? retained(objectOf(refs, stateSource)) : objectOf(refs, stateSource)),
    createSerializableSet: (refs: object[]) => refTo((realm) => new realm.global.Set(listOf(refs)(realm))),
    createSerializableMap: (keys: object[], values: object[]) =>
      refTo(
        (realm) =>
          new realm.global.Map(
            listOf(keys)(realm).map((key, index) => [key, serializableOf(values[index])(realm)]),
          ),
      ),
    createSerializableRegExp: (source: string, flags: string) =>
      refTo((realm) => new realm.global.RegExp(source, flags)),
    createSerializableError: (name: string, message: string, stack?: string) =>
      refTo((realm) => Object.assign(new realm.global.Error(message), { name, stack })),
    createSerializableWorklet: (refs: object, retain: boolean) =>
      refTo(retain ? retained(unpacked(refs)) : unpacked(refs)),
    createSerializableInitializer: (refs: object) => refTo(retained(unpacked(refs))),
    createSerializableLEGACY: (refs: object, stateSource?: object) =>
      refTo('__workletHash' in refs || '__init' in refs ? unpacked(refs) : objectOf(refs, stateSource)),

    createSerializableNonWorkletFunction: (original: Callback, name?: string) => {
      const remote: Serializable = (realm) => {
        if (realm === home) return original;
        const guard = realm.call('__remoteFunctionUnpacker', name) as Callback;
        nativeState.set(guard, remote);
        return guard;
      };
      return refTo(remote);
    },

    createShareable: (hostId: number, initial: object, _now: boolean, asHost: object, asGuest: object) => {
      const host = retained(() => ui.call('__shareableHostUnpacker', ...listOf([initial, asHost])(ui)));
      const shareable: Serializable = (realm) =>
        realm === ui
          ? host(ui)
          : realm.call(
              '__shareableGuestUnpacker',
              hostId,
              refTo(shareable, realm),
              serializableOf(asGuest)(realm),
            );
      return refTo(shareable);
    },

    createSynchronizable: (initial: object) => {
      const cell: Serializable = (realm) => realm.call('__synchronizableUnpacker', refTo(cell, realm));
      synchronized.set(cell, serializableOf(initial));
      return refTo(cell);
    },
    synchronizableGetDirty: read,
    synchronizableGetBlocking: read,
    synchronizableSetBlocking: (ref: object, value: object) =>
      synchronized.set(serializableOf(ref), serializableOf(value)),
  };
};
