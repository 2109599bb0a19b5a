import assert from 'node:assert/strict';
import { join as joinPath } from 'node:path';
import { ApiError } from '#core/api-error.ts';
import { DAY } from '#core/time.ts';
import { withDatabase } from '#server/cli/database.ts';
import { readSettings } from '#server/settings.ts';
import { addPhoto, host, join, ping, said, say } from './acts.ts';
import { freePort } from './free-port.ts';
import { startMachine, type Node } from './machine.ts';

type Member = Awaited<ReturnType<Node['member']>>;
/** Hears of an acknowledged write, with the way to check after the crash that it is still there. */
type Acknowledge = (kind: 'messages' | 'seats' | 'photos', isKept: () => Promise<boolean>) => void;

const MEMBERS = 8;
const times = (count: number) => Array(count).keys();

/** Everyone meets, lap after lap. A lap that a crash cut short goes on with no ping sent twice. */
function crossingLaps(members: Member[]) {
  let laps = 0;
  let toPing = new Set(members);
  return {
    async finishLap(node: Node) {
      for (const member of toPing) {
        await ping(member, await node.now());
        toPing.delete(member);
      }
      await node.advance(5);
      await node.advance(180);
      toPing = new Set(members);
      laps++;
    },
    async check() {
      for (const { call } of members) {
        const counts = (await call('GET /crossings', { query: {} })).items.map(
          ({ count }) => count,
        );
        assert.deepEqual(
          counts,
          Array(MEMBERS - 1).fill(laps),
          'A crossing was lost or counted twice',
        );
      }
      return (laps * MEMBERS * (MEMBERS - 1)) / 2;
    },
  };
}

async function writers(members: Member[], node: Node, acknowledge: Acknowledge) {
  const startsAt = (await node.now()) + 13 * DAY;
  const moments = await Promise.all(members.map((member) => host(member, startsAt)));

  return members.flatMap((member, index) => {
    const { call, token } = member;
    const threadId = moments[index]!.threadId!;
    let kept: Promise<string[]> | undefined;

    async function chat() {
      for (const number of times(60)) {
        const { body } = await say(member, threadId, `Message ${number}`);
        acknowledge(
          'messages',
          async () => (await (kept ??= said(member, threadId)))[number] === body,
        );
      }
    }
    async function takeSeats() {
      for (const { id } of moments.toSpliced(index, 1)) {
        await join(member, { id });
        const read = () => call('GET /moments/:id', { params: { id } });
        acknowledge('seats', async () => (await read()).myState === 'accepted');
      }
    }
    async function upload() {
      for (const { id } of (await call('GET /me')).photos.slice(1)) {
        await call('DELETE /me/photos/:id', { params: { id } });
      }
      for (const _ of times(5)) {
        const { url } = await addPhoto(member);
        acknowledge('photos', async () => {
          const response = await fetch(node.url + url, {
            headers: { authorization: `Bearer ${token}` },
          });
          // The marker that ends a JPEG.
          return Buffer.from(await response.arrayBuffer())
            .toString('hex')
            .endsWith('ffd9');
        });
      }
    }
    return [chat, takeSeats, upload];
  });
}

/**
 * Kills the server with SIGKILL under load, round after round, and throws unless all that it
 * acknowledged is there after each restart. Gives how much that was.
 */
export async function crashRounds(rounds: number, postgres?: string) {
  await using machine = await startMachine({ postgres, env: { PORT: String(await freePort()) } });
  const settings = readSettings({
    ...machine.settings,
    DATA_DIR: joinPath(machine.folder, '.demo'),
  });
  let node = await machine.demo();
  const members = await Promise.all(times(MEMBERS).map(() => node.member()));
  const crossings = crossingLaps(members);
  const checked = { rounds: 0, messages: 0, seats: 0, photos: 0, crossings: 0 };

  for (const round of times(rounds)) {
    const acknowledged: Parameters<Acknowledge>[] = [];
    // Spread over the load, and the same in every run.
    const killAfter = 20 + ((250 + round * 137) % 400);
    const load = await writers(members, node, (...write) => {
      if (acknowledged.push(write) === killAfter) void node.stop('SIGKILL');
    });
    load.push(async () => {
      for (const _ of times(50)) await crossings.finishLap(node);
    });
    for (const ended of await Promise.allSettled(load.map((write) => write()))) {
      const error: unknown = ended.status === 'rejected' && ended.reason;
      // The clock leaps hours here, so an upload can be refused with a 503 for taking too long.
      if (error instanceof ApiError && ![0, 503].includes(error.status)) throw error;
    }
    assert(acknowledged.length >= killAfter, 'The server died before it was killed');
    await node.stop('SIGKILL');

    node = await machine.demo();
    // Spares the wait for the dead server's leases to run out.
    await withDatabase(settings, (db) =>
      db.write((sql) => sql.updateTable('jobs').set({ leaseUntil: 0 }).execute()),
    );
    for (const [kind, isKept] of acknowledged) {
      assert(await isKept(), `Round ${round} lost one of the acknowledged ${kind}`);
      checked[kind]++;
    }
    await crossings.finishLap(node);
    checked.crossings = await crossings.check();
    checked.rounds++;
    // A new day, for the limits.
    await node.advance(24 * 60);
  }
  return checked;
}
