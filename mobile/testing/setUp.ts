// Stands in for the native modules. Everything above them, the HTTP client included, is the app's own code.
import { configure } from '@testing-library/react-native';

import { MISSING_IN_HERMES } from './hermes.cjs';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./sheetStandIn'));
jest.mock('@legendapp/list/react-native', () => require('./listStandIn'));

jest.mock('expo-secure-store', () => {
  const vault = new Map();
  return {
    getItemAsync: async (key) => vault.get(key) ?? null,
    setItemAsync: async (key, value) => void vault.set(key, value),
    deleteItemAsync: async (key) => void vault.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  VideoExportPreset: {},
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
}));

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ assets: null })) }));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));

// A socket that never opens, so that no test reaches the network.
globalThis.WebSocket = class extends EventTarget {
  readyState = 0;
  send() {}
  close() {}
};

// What Hermes lacks is taken away, so that a library which needs it fails here too.
for (const { object, property } of MISSING_IN_HERMES) {
  delete (object ? globalThis[object] : Array.prototype)[property];
}
