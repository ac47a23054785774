// The part of React Native's and Expo's start-up that needs no native module. A global that a phone
// lacks, such as Buffer, must not be added here.
require('react-native/Libraries/Core/setUpGlobals');
require('react-native/Libraries/Core/setUpNavigator');
const { polyfillGlobal } = require('react-native/Libraries/Utilities/PolyfillFunctions');

const polyfills = {
  AbortController: () => require('abort-controller/dist/abort-controller').AbortController,
  AbortSignal: () => require('abort-controller/dist/abort-controller').AbortSignal,
  Blob: () => require('react-native/Libraries/Blob/Blob').default,
  Event: () => require('react-native/src/private/webapis/dom/events/Event').default,
  EventTarget: () => require('react-native/src/private/webapis/dom/events/EventTarget').default,
  performance: () => ({ now: Date.now }),
  queueMicrotask: () => require('react-native/Libraries/Core/Timers/queueMicrotask').default,
  structuredClone: () => require('@ungap/structured-clone').default,
  TextDecoder: () => require('expo/src/winter/TextDecoder').TextDecoder,
  URL: () => require('expo/src/winter/url').URL,
  URLSearchParams: () => require('expo/src/winter/url').URLSearchParams,
};
for (const [name, load] of Object.entries(polyfills)) polyfillGlobal(name, load);

Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');

// Where React Native looks for native modules.
globalThis.nativeModuleProxy = {};

for (const level of ['debug', 'log', 'info', 'warn', 'error']) console[level] = globalThis.print;
