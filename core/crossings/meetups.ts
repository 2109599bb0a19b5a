import { distance } from '../geo.ts';
import { apartMs, byTime, PING_RULES, type Ping } from '../presence/pings.ts';
import { MINUTE } from '../time.ts';
import { MATCH } from './rules.ts';

const MEETUP_MS = 20 * MINUTE;

/** With no sign for this long that the two are together, they may have parted. */
const LONGEST_GAP_MS = 15 * MINUTE;

/** Up to this far apart, one poor fix may be to blame, and says nothing either way. */
const PARTED_M = MATCH.metres + PING_RULES.worstAccuracyM;

/** How far from a new match the other pings of its meetup can lie. */
export const MEETUP_MARGIN_MS = MEETUP_MS + LONGEST_GAP_MS;

/** How far a member was from the other at each of their pings, where the other's is known. */
function sightings(side: 0 | 1, own: Ping[], others: Ping[]) {
  return own.flatMap((ping) => {
    const [nearest] = others
      .filter((other) => apartMs(ping, other) <= MATCH.ms)
      .sort((one, other) => apartMs(ping, one) - apartMs(ping, other));
    return nearest ? { side, ping, metres: distance(ping, nearest) } : [];
  });
}

/** The first ping at which two members had both stayed within 50 m of each other for 20 minutes. */
export function findMeetup(a: Ping[], b: Ping[]): Ping | undefined {
  const inOrder = [...sightings(0, a, b), ...sightings(1, b, a)].sort((one, other) =>
    byTime(one.ping, other.ping),
  );
  let together: [number[], number[]] = [[], []];
  let lastTogetherAt = -Infinity;
  for (const { side, ping, metres } of inOrder) {
    if (metres > PARTED_M || ping.recordedAt - lastTogetherAt > LONGEST_GAP_MS) together = [[], []];
    if (metres > MATCH.metres) continue;
    together[side].push((lastTogetherAt = ping.recordedAt));
    if (together.every((times) => Math.max(...times) - Math.min(...times) >= MEETUP_MS))
      return ping;
  }
  return undefined;
}
