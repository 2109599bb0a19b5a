import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { codeIn, type Sent } from '#dev/outbox.ts';
import { SETTING_NAMES, type Environment } from '#server/settings.ts';
import { ROOT } from '../../bin/paths.js';
import { createDatabase } from './database.ts';
import { expoAccepts, startHttpMock } from './http-mock.ts';
import { startMailServer } from './mail-server.ts';
import { signUp, type MemberOptions } from './members.ts';
import { scratchFolder } from './scratch.ts';

const READY = /^(?=.*ready).*?(http:\/\/[\d.:]+)/im;
const NO_SETTINGS = Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined]));

interface MachineOptions {
  /** A PostgreSQL server on which to make its database. Without it, SQLite. */
  postgres?: string;
  /** What stands for `proximity`. By default, this checkout's launcher. */
  command?: string[];
  env?: Environment;
}

function launch([program = '', ...args]: string[], cwd: string, env: Environment) {
  const child = spawn(program, args, { cwd, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (printed.stderr += text));
  const ended = once(child, 'close').then(() => ({ ...printed, code: child.exitCode }));
  return { child, printed, ended };
}

/** What `proximity demo` adds to the API. */
function demoControls(url: string) {
  async function call<Answer>(path: string, body?: object) {
    const headers = { 'content-type': 'application/json' };
    const request = body && { method: 'POST', headers, body: JSON.stringify(body) };
    const response = await fetch(`${url}/api/dev/${path}`, request);
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as Answer;
  }
  return {
    outbox: () => call<Sent>('outbox'),
    now: async () => Date.parse((await call<{ now: string }>('clock')).now),
    advance: (advanceMinutes: number) => call('clock', { advanceMinutes }),
  };
}

/**
 * An operator's machine: an empty folder in which `proximity` runs as real processes, with an SMTP
 * server and a stand-in for Expo's push service, all on loopback.
 */
export async function startMachine({ postgres, command, env }: MachineOptions = {}) {
  const held = new AsyncDisposableStack();
  const folder = held.use(await scratchFolder()).path;
  const webRoot = held.use(await scratchFolder()).path;
  const mail = held.use(await startMailServer());
  const push = held.use(await startHttpMock(expoAccepts));
  const database = postgres ? held.adopt(await createDatabase(postgres), (it) => it.drop()) : null;
  await writeFile(join(webRoot, 'index.html'), '<head></head>');

  const settings = {
    PORT: '0',
    DATABASE_URL: database?.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'town@example.org',
    EXPO_BASE_URL: push.url,
    WEB_ROOT: webRoot,
    MAX_LAG_MS: '0',
    ...env,
  };
  const proximity = (args: string[], more?: Environment) =>
    launch([...(command ?? [process.execPath, join(ROOT, 'bin/proximity.js')]), ...args], folder, {
      ...process.env,
      ...NO_SETTINGS,
      FORCE_COLOR: undefined,
      ...settings,
      ...more,
    });

  async function start(args: string[], more?: Environment) {
    const { child, printed, ended } = proximity(args, more);
    function stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    }
    held.defer(async () => void (await stop('SIGKILL')));
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', function look() {
        const address = READY.exec(printed.stdout)?.[1];
        if (!address) return;
        child.stdout.off('data', look);
        resolve(address);
      });
      ended.then(({ stderr }) => reject(new Error(stderr)), reject);
    });

    const demo = demoControls(url);
    const codeSentTo = async (address: string) =>
      args[0] === 'serve'
        ? mail.codeSentTo(address)
        : codeIn((await demo.outbox()).mail.findLast(({ to }) => to === address)?.text ?? '');
    const member = async (options?: MemberOptions) =>
      held.adopt(await signUp({ url, codeSentTo }, options), ({ clients }) => clients.close());
    return { url, pid: child.pid!, printed, stop, member, ...demo };
  }

  return {
    folder,
    settings,
    mail,
    push,
    run: (args: string[], more?: Environment) => proximity(args, more).ended,
    serve: (more?: Environment) => start(['serve'], more),
    demo: (more?: Environment, flags = ['--empty']) => start(['demo', '--no-open', ...flags], more),
    [Symbol.asyncDispose]: () => held.disposeAsync(),
  };
}

export type Machine = Awaited<ReturnType<typeof startMachine>>;
export type Node = Awaited<ReturnType<Machine['serve']>>;
