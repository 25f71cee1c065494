const TESTS = '(\\.(test|spec)\\.tsx?$|/testing/)';

/** A rule about source files. Tests may reach anywhere. */
const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid('ledger-imports-nothing-of-ours', '^packages/ledger/', { path: '^(packages/(?!ledger/)|apps/)' }),
    forbid('ledger-and-sync-know-no-platform', '^packages/(ledger|sync)/src/', { dependencyTypes: ['core'] }),
    forbid('packages-know-no-react-or-sql', '^packages/', {
      path: 'node_modules/(react|react-native|expo|kysely)/',
    }),
    forbid('packages-import-only-the-ledger', '^packages/([^/]+)/', {
      path: '^(packages|apps)/',
      pathNot: '^packages/($1|ledger)/',
    }),
    forbid('apps-never-import-each-other', '^apps/([^/]+)/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('ui-knows-no-grain', '^apps/mobile/src/ui/', {
      path: '^(packages/|(apps/mobile/src|@)/(features|app)\\b)',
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
