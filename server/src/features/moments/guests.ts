import { fieldRefusal, refusal } from '#core/contract/errors.ts';
import { MOST_WAITING } from '#core/moments/capacity.ts';
import { isWaiting } from '#core/moments/lifecycle.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Sql } from '#server/db/database.ts';
import { assertChoosingGuests, assertHosting } from './act.ts';
import type { Roster } from './roster.ts';

/** A host's Connections. The caller narrows them. */
export const invitable = (sql: Sql, hostKey: number) =>
  sql
    .selectFrom('connections')
    .select('connections.otherKey as key')
    .where('connections.memberKey', '=', hostKey)
    .where(reachable(hostKey, 'connections.otherKey'));

/** An invitation holds no spot. Someone who was already waiting gets the next free one. */
export async function welcome(roster: Roster, hostKey: number, guests: { key: number }[]) {
  const invited: number[] = [];
  for (const { key } of guests) {
    const state = roster.of(key)?.state;
    if (state === 'accepted' || state === 'invited') continue;
    await roster.move(key, isWaiting(state) ? state : 'invited', { standing: 'welcome' });
    if (!isWaiting(state)) invited.push(key);
  }
  if (roster.all('invited').length > MOST_WAITING) throw refusal('too_many_waiting');
  await roster.tell(invited, roster.moment.meetNow ? 'meet_now' : 'invitation', hostKey);
}

/** Invites all of them or none. A stranger and a deleted, suspended or blocked member fail alike. */
export const invite = (personIds: string[]) => async (roster: Roster, hostKey: number) => {
  assertChoosingGuests(roster, hostKey);
  if (personIds.length === 0) return;
  const guests = await invitable(roster.change.sql, hostKey)
    .innerJoin('members', 'members.key', 'connections.otherKey')
    .where('members.id', 'in', personIds)
    .orderBy('members.key')
    .execute();
  if (guests.length < new Set(personIds).size) throw fieldRefusal('personIds', 'not_a_connection');
  await welcome(roster, hostKey, guests);
};

export async function requireGuest(roster: Roster, hostKey: number, personId: string) {
  const member = await roster.change.sql
    .selectFrom('members')
    .select('key')
    .where('id', '=', personId)
    .where('key', '!=', hostKey)
    .where(reachable(hostKey, 'members.key'))
    .executeTakeFirst();
  const guest = member && roster.of(member.key);
  if (!guest) throw refusal('not_a_guest');
  return guest;
}

export const removeGuest = (personId: string) => async (roster: Roster, hostKey: number) => {
  assertChoosingGuests(roster, hostKey);
  const { memberKey, state } = await requireGuest(roster, hostKey, personId);
  await roster.move(memberKey, isWaiting(state) ? 'declined' : 'removed', { standing: 'barred' });
  if (state === 'accepted') await roster.tell([memberKey], 'guest_removed');
  if (isWaiting(state)) await roster.tell([memberKey], 'join_declined');
};

export const answerJoinRequest =
  (guestKey: number, accepted: boolean) => async (roster: Roster, hostKey: number) => {
    assertHosting(roster, hostKey);
    if (roster.of(guestKey)?.state !== 'requested') throw refusal('not_found');
    if (roster.door.state === 'started') throw refusal('moment_started');
    if (accepted) await roster.move(guestKey, 'accepted');
    else await roster.move(guestKey, 'declined', { standing: 'barred' });
    await roster.tell([guestKey], accepted ? 'join_accepted' : 'join_declined');
  };
