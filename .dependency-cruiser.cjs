const TESTS = '(\\.(test|spec)\\.tsx?$|/testing/)';

/** A rule about source files. Tests may reach anywhere. */
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

/** The ledger's folders, lowest first. Each may import only those before it. */
const LEDGER_LAYERS = [
  'values',
  'kernel',
  'team',
  'books',
  'imports',
  'lists',
  'plantings',
  'bins',
  'deliveries',
  'contracts',
  'tickets',
  'lessons',
  'money',
  'terms',
  'audit',
  'reports',
  'catalog',
  'upgrade',
];
const inLedger = (folders) => `^packages/ledger/src/(${folders.join('|')})/`;

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...LEDGER_LAYERS.map((layer, at) =>
      forbid(`ledger-${layer}-imports-downward`, inLedger([layer]), {
        path: '^packages/ledger/',
        pathNot: inLedger(LEDGER_LAYERS.slice(0, at + 1)),
      }),
    ),
    forbid('ledger-folders-are-all-layers', '^packages/ledger/', {
      path: '^packages/ledger/src/[^/]+/',
      pathNot: inLedger(LEDGER_LAYERS),
    }),
    forbid('ledger-has-no-cycles', '^packages/ledger/', { circular: true }),
    forbid('ledger-imports-nothing-of-ours', '^packages/ledger/', { path: '^(packages/(?!ledger/)|apps/)' }),
    forbid('ledger-and-sync-know-no-platform', '^packages/(ledger|sync)/src/', { dependencyTypes: ['core'] }),
    forbid('packages-know-no-react-or-sql', '^packages/', {
      path: 'node_modules/(react|react-native|expo|kysely)/',
    }),
    forbid('packages-import-only-the-ledger', '^packages/([^/]+)/', {
      path: '^(packages|apps)/',
      pathNot: '^packages/($1|ledger)/',
    }),
    // Metro keeps all that an index exports, and the reader's rules and weights would be in the web's first download.
    forbid('reader-index-leaves-out-the-rules', '^packages/reader/src/index\\.ts$', {
      path: '^packages/reader/src/ticket-reader\\.ts$',
      dependencyTypesNot: ['type-only'],
    }),
    forbid('apps-never-import-each-other', '^apps/([^/]+)/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('ui-knows-no-grain', '^apps/mobile/src/ui/', {
      path: '^(packages/|(apps/mobile/src|@)/(features|app)\\b)',
      pathNot: '^packages/ledger/src/values/parse-day',
    }),
    forbid('source-never-imports-tests', '^(packages|apps)/', { path: TESTS, pathNot: 'node_modules' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/mobile/(android|ios|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./apps/mobile/tsconfig.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
