import type { MomentDraft } from '#core/moments/contract.ts';
import { HOUR, toInstant } from '#core/time.ts';
import { PARIS, type Member, type World } from './world.ts';

/** A public auto Moment at a dropped pin, three hours from now. */
export const momentDraft = (world: World, changes?: Partial<MomentDraft>): MomentDraft => ({
  activity: 'coffee',
  title: 'Coffee and a chat',
  placeName: 'Corner Café',
  ...PARIS,
  startsAt: toInstant(world.clock.now() + 3 * HOUR),
  spots: 4,
  acceptance: 'auto',
  audience: 'public',
  ...changes,
});

/** Hosts a Moment and has the guests ask to join. What it gives is the input of the Moment's routes. */
export async function hostMoment(
  world: World,
  host: Member,
  changes?: Partial<MomentDraft>,
  guests: Member[] = [],
) {
  const { id } = await host.call('POST /moments', { body: momentDraft(world, changes) });
  const moment = { params: { id } };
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
