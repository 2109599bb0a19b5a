import { offset, type Point } from '#core/geo.ts';
import type { Person } from '#core/people/contract.ts';
import { visibleFields } from '#core/people/tiers.ts';
import { snap } from '#core/presence/grid.ts';
import { ageAt, ageBand } from '#core/profile/age.ts';
import { initialOf } from '#core/text.ts';
import { toInstant } from '#core/time.ts';
import { find, page, type Answers, type Store } from './answers.ts';
import type { Neighbour } from './tables.ts';

export function toPerson(neighbour: Neighbour, sameMoment = false): Person {
  const { id, crossings, connected, age } = neighbour;
  const visible = visibleFields({
    connected,
    crossings,
    sameMoment,
    onMap: true,
    approached: false,
  });
  const blurred = visible?.photos === 'blurred';
  return {
    id,
    crossings,
    connected,
    tier: visible?.tier ?? 0,
    initial: initialOf(neighbour.firstName),
    ageBand: ageBand(age),
    photos: [{ url: blurred ? 'blurred' : id, blurred }],
    ...Object.fromEntries(visible?.about.map((field) => [field, neighbour[field]]) ?? []),
    ...(visible?.exactAge && { age }),
  };
}

export const self = ({ me }: Store): Neighbour => ({
  ...me,
  age: ageAt(me.birthDate ?? '', Date.now()),
  crossings: 0,
  connected: true,
  unlock: 'none',
});

export const dotsAround = ({ people }: Store, centre: Point) =>
  people.map(({ id }, index) => ({ id, ...snap(offset(centre, 300 * index - 300, -400)) }));

const today = () => toInstant(Date.now()).slice(0, 10);

const change = ({ people }: Store, id: string, fields: Partial<Neighbour>) =>
  void Object.assign(find(people, id), fields);

export const people = {
  'GET /crossings': (store) =>
    page(
      store.people.map((one) => ({
        person: toPerson(one),
        count: one.crossings,
        lastDay: today(),
        placeCategory: 'cafe' as const,
      })),
    ),
  'GET /history': (store, { query }) =>
    page(
      store.people
        .map(
          (one) =>
            ({
              kind: one.connected ? 'connection' : 'crossing',
              day: today(),
              person: toPerson(one),
            }) as const,
        )
        .filter(({ kind }) => kind === (query?.kind ?? kind)),
    ),
  'GET /people/:id': (store, { params: { id } }) => {
    const one = find(store.people, id);
    return { ...toPerson(one), unlock: one.unlock, threadId: one.connected ? id : undefined };
  },
  'GET /connections': (store) =>
    page(store.people.filter((one) => one.connected).map((one) => toPerson(one))),
  'GET /acquaintances': (store) =>
    page(
      store.people
        .filter((one) => one.connected)
        .map(({ id, firstName }) => ({ id, name: firstName, photoUrl: id, day: today() })),
    ),
  'GET /blocks': () => page([]),
  'GET /requests': (store) =>
    page(
      store.people
        .filter(({ unlock }) => unlock === 'received')
        .map((one) => ({ id: one.id, kind: 'unlock' as const, person: toPerson(one) })),
    ),
  'POST /people/:id/unlock': (store, { params }) => {
    change(store, params.id, { unlock: 'sent' });
    return { state: 'pending' };
  },
  'DELETE /people/:id/unlock': (store, { params }) => change(store, params.id, { unlock: 'none' }),
  'DELETE /people/:id/connection': (store, { params }) =>
    change(store, params.id, { connected: false }),
  'POST /requests/:id/decline': (store, { params }) => change(store, params.id, { unlock: 'none' }),
  'POST /requests/:id/accept': (store, { params }) => {
    change(store, params.id, { unlock: 'none', connected: true });
    return { threadId: params.id };
  },
} satisfies Answers;
