export default {
  entry: [
    'bin/{run,strip-types}.js',
    'server/src/cli/main.ts',
    'scripts/*.ts',
    'scripts/test/{main,web}.ts',
    'scripts/native/check.ts',
    'scripts/web-app/draw-icons.ts',
    'bench/run.ts',
    'bench/**/*.bench.ts',
    'app/src/app/**/*.{ts,tsx}',
    // Metro picks these in place of the file that is imported.
    'app/**/*.{web,ios,android}.{ts,tsx}',
    'dev/bar/index.ts',
    'public/*.js',
    '**/*.test.{ts,tsx}',
  ],
  // scripts/test/steps.ts runs it.
  ignoreDependencies: ['dependency-cruiser'],
  ignoreBinaries: ['mount', 'openssl'],
  paths: { '@/*': ['./app/src/*'] },
};
