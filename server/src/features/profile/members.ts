import { refusal } from '#core/contract/errors.ts';
import type { Change } from '#server/events/change.ts';

/** Reads a member's row and holds it, so that two actions on one member take turns. */
export async function lockMember({ sql }: Change, key: number) {
  const member = await sql
    .updateTable('members')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('key', '=', key)
    .returningAll()
    .executeTakeFirst();
  if (!member) throw refusal('not_found');
  return member;
}

/** A member is onboarded once they have a profile and one photo. */
export async function profileChanged({ sql, now, hint }: Change, key: number) {
  await sql
    .updateTable('members')
    .set({ onboardedAt: now })
    .where('key', '=', key)
    .where('onboardedAt', 'is', null)
    .where('birthDate', 'is not', null)
    .where((eb) =>
      eb.exists(eb.selectFrom('photos').select('photos.id').where('memberKey', '=', key)),
    )
    .execute();
  hint([key], 'me');
}
