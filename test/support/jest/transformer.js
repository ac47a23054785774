const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');
const path = require('node:path');

const TESTS = path.join(__dirname, '../../');
const APP = path.join(TESTS, '../src/');

/** Only Expo's Babel preset makes worklets and fills in the platform's name. */
const NEEDS_BABEL = /['"](worklet|react-native-(reanimated|worklets))['"]|EXPO_OS/;

const FLOW = { syntax: 'flow', jsx: true, enums: true, components: true };

/** As under Metro, a module loads when it is first used, so a test pays only for what it needs. */
const EVERY_IMPORT = { patterns: ['.'] };

const swc = ({ parser, reactCompiler = false, lazy = EVERY_IMPORT }) =>
  swcJest.createTransformer({
    sourceMaps: true,
    inputSourceMap: false,
    jsc: {
      parser,
      transform: { react: { runtime: 'automatic' }, reactCompiler, useDefineForClassFields: false },
    },
    module: { lazy, strictMode: false, allowTopLevelThis: true },
  });

// Some of the tests' own modules add hooks, so they load at once.
const forTests = swc({ lazy: false });
const forApp = swc({ reactCompiler: true });
const forTypeScript = swc({});
const forJavaScript = swc({ parser: FLOW });

/** Compiles with SWC wherever it can, because that is many times faster than Babel. */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
    babelrc: false,
  });

  function compilerOf(source, file) {
    if (file.startsWith(TESTS)) return forTests;
    if (NEEDS_BABEL.test(source)) return babel;
    if (file.startsWith(APP)) return forApp;
    return /\.tsx?$/.test(file) ? forTypeScript : forJavaScript;
  }

  return {
    getCacheKey: (...input) => compilerOf(...input).getCacheKey(...input),
    process: (...input) => compilerOf(...input).process(...input),
  };
};
