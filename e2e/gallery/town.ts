import type { RouteBody } from '#core/contract/types.ts';
import { offset } from '#core/geo.ts';
import { HOUR, MINUTE, toInstant } from '#core/time.ts';
import { PARIS, type Member, type World } from '#dev/testing/world.ts';
import { newcomer } from '#dev/town/newcomer.ts';

type Plan = Pick<RouteBody<'POST /moments'>, 'activity' | 'title'> &
  Partial<RouteBody<'POST /moments'>>;

const QUARTER = 15 * MINUTE;

/** Fills a world so that every screen of one member, Camille, has something to show. */
export async function seedTown(world: World) {
  let faces = 0;
  async function resident(firstName: string, more: Parameters<World['member']>[0] = {}) {
    const { profile, photo } = await newcomer(faces++);
    const homeCity = { name: 'Paris', ...PARIS };
    return world.member({ ...profile, firstName, photo, homeCity, ...more });
  }
  const host = await resident('Idris');
  const member = await resident('Camille', {
    moderator: true,
    interests: ['coffee', 'books', 'cycling'],
  });
  const known = await resident('Théo', {
    newInTown: true,
    interests: ['climbing', 'coffee', 'cinema', 'books'],
  });
  const friend = await resident('Noor');
  const stranger = await resident('Marie-Charlotte');
  const nuisance = await resident('Max');
  const free = await resident('Gaby');
  const alone = await resident('Jean-Baptiste', {
    homeCity: { name: 'Brest', lat: 48.39, lng: -4.49 },
  });
  await friend.call('POST /me/photos', {
    file: { bytes: (await newcomer(7)).photo, type: 'image/png' },
  });

  let pins = 0;
  async function plan(by: Member, inMinutes: number, details: Plan, ...guests: Member[]) {
    const startsAt = Math.ceil(world.clock.now() / QUARTER) * QUARTER + inMinutes * MINUTE;
    const place = {
      placeName: 'Café de la Mairie',
      ...offset(PARIS, 220 * pins - 600, 260 * (pins++ % 3) - 300),
    };
    const usual = { spots: 5, acceptance: 'auto', audience: 'public' } as const;
    const moment = await by.call('POST /moments', {
      body: { ...usual, ...place, startsAt: toInstant(startsAt), ...details },
    });
    for (const guest of guests)
      await guest.call('POST /moments/:id/join', { params: { id: moment.id } });
    return moment;
  }
  const say = (by: Member, id = '', body: string) =>
    by.call('PUT /threads/:id/messages/:messageId', {
      params: { id, messageId: crypto.randomUUID() },
      body: { body },
    });

  const ended = await plan(
    host,
    0,
    {
      activity: 'walk',
      title: 'A walk by the canal',
      placeName: 'Canal Saint-Martin',
      description: 'We meet by the footbridge. An hour and a half at an easy pace: bring water.',
    },
    member,
    friend,
  );
  await world.cross(member, known, 3);
  await world.cross(member, friend, 2);
  await world.cross(member, nuisance);
  await world.cross(member, stranger);
  await world.advance(2.5 * HOUR);

  const { threadId } = await world.connect(member, friend);
  await say(member, threadId, 'Hello! Same café every morning?');
  await say(friend, threadId, 'Guilty. Have you tried https://example.org/the-new-bakery yet?');
  await say(friend, threadId, 'Coffee there tomorrow at 9?');
  await known.call('POST /people/:id/unlock', { params: { id: member.id } });

  const open = await plan(
    known,
    30,
    { activity: 'coffee', title: 'Flat whites before work' },
    friend,
  );
  const hosted = await plan(
    member,
    540,
    { activity: 'games', title: 'Board games and tea', acceptance: 'manual' },
    host,
  );
  const full = await plan(
    host,
    1980,
    { activity: 'dinner', title: 'Ramen for two', spots: 2 },
    friend,
  );
  const title = 'Late opening at the museum, then a drink by the river';
  const joined = await plan(
    friend,
    90,
    { activity: 'culture', title, placeName: 'Musée d’Orsay', spots: 8 },
    member,
    host,
  );
  await say(friend, joined.threadId, 'I’ll be under the clock, in a yellow scarf.');
  await say(host, joined.threadId, 'See you there!');

  const fresh = await plan(member, 1500, { activity: 'walk', title: 'The weekly walk' });
  const cancelled = await plan(member, 60, { activity: 'sport', title: 'Frisbee' }, friend, host);
  await member.call('POST /moments/:id/cancel', { params: { id: cancelled.id } });
  const invited = await plan(friend, 2880, {
    activity: 'brunch',
    title: 'Brunch on my balcony',
    audience: 'invite',
  });
  await friend.call('POST /moments/:id/invitations', {
    params: { id: invited.id },
    body: { personIds: [member.id] },
  });

  const params = { id: nuisance.id };
  await member.call('POST /people/:id/report', {
    params,
    body: { reason: 'unsafe', note: 'Followed me home.' },
  });
  await member.call('PUT /people/:id/block', { params });
  await member.call('POST /people/:id/report', {
    params: { id: friend.id },
    body: { reason: 'other', note: '' },
  });
  const [report, chatReport] = (await member.call('GET /moderation/reports')).items;

  for (const [index, someone] of [free, known, stranger].entries()) {
    await someone.call('PUT /me/free', { body: { activity: 'coffee', minutes: 60 } });
    await someone.ping(offset(PARIS, 500 - 450 * index, 420));
  }
  await world.advance();

  const named = {
    known,
    friend,
    stranger,
    ended,
    open,
    hosted,
    full,
    joined,
    fresh,
    cancelled,
    invited,
    report,
    chatReport,
  };
  return {
    viewers: {
      member,
      alone,
      free,
      newcomer: await world.member({ onboarded: false }),
      visitor: null,
    },
    ids: {
      ...Object.fromEntries(Object.entries(named).map(([name, thing]) => [name, thing?.id])),
      direct: threadId,
      group: joined.threadId,
      quiet: hosted.threadId,
      closed: cancelled.threadId,
    },
  };
}

export type Viewer = keyof Awaited<ReturnType<typeof seedTown>>['viewers'];
