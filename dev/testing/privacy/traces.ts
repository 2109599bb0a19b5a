import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql as raw } from 'kysely';
import type { Point } from '#core/geo.ts';
import { rawCall, type RawAnswer } from '../raw-call.ts';
import { inputFor, ROUTE_KEYS } from '../route-inputs.ts';
import { openSocket } from '../socket.ts';
import { unzip } from '../unzip.ts';
import { forgetRates } from '../valid-calls.ts';
import type { Member, World } from '../world.ts';

export const UUIDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** An answer's status, headers and bytes as one text. A zip is opened, and a calendar's lines unfolded. */
export async function transcribe({ status, headers, bytes }: RawAnswer) {
  const files =
    headers.get('content-type') === 'application/zip' ? await unzip(bytes) : { body: bytes };
  return [
    status,
    ...[...headers].filter(([name]) => name !== 'date').map((header) => header.join(': ')),
    ...Object.entries(files).map(([name, content]) => `${name}: ${content.toString('latin1')}`),
  ]
    .join('\n')
    .replaceAll('\r\n ', '');
}

/** The list of cities holds nothing of any member, and takes each new server seconds to prepare. */
const READS = ROUTE_KEYS.filter((route) => route.startsWith('GET') && route !== 'GET /cities');

/** The ids that each kind of route is tried with: every one that there is. */
async function everyId({ ctx }: World): Promise<Record<string, string[]>> {
  const idsOf = async (table: string, column = 'id') => {
    const order = ['members', 'moments', 'threads'].includes(table)
      ? 'key'
      : table === 'photos'
        ? 'memberKey'
        : 'id';
    const query = raw<{
      id: string;
    }>`select ${raw.ref(column)} as id from ${raw.table(table)} order by ${raw.ref(order)}`;
    return (await query.execute(ctx.db.read)).rows.map(({ id }) => id);
  };
  return {
    people: await idsOf('members'),
    free: await idsOf('members'),
    photos: [...(await idsOf('photos')), ...(await idsOf('photos', 'blurredId'))],
    moments: await idsOf('moments'),
    threads: await idsOf('threads'),
    'moderation/reports': await idsOf('reports'),
    'moderation/photos': await idsOf('reportPhotos'),
  };
}

/** A member who keeps all that reaches them, and who has somehow guessed every id. */
export async function observe(world: World, member: Member, at: Point) {
  const socket = await openSocket(world.url, member);
  const ownChannel = `user:${member.id}`;
  await socket.subscribe(ownChannel);
  const earlierMail = world.outbox.sent.mail.length;

  /** Calls every route that reads, and asks for every channel. Gives the answers, a line each. */
  async function sweep({ guessing = true } = {}) {
    await forgetRates(world);
    const ids = await everyId(world);
    const lines: string[] = [];
    for (const route of READS) {
      const area = /^GET \/(.*)\/:id/.exec(route)?.[1];
      if (area && !guessing) continue;
      const inputs = (area ? ids[area]! : [undefined]).map((id) =>
        inputFor(route, { world, at, id, personId: '' }),
      );
      const answers = await Promise.all(
        inputs.map((input) => rawCall(world.url, member.token, route, input)),
      );
      for (const answer of answers) lines.push(`${route} ${await transcribe(answer)}`);
    }
    const channels = [
      ...ids.people!.map((id) => `user:${id}`),
      ...ids.threads!.map((id) => `thread:${id}`),
    ];
    return [...lines, ...(await Promise.all(channels.map(socket.subscribe)))];
  }

  /** The frames, pushes and mail that came unasked. */
  async function received() {
    await world.advance();
    // The answer comes after every frame sent before it.
    await socket.subscribe(ownChannel);
    const { push, mail } = world.outbox.sent;
    return {
      frames: socket.frames.filter((frame) => 'data' in frame),
      pushes: push.filter(({ to }) => to === member.pushToken),
      mail: mail.slice(earlierMail).filter(({ to }) => to === member.email),
    };
  }
  return { ...member, sweep, received };
}

const cell = (value: unknown) =>
  Buffer.isBuffer(value) ? value.toString('latin1') : String(value);

/** Every row of every table, by table. */
export async function storedRows({ ctx: { db } }: World) {
  const listing =
    db.engine === 'sqlite'
      ? raw<{ name: string }>`select name from pragma_table_list where name not like 'sqlite%'`
      : raw<{ name: string }>`select tablename as name from pg_tables where schemaname = 'public'`;
  const tables: Record<string, string> = {};
  for (const { name } of (await listing.execute(db.read)).rows) {
    const { rows } = await raw<object>`select * from ${raw.table(name)}`.execute(db.read);
    tables[name] = rows.map((row) => Object.values(row).map(cell).join('\t')).join('\n');
  }
  return tables;
}

/** The name and bytes of every file in the data folder: photos, and SQLite's files with their logs. */
export async function storedFiles({ ctx }: World) {
  const entries = await readdir(ctx.settings.DATA_DIR, { recursive: true, withFileTypes: true });
  const files: Record<string, string> = {};
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    files[name] = `${name}\n${await readFile(join(parentPath, name), 'latin1')}`;
  }
  return files;
}
