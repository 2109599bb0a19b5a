import { FREE } from '#core/free/rules.ts';
import type { Point } from '#core/geo.ts';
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

const meetsVisitors = ({ index }: Resident, now: number) =>
  index < REGULARS || index === nth(PASSERS_BY, Math.floor(now / (3 * HOUR)));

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

export async function passVisitors(
  residents: Resident[],
  { arrival, visitors }: Memory,
  now: number,
) {
  const points = [...(arrival ? [arrival] : []), ...visitors.map(({ point }) => point)];
  await Promise.all(
    residents
      .filter((resident) => meetsVisitors(resident, now))
      .map((resident) =>
        ping(
          resident,
          points.map((point) => nextTo(point, resident.index)),
          now,
        ),
      ),
  );
}

export async function goAbout(residents: Resident[], { timeZone, venues }: Site, now: number) {
  const [hours = 0, minutes = 0] = toWallTime(now, timeZone).time.split(':').map(Number);
  const walkers = residents.values().filter((resident) => !meetsVisitors(resident, now));
  // A few at a time: at the first start each also signs up, and a visitor must not wait behind them.
  await Promise.all(
    Array.from({ length: 4 }, async () => {
      for (const walker of walkers)
        await ping(walker, [whereabouts(walker.index, hours + minutes / 60, venues)], now);
    }),
  );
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
