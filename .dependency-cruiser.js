const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** A layer of src/ may import itself and the layers listed. */
const layer = (name, ...beneath) =>
  forbid(
    `${name}-imports-downwards`,
    { path: `^src/${name}/` },
    { path: '^src/', pathNot: `^src/(${[name, ...beneath].join('|')})[/.]` },
  );

module.exports = {
  forbidden: [
    layer('domain'),
    layer('services', 'domain'),
    layer('db', 'domain', 'services'),
    layer('adapters', 'domain', 'services'),
    layer('i18n', 'domain'),
    layer('ui', 'i18n', 'domain'),
    layer('state', 'db', 'i18n', 'domain', 'services'),
    layer('features', 'state', 'ui', 'i18n', 'domain', 'routes'),
    forbid(
      'features-stand-alone',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'core-has-no-react',
      { path: '^src/(domain|db)/' },
      { path: '^node_modules/(react|expo|@tanstack)' },
    ),
    forbid(
      'drivers-stay-in-adapters',
      { path: '^src/', pathNot: '^src/adapters/' },
      { path: '^(src/adapters/|node_modules/(@op-engineering|@sqlite\\.org)/)' },
    ),
    forbid(
      'app-ships-without-tooling',
      { path: '^(index\\.ts|src/)' },
      { path: '^(bench|catalogue|dev|scripts|server|test)/' },
    ),
    forbid(
      'release-builds-without-stand-ins',
      { path: '^(catalogue|plugins|server)/' },
      { path: '^(dev|test)/' },
    ),
    forbid('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: '^(dev/dist|assets)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
