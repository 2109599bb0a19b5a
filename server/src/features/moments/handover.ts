import { refusal } from '#core/contract/errors.ts';
import { INVOLVED } from '#core/moments/lifecycle.ts';
import { reachable } from '#server/access/reachable.ts';
import { assertChoosingGuests, assertNotOver } from './act.ts';
import { requireGuest } from './guests.ts';
import type { Roster } from './roster.ts';

/** Only an offer: hosting shows a member's name and photo to strangers, so it needs their consent. */
export const offerHandover = (personId: string) => async (roster: Roster, hostKey: number) => {
  assertChoosingGuests(roster, hostKey);
  const { memberKey: heirKey, state } = await requireGuest(roster, hostKey, personId);
  if (state !== 'accepted') throw refusal('not_a_guest');
  if (roster.moment.heirKey === heirKey) return;
  await roster.update({ heirKey });
  await roster.tell([heirKey], 'handover_offered', hostKey);
};

export async function dropHandover(roster: Roster, memberKey: number) {
  const { hostKey, heirKey } = roster.moment;
  if (memberKey !== hostKey && memberKey !== heirKey) throw refusal('host_only');
  if (heirKey !== null) await roster.update({ heirKey: null });
}

export async function acceptHandover(roster: Roster, heirKey: number) {
  if (roster.moment.hostKey === heirKey) return;
  if (roster.moment.heirKey !== heirKey) throw refusal('forbidden');
  assertNotOver(roster);
  await roster.update({ hostKey: heirKey, heirKey: null });

  // Two who blocked each other can be fellow guests, but not host and guest.
  const estranged = await roster.change.sql
    .selectFrom('members')
    .select('key')
    .where('key', 'in', roster.guests(...INVOLVED))
    .where((eb) => eb.not(reachable(heirKey, 'members.key')))
    .execute();
  for (const { key } of estranged) await roster.move(key, 'left', { standing: null });
  await roster.tell(roster.guests('accepted'), 'handed_over');
}
