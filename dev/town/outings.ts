import { FREE } from '#core/free/rules.ts';
import { distance, offset, type Point } from '#core/geo.ts';
import { toWallTime } from '#core/moments/wall-time.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { nth } from './choices.ts';
import type { Memory, Site } from './memory.ts';
import { FREE_RESIDENTS } from './programme.ts';
import type { Resident } from './resident.ts';
import { nextTo, whereabouts } from './routine.ts';

/** The first of the cast are wherever a visitor is, day and night, so that their profiles come clear. */
const REGULARS = 3;
/** One of these passes by too, a different one every three hours. */
const PASSERS_BY = [11, 20, 11, 32, 41];
/** For this long a newcomer meets only the regulars, so whichever profile they watch comes clear. */
const NEWCOMER_MS = 6 * HOUR;
const OUT_OF_SIGHT_M = 100;

const meetsVisitors = ({ index }: Resident, { newcomerAt = Infinity }: Memory, now: number) =>
  index < REGULARS ||
  (now - newcomerAt >= NEWCOMER_MS && index === nth(PASSERS_BY, Math.floor(now / (3 * HOUR))));

const visitedPoints = ({ arrival, visitors }: Memory) => [
  ...(arrival ? [arrival] : []),
  ...visitors.map(({ point }) => point),
];

const ping = (resident: Resident, points: Point[], now: number) =>
  resident.act(({ call }) =>
    call('POST /pings', {
      body: {
        pings: points.map(({ lat, lng }, order) => ({
          lat,
          lng,
          recordedAt: toInstant(now + order),
          simulated: true,
        })),
      },
    }),
  );

export async function passVisitors(residents: Resident[], memory: Memory, now: number) {
  const pass = (resident: Resident) => {
    const points = visitedPoints(memory).map((point) => nextTo(point, resident.index));
    return ping(resident, points, now);
  };
  await Promise.all(residents.filter((resident) => meetsVisitors(resident, memory, now)).map(pass));
}

export async function goAbout(residents: Resident[], memory: Memory, site: Site, now: number) {
  const [hours = 0, minutes = 0] = toWallTime(now, site.timeZone).time.split(':').map(Number);
  const walkers = residents.values().filter((resident) => !meetsVisitors(resident, memory, now));

  async function walk() {
    for (const walker of walkers) {
      let point = whereabouts(walker.index, hours + minutes / 60, site.venues);
      const visited = visitedPoints(memory).find(
        (other) => distance(other, point) < OUT_OF_SIGHT_M,
      );
      if (visited) point = offset(visited, 1.5 * OUT_OF_SIGHT_M, 0);
      await ping(walker, [point], now);
    }
  }
  // A few at a time: at the first start each also signs up, and a visitor must not wait behind them.
  await Promise.all(Array.from({ length: 4 }, walk));
}

export async function beFree(residents: Resident[], now: number) {
  const renewed = await Promise.all(
    FREE_RESIDENTS.map(([index, activity]) =>
      nth(residents, index).act(async ({ id, call }) => {
        const { mine } = await call('GET /free');
        if (mine && Date.parse(mine.until) - now > 10 * MINUTE) return;
        await call('PUT /me/free', {
          body: { activity, minutes: FREE.minutes.max - 15 * (index % 7) },
        });
        return { id, index };
      }),
    ),
  );
  const [asker, asked] = renewed.slice(-2);
  if (!asker || !asked) return;
  await nth(residents, asker.index).act(({ call }) =>
    call('POST /free/:id/meet', { params: { id: asked.id }, body: {} }),
  );
}
