import { sql as raw } from 'kysely';
import { findNews } from '#core/crossings/news.ts';
import { Scene, SCENE_MARGIN_MS, widen } from '#core/crossings/scene.ts';
import { PackedPings } from '#core/presence/packed-pings.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import type { Database, Sql } from '#server/db/database.ts';
import type { Run } from '#server/features/presence/rounds.ts';
import { slotOf, slotsBetween } from '#server/features/presence/tracks.ts';

/** Memory follows the pings of this many slots, however long the job was down. */
const SLOTS_PER_SCENE = 3;
const MEMBERS_PER_READ = 20_000;

/** The tracks that a ping may have joined since the last run. A spare slot allows for nodes' clocks. */
export const recentTracks = (sql: Sql, { examinedAt }: Run) =>
  sql.selectFrom('tracks').where('slot', '>=', slotOf(examinedAt - PING_RULES.maxAgeMs) - 1);

/** The database joins the tracks end to end, which spares making an object of each row. */
async function readSlot({ read, engine }: Database, slot: number, lastKey: number) {
  const bytes = raw.raw(engine === 'sqlite' ? 'blob' : 'bytea');
  const parts = [];
  for (let key = 0; key <= lastKey; key += MEMBERS_PER_READ) {
    const { pings } = await read
      .selectFrom('tracks')
      .select(raw<Uint8Array | null>`cast(string_agg(pings, '') as ${bytes})`.as('pings'))
      .where('slot', '=', slot)
      .where((eb) => eb.between('memberKey', key, Math.min(lastKey, key + MEMBERS_PER_READ - 1)))
      .executeTakeFirstOrThrow();
    if (pings) parts.push(new PackedPings(pings));
  }
  return parts;
}

/** The slots that hold new pings, earliest first, in groups that each make a scene. */
export async function planScenes(sql: Sql, run: Run) {
  const slots = await recentTracks(sql, run)
    .select(({ fn }) => ['slot', fn.countAll<number>().as('tracks')])
    .where('round', '>', run.examined)
    .groupBy('slot')
    .orderBy('slot')
    .execute();
  const scenes: number[][] = [];
  slots.forEach(({ slot, tracks }, index) => {
    const last = scenes.at(-1);
    // A few late pings make a small scene of their own, and do not lengthen a large one.
    const joins =
      last && slot < last[0]! + SLOTS_PER_SCENE && tracks < 20 * slots[index - 1]!.tracks;
    if (joins) last.push(slot);
    else scenes.push([slot]);
  });
  return scenes;
}

/** `undefined` when the new pings have been erased since. */
export async function loadScene(db: Database, { examined, lastKey }: Run, newSlots: number[]) {
  const read = new Map<number, PackedPings[]>();
  for (const slot of newSlots) read.set(slot, await readSlot(db, slot, lastKey));
  const news = findNews([...read.values()].flat(), examined);
  if (!news) return undefined;

  const { from, to } = widen(news.period, SCENE_MARGIN_MS);
  const parts = [];
  for (const slot of slotsBetween(from, to)) {
    parts.push(...(read.get(slot) ?? (await readSlot(db, slot, lastKey))).map(news.narrow));
  }
  return new Scene(parts, news.period, lastKey);
}
