import { styleText } from 'node:util';
import { OperatorError } from '#server/operator-error.ts';
import { CHECKS, type Check } from './checks.ts';
import { loadSettings } from './env-file.ts';

const LABELS = {
  ok: styleText('green', 'ok  '),
  note: styleText('yellow', 'note'),
  fix: styleText('red', 'FIX '),
};

function rootCause(error: NodeJS.ErrnoException): string {
  if (error.cause instanceof Error) return rootCause(error.cause);
  return error.message || String(error.code);
}

export async function doctor(options: Parameters<Check['run']>[1]) {
  const settings = loadSettings();
  async function examine({ name, run, advice }: Check) {
    try {
      return { name, ...(await run(settings, options)) };
    } catch (error) {
      const text = rootCause(error as Error);
      const selfExplanatory = error instanceof OperatorError;
      return { name, level: 'fix', text: selfExplanatory ? text : `${text}\n${advice}` } as const;
    }
  }

  let problems = 0;
  for (const finding of CHECKS.map(examine)) {
    const { name, level, text } = await finding;
    if (level === 'fix') problems++;
    console.log(`${LABELS[level]} ${name.padEnd(9)} ${text.replaceAll('\n', '\n'.padEnd(16))}`);
  }
  if (problems > 0) throw new OperatorError(`\n${problems} to fix.`);
  console.log('\nReady for "proximity serve".');
}
