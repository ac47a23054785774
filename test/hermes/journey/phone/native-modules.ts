import { frameOf, WINDOW } from './views';

/** A native module whose methods do nothing, apart from those given. */
const idle = (members = {}, otherMethod = () => undefined) =>
  new Proxy(
    { getConstants: () => ({}), ...members },
    { get: (known, name) => (name in known ? known[name] : otherMethod) },
  );

const withConstants = (constants) => idle({ getConstants: () => constants });
const rectOf = (view) => Object.values(frameOf(view));

/** A library that wants a module which is not here fails with its name. Most need only `idle()`. */
const reactNativeModules = {
  AccessibilityManager: idle(),
  Appearance: idle({ getColorScheme: () => 'light' }),
  AppState: withConstants({ initialAppState: 'active' }),
  DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  ExceptionsManager: idle(),
  ImageLoader: idle(),
  KeyboardController: idle(),
  KeyboardObserver: idle(),
  LinkingManager: idle({ getInitialURL: async () => null }),
  NativeAnimatedTurboModule: idle(),
  NativeDOMCxx: idle({
    getBoundingClientRect: rectOf,
    measure: (view, answer) => answer(...rectOf(view), 0, 0),
    measureInWindow: (view, answer) => answer(...rectOf(view)),
    measureLayout: (view, _parent, _fail, answer) => answer(...rectOf(view)),
  }),
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (run) => setTimeout(run, 1, { timeRemaining: () => 50 }),
    cancelIdleCallback: (id) => clearTimeout(id),
  },
  NativeMicrotasksCxx: {
    queueMicrotask: (run) => void Promise.resolve().then(run).catch(console.error),
  },
  NativeReactNativeFeatureFlagsCxx: idle(),
  PlatformConstants: withConstants({ osVersion: '26.0', reactNativeVersion: { minor: 86 } }),
  RNGestureHandlerModule: idle({ install: () => true }),
  SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
  StatusBarManager: idle(),
};

const expoModules = {
  ExpoAsset: { downloadAsync: async (url) => url },
  ExponentConstants: {},
};

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule: () => undefined,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeModuleProxy: reactNativeModules,
  expo: { modules: expoModules },

  // Worklets are packed for the UI thread as on a phone, but there is none, so nothing moves.
  __reanimatedModuleProxy: idle({
    getStaticFeatureFlag: (name) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
  __workletsModuleProxy: idle({ synchronizableGetBlocking: () => false }, () => ({})),
});

// React Native would replace the promises of any engine but Hermes.
globalThis.HermesInternal ??= { hasPromise: () => true };
