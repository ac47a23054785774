const path = require('node:path');

module.exports = {
  extends: '../../../babel.config.js',
  // Jest runs CommonJS, and has no `import()` of its own.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [
    {
      // As under Metro, a module loads when it is first used, so a test compiles only what it needs.
      // The tests' own modules load at once, because some of them add hooks.
      exclude: path.join(__dirname, '../..'),
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
