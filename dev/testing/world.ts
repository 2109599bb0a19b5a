import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClients } from '#client/index.ts';
import { offset, type Point } from '#core/geo.ts';
import { PARIS } from '#core/places/paris.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { movableClock } from '#dev/clock.ts';
import { recordedOutbox } from '#dev/outbox.ts';
import { memberKeyOf } from '#server/access/people.ts';
import { diskPhotoStore } from '#server/adapters/disk-photos.ts';
import type { Ports } from '#server/context.ts';
import { transact } from '#server/events/change.ts';
import { addModerator } from '#server/features/moderation/moderators.ts';
import { connect } from '#server/features/people/connections.ts';
import { startServer, type ServerOptions } from '#server/server.ts';
import { readSettings, type Environment, type Settings } from '#server/settings.ts';
import { createDatabase } from './database.ts';
import { signUp, type MemberOptions } from './members.ts';

export { PARIS };

export interface WorldOptions extends ServerOptions {
  /** Where the clock stands until it is moved. By default, a Monday morning. */
  startsAt?: string;
  /** The clock runs with real time instead. */
  ticking?: boolean;
  env?: Environment;
  lifted?: Settings['lifted'];
  ports?: Partial<Ports>;
}

/** The real server on an empty database (PostgreSQL with `TEST_DATABASE_URL`), and ways to fill it. */
export async function startWorld(options: WorldOptions = {}) {
  const {
    startsAt = '2027-03-01T09:00:00Z',
    ticking,
    env,
    lifted,
    ports,
    ...serverOptions
  } = options;
  const { TEST_DATABASE_URL } = process.env;
  const folder = await mkdtemp(join(tmpdir(), 'proximity-'));
  const database = TEST_DATABASE_URL ? await createDatabase(TEST_DATABASE_URL) : undefined;
  const given = {
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: database?.url,
    MAX_LAG_MS: '0',
    LOG_LEVEL: 'warn',
    ...env,
  };
  const settings = { ...readSettings(given), lifted: { networkLimits: true, ...lifted } };
  const clock = movableClock({ frozenAt: ticking ? undefined : Date.parse(startsAt) });
  const outbox = recordedOutbox();
  const photos = diskPhotoStore(join(settings.DATA_DIR, 'photos'));
  const server = await startServer(
    settings,
    { clock, photos, ...outbox.ports, ...ports },
    serverOptions,
  );
  const { url, ctx } = server;
  const opened: { close(): void }[] = [];

  async function member({
    moderator,
    ...memberOptions
  }: MemberOptions & { moderator?: boolean } = {}) {
    const made = await signUp({ url, codeSentTo: outbox.codeSentTo }, memberOptions);
    opened.push(made.clients);
    if (moderator) await addModerator(ctx.db, made.email);
    return {
      ...made,
      key: (await memberKeyOf(ctx.db.read, made.id)) ?? 0,
      /** Sends one ping, recorded now. */
      ping: ({ lat, lng }: Point = PARIS) =>
        made.call('POST /pings', {
          body: { pings: [{ lat, lng, recordedAt: toInstant(clock.now()) }] },
        }),
      /** A bare request with this member's token. `path` starts at the root. */
      fetch: (
        path: string,
        init?: Omit<RequestInit, 'headers'> & { headers?: Record<string, string> },
      ) =>
        fetch(url + path, {
          ...init,
          headers: { authorization: `Bearer ${made.token}`, ...init?.headers },
        }),
    };
  }
  type Member = Awaited<ReturnType<typeof member>>;

  /** Moves the clock, runs the jobs that fell due, and sends the outbox. */
  async function advance(ms = 0) {
    clock.advance(ms);
    await server.jobs.runDue();
  }

  return {
    url,
    ctx,
    server,
    clock,
    outbox,
    member,
    advance,
    /** Calls a route signed out. */
    call: createClients({ baseUrl: url }).data.call,
    /** Crosses two members by real pings. Each crossing moves the clock 3 h 5 min. */
    async cross(a: Member, b: Member, times = 1, at = PARIS) {
      for (let done = 0; done < times; done++) {
        await Promise.all([a.ping(at), b.ping(offset(at, 30, 0))]);
        await advance(5 * MINUTE);
        await advance(3 * HOUR);
      }
    },
    /** Connects two members at once, with no crossing and no time passing. */
    async connect(a: Member, b: Member) {
      await transact(ctx, (change) => connect(change, a.key, b.key, 'unlock'));
      const { threadId = '' } = await a.call('GET /people/:id', { params: { id: b.id } });
      return { threadId };
    },
    async close() {
      for (const client of opened) client.close();
      await server.close();
      await database?.drop();
      await rm(folder, { recursive: true });
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
export type Member = Awaited<ReturnType<World['member']>>;

type Hook = (run: () => Promise<void>) => void;
declare const beforeAll: Hook, afterAll: Hook;

/** One world for the tests of a file or a `describe`. Its fields are there once a test runs. */
export function useWorld(options?: WorldOptions): World {
  const world = {} as World;
  beforeAll(async () => void Object.assign(world, await startWorld(options)));
  afterAll(() => world.close());
  return world;
}
