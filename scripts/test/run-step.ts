import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '#core/time.ts';
import type { Step } from './steps.ts';

const TIME_LIMIT = 30 * MINUTE;

export interface Count {
  passed: number;
  failed: number;
}

const RUNNERS = {
  jest: {
    flags: (report: string) => `--json --outputFile "${report}"`,
    count(report: unknown): Count {
      const { numPassedTests, numFailedTests } = report as Record<string, number>;
      return { passed: numPassedTests!, failed: numFailedTests! };
    },
  },
  playwright: {
    flags: () => '--reporter=list,json',
    count(report: unknown): Count {
      const { stats } = report as { stats: { expected: number; unexpected: number } };
      return { passed: stats.expected, failed: stats.unexpected };
    },
  },
};

interface Run {
  folder: string;
  env: NodeJS.ProcessEnv;
  interrupted: AbortSignal;
}

export async function runStep(step: Step, { folder, env, interrupted }: Run) {
  const report = join(folder, `${step.name}.json`);
  const logFile = join(folder, `${step.name}.log`);
  const runner = step.runner && RUNNERS[step.runner];

  await using log = await open(logFile, 'w');
  const child = spawn(`${step.command} ${runner?.flags(report) ?? ''}`, {
    shell: true,
    // A process group of its own, so that the servers it starts end with it.
    detached: true,
    stdio: ['ignore', log.fd, log.fd],
    env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const signal = AbortSignal.any([interrupted, AbortSignal.timeout(TIME_LIMIT)]);
  await once(child, 'exit', { signal }).catch(async () => {
    process.kill(-child.pid!);
    await log.write('\nStopped before it had finished.\n');
  });

  const ok = child.exitCode === 0;
  const count =
    runner && existsSync(report)
      ? runner.count(JSON.parse(await readFile(report, 'utf8')))
      : { passed: Number(ok), failed: 0 };
  // A file that does not load fails the step with no failed test.
  return { ...count, failed: ok ? count.failed : Math.max(1, count.failed), logFile };
}
