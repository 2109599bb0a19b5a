import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.ts';
import { findPostgres, isRoot } from './programs.ts';

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65_534, gid: 65_534 };

/** No test cuts the power, so nothing needs to reach the disk. */
const FOR_TESTS = ['fsync=off', 'full_page_writes=off', 'max_connections=300'];

/** A PostgreSQL of its own, on loopback, in a temporary folder. */
export async function startPostgres(settings = FOR_TESTS, within = tmpdir()) {
  const programs = await findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = await mkdtemp(join(within, 'proximity-postgres-'));
  if (isRoot) await chown(folder, NOBODY.uid, NOBODY.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['--pgdata', folder, ...args], {
      cwd: folder,
      ...(isRoot && NOBODY),
    });

  const port = await freePort();
  const options = [`-h 127.0.0.1 -p ${port} -k ""`, ...settings].join(' -c ');
  const start = () => run('pg_ctl', 'start', '--log', 'log', '--options', options);
  const stop = () => run('pg_ctl', 'stop', '--mode', 'fast');

  // A bare machine may name a locale that it has not installed.
  const text = ['--encoding=UTF8', '--no-locale'];
  await run('initdb', '--username=postgres', '--auth=trust', '--no-sync', ...text);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async [Symbol.asyncDispose]() {
      // It may be stopped already.
      await Promise.allSettled([stop()]);
      await rm(folder, { recursive: true });
    },
  };
}
