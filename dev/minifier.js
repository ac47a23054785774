const swc = require('@swc/core');

/** Metro's minifier for the web export. SWC takes Terser's options, and is much faster. */
module.exports = async ({ code, map, reserved, config }) => {
  const minified = await swc.minify(code, {
    ...config,
    mangle: { ...config.mangle, reserved },
    sourceMap: { content: JSON.stringify(map) },
  });

  return { code: minified.code, map: JSON.parse(minified.map) };
};
