import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import { INVOLVED } from '#core/moments/lifecycle.ts';
import { chatClosesAt } from '#core/moments/timing.ts';
import type { Context } from '#server/context.ts';
import { closeMomentThreadAt } from '#server/features/chat/threads.ts';
import { assertClean } from '#server/features/moderation/word-filter.ts';
import { actOn, assertHosting } from './act.ts';
import { relist } from './listings.ts';
import { locate, schedule } from './plan.ts';
import type { Roster } from './roster.ts';
import { stepAfterEdit } from './steps.ts';
import type { MomentRow } from './tables.ts';

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'placeName', 'lat', 'lng'] as const;

function newPlace(ctx: Context, { lat, lng }: Partial<MomentDraft>) {
  if (lat === undefined && lng === undefined) return undefined;
  if (lat === undefined) throw fieldRefusal('lat', 'required');
  if (lng === undefined) throw fieldRefusal('lng', 'required');
  return locate(ctx, { lat, lng });
}

async function announceMove(roster: Roster, before: MomentRow) {
  const { moment } = roster;
  await roster.tell(roster.guests(...INVOLVED), 'moment_changed');
  if (moment.startsAt !== before.startsAt) {
    for (const row of roster.all('accepted'))
      await roster.write({ ...row, said: null, metAt: null });
  }
  // Whoever is not wanted keeps a private Moment in their list, but not its new time and place.
  if (moment.audience === 'public') return;
  for (const row of roster.all('declined', 'left', 'removed')) {
    if (row.standing === null || row.standing === 'barred')
      await roster.write({ ...row, standing: 'shut_out' });
  }
}

export async function editMoment(
  ctx: Context,
  hostKey: number,
  id: string,
  asked: Partial<MomentDraft>,
) {
  assertClean({ title: asked.title, placeName: asked.placeName, description: asked.description });
  const place = await newPlace(ctx, asked);
  await actOn(ctx, hostKey, id, async (roster) => {
    const { change, moment } = roster;
    const before = { ...moment };
    assertHosting(roster, hostKey);
    // Each edit would be one more push, of any text, to a stranger who has agreed to nothing.
    if (moment.meetNow && roster.guests('accepted').length === 0) throw refusal('forbidden');
    if (moment.meetNow && asked.audience === 'public')
      throw fieldRefusal('audience', 'meet_now_private');
    if ((asked.spots ?? moment.spots) < roster.all('accepted').length) {
      throw fieldRefusal('spots', 'spots_taken');
    }
    const times = schedule(asked, (place ?? moment).timeZone, change.now, before);
    const step = stepAfterEdit(before, times, change.now);
    await roster.update({ ...asked, ...place, ...times, ...step, revision: moment.revision + 1 });
    await relist(change, moment);
    await closeMomentThreadAt(change, moment.key, chatClosesAt(moment));
    if (TIME_AND_PLACE.some((field) => moment[field] !== before[field])) {
      await announceMove(roster, before);
    }
  });
}
