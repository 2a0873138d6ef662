// React Native's own modules, and those of the libraries that are not Expo's. Each follows its Native*.ts spec.
import { SAFE_AREA, SCREEN } from '../device/Device';
import { noEffect } from '../engine/AppProcess';
import type { AppProcess } from '../engine/AppProcess';
import type { Callback } from '../engine/Realm';
import type { Modules } from './registry';

const reactNativeVersion = { major: 0, minor: 86, patch: 3 };
const WINDOW = { width: SCREEN.width, height: SCREEN.height, scale: 3, fontScale: 1 };

const constants = (values: object): object => ({ ...values, getConstants: () => values });

const asyncStorage = ({ device: { storage }, loop }: AppProcess): object => {
  const answer = (done: Callback, result?: unknown): void => void loop.post(() => done(null, result));
  return {
    getAllKeys: (done: Callback) => answer(done, [...storage.keys()]),
    multiGet: (keys: string[], done: Callback) =>
      answer(
        done,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet: (pairs: [string, string][], done: Callback) => {
      for (const [key, value] of pairs) storage.set(key, value);
      answer(done);
    },
    multiRemove: (keys: string[], done: Callback) => {
      for (const key of keys) storage.delete(key);
      answer(done);
    },
  };
};

const iosModules = ({ device }: AppProcess, linking: object): Modules => ({
  PlatformConstants: constants({
    osVersion: `${device.iosVersion}.0`,
    systemName: 'iOS',
    interfaceIdiom: 'phone',
    reactNativeVersion,
  }),
  LinkingManager: linking,
  AccessibilityManager: {
    ...noEffect('announceForAccessibility'),
    getCurrentReduceMotionState: (answer: Callback) => answer(false),
    getCurrentVoiceOverState: (answer: Callback) => answer(false),
  },
  ActionSheetManager: {
    showActionSheetWithOptions: ({ options }: { options: string[] }, choose: Callback) => {
      device.dialog = { choices: options, choose };
    },
  },
  AlertManager: {
    alertWithArgs: ({ buttons }: { buttons: Record<number, string>[] }, choose: Callback) => {
      device.dialog = { choices: buttons.flatMap(Object.values), choose };
    },
  },
});

const androidModules = ({ device }: AppProcess, linking: object): Modules => ({
  PlatformConstants: constants({ Version: 36, Release: '16', uiMode: 'normal', reactNativeVersion }),
  IntentAndroid: linking,
  AccessibilityInfo: {
    ...noEffect('announceForAccessibility'),
    isReduceMotionEnabled: (answer: Callback) => answer(false),
    isTouchExplorationEnabled: (answer: Callback) => answer(false),
  },
  DeviceEventManager: noEffect('invokeDefaultBackPressHandler'),
  SoundManager: noEffect('playTouchSound'),
  DialogManagerAndroid: {
    ...constants({
      buttonClicked: 'buttonClicked',
      dismissed: 'dismissed',
      buttonPositive: -1,
      buttonNegative: -2,
    }),
    showAlert: (
      { buttonPositive = '', buttonNegative = '' }: Record<string, string>,
      _fail: Callback,
      act: Callback,
    ) => {
      device.dialog = {
        choices: [buttonPositive, buttonNegative],
        choose: (index) => act('buttonClicked', -1 - index),
      };
    },
  },
});

export const reactNativeModules = (app: AppProcess, link: string | null): Modules => ({
  ...(app.device.platform === 'ios' ? iosModules : androidModules)(app, {
    getInitialURL: () => Promise.resolve(link),
    openURL: () => Promise.resolve(true),
    openSettings: () => Promise.resolve(),
  }),
  Appearance: { ...noEffect('setColorScheme'), getColorScheme: () => 'light' },
  AppState: {
    ...constants({ initialAppState: 'active' }),
    getCurrentAppState: (answer: Callback) => answer({ app_state: 'active' }),
  },
  BlobModule: noEffect('addNetworkingHandler', 'createFromParts'),
  DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
  StatusBarManager: {
    ...constants({ HEIGHT: SAFE_AREA.insets.top }),
    ...noEffect('setStyle', 'setHidden', 'setColor', 'setTranslucent', 'setNetworkActivityIndicatorVisible'),
  },
  NativeMicrotasksCxx: { queueMicrotask },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task: Callback) =>
      app.loop.post(() => task({ didTimeout: false, timeRemaining: () => 50 })),
    cancelIdleCallback: app.loop.cancel,
  },

  KeyboardController: {
    ...constants({ keyboardBorderRadius: 0 }),
    ...noEffect('preload', 'setInputMode', 'setDefaultMode'),
    viewPositionInWindow: () => Promise.resolve(SCREEN),
  },
  RNCAsyncStorage: asyncStorage(app),
  RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
  RNGestureHandlerModule: {
    ...noEffect('createGestureHandler', 'attachGestureHandler', 'updateGestureHandler', 'dropGestureHandler'),
    ...noEffect('flushOperations', 'handleSetJSResponder', 'handleClearJSResponder'),
    install: () => true,
  },
});
