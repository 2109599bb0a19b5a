import { availableParallelism } from 'node:os';

export type Need = 'web' | 'chromium' | 'postgres' | 'seaweed' | 'mounts';

export interface Step {
  name: string;
  command: string;
  /** Tells how to read its report. Any other step counts as one check. */
  runner?: 'jest' | 'playwright';
  needs?: Need[];
  /** Keeps its temporary files in memory: a sync to disk at each commit is half of a server test. */
  inMemory?: true;
}

const jest = (projects: string, paths = '.') => ({
  runner: 'jest' as const,
  command: `jest "${paths}" --runInBand --selectProjects ${projects}`,
});

const playwright = (projects: string): Omit<Step, 'name'> => ({
  runner: 'playwright',
  command: `playwright test --project ${projects} --workers=${Math.ceil(availableParallelism() / 3)}`,
  needs: ['web', 'chromium'],
  inMemory: true,
});

/** Each takes up to one core. They start in this order, the long ones first. */
export const STEPS: Step[] = [
  { name: 'web', command: 'node scripts/test/web.ts' },
  { name: 'browser', ...playwright('screens web-app') },
  { name: 'gallery', ...playwright('gallery') },
  { name: 'postgres', ...jest('server', 'server/src/'), needs: ['postgres'], inMemory: true },
  { name: 'native', command: 'node scripts/native/check.ts' },
  { name: 'install', ...jest('system', 'install.system'), needs: ['web'], inMemory: true },
  {
    name: 'system',
    ...jest('system', '(?<!install|s3-photos|full-disk).system.test'),
    needs: ['postgres'],
  },
  { name: 'sqlite', ...jest('server'), inMemory: true },
  { name: 'app', ...jest('ios android') },
  { name: 'lint', command: 'eslint --max-warnings 0' },
  { name: 'types', command: 'tsc -p tsconfig.node.json && tsc -p tsconfig.json' },
  { name: 's3', ...jest('system', 's3-photos.system'), needs: ['postgres', 'seaweed'] },
  { name: 'format', command: 'prettier --check .' },
  { name: 'imports', command: 'depcruise app bench bin client core dev e2e scripts server' },
  { name: 'rules', ...jest('rules') },
  { name: 'full-disk', ...jest('system', 'full-disk.system'), needs: ['mounts'] },
  { name: 'unused', command: 'knip' },
];
