import { availableParallelism } from 'node:os';

export type Need = 'web' | 'chromium' | 'postgres' | 'seaweed' | 'mounts';

export interface Step {
  name: string;
  command: string;
  /** Tells how to read its report. Any other step counts as one check. */
  runner?: 'jest' | 'playwright';
  needs?: Need[];
}

const jest = (projects: string, paths = '.') => ({
  runner: 'jest' as const,
  command: `jest "${paths}" --runInBand --selectProjects ${projects}`,
});

const browsers = Math.ceil(availableParallelism() / 2);

/** Each takes about one core. They start in this order, the long ones first. */
export const STEPS: Step[] = [
  { name: 'web', command: 'node scripts/test/web.ts' },
  { name: 'postgres', ...jest('server', 'server/src/'), needs: ['postgres'] },
  {
    name: 'browser',
    runner: 'playwright',
    command: `playwright test --workers=${browsers}`,
    needs: ['web', 'chromium'],
  },
  { name: 'install', ...jest('system', 'install.system'), needs: ['web'] },
  {
    name: 'system',
    ...jest('system', '(?<!install|s3-photos|full-disk).system.test'),
    needs: ['postgres'],
  },
  { name: 'native', command: 'node scripts/native/check.ts' },
  { name: 'sqlite', ...jest('server') },
  { name: 'lint', command: 'eslint --max-warnings 0' },
  { name: 'app', ...jest('ios android') },
  { name: 'types', command: 'tsc -p tsconfig.node.json && tsc -p tsconfig.json' },
  { name: 's3', ...jest('system', 's3-photos.system'), needs: ['postgres', 'seaweed'] },
  { name: 'full-disk', ...jest('system', 'full-disk.system'), needs: ['mounts'] },
  { name: 'rules', ...jest('rules') },
  { name: 'format', command: 'prettier --check .' },
  { name: 'imports', command: 'depcruise app bench bin client core dev e2e scripts server' },
  { name: 'unused', command: 'knip' },
];
