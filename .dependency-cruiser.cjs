const tests = '\\.spec\\.tsx?$|/testing/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('imports-resolve', {}, { couldNotResolve: true, path: '^[.~]' }),
    forbid(
      'contract-stands-alone',
      { path: '^contract/' },
      { path: '^(app|server)/' },
    ),
    forbid('server-without-app', { path: '^server/' }, { path: '^app/' }),
    forbid('app-without-server', { path: '^app/' }, { path: '^server/' }),
    forbid(
      'foundations-without-modules',
      {
        path: '^(server/src/platform|app/src/(common|styles|services|i18n))/',
        pathNot: tests,
      },
      { path: '/src/modules/' },
    ),
    forbid(
      'modules-meet-at-their-index',
      { path: '^((?:app|server)/src/modules/[^/]+)/', pathNot: tests },
      { path: '/src/modules/', pathNot: '^$1/|/modules/[^/]+/index\\.ts$' },
    ),
    forbid('stand-ins-stay-in-tests', { pathNot: tests }, { path: tests }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'] },
  },
};
