import type { Moment } from '#core/moments/contract.ts';
import {
  isOver,
  isStayInTouchOpen,
  momentState,
  participationState,
} from '#core/moments/lifecycle.ts';
import { isAskedIfComing } from '#core/moments/prompts.ts';
import { stayInTouchWindow } from '#core/moments/timing.ts';
import type { Person } from '#core/people/contract.ts';
import { toInstant } from '#core/time.ts';
import type { Glimpse } from '#server/access/glimpses.ts';
import type { FoundMoment, Other, Own } from './queries.ts';
import { publicPoint } from './visible.ts';

const hostFirst = ({ hostKey }: FoundMoment, keys: number[]) =>
  hostKey === null || keys[0] === hostKey
    ? keys
    : [hostKey, ...keys.filter((key) => key !== hostKey)];

/** The keys of those accepted. */
export const seatedIn = (row: FoundMoment) =>
  hostFirst(row, JSON.parse(row.seated ?? '[]') as number[]);

/** What anyone who may see the Moment sees: no member's id, and no exact dropped pin. */
export function forBrowser(
  row: FoundMoment,
  seated: number[],
  glimpses: Map<number, Glimpse>,
  now: number,
): Moment {
  const spotsLeft = row.spots - seated.length;
  const host = glimpses.get(row.hostKey ?? 0);
  const { lat, lng } = publicPoint(row);
  return {
    id: row.id,
    activity: row.activity,
    title: row.title,
    placeName: row.placeName,
    lat,
    lng,
    approximate: row.droppedPin === 1,
    startsAt: toInstant(row.startsAt),
    endsAt: toInstant(row.endsAt),
    timeZone: row.timeZone,
    spots: row.spots,
    spotsLeft,
    acceptance: row.acceptance,
    audience: row.audience,
    language: row.language,
    meetNow: row.meetNow === 1,
    state: momentState(row, spotsLeft, now),
    host: host?.firstName
      ? { firstName: host.firstName, photoUrl: `/api/moments/${row.id}/host-photo` }
      : null,
    participants: seated
      .map((key) => glimpses.get(key))
      .filter((glimpse) => glimpse !== undefined)
      .map(({ initial }) => ({ initial })),
    hosting: false,
    myState: null,
  };
}

/** A viewer's part in one Moment, and the people and next editions that it lets them see. */
export interface Part {
  own: Own;
  others: Other[];
  people: Map<number, Person>;
  editions: Map<number, FoundMoment>;
}

/** The host's id goes only to those who already know the name behind it. */
function knownHost({ hostKey }: FoundMoment, { people }: Part): Partial<Moment> {
  const person = people.get(hostKey ?? 0);
  if (person?.firstName === undefined) return {};
  return {
    host: { ...person, firstName: person.firstName, photoUrl: person.photos[0]?.url ?? '' },
  };
}

function pendingIn(row: FoundMoment, { others, people }: Part, now: number): Moment['pending'] {
  if (isOver(momentState(row, 0, now))) return [];
  return others.flatMap(({ id, memberKey, state: stored }) => {
    const silent = row.meetNow === 1 && stored === 'declined';
    const state = silent ? 'invited' : participationState(stored, row, now);
    const person = people.get(memberKey);
    const pending = state === 'requested' || state === 'waitlisted' || state === 'invited';
    return person && pending ? { id, state, person } : [];
  });
}

function prompts(row: FoundMoment, own: Own, alone: boolean, now: number): Partial<Moment> {
  if (isAskedIfComing(row, own, now)) return { prompt: 'still_coming' };
  if (alone || !isStayInTouchOpen(row, now)) return {};
  return {
    stayInTouchUntil: toInstant(stayInTouchWindow(row).closesAt),
    ...(own.wishedAt === null && { prompt: 'stay_in_touch' }),
  };
}

function forAccepted(row: FoundMoment, part: Part, now: number): Partial<Moment> {
  const { own, others, people } = part;
  const hosting = row.hostKey === own.memberKey;
  const next = part.editions.get(row.nextKey ?? 0);
  const seats = others.filter(({ state }) => state === 'accepted');
  const participants = hostFirst(
    row,
    seats.map(({ memberKey }) => memberKey),
  ).flatMap((key) => {
    const person = people.get(key);
    const said = seats.find(({ memberKey }) => memberKey === key)?.said ?? undefined;
    return person ? { ...person, said } : [];
  });
  return {
    lat: row.lat,
    lng: row.lng,
    approximate: false,
    participants,
    hosting,
    threadId: own.threadId,
    attended: own.metAt !== null,
    next: next && { id: next.id, startsAt: toInstant(next.startsAt) },
    ...knownHost(row, part),
    ...prompts(row, own, participants.length < 2, now),
    ...(hosting && { pending: pendingIn(row, part, now) }),
    ...((hosting || row.heirKey === own.memberKey) && {
      offeredTo: people.get(row.heirKey ?? 0)?.id,
    }),
  };
}

/** What a part in the Moment adds to a browser's view. */
export function forParticipant(row: FoundMoment, part: Part, now: number): Partial<Moment> {
  const myState = participationState(part.own.state, row, now);
  return {
    myState,
    myStanding: part.own.standing ?? undefined,
    ...(myState === 'waitlisted' && { waitlistPosition: part.own.position }),
    ...(myState === 'invited' && knownHost(row, part)),
    ...(myState === 'accepted' && forAccepted(row, part, now)),
  };
}
