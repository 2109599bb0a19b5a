const TESTS = '\\.(test|spec)\\.tsx?$';
const FOLDERS = ['core', 'client', 'server', 'app', 'dev', 'e2e', 'bench', 'scripts', 'bin'];

/** `entryPoints` hold the settings switch, and so may import any folder. */
function mayImport(folder, allowed, entryPoints = []) {
  const others = FOLDERS.filter((name) => name !== folder && !allowed.includes(name));
  return {
    name: `${folder}-imports`,
    comment: `${folder}/ may import ${allowed.join(', ') || 'no other folder'}.`,
    severity: 'error',
    from: { path: `^${folder}/`, pathNot: [TESTS, ...entryPoints] },
    to: { path: `^(${others.join('|')})/` },
  };
}

export default {
  forbidden: [
    mayImport('core', []),
    mayImport('client', ['core']),
    mayImport('server', ['core', 'bin'], ['^server/src/cli/demo\\.ts$']),
    mayImport('app', ['core'], ['^app/services[^/]*\\.ts$']),
    mayImport('e2e', ['core', 'client', 'dev']),
    mayImport('bin', []),
    {
      name: 'launcher-needs-no-package',
      comment: 'The launcher runs before anything is installed.',
      severity: 'error',
      from: { path: '^bin/', pathNot: TESTS },
      to: { path: 'node_modules' },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    },
    {
      name: 'server-needs-no-dev-package',
      comment: 'An installed server has only `dependencies`.',
      severity: 'error',
      from: { path: '^(core|client|server|dev/(demo|town))/', pathNot: TESTS },
      to: { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^bench/peers/node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
