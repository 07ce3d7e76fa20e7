// Stands in for the native modules, and keeps what the app asked of them.
import {queueMicrotask, runMicrotasks} from './clock';
import {install as installMmkv} from './mmkv';
import {INSETS, viewOf, WINDOW} from './views';

export const PNG = 'data:image/png;base64,AA==';

export const asked = {
  modules: new Set(),
  announcements: [],
  captures: [],
  shares: [],
  /** The latest handler's tag, by the kind of gesture. */
  gestures: {},
  colorScheme: undefined,
  statusBar: undefined,
};

/** An object that also has every other method, doing nothing. */
const lenient = known =>
  new Proxy(known, {get: (_, name) => (name in known || name === 'then' ? known[name] : () => {})});

const nativeModule = (methods, constants = {}) =>
  lenient({...methods, getConstants: () => constants});

const installer = (name, api) =>
  nativeModule({installTurboModule: () => Boolean((globalThis[name] = api))});

const screen = {...WINDOW, scale: 3, fontScale: 1};
const announcer = nativeModule({
  // On iOS this cuts off whatever is being said.
  announceForAccessibility(text) {
    if (SETUP.platform === 'ios') asked.announcements.pop();
    asked.announcements.push(text);
  },
  announceForAccessibilityWithOptions(text, {queue}) {
    if (!queue) asked.announcements.pop();
    asked.announcements.push(text);
  },
});
const linking = nativeModule({getInitialURL: () => Promise.resolve(null)});

const MODULES = {
  PlatformConstants: nativeModule(
    {},
    {reactNativeVersion: {major: 0, minor: 86, patch: 3}, Version: 36, osVersion: '26.0'},
  ),
  DeviceInfo: nativeModule({}, {Dimensions: {window: screen, screen}}),
  SourceCode: nativeModule({}, {scriptURL: 'file:///main.jsbundle'}),
  AppState: nativeModule({}, {initialAppState: 'active'}),
  NativeMicrotasksCxx: nativeModule({queueMicrotask}),
  AccessibilityInfo: announcer,
  AccessibilityManager: announcer,
  IntentAndroid: linking,
  LinkingManager: linking,
  Appearance: nativeModule({
    getColorScheme: () => 'light',
    setColorScheme: scheme => (asked.colorScheme = scheme),
  }),
  StatusBarManager: nativeModule(
    {setStyle: style => (asked.statusBar = style)},
    {HEIGHT: INSETS.top, DEFAULT_BACKGROUND_COLOR: 0},
  ),
  // React Native does without these.
  BlobModule: null,
  NativePerformanceCxx: null,
  UIManager: null,

  MMKVStorage: nativeModule({install: installMmkv}),
  RNCSafeAreaContext: nativeModule({}, {initialWindowMetrics: {frame: WINDOW, insets: INSETS}}),
  RNLocalize: nativeModule({
    usesMetricSystem: () => true,
    getNumberFormatSettings: () => ({decimalSeparator: '.', groupingSeparator: ','}),
  }),
  RNViewShot: nativeModule({
    captureRef(tag) {
      asked.captures.push(viewOf(tag));
      return Promise.resolve(PNG);
    },
  }),
  RNShare: nativeModule({
    isBase64File: () => Promise.resolve(false),
    open(options) {
      asked.shares.push(options);
      return Promise.resolve({success: true, message: ''});
    },
  }),
  RNGestureHandlerModule: nativeModule({
    install: () => true,
    createGestureHandler: (kind, tag) => (asked.gestures[kind] = tag),
  }),
  ReanimatedModule: installer('__reanimatedModuleProxy', lenient({})),
  // There is no UI thread. What is made for it is inert, and what is sent to it is dropped.
  WorkletsModule: installer(
    '__workletsModuleProxy',
    new Proxy({}, {get: (_, name) => () => (/^create/.test(name) ? lenient({}) : undefined)}),
  ),
};

globalThis.nativeModuleProxy = new Proxy(MODULES, {
  get(_, name) {
    asked.modules.add(name);
    return name in MODULES ? MODULES[name] : nativeModule({});
  },
});

export function emit(name, event) {
  globalThis.__rctDeviceEventEmitter.emit(name, event);
  runMicrotasks();
}
