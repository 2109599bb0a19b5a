import { styleText } from 'node:util';
import { OperatorError } from '#server/operator-error.ts';
import type { Check, Recipients } from './checks/check.ts';
import { CHECKS } from './checks/index.ts';
import { loadTownSettings } from './env-file.ts';
import { AlreadyRunning } from './lock.ts';

const LABELS = {
  ok: styleText('green', 'ok  '),
  note: styleText('yellow', 'note'),
  fix: styleText('red', 'FIX '),
};

function rootCause(error: NodeJS.ErrnoException): string {
  if (error.cause instanceof Error) return rootCause(error.cause);
  return error.message || String(error.code);
}

export async function doctor(recipients: Recipients) {
  const settings = loadTownSettings();
  let verdict = 'Ready for "proximity serve".';
  async function examine({ name, require, run, advice }: Check) {
    try {
      await require?.(settings);
      return { name, ...(await run(settings, recipients)) };
    } catch (error) {
      const text = rootCause(error as Error);
      if (error instanceof AlreadyRunning) {
        verdict = 'Nothing to fix. The running server takes new settings when it restarts.';
        return { name, level: 'note', text } as const;
      }
      const selfExplanatory = error instanceof OperatorError;
      return { name, level: 'fix', text: selfExplanatory ? text : `${text}\n${advice}` } as const;
    }
  }

  let problems = 0;
  for (const check of CHECKS) {
    const { name, level, text } = await examine(check);
    if (level === 'fix') problems++;
    console.log(`${LABELS[level]} ${name.padEnd(9)} ${text.replaceAll('\n', '\n'.padEnd(16))}`);
  }
  if (problems > 0) throw new OperatorError(`\n${problems} to fix.`);
  console.log(`\n${verdict}`);
}
