import { findPairs } from '#core/crossings/kernel.ts';
import type { Database } from '#server/db/database.ts';
import {
  loadCategoryLookup,
  type CategoryLookup,
} from '#server/features/places/category-lookup.ts';
import type { Run } from '#server/features/presence/rounds.ts';
import { detectMeetups, type Meetup } from './meetups.ts';
import { recordCrossings } from './record.ts';
import { loadScene, planScenes } from './scenes.ts';
import { settleCrossings } from './settle.ts';
import { applyTies } from './ties.ts';

export interface Findings {
  /** The members whose crossings changed. */
  crossed: number[];
  meetups: Meetup[];
}

/** Turns a run's new pings into crossings. It writes only their tables, so no other write waits. */
export async function examine(db: Database, run: Run): Promise<Findings> {
  await settleCrossings(db, run);
  const hasCrossed = new Uint8Array(run.lastKey + 1);
  const meetups: Meetup[][] = [];
  let categoryAt: CategoryLookup | undefined;

  async function examineScene(slots: number[]) {
    const scene = await loadScene(db, run, slots);
    const pairs = scene && findPairs(scene.pings, run.examined);
    if (!scene || !pairs?.length) return;
    const friends = await applyTies(db.read, pairs);
    categoryAt ??= await loadCategoryLookup(db.read);
    await recordCrossings(db, { scene, pairs, categoryAt, hasCrossed });
    meetups.push(await detectMeetups(db.read, friends, scene.newMatches));
  }

  for (const slots of await planScenes(db.read, run)) await examineScene(slots);
  return {
    crossed: [...hasCrossed.keys().filter((key) => hasCrossed[key])],
    meetups: meetups.flat(),
  };
}
