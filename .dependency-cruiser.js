const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** A layer of src/ may import itself and the layers listed. */
const layer = (name, ...beneath) =>
  forbid(
    `${name}-imports-downwards`,
    { path: `^src/${name}/` },
    { path: '^src/', pathNot: `^src/(${[name, ...beneath].join('|')})[/.]` },
  );

const ADAPTER = '^src/platform/.*((phone|http)-[^/]+|use-echarts\\.ts)$';
const STORE = '^src/core/(db/(?!draft)|.*store[/.])';
/** What `core` knows that is not about the diary. */
const GENERAL = 'core/(appearance|numbers|tasks|text|time)';

module.exports = {
  forbidden: [
    layer('core', 'platform'),
    layer('platform', 'core'),
    layer('i18n', 'core'),
    layer('ui', 'i18n', GENERAL),
    layer('queries', 'i18n', 'core', 'platform'),
    layer('parts', 'queries', 'ui', 'i18n', 'core'),
    layer('features', 'parts', 'queries', 'ui', 'i18n', 'core', 'app/routes'),
    forbid(
      'features-stand-alone',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbid(
      'core-has-no-react',
      { path: '^src/core/' },
      { path: '^node_modules/(react|expo|@tanstack)' },
    ),
    forbid(
      'only-stores-and-queries-reach-sql',
      { path: '^src/', pathNot: [STORE, '^src/queries/'] },
      { path: STORE },
    ),
    forbid(
      'sql-is-written-in-stores',
      { path: '^src/', pathNot: STORE },
      { path: '^node_modules/sql-template-tag/' },
    ),
    {
      ...forbid(
        'subjects-form-no-circle',
        { path: '^src/core/[^/]+$' },
        { path: '^src/core/[^/]+$', circular: true },
      ),
      scope: 'folder',
    },
    forbid(
      'adapters-are-handed-in',
      { path: '^src/', pathNot: ADAPTER },
      { path: [ADAPTER, '^node_modules/(@op-engineering|@sqlite\\.org)/'] },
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
    forbid(
      'server-and-build-share-only-core',
      { path: '^(catalogue|server)/' },
      { path: '^src/', pathNot: '^src/core/' },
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
