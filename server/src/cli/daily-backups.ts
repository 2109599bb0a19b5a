import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HOUR } from '#core/time.ts';
import type { Context } from '#server/context.ts';
import { keepDaily } from '#server/ops/backup/daily.ts';
import { SETTING_NAMES, type Environment } from '#server/settings.ts';
import { readEnvironment } from './env-file.ts';
import { tryLock } from './lock.ts';

const UNSET = Object.fromEntries(SETTING_NAMES.map((name) => [name, '']));

/** In a process of its own, `proximity backup` holds up no request. */
function runBackup(env: Environment, file: string, signal: AbortSignal) {
  const command = [...process.execArgv, join(import.meta.dirname, 'main.ts'), 'backup', file];
  return promisify(execFile)(process.execPath, command, { env, signal });
}

/**
 * Looks after `BACKUP_DIR`, now and each hour. It is not a job: a job moves between nodes, and would
 * leave deleted members in the folder of a node that ran it once.
 */
export function startDailyBackups({ settings, log, clock }: Context) {
  const { BACKUP_DIR: folder, BACKUP_DAYS: days } = settings;
  if (!folder) return undefined;
  // The settings that the server started with, whatever .env says later.
  const environment = { ...UNSET, ...readEnvironment() };
  const stopping = new AbortController();
  const { signal } = stopping;

  const look = async () => {
    try {
      using lock = tryLock(join(folder, 'daily.lock'));
      if (!lock) return;
      const save = (file: string) => runBackup(environment, file, signal);
      const file = await keepDaily({ folder, days, now: clock.now() }, save);
      if (file) log.info({ file }, 'Backed up');
    } catch (err) {
      if (!signal.aborted) log.error({ err }, 'No backup was made. The next try is in an hour');
    }
  };
  void look();
  const hourly = setInterval(() => void look(), HOUR);

  return {
    stop() {
      clearInterval(hourly);
      stopping.abort();
    },
  };
}
