import { distance, type Point } from '#core/geo.ts';
import { inTurn } from '#core/in-turn.ts';
import type { Language } from '#core/languages.ts';
import { MINUTE } from '#core/time.ts';
import { nth } from './choices.ts';
import { keepProgramme } from './hosting.ts';
import { isVisitor, openMemory, type Site } from './memory.ts';
import { beFree, goAbout, passVisitors } from './outings.ts';
import { createPopulation } from './population.ts';
import { ALERTED } from './programme.ts';
import type { Surroundings } from './resident.ts';
import { findVenues, type Venue } from './venues.ts';

export { isResident } from './resident.ts';

interface TownOptions extends Surroundings {
  dataDir: string;
  /** Adds places as an operator's import would. All else goes through the public API. */
  addPlaces: (places: Venue[]) => Promise<unknown>;
}

/** A visitor further than this from the town has it move to them. */
const REACH_M = 1500;
const VISITORS_FOLLOWED = 12;

/** Simulated members who live around whoever tries the demo. They appear with the first visitor. */
export function startTown(options: TownOptions) {
  const { url, now, onError } = options;
  const { memory, save } = openMemory(options.dataDir);
  const population = createPopulation(options, memory);
  const { residents } = population;
  const queue = inTurn();
  let waiting: Promise<void> | undefined;

  async function found(centre: Point): Promise<Site | undefined> {
    let site: Site | undefined;
    for (const scout of residents) {
      site ??= await scout.act(async ({ call }) => ({
        centre,
        ...(await call('GET /time-zone', { query: centre })),
        venues: await findVenues(centre, call, options.addPlaces),
        hosted: {},
      }));
    }
    if (site) memory.sites.push(site);
    for (const index of ALERTED) {
      await nth(residents, index).act(({ call }) =>
        call('PUT /me/alerts', {
          body: { activities: ['coffee', 'walk'], point: centre, friendsFree: true },
        }),
      );
    }
    return site;
  }

  async function live() {
    waiting = undefined;
    const { arrival, language } = memory;
    if (!arrival) return;
    const site =
      memory.sites.find(({ centre }) => distance(centre, arrival) < REACH_M) ??
      (await found(arrival));
    if (!site) return;
    await passVisitors(residents, memory, now());
    await goAbout(residents, memory, site, now());
    save();
    await keepProgramme({ residents, site, language, url, now: now() });
    await beFree(residents, now());
    population.remindOfMoments();
    save();
  }

  /** Brings the town up to the present. Calls that come while one waits its turn share it. */
  const step = () => (waiting ??= queue(live));

  function settle({ lat, lng }: Point, language?: Language) {
    memory.arrival = { lat, lng };
    if (language && memory.visitors.length === 0) memory.language = language;
    return step();
  }

  const heartbeat = setInterval(() => void step().catch(onError), MINUTE);
  step().catch(onError);

  return {
    settle,
    sendResident: (momentId: string) => population.sendResident(momentId),

    /** Moves the clock between two steps, since a step plans by the time at which it began. */
    skip: (advance: () => void) => queue(() => Promise.resolve(advance())).then(step),

    /** Takes any member's ping. Only a change counts, so two visitors do not pull the town to and fro. */
    visitorAt(point: Point, { id, language }: { id: string; language: Language }) {
      if (!isVisitor(memory, id)) return;
      const before = memory.visitors.find((visitor) => visitor.id === id);
      const others = memory.visitors.filter((visitor) => visitor !== before);
      memory.visitors = [...others, { id, point, language }].slice(-VISITORS_FOLLOWED);
      if (!before) memory.newcomerAt = now();
      const movedM = before ? distance(before.point, point) : Infinity;
      const switched = language !== before?.language;
      if (switched) memory.language = language;
      if (movedM > 0) passVisitors(residents, memory, now()).catch(onError);
      if (switched || movedM > REACH_M) settle(point).catch(onError);
    },

    async close() {
      clearInterval(heartbeat);
      await population.close();
      await queue(() => Promise.resolve(save()));
    },
  };
}

export type Town = ReturnType<typeof startTown>;
