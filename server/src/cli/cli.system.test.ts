import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eventually } from '#dev/testing/eventually.ts';
import { freePort } from '#dev/testing/free-port.ts';
import { startHttpMock } from '#dev/testing/http-mock.ts';
import { startMachine } from '#dev/testing/machine.ts';

const failure = (text, code = 1) => ({ code, stderr: expect.stringMatching(text) });

test('help and the version exit with 0, and wrong usage with 2', async () => {
  await using machine = await startMachine();
  const success = (text) => ({ code: 0, stdout: expect.stringMatching(text) });

  expect(await machine.run(['--version'])).toMatchObject(success(/^\d+\.\d+\.\d+\n$/));
  expect(await machine.run(['--help'])).toMatchObject(success(/serve +run the server/));
  expect(await machine.run(['srve'])).toMatchObject(failure('Did you mean serve', 2));
  expect(await machine.run(['places', 'import'])).toMatchObject(failure("argument 'file'", 2));
  expect(await machine.run(['places', 'import', 'a.csv', '--radius', '3'])).toMatchObject(
    failure('needs --around', 2),
  );
});

test('serve names the setting that it lacks, in one line', async () => {
  await using machine = await startMachine({ env: { SMTP_URL: '' } });
  expect(await machine.run(['serve'])).toMatchObject(failure(/^.* set SMTP_URL in .*\n$/));
  await expect(machine.serve({ SMTP_URL: machine.mail.url, WEB_ROOT: 'none' })).rejects.toThrow(
    /^WEB_ROOT .*\n$/,
  );
});

test("the demo and a real town refuse each other's folder and database", async () => {
  await using machine = await startMachine({ postgres: process.env.TEST_DATABASE_URL });
  const [town] = await Promise.all([machine.serve(), machine.demo({ DATABASE_URL: '' })]);

  expect((await fetch(`${town.url}/api/dev/outbox`)).status).toBe(404);
  await expect(machine.serve({ DATA_DIR: '.demo' })).rejects.toThrow('belongs to "proximity demo"');
  await expect(machine.demo({ DATA_DIR: 'data', DATABASE_URL: '' })).rejects.toThrow(
    'The folder data belongs to "proximity serve"',
  );
  await expect(machine.demo()).rejects.toThrow('This database belongs to "proximity serve"');
  await expect(machine.serve({ PORT: new URL(town.url).port })).rejects.toThrow('set PORT');
});

test("a second node starts only with the town's secret", async () => {
  await using machine = await startMachine({ postgres: process.env.TEST_DATABASE_URL });
  await Promise.all([machine.serve(), machine.serve()]);

  await expect(machine.serve({ DATA_DIR: 'other' })).rejects.toThrow('Set SECRET');
  const { stdout } = await machine.run(['doctor'], { SECRET: 'another'.repeat(5) });
  expect(stdout).toMatch(/FIX +Database +This town has another secret/);
  const SECRET = await readFile(join(machine.folder, 'data/secret'), 'utf8');
  await machine.serve({ DATA_DIR: 'other', SECRET });
});

test('a SQLite folder has one server at a time, and a killed one leaves no lock', async () => {
  await using machine = await startMachine();
  const first = await machine.demo();
  await expect(machine.demo()).rejects.toThrow('Proximity is running on the folder');

  await first.stop('SIGKILL');
  expect((await fetch(`${(await machine.demo()).url}/readyz`)).status).toBe(200);
});

test('with BACKUP_DIR, the server makes a backup that restores and can be rekeyed', async () => {
  await using machine = await startMachine({ env: { BACKUP_DIR: 'backups' } });
  const { printed } = await machine.serve();
  await eventually(() => expect(printed.stdout).toContain('Backed up'));

  const [file] = /backups.daily-[\d-]+\.backup/.exec(printed.stdout);
  const moved = { DATA_DIR: 'restored', SECRET: 'another'.repeat(5) };
  expect(await machine.run(['restore', file], moved)).toMatchObject(failure('set SECRET', 0));
  expect((await machine.run(['rekey'], moved)).stdout).toContain('has its new secret');
});

test('init writes private settings that doctor accepts, and never overwrites them', async () => {
  await using machine = await startMachine({ env: { SMTP_URL: undefined, MAIL_FROM: undefined } });
  const file = join(machine.folder, '.env');
  const from = "L'Île #1 <town@example.org>";

  expect(await machine.run(['init', '--url', 'town'])).toMatchObject(failure('PUBLIC_URL must'));
  await machine.run([
    'init',
    '--url',
    'http://localhost/',
    '--smtp',
    machine.mail.url,
    '--from',
    from,
  ]);
  const written = await readFile(file, 'utf8');
  expect(written).toMatch(/^SECRET=[\w-]{43}$/m);
  expect(written).toContain('PUBLIC_URL=http://localhost\n');
  expect((await stat(file)).mode & 0o777).toBe(0o600);

  expect(await machine.run(['doctor', '--mail-to', 'ana@example.org'])).toMatchObject({ code: 0 });
  expect(machine.mail.received).toMatchObject([{ to: ['ana@example.org'] }]);
  expect(machine.push.requests).toHaveLength(1);

  expect(await machine.run(['init'])).toMatchObject(failure('exists already'));
  expect(await readFile(file, 'utf8')).toBe(written);
});

test('doctor tries each part, and names the setting to fix', async () => {
  await using machine = await startMachine();
  using twilio = await startHttpMock(() => [401, { code: 20003, message: 'Authenticate' }]);
  await writeFile(join(machine.folder, '.env'), 'SMTP_ULR=typo');
  await machine.mail.stop();
  machine.push.answer = () => [503, 'Down'];

  const { code, stdout } = await machine.run(['doctor'], {
    PUBLIC_URL: 'http://town.example.org',
    DATA_DIR: '.env/data',
    DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/town`,
    TWILIO_URL: twilio.url,
    TWILIO_ACCOUNT_SID: 'AC1',
    TWILIO_AUTH_TOKEN: 'wrong',
    TWILIO_FROM: 'Town',
    SMS_COUNTRIES: 'FR',
    BACKUP_DIR: '.env/backups',
    WEB_ROOT: 'none',
    PORT: new URL(twilio.url).port,
  });
  expect(code).toBe(1);
  expect(stdout).toMatch(/note Settings .*SMTP_ULR/);
  expect(stdout).toMatch(/FIX +Database .*ECONNREFUSED.*\n.*DATABASE_URL/);
  expect(stdout).toMatch(/FIX +Disk .*\n.*DATA_DIR/);
  expect(stdout).toMatch(/FIX +Photos .*\n.*DATA_DIR/);
  expect(stdout).toMatch(/FIX +Mail .*ECONNREFUSED.*\n.*SMTP_URL/);
  expect(stdout).toMatch(/FIX +SMS .*20003.*\n.*TWILIO_AUTH_TOKEN/);
  expect(stdout).toMatch(/FIX +Push .*503.*\n.*EXPO_ACCESS_TOKEN/);
  expect(stdout).toMatch(/FIX +HTTPS .*no location.*PUBLIC_URL/);
  expect(stdout).toMatch(/FIX +Backups .*\n.*BACKUP_DIR/);
  expect(stdout).toMatch(/FIX +Port .*EADDRINUSE.*\n.*PORT/);
  expect(stdout).toMatch(/FIX +Web app +WEB_ROOT/);
});

test('a moderator is named by the address they sign in with, however it is typed', async () => {
  await using machine = await startMachine();
  const moderator = (...args) => machine.run(['moderator', ...args]);

  expect((await moderator('add', ' Ana@Example.org')).stderr).toContain('There is no .env here');
  await moderator('add', '+33 6 12 34 56 78');
  await moderator('remove', '0033612345678');
  expect(await moderator('list')).toMatchObject({ code: 0, stdout: 'ana@example.org\n' });
  expect(await moderator('add', 'Ana')).toMatchObject(failure('e-mail address'));
});
