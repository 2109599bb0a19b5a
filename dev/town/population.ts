import { refusal } from '#core/contract/errors.ts';
import { SECOND } from '#core/time.ts';
import { CAST } from './cast.ts';
import { spread } from './choices.ts';
import { attend, SETS_OFF_MS } from './manners.ts';
import type { Memory } from './memory.ts';
import { createResident, type Surroundings } from './resident.ts';

/** The residents, each of whom looks at their phone a second or so after it buzzes. */
export function createPopulation(surroundings: Surroundings, memory: Memory) {
  const buzzing = new Map<number, NodeJS.Timeout>();
  const nextMomentAt = new Map<number, number>();
  const residents = CAST.map((character, index) =>
    createResident(character, index, surroundings, memory, () => buzz(index)),
  );

  function buzz(index: number) {
    if (buzzing.has(index)) return;
    const look = async () => {
      buzzing.delete(index);
      nextMomentAt.set(index, await attend(residents[index]!, memory, surroundings.now()));
    };
    buzzing.set(
      index,
      setTimeout(() => void look(), (0.7 + spread(index)) * SECOND),
    );
  }

  return {
    residents,

    remindOfMoments() {
      for (const [index, startsAt] of nextMomentAt) {
        if (startsAt - surroundings.now() <= SETS_OFF_MS) buzz(index);
      }
    },

    /** Has the first resident who has had nothing to do with a Moment ask to join it. */
    async sendResident(momentId: string) {
      const params = { id: momentId };
      for (const resident of residents) {
        const moment = await resident.act(({ call }) => call('GET /moments/:id', { params }));
        if (moment?.myState !== null) continue;
        await resident.attempt(({ call }) => call('POST /moments/:id/join', { params }));
        return;
      }
      throw refusal('not_invited', {
        message: 'No resident can see this Moment. Make it public, or invite one.',
      });
    },

    async close() {
      await Promise.all(residents.map((resident) => resident.close()));
      for (const timer of buzzing.values()) clearTimeout(timer);
    },
  };
}
