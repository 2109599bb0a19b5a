const SYSTEM = '\\.system\\.test\\.ts$';
const DATA = '\\.data\\.test\\.ts$';

const skipped = ['/node_modules/', ...(process.env.PROXIMITY_TEST_DATA ? [] : [DATA])];

/** Runs on Node's own module loader, so a worker loads the server once, not once per test file. */
const onNode = (displayName, testMatch, alsoSkipped = []) => ({
  displayName,
  // The name gives each project a runner of its own: one runner cannot serve two of them in band.
  runner: ['jest-light-runner', { runtime: 'child_process', displayName }],
  transform: {},
  testMatch: [`<rootDir>/${testMatch}`],
  testPathIgnorePatterns: [...skipped, ...alsoSkipped],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|bench/peers)/'],
});

/** Packages that ship only as ES modules or as Flow. */
const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|standard-navigation|ky/|immer/|@shopify/flash-list|@formatjs|supercluster|kdbush';

const SYNTAXES = {
  '\\.tsx$': { syntax: 'typescript', tsx: true },
  '\\.ts$': { syntax: 'typescript' },
  '/@?react-native/.*\\.js$': {
    syntax: 'flow',
    jsx: true,
    all: true,
    components: true,
    enums: true,
    patternMatching: true,
  },
  '\\.jsx?$': { syntax: 'ecmascript', jsx: true },
};

/** The preset's Babel takes a minute per phone on a new checkout. The `native` step still runs it. */
function compiledFor(platform) {
  const globals = { envs: { EXPO_OS: JSON.stringify(platform) } };
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals },
  };
  return Object.fromEntries(
    Object.entries(SYNTAXES).map(([files, parser]) => [
      files,
      ['@swc/jest', { jsc: { parser, transform } }],
    ]),
  );
}

const onPhone = (platform, extensions) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/dev'],
  testMatch: [`<rootDir>/{app,dev/local}/**/*.test.${extensions}`],
  testPathIgnorePatterns: [...skipped, SYSTEM],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/phone-setup.ts'],
  transform: compiledFor(platform),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/app/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

export default {
  testTimeout: 60_000,
  projects: [
    onNode('rules', 'core/**/*.test.ts'),
    onNode('server', '{server,client,dev,bench,bin,scripts}/**/*.test.ts', [SYSTEM, '/dev/local/']),
    onNode('system', '**/*.system.test.ts'),
    // Plain logic is the same on both phones, so its `.ts` tests run on one.
    onPhone('ios', '{ts,tsx}'),
    onPhone('android', 'tsx'),
  ],
};
