const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { runInContext } = require('node:vm');

/** A global is very slow to reach inside the sandbox, and a constant of the same name is not. */
const QUICK_BUILT_INS = `const {
  Array, ArrayBuffer, BigInt, Boolean, Error, Function, Int8Array, JSON, Map, Math, Number,
  Object, Promise, Reflect, RegExp, Set, String, Symbol, Uint8Array, WeakMap, isNaN,
} = globalThis`;

/** Hands tests the two things that cannot be reached from inside Jest's sandbox. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    runInContext(QUICK_BUILT_INS, this.getVmContext());

    const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite3 = await loadSqlite();
    // It logs each error as well as throwing it, and tests cause many on purpose.
    this.global.sqlite3.config.warn = () => undefined;

    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Asia/Tokyo');
  }
};
