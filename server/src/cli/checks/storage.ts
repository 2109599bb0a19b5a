import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, statfs } from 'node:fs/promises';
import { DAY } from '#core/time.ts';
import { OperatorError } from '#server/operator-error.ts';
import { checkRoom, latestDaily } from '#server/ops/backup/daily.ts';
import { checkData } from '../claim.ts';
import { withDatabaseAsIs } from '../database.ts';
import { photoStoreOf } from '../ports.ts';
import { note, ok, type Check } from './check.ts';

async function makeWritable(folder: string) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await access(folder, constants.W_OK);
}

export const database: Check = {
  name: 'Database',
  advice: 'Check DATABASE_URL and that PostgreSQL is up; for SQLite, that DATA_DIR is writable.',
  require: (settings) => checkData(settings, 'serve'),
  run: (settings) =>
    withDatabaseAsIs(settings, async ({ write, engine }) => {
      await write(async ({ schema }) => {
        await schema.createTable('doctor').addColumn('key', 'integer').execute();
        await schema.dropTable('doctor').execute();
      });
      return ok(`${engine === 'sqlite' ? 'SQLite' : 'PostgreSQL'} takes writes.`);
    }),
};

export const disk: Check = {
  name: 'Disk',
  advice: 'Point DATA_DIR at a folder that this user may write to.',
  require: ({ DATA_DIR }) => makeWritable(DATA_DIR),
  async run({ DATA_DIR }) {
    const { bavail, bsize } = await statfs(DATA_DIR);
    const gigabytes = (bavail * bsize) / 1e9;
    const free = `${gigabytes.toFixed(1)} GB free in ${DATA_DIR}.`;
    if (gigabytes < 0.1) throw new OperatorError(`${free} Make room, or move DATA_DIR.`);
    return gigabytes < 1 ? note(`${free} Make room soon.`) : ok(free);
  },
};

export const photos: Check = {
  name: 'Photos',
  advice: 'Check that DATA_DIR is writable; with S3_URL, the bucket and the other S3_ settings.',
  async run(settings) {
    const store = photoStoreOf(settings);
    const name = randomUUID();
    await store.put(name, Buffer.from(name));
    const stored = await store.get(name);
    await store.delete(name);
    if (String(stored) !== name) throw new Error('A stored file did not come back.');
    return ok(`Stored, read and deleted a file ${settings.S3_URL ? 'in the bucket' : 'on disk'}.`);
  },
};

export const backups: Check = {
  name: 'Backups',
  advice: 'Point BACKUP_DIR at a folder that this user may write to.',
  async run({ BACKUP_DIR }) {
    if (!BACKUP_DIR) return note('Set BACKUP_DIR, and the server makes one each day.');
    await makeWritable(BACKUP_DIR);
    await checkRoom(BACKUP_DIR);
    const latest = await latestDaily(BACKUP_DIR);
    if (!latest) return ok(`None yet. The server will make one each day, in ${BACKUP_DIR}.`);
    return latest.ageMs < 2 * DAY
      ? ok(`The latest is ${latest.file}.`)
      : note(`There is none since ${latest.file}. If the server was up, its log says why.`);
  },
};
