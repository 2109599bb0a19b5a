import { admission } from '#core/moments/capacity.ts';
import type { Moment } from '#core/moments/contract.ts';
import { isOver, isStayInTouchOpen, momentState } from '#core/moments/lifecycle.ts';
import { stayInTouchWindow, TIMING } from '#core/moments/timing.ts';
import { PARIS } from '#core/places/paris.ts';
import { MINUTE, toInstant } from '#core/time.ts';
import { find, page, type Answers, type Store } from './answers.ts';
import { dotsAround, self, toPerson } from './people.ts';
import { timeZone } from './places.ts';
import type { MomentRow } from './tables.ts';

export function toMoment(store: Store, { host, ...row }: MomentRow): Moment {
  const startsAt = Date.parse(row.startsAt);
  const endsAt = row.endsAt ? Date.parse(row.endsAt) : startsAt + TIMING.length.defaultMs;
  const schedule = { startsAt, endsAt, cancelledAt: null };
  const accepted = row.myState === 'accepted';
  const leader = host ?? self(store);
  const seated = (host && accepted ? [host, self(store)] : [leader]).map((one) =>
    toPerson(one, true),
  );
  const glimpse = { firstName: leader.firstName, photoUrl: leader.id };
  const spotsLeft = row.spots - seated.length;
  const asking = accepted && isStayInTouchOpen(schedule, Date.now());
  return {
    language: null,
    ...row,
    endsAt: toInstant(endsAt),
    timeZone,
    approximate: false,
    meetNow: false,
    state: momentState(schedule, spotsLeft, Date.now()),
    spotsLeft,
    hosting: !host,
    host: accepted ? { ...toPerson(leader, true), ...glimpse } : glimpse,
    participants: accepted ? seated : seated.map(({ initial }) => ({ initial })),
    threadId: accepted ? row.id : undefined,
    stayInTouchUntil: asking ? toInstant(stayInTouchWindow(schedule).closesAt) : undefined,
  };
}

const all = (store: Store) => store.moments.map((row) => toMoment(store, row));
const listed = (store: Store) =>
  all(store).filter(({ audience, state }) => audience === 'public' && !isOver(state));

const change = (store: Store, id: string, fields: Partial<MomentRow>) =>
  toMoment(store, Object.assign(find(store.moments, id), fields));

const freeNow = ({ free: mine, people }: Store) => ({
  ...page(mine ? people.map((one) => ({ ...mine, person: toPerson(one) })) : []),
  mine,
  located: true,
});

export const moments = {
  'GET /map': (store, { query }) => ({
    people: dotsAround(store, { lat: Number(query.lat), lng: Number(query.lng) }),
    moments: listed(store),
  }),
  'GET /moments': (store, { query }) =>
    page(listed(store).filter(({ activity }) => activity === (query.activity ?? activity))),
  'GET /moments/mine': (store) => page(all(store).filter(({ myState }) => myState)),
  'GET /moments/prompts': () => page([]),
  'GET /moments/suggestions': () => page([]),
  'GET /moments/:id': (store, { params }) => find(all(store), params.id),
  'GET /moments/:id/stay-in-touch': () => ({ personIds: [] }),
  'POST /moments': (store, { body }) => {
    const row = { ...body, id: `moment-${store.moments.length}`, myState: 'accepted' as const };
    store.moments.push(row);
    return toMoment(store, row);
  },
  'PATCH /moments/:id': (store, { params, body }) => change(store, params.id, { ...body }),
  'POST /moments/:id/join': (store, { params: { id } }) => {
    const direct = admission(find(all(store), id), null) === 'accepted';
    return change(store, id, { myState: direct ? 'accepted' : 'requested' });
  },
  'POST /moments/:id/leave': (store, { params }) => change(store, params.id, { myState: 'left' }),
  'GET /me/alerts': ({ alerts }) => alerts,
  'PUT /me/alerts': ({ alerts }, { body }) => Object.assign(alerts, body),
  'GET /free': freeNow,
  'GET /free/:id/places': () => ({ ...page([]), halfway: PARIS }),
  'PUT /me/free': (store, { body: { activity, minutes } }) => {
    store.free = { activity, until: toInstant(Date.now() + minutes * MINUTE) };
    return freeNow(store);
  },
  'DELETE /me/free': (store) => void (store.free = null),
} satisfies Answers;
