import type { MomentDraft } from '#core/moments/contract.ts';
import { HOUR, toInstant } from '#core/time.ts';
import { PARIS, type Member, type World } from './world.ts';

type Changes = Partial<MomentDraft> & { startsInMs?: number };

/** A public auto Moment at a dropped pin. */
export const momentDraft = (
  world: World,
  { startsInMs = 3 * HOUR, ...changes }: Changes = {},
): MomentDraft => ({
  activity: 'coffee',
  title: 'Coffee and a chat',
  placeName: 'Corner Café',
  ...PARIS,
  startsAt: toInstant(world.clock.now() + startsInMs),
  spots: 4,
  acceptance: 'auto',
  audience: 'public',
  ...changes,
});

/**
 * Hosts a Moment and has the guests ask to join, in order. What it gives is the input of the
 * Moment's routes, and its `path` is the Moment's screen.
 */
export async function hostMoment(
  world: World,
  host: Member,
  changes?: Changes,
  guests: Member[] = [],
) {
  const { id } = await host.call('POST /moments', { body: momentDraft(world, changes) });
  const moment = { params: { id }, path: `/moments/${id}` };
  for (const guest of guests) await guest.call('POST /moments/:id/join', moment);
  return moment;
}

/** Sends the outbox, and gives the kinds of the pushes that a member has had about a Moment. */
export async function toldOf(world: World, member: Member, moment: { params: { id: string } }) {
  await world.advance();
  return world.outbox.sent.push
    .filter(({ to, data }) => to === member.pushToken && data.id === moment.params.id)
    .map(({ data }) => data.kind);
}

/** Members with these first names. */
export const cast = <Names extends string[]>(world: World, ...names: Names) =>
  Promise.all(names.map((firstName) => world.member({ firstName }))) as Promise<{
    [At in keyof Names]: Member;
  }>;
