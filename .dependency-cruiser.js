const rule = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('core-is-pure', { path: '^core/src' }, { pathNot: ['^core/src', 'node_modules/zod/'] }),
    rule('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    rule('server-never-imports-app', { path: '^server/' }, { path: '^app/' }),
    rule('app-has-no-node', { path: '^app/src' }, { dependencyTypes: ['core'] }),
    rule(
      'source-holds-no-stand-in',
      { path: '^(core|server|app)/src' },
      { path: ['^(core|server|app)/(dev|test)/', '^(e2e|bench)/'] },
    ),
    rule(
      'design-system-knows-no-data',
      { path: '^app/src/ui' },
      { path: '^app/src', pathNot: '^app/src/(ui|i18n)/' },
    ),
    rule(
      'data-knows-no-screen',
      { path: '^app/src/(api|data|device)' },
      { path: '^app/src/(ui|screens|navigation)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server|app/dev)/(dist|assets)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
