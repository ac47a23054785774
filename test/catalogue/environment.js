const AppEnvironment = require('../support/jest/environment');

/** The build runs in Node, so its libraries must not resolve to their builds for React Native. */
module.exports = class extends AppEnvironment {
  customExportConditions = ['node', 'require'];
};
