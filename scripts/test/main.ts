import { mkdir, readFile, rm } from 'node:fs/promises';
import { delimiter, resolve } from 'node:path';
import { Argument, program } from 'commander';
import { startPostgres } from '#dev/testing/postgres-server.ts';
import { canMount, findPostgres, findSeaweed } from '#dev/testing/programs.ts';
import { memoryFolder } from './memory-folder.ts';
import { runStep, type Count } from './run-step.ts';
import { runAll } from './schedule.ts';
import { STEPS, type Need, type Step } from './steps.ts';

const { args: names } = program
  .name('npm test')
  .addArgument(new Argument('[step...]', 'all by default').choices(STEPS.map(({ name }) => name)))
  .parse();

const namesOf = (list: Step[]) => list.map(({ name }) => name).join(', ');

let steps = STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
const needed = (need: Need) => steps.some(({ needs }) => needs?.includes(need));

const NOT_EVERYWHERE = [
  ['postgres', findPostgres],
  ['seaweed', findSeaweed],
  ['mounts', canMount],
] as const;
for (const [need, find] of NOT_EVERYWHERE) {
  if (!needed(need) || (await find())) continue;
  if (process.env.CI) program.error(`This machine has no ${need}, and CI leaves nothing out.`);
  const leftOut = steps.filter(({ needs }) => needs?.includes(need));
  console.log(`Left out, for want of ${need}: ${namesOf(leftOut)}.`);
  steps = steps.filter((step) => !leftOut.includes(step));
}
if (!process.env.PROXIMITY_TEST_DATA) {
  console.log('Left out, since PROXIMITY_TEST_DATA is not set: the tests on outside data.');
}

const folder = resolve('.cache/test');
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });

const interruption = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());

await using memory = await memoryFolder();
await using postgres = needed('postgres') ? await startPostgres(undefined, memory.path) : undefined;
const total: Count = { passed: 0, failed: 0 };

async function run(step: Step) {
  const started = performance.now();
  await using temporary = step.inMemory && (await memoryFolder());
  const { passed, failed, logFile } = await runStep(step, {
    folder,
    interrupted: interruption.signal,
    env: {
      ...process.env,
      // Room for the short-lived objects that compilers make by the million.
      NODE_OPTIONS: `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`,
      ...(temporary && { TMPDIR: temporary.path }),
      PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
      TEST_DATABASE_URL: step.needs?.includes('postgres') ? postgres?.url : undefined,
    },
  });
  total.passed += passed;
  total.failed += failed;
  if (failed > 0) console.log(await readFile(logFile, 'utf8'));
  const seconds = Math.round((performance.now() - started) / 1000);
  const verdict = failed > 0 ? 'FAIL' : 'ok  ';
  console.log(`${verdict} ${step.name.padEnd(9)} ${passed} of ${passed + failed} in ${seconds} s`);
  return failed === 0;
}

const wanted = STEPS.filter(
  (step) => steps.includes(step) || (step.name === 'web' && needed('web')),
);
console.log(`Running ${namesOf(wanted)}. Logs are in .cache/test.`);
const notRun = await runAll(wanted, run, interruption.signal);

if (notRun.length > 0) console.log(`Not run: ${namesOf(notRun)}.`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 || notRun.length > 0 ? 1 : 0;
