import { offset } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { DAY, HOUR, MINUTE } from '#core/time.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { beFree, block } from '#dev/testing/privacy/relationships.ts';
import { observe, transcribe, UUIDS } from '#dev/testing/privacy/traces.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { PARIS, startWorld } from '#dev/testing/world.ts';

const CELL = snap(PARIS);
const VIEWPOINT = offset(CELL, 600, 0);
const corner = (secret) => (secret ? offset(CELL, 85, 85) : offset(CELL, -85, -85));

async function declineIf(secret, member) {
  const { items } = await member.call('GET /requests');
  expect(items).toHaveLength(1);
  if (secret) await member.call('POST /requests/:id/decline', { params: { id: items[0].id } });
}

/** Looks from all round the edge of the search, where a filter on the exact point would show. */
async function circle({ ask }) {
  for (let turn = 0; turn < 8; turn++) {
    const query = offset(CELL, 4990 * Math.cos(turn), 4990 * Math.sin(turn));
    for (const route of ['GET /map', 'GET /moments']) await ask(route, { query });
  }
}

const standingAt = (place) => async (scene) => {
  const { watcher, other, secret } = scene;
  await other.ping(place(secret));
  await beFree(other);
  await watcher.ping(offset(CELL, 2000, 0));
  await beFree(watcher);
  await circle(scene);
};

/** Each plays out twice. `secret` is the only difference, and the watcher must not learn it. */
const SECRETS = {
  "a member's position within a cell": standingAt(corner),

  async "a dropped pin's position within a cell"(scene) {
    const { world, watcher, other, secret, ask } = scene;
    await watcher.call('PUT /me/alerts', {
      body: { activities: ['coffee'], point: offset(CELL, 5000, 0) },
    });
    const moment = await hostMoment(world, other, { ...corner(secret), acceptance: 'manual' });
    await world.advance(MINUTE);
    await ask('POST /moments/:id/join', moment);
    await circle(scene);
  },

  async 'the hour and the street of a crossing'({ world, watcher, other, secret }) {
    const where = secret ? { lat: 47.1, lng: 2.9 } : { lat: 47.2, lng: 2.8 };
    world.clock.advance(secret ? 0 : 2 * HOUR);
    for (const member of [watcher, other]) await member.ping(where);
    await world.advance(secret ? 3 * HOUR : HOUR);
    // By then the watcher's own pings, which their export holds, are gone.
    await world.advance(DAY);
  },

  async 'whether an unlock request was declined or ignored'({
    world,
    watcher,
    other,
    secret,
    ask,
    look,
  }) {
    const unlock = () => ask('POST /people/:id/unlock', { params: { id: other.id } });
    await world.cross(watcher, other);
    await unlock();
    await world.advance(DAY);
    await declineIf(secret, other);
    for (const days of [0, 7, 25, 6]) {
      await world.advance(days * DAY);
      await look();
      await unlock();
    }
  },

  async 'whether a "Meet now" was declined or ignored'({
    world,
    watcher,
    other,
    secret,
    ask,
    look,
  }) {
    async function meet() {
      for (const member of [watcher, other]) {
        await member.ping(member === other ? CELL : VIEWPOINT);
        await beFree(member);
      }
      await ask('POST /free/:id/meet', { params: { id: other.id }, body: {} });
    }
    await meet();
    await declineIf(secret, other);
    for (const hours of [0, 2]) {
      await world.advance(hours * HOUR);
      await look();
      await meet();
    }
  },

  async 'a one-sided wish to stay in touch'({ world, watcher, other, secret, ask }) {
    const moment = await hostMoment(world, watcher, {}, [other]);
    await world.advance();
    await world.advance(6 * HOUR);
    if (secret)
      await other.call('PUT /moments/:id/stay-in-touch', {
        ...moment,
        body: { personIds: [watcher.id] },
      });
    await ask('PUT /moments/:id/stay-in-touch', { ...moment, body: { personIds: [] } });
  },

  async 'whether a crossing blocked them or went Invisible'({
    world,
    watcher,
    other,
    secret,
    ask,
  }) {
    await world.cross(watcher, other);
    await (secret
      ? block(other, watcher)
      : other.call('PUT /me/visibility', { body: { mode: 'invisible' } }));
    for (const route of [
      'POST /people/:id/unlock',
      'POST /people/:id/report',
      'PUT /people/:id/block',
    ]) {
      await ask(route, { params: { id: other.id }, body: { reason: 'fake' } });
    }
  },

  async 'whether a fellow guest who left has blocked them too'({
    world,
    watcher,
    other,
    secret,
    ask,
  }) {
    const moment = await hostMoment(world, await world.member({ firstName: 'Hana' }), {}, [
      watcher,
      other,
    ]);
    await other.call('POST /moments/:id/leave', moment);
    await world.advance(MINUTE);
    const known = (await other.call('GET /acquaintances')).items.at(-1);
    if (secret) await other.call('PUT /acquaintances/:id/block', { params: { id: known.id } });
    const { id } = (await ask('GET /acquaintances', {})).items.find(({ name }) => name === 'O.');
    for (const route of ['POST /acquaintances/:id/report', 'PUT /acquaintances/:id/block']) {
      await ask(route, { params: { id }, body: { reason: 'fake' } });
    }
  },

  async 'whether an address is registered'({ world, other, secret, ask }) {
    await world.advance(HOUR);
    const body = { email: secret ? other.email : 'nobody@example.org' };
    const { challenge } = await ask('POST /auth/code', { body });
    await ask('POST /auth/code', { body });
    for (let tries = 0; tries < 6; tries++)
      await ask('POST /auth/session', { body: { challenge, code: 'wrong' } });
  },
};

/** The watcher's own zone key is made from their random id. */
const RANDOM = new RegExp(`${UUIDS.source}|(?<="zoneKey":")\\w+`, 'g');

/** All that the watcher learns, with each random id named by the order in which it first came. */
async function play(story, secret) {
  const world = await startWorld({ env: { PUBLIC_URL: 'https://town.example.org' } });
  try {
    const watcher = await observe(
      world,
      await world.member({ email: 'watcher@example.org' }),
      VIEWPOINT,
    );
    const other = await world.member({ firstName: 'Odile' });
    const lines = [];
    async function look() {
      await world.advance();
      lines.push(...(await watcher.sweep()));
    }
    async function ask(route, input) {
      const answer = await rawCall(world.url, watcher.token, route, input);
      lines.push(`${route} ${await transcribe(answer)}`);
      return answer.status === 200 && JSON.parse(answer.bytes);
    }
    await world.advance();
    await story({ world, watcher, other, secret, ask, look });
    await look();
    lines.push(JSON.stringify(await watcher.received()));
    const ids = [...new Set(lines.join().match(RANDOM))];
    return lines.map((line) => line.replace(RANDOM, (id) => `#${ids.indexOf(id)}`));
  } finally {
    await world.close();
  }
}

const playBoth = (story) => Promise.all([play(story, true), play(story, false)]);

test.each(Object.entries(SECRETS))('a watcher cannot tell %s', async (_secret, story) => {
  const [one, another] = await playBoth(story);
  expect(one).toEqual(another);
});

test('a watcher can tell what is no secret: the cell of an Open member', async () => {
  const [one, another] = await playBoth(standingAt((north) => offset(CELL, north ? 110 : 90, 0)));
  expect(one).not.toEqual(another);
});
