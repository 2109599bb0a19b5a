import { MINUTE } from '#core/time.ts';
import { EARNED, withoutHostGlimpses } from '#dev/testing/privacy/canary.ts';
import { AWARE, BROWSERS, CHANNELS, EXPECTATIONS } from '#dev/testing/privacy/expectations.ts';
import { RECIPES, relate } from '#dev/testing/privacy/relationships.ts';
import { transcribe } from '#dev/testing/privacy/traces.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { inputFor, ROUTE_KEYS } from '#dev/testing/route-inputs.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

/** The closed direct thread still holds the messages, and their sender's id. */
const OLD_CHAT = ['directMessage', 'id'];
const MAY_SEE = {
  ...EARNED,
  invisible: EARNED.stranger,
  moderator: EARNED.stranger,
  blocked: OLD_CHAT,
  blocking: [...OLD_CHAT, 'firstName'],
  suspended: [...OLD_CHAT, 'publicTitle', 'privateTitle', 'pin', 'description'],
  deleted: ['directMessage', 'groupMessage'],
};

let pairs;
beforeAll(async () => {
  pairs = await relate(world, Object.keys(RECIPES));
  for (const pair of pairs) await pair.recipe.cut?.(pair);
  await world.advance();
});

const namesOf = (cells) => cells.map(({ pair }) => pair.name).sort();

async function tryOut(route, thing, pair) {
  const { viewer, canary, things } = pair;
  const call = (id) =>
    rawCall(
      world.url,
      viewer.token,
      route,
      inputFor(route, { world, at: canary.centre, id, personId: canary.id }),
    );
  const answer = await call(things[thing]);
  const text = await transcribe(answer);
  const looksMissing =
    thing !== 'own' && text === (await transcribe(await call(crypto.randomUUID())));
  const works = thing === 'own' ? ![401, 403].includes(answer.status) : answer.ok && !looksMissing;
  const markers = canary.foundIn(BROWSERS.includes(pair.name) ? withoutHostGlimpses(text) : text);
  return { pair, status: answer.status, works, looksMissing, markers };
}

async function putBack(route, { pair }) {
  const { viewer, things, recipe } = pair;
  if (route === 'DELETE /auth/session') {
    pair.viewer = await world.member({ email: viewer.email, onboarded: false });
  } else if (BROWSERS.includes(pair.name)) {
    await viewer.call('DELETE /people/:id/block', { params: { id: things.profile } });
    for (const id of [things.publicMoment, things.privateMoment]) {
      await rawCall(world.url, viewer.token, 'POST /moments/:id/leave', { params: { id } });
    }
    await recipe.tie?.(pair);
  }
}

test('every route has an expectation', () => {
  expect(Object.keys(EXPECTATIONS).sort()).toEqual(ROUTE_KEYS.toSorted());
});

test.each(Object.entries(CHANNELS))(
  'the channel of %s admits only those expected',
  async (thing, who) => {
    const cells = [];
    for (const pair of pairs) {
      const { socket, send, closed } = await openSocket(world.url, pair.viewer);
      socket.on('message', (bytes) => socket.close(1000, JSON.parse(bytes).type));
      send({
        type: 'subscribe',
        channel: `${thing.endsWith('Thread') ? 'thread' : 'user'}:${pair.things[thing] ?? pair.viewer.id}`,
      });
      if ((await closed).reason === 'subscribed') cells.push({ pair });
    }
    expect(namesOf(cells)).toEqual(who.toSorted());
  },
);

test.each(Object.entries(EXPECTATIONS))(
  '%s serves and shows only what each relationship earns',
  async (route, expectation) => {
    const { lists, reveals = [], undo, ...byThing } = expectation;
    for (const [thing, who] of Object.entries(byThing)) {
      const cells = await Promise.all(pairs.map((pair) => tryOut(route, thing, pair)));
      const served = cells.filter(({ works }) => works);
      if (undo) {
        await world.advance(MINUTE / 2);
        await Promise.all(served.map((cell) => putBack(route, cell)));
      }
      const unaware = cells.filter(
        ({ pair, works }) => !works && thing !== 'own' && !AWARE[thing]?.includes(pair.name),
      );
      expect({
        thing,
        served: namesOf(served),
        failed: namesOf(cells.filter(({ status }) => status >= 500)),
        canTellItExists: namesOf(unaware.filter(({ looksMissing }) => !looksMissing)),
        lists: lists && namesOf(cells.filter(({ markers }) => markers.includes('id'))),
        leaks: cells.flatMap(({ pair: { name }, works, markers }) =>
          markers
            .filter(
              (marker) => !MAY_SEE[name]?.includes(marker) && !(works && reveals.includes(marker)),
            )
            .map((marker) => `${marker} to ${name}`),
        ),
      }).toEqual({
        thing,
        served: who.toSorted(),
        failed: [],
        canTellItExists: [],
        lists: lists?.toSorted(),
        leaks: [],
      });
    }
  },
);

test("after all that, each canary's sign-in, photos, block, request and Moment are as they were", async () => {
  for (const { canary, things } of pairs.filter(
    ({ name }) => name !== 'suspended' && name !== 'deleted',
  )) {
    const idsIn = async (route) => (await canary.call(route)).items.map(({ id }) => id);
    expect((await canary.call('GET /me')).photos).toHaveLength(2);
    expect(await idsIn('GET /blocks')).toContain(things.block);
    expect(await idsIn('GET /requests')).toContain(things.request);
    const moment = await canary.call('GET /moments/:id', { params: { id: things.publicMoment } });
    expect(moment).toMatchObject({ hosting: true, state: 'open', spots: 4 });
  }
});
