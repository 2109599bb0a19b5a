import { sql as raw, type SqlBool } from 'kysely';
import type { IncomingRequest } from '#core/requests/contract.ts';
import { loadPeople } from '#server/access/people.ts';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { loadMoments } from '#server/features/moments/load.ts';
import { incomingUnlocks } from '#server/features/people/unlocks.ts';
import { openCursor, PAGE_ROWS, toPage } from '#server/http/paging.ts';

const kind = (name: IncomingRequest['kind']) => raw.lit(name).as('kind');

/** Everything that waits for a member's answer. The caller narrows and orders it. */
export function waitingFor({ db, clock }: Context, viewerKey: number) {
  const now = clock.now();
  const ofMoments = db.read
    .selectFrom('moments')
    .innerJoin('participations as p', 'p.momentKey', 'moments.key')
    .where('cancelledAt', 'is', null)
    .select(['p.id', 'p.updatedAt as at', 'p.momentKey']);

  const invitations = ofMoments
    .select(['hostKey as fromKey', kind('invitation')])
    .where((eb) => eb.and({ memberKey: viewerKey, state: 'invited' }))
    .where('endsAt', '>', now);
  const joins = ofMoments
    .select(['memberKey as fromKey', kind('join')])
    .where((eb) => eb.and({ hostKey: viewerKey, state: 'requested' }))
    .where('startsAt', '>', now);
  const unlocks = incomingUnlocks(db.read, viewerKey, now).select([
    'id',
    'createdAt as at',
    raw.lit(0).as('momentKey'),
    'fromKey',
    kind('unlock'),
  ]);
  return db.read
    .selectFrom(invitations.unionAll(joins).unionAll(unlocks).as('waiting'))
    .selectAll()
    .where(reachable(viewerKey, 'waiting.fromKey'))
    .$narrowType<{ fromKey: number }>();
}

export async function listRequests(ctx: Context, viewerKey: number, cursor?: string) {
  const after = openCursor(ctx, cursor, 'at', 'momentKey', 'fromKey');
  const position = after ? Object.values(after) : [Number.MAX_SAFE_INTEGER, 0, 0];
  const found = await waitingFor(ctx, viewerKey)
    .where(raw<SqlBool>`(at, "momentKey", "fromKey") < (${raw.join(position)})`)
    .orderBy('at', 'desc')
    .orderBy('momentKey', 'desc')
    .orderBy('fromKey', 'desc')
    .limit(PAGE_ROWS)
    .execute();
  const { rows, next } = toPage(ctx, found, (row) => [row.at, row.momentKey, row.fromKey]);
  const people = await loadPeople(
    ctx,
    viewerKey,
    rows.map(({ fromKey }) => fromKey),
  );
  const moments = await loadMoments(
    ctx,
    viewerKey,
    rows.map(({ momentKey }) => momentKey),
  );

  const items = rows.flatMap(({ id, kind, fromKey, momentKey }) => {
    const person = people.get(fromKey);
    // After a handover the host may be a mere crossing, whose id must not stand beside their name.
    const shown = kind === 'invitation' ? person?.firstName !== undefined : true;
    return person && shown ? { id, kind, person, moment: moments.get(momentKey) } : [];
  });
  return { items, next };
}
