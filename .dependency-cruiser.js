const TEST_FILE = '\\.test\\.tsx?$';

/** Each rule is [name, from, to]. */
const FORBIDDEN_IMPORTS = [
  ['no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }],
  [
    'product-imports-no-dev-or-test',
    { path: '^(apps|packages)/', pathNot: TEST_FILE },
    { path: '^(dev|test|bench|scripts)/' },
  ],
  [
    'apps-are-independent',
    { path: '^apps/([^/]+)/', pathNot: TEST_FILE },
    { path: '^apps/', pathNot: '^apps/$1/' },
  ],
  ['packages-import-no-app', { path: '^packages/', pathNot: TEST_FILE }, { path: '^apps/' }],
  [
    'domain-has-no-io',
    { path: '^packages/domain/', pathNot: TEST_FILE },
    { pathNot: '^packages/domain/|node_modules/es-toolkit/' },
  ],
  [
    'only-entry-points-import-adapters',
    {
      path: '^apps/[^/]+/src/',
      pathNot: `/adapters/|^apps/server/src/(main|cli|production-dependencies)\\.ts$|^apps/server/src/commands/|${TEST_FILE}`,
    },
    { path: '^apps/[^/]+/src/adapters/' },
  ],
  [
    'features-meet-by-route',
    { path: '^apps/mobile/src/features/([^/]+)/' },
    { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/$1/' },
  ],
  [
    'only-routes-import-features',
    { path: '^apps/mobile/src/', pathNot: '^apps/mobile/src/(app|features)/' },
    { path: '^apps/mobile/src/features/' },
  ],
  [
    'only-queries-fetch',
    { path: '^apps/mobile/src/', pathNot: `^apps/mobile/src/queries/|${TEST_FILE}` },
    { path: 'node_modules/@tanstack/|^apps/mobile/src/queries/api\\.ts$' },
  ],
  [
    'ui-has-no-data-access',
    { path: '^apps/mobile/src/ui/' },
    { path: '^(apps|packages/contract)/', pathNot: '^apps/mobile/(src/ui|node_modules)/' },
  ],
  [
    'modules-meet-by-index',
    { path: '^(apps/server/src/(?:modules|use-cases)/[^/]+)/', pathNot: TEST_FILE },
    {
      path: '^apps/server/src/modules/',
      pathNot: ['^$1/', '^apps/server/src/modules/[^/]+/index\\.ts$'],
    },
  ],
  [
    'modules-import-no-use-case',
    { path: '^apps/server/src/modules/', pathNot: TEST_FILE },
    { path: '^apps/server/src/use-cases/' },
  ],
  [
    'routes-contain-no-sql',
    { path: '^apps/server/.*routes\\.ts$' },
    { path: 'node_modules/(kysely|pg)/' },
  ],
];

export default {
  forbidden: FORBIDDEN_IMPORTS.map(([name, from, to]) => ({ name, from, to, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
