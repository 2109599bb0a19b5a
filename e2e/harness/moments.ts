import type { MomentDraft } from '#core/moments/contract.ts';
import { HOUR, toInstant } from '#core/time.ts';
import { hostMoment as host } from '#dev/testing/moments.ts';
import type { Member, World } from '#dev/testing/world.ts';

interface Options extends Partial<MomentDraft> {
  startsInMs?: number;
  /** Those who ask to join, in order. */
  guests?: Member[];
}

/** Hosts through the API a Moment that a test needs as its setting. `path` is its screen. */
export async function hostMoment(world: World, member: Member, options: Options = {}) {
  const { startsInMs = HOUR, guests, ...draft } = options;
  const startsAt = toInstant(world.clock.now() + startsInMs);
  const { params } = await host(
    world,
    member,
    { title: 'Flat whites', startsAt, ...draft },
    guests,
  );
  return { params, path: `/moments/${params.id}` };
}
