const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands tests the two things that cannot be reached from inside Jest's sandbox. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();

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
