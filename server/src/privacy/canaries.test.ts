import { offset } from '#core/geo.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { say } from '#dev/testing/acts.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { EARNED, hatchCanary, withoutHostGlimpses } from '#dev/testing/privacy/canary.ts';
import { beFree, RECIPES } from '#dev/testing/privacy/relationships.ts';
import { observe } from '#dev/testing/privacy/traces.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { ROUTE_KEYS } from '#dev/testing/route-inputs.ts';
import { setStage, validCall } from '#dev/testing/valid-calls.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const log = [];
const world = useWorld({ env: { LOG_LEVEL: 'debug' }, logTo: { write: (line) => log.push(line) } });

/** All of them see the canary's dot at some time. The report comes from tier 1. */
const { stranger: _, ...EXPECTED } = { ...EARNED, moderator: EARNED.tier0 };

let canary;
const observers = {};
const seen = {};

async function everyoneLooks() {
  for (const [name, observer] of Object.entries(observers))
    seen[name].push(...(await observer.sweep()));
}

async function crossPaths() {
  for (let round = 1; round <= 5; round++) {
    await canary.ping(canary.position);
    for (const [name, observer] of Object.entries(observers)) {
      if (round <= RECIPES[name].crossings) await observer.ping(offset(canary.position, -35, 0));
    }
    await world.advance(3 * HOUR + 5 * MINUTE);
  }
}

async function reachOut() {
  const { things } = canary;
  for (const [name, viewer] of Object.entries(observers)) {
    await RECIPES[name].tie?.({ world, canary, viewer });
    await viewer.call('PUT /me/alerts', {
      body: { activities: ['coffee'], point: canary.centre, friendsFree: true },
    });
    await viewer.ping(offset(canary.centre, 400, 0));
    await beFree(viewer);
    if (RECIPES[name].crossings)
      await canary.call('POST /people/:id/unlock', { params: { id: viewer.id } });
  }
  await canary.ping(canary.position);
  await beFree(canary);
  await hostMoment(world, canary, { ...canary.pin, startsAt: toInstant(world.clock.now() + HOUR) });
  await observers.tier1.call('POST /people/:id/report', {
    params: { id: canary.id },
    body: { reason: 'fake' },
  });
  await world.advance(MINUTE);
  await everyoneLooks();
  await say(canary, things.directThread, canary.words.directMessage);
  await say(canary, things.groupThread, canary.words.groupMessage);
  for (const id of [things.publicMoment, things.privateMoment]) {
    await canary.call('PATCH /moments/:id', { params: { id }, body: { placeName: 'Upstairs' } });
  }
}

async function meetAndPart() {
  const params = { id: canary.things.publicMoment };
  const { startsAt } = await canary.call('GET /moments/:id', { params });
  await world.advance(Date.parse(startsAt) - HOUR - world.clock.now());
  await world.advance(HOUR);
  await canary.ping(canary.pin);
  await world.advance(3 * HOUR);
  await canary.call('PUT /moments/:id/stay-in-touch', {
    params,
    body: { personIds: [observers.guest.id] },
  });
  await everyoneLooks();
}

async function useEveryRoute() {
  const stage = await setStage(world, canary, canary.position);
  for (const route of ROUTE_KEYS) {
    const { caller, input } = await validCall(stage, route);
    expect([route, (await rawCall(world.url, caller.token, route, input)).ok]).toEqual([
      route,
      true,
    ]);
  }
  for (const [name, observer] of Object.entries(observers)) {
    seen[name].push(...(await observer.sweep({ guessing: false })));
  }
}

beforeAll(async () => {
  canary = await hatchCanary(world, offset(PARIS, -30_000, 0));
  for (const name of Object.keys(EXPECTED)) {
    const member =
      name === 'connected' ? canary.confidant : await world.member(RECIPES[name].viewer);
    observers[name] = await observe(world, member, canary.centre);
    seen[name] = [];
  }
  for (const chapter of [crossPaths, reachOut, meetAndPart, useEveryRoute]) await chapter();
});

test.each(Object.entries(EXPECTED))(
  'answers, photos, exports, frames, pushes and mail give %s the markers of that tier, and no more',
  async (name, earned) => {
    const everything = [...seen[name], JSON.stringify(await observers[name].received())].join('\n');
    const shown = earned.filter(
      (marker) => marker !== 'blurredPhoto' || !earned.includes('firstPhoto'),
    );
    expect(canary.foundIn(withoutHostGlimpses(everything))).toEqual(shown.sort());
  },
);

test('pushes, frames and mail did carry what their readers had earned', async () => {
  const found = async (name, way) =>
    canary.foundIn(JSON.stringify((await observers[name].received())[way]));
  expect(await found('tier1', 'pushes')).toEqual(['id']);
  expect(await found('tier3', 'pushes')).toEqual(['firstName', 'id']);
  expect(await found('guest', 'frames')).toEqual(['groupMessage', 'id']);
  expect((await observers.moderator.received()).mail).not.toEqual([]);
});

test("the canary's own export holds their private fields, and the public page only a title", async () => {
  const own = await (await observe(world, canary, canary.centre)).sweep({ guessing: false });
  const exported = canary.foundIn(own.find((line) => line.startsWith('GET /me/export')));
  expect(exported).toEqual(expect.arrayContaining(['address', 'birthDate', 'city', 'pin']));
  expect(exported).not.toContain('exif');

  const page = async (id) => canary.foundIn(await (await fetch(`${world.url}/m/${id}`)).text());
  expect(await page(canary.things.publicMoment)).toEqual(['publicTitle']);
  expect(await page(canary.things.privateMoment)).toEqual([]);
});

test('the log holds no marker, even at its most talkative', () => {
  expect(log.length).toBeGreaterThan(0);
  expect(canary.foundIn(log.join(''))).toEqual([]);
});
