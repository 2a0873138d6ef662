// Expo's modules, each after the definition in its package's ios/ and android/ folders.
import { randomUUID } from 'node:crypto';

import type { Device } from '../device/Device';
import { noEffect } from '../engine/AppProcess';
import type { AppProcess } from '../engine/AppProcess';
import { ExpoObject } from './ExpoObject';
import { fileSystem } from './fileSystem';
import { pickerModules } from './pickers';
import type { Modules } from './registry';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** Classes that a package extends as it loads, and that no test goes on to use. */
const unusedClasses = (...names: string[]): object =>
  Object.fromEntries(names.map((name) => [name, class extends ExpoObject {}]));

const calendar = ({ platform, iosVersion }: Device): object => {
  let allowed = platform === 'android' || iosVersion >= 17;
  return {
    requestCalendarPermissionsAsync: async () => {
      allowed = true;
      return GRANTED;
    },
    createEventInCalendarAsync: async () => {
      if (!allowed) throw new Error('CALENDAR permission is required to do this operation');
      return { action: platform === 'ios' ? 'saved' : 'done', id: null };
    },
  };
};

const networkState = ({ device, loop }: AppProcess): object => {
  const module = new ExpoObject();
  device.network.onChange = (isConnected) =>
    loop.post(() => module.emit('onNetworkStateChanged', { isConnected }));
  return module;
};

const fontLoader = (): object => {
  const loaded: string[] = [];
  return { getLoadedFonts: () => loaded, loadAsync: async (name: string) => void loaded.push(name) };
};

export const expoModules = (app: AppProcess, link: string | null): Modules => {
  const { keychain, network } = app.device;
  return {
    ...pickerModules(app),
    FileSystem: fileSystem(app),
    ExpoCalendar: calendar(app.device),
    ExpoFontLoader: fontLoader(),
    ExpoNetwork: networkState(app),

    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { scheme: 'studentcareer', extra: { apiUrl: network.serverUrl } },
    },
    ExpoAppleAuthentication: { isAvailableAsync: async () => true },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoCrypto: { randomUUID: () => randomUUID() },
    ExpoCryptoAES: unusedClasses('EncryptionKey', 'SealedData'),
    ExpoFetchModule: unusedClasses('NativeRequest', 'NativeResponse'),
    ExpoHaptics: noEffect('selectionAsync', 'notificationAsync'),
    ExpoImage: { clearMemoryCache: async () => true, clearDiskCache: async () => true },
    ExpoLinking: { getLinkingURL: () => link },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
    },
    ExpoSharing: noEffect('shareAsync'),
    ExpoSplashScreen: noEffect(
      'preventAutoHideAsync',
      'hide',
      'internalPreventAutoHideAsync',
      'internalMaybeHideAsync',
    ),
    ExpoSystemUI: noEffect('setBackgroundColorAsync'),
    ExpoVideo: unusedClasses('VideoPlayer', 'VideoThumbnail'),
    ExpoWebBrowser: noEffect('openBrowserAsync'),

    ExpoNotificationChannelManager: noEffect('setNotificationChannelAsync'),
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => GRANTED,
      requestPermissionsAsync: async () => GRANTED,
    },
    ExpoNotificationScheduler: noEffect('scheduleNotificationAsync', 'cancelAllScheduledNotificationsAsync'),
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
};
