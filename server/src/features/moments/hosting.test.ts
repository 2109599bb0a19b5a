import { offset } from '#core/geo.ts';
import { fromWallTime, toWallTime } from '#core/moments/wall-time.ts';
import { DAY, HOUR, MINUTE, toInstant } from '#core/time.ts';
import { cast, hostMoment, momentDraft, toldOf } from '#dev/testing/moments.ts';
import { refused } from '#dev/testing/refused.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld({ startsAt: '2027-03-27T09:00:00Z' });
const fromNow = (ms) => toInstant(world.clock.now() + ms);
const edit = (member, moment, body) => member.call('PATCH /moments/:id', { ...moment, body });
const see = (member, moment) => member.call('GET /moments/:id', moment);
const say = (member, id) =>
  member.call('PUT /threads/:id/messages/:messageId', {
    params: { id, messageId: crypto.randomUUID() },
    body: { body: 'Hello' },
  });

let host, ana, ben;
beforeEach(async () => {
  [host, ana, ben] = await cast(world, 'Hugo', 'Ana', 'Ben');
});

test('a Paris Moment at 19:00 on the day the clocks change starts at 17:00 UTC, from any device', async () => {
  const wall = { day: '2027-03-28', time: '19:00' };
  for (const startsAt of [
    toInstant(fromWallTime(wall, 'Europe/Paris')),
    '2027-03-28T13:00:00-04:00',
  ]) {
    const moment = await host.call('POST /moments', { body: momentDraft(world, { startsAt }) });
    expect(moment).toMatchObject({
      startsAt: '2027-03-28T17:00:00.000Z',
      endsAt: '2027-03-28T19:00:00.000Z',
    });
    expect(toWallTime(Date.parse(moment.startsAt), moment.timeZone)).toEqual(wall);
  }
});

test('a start is from now to 14 days ahead, and a length from 30 minutes to 8 hours', async () => {
  const create = (start, length) =>
    hostMoment(world, host, { startsAt: fromNow(start), endsAt: fromNow(start + length) }).then(
      () => 'made',
      (error) => error.body.fields,
    );
  expect(await create(-5 * MINUTE, 30 * MINUTE)).toBe('made');
  expect(await create(14 * DAY, 8 * HOUR)).toBe('made');
  expect(await create(-6 * MINUTE, HOUR)).toEqual({ startsAt: 'in_the_past' });
  expect(await create(14 * DAY + 6 * MINUTE, HOUR)).toEqual({ startsAt: 'too_far_ahead' });
  expect(await create(HOUR, 29 * MINUTE)).toEqual({ endsAt: 'bad_length' });
  expect(await create(HOUR, 8 * HOUR + MINUTE)).toEqual({ endsAt: 'bad_length' });
});

test("a running Moment's title can be edited although its start is past, and its start cannot", async () => {
  const draft = momentDraft(world);
  const moment = await hostMoment(world, host, draft);
  await world.advance(4 * HOUR);
  const edited = await edit(host, moment, { ...draft, title: 'Moved inside' });
  expect(edited).toMatchObject({ title: 'Moved inside', state: 'started' });
  await refused(edit(host, moment, { startsAt: fromNow(HOUR) }), 'moment_started');
  await world.advance(HOUR);
  await refused(edit(host, moment, { title: 'Too late' }), 'moment_over');
});

test('one edit of time and place sends one notification, and any other edit none', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  await world.advance(30 * MINUTE);
  await edit(host, moment, { title: 'Tea instead', spots: 6 });
  const moved = {
    startsAt: fromNow(110 * MINUTE),
    placeName: 'The park',
    ...offset(PARIS, 900, 0),
  };
  await edit(host, moment, moved);
  expect(await edit(host, moment, moved)).toMatchObject({ endsAt: fromNow(230 * MINUTE) });
  await world.advance(5 * MINUTE);
  expect(await toldOf(world, ana, moment)).toEqual(['moment_changed']);
});

test('spots cannot go below those accepted, and only the host edits or cancels', async () => {
  const moment = await hostMoment(world, host, {}, [ana, ben]);
  await refused(edit(host, moment, { spots: 2 }), 'spots_taken');
  expect(await edit(host, moment, { spots: 3 })).toMatchObject({ state: 'full' });
  await refused(edit(ana, moment, { title: 'Mine' }), 'host_only');
  await refused(ana.call('POST /moments/:id/cancel', moment), 'host_only');
  await refused(host.call('POST /moments/:id/leave', moment), 'host_cannot_leave');
});

test('a cancellation tells everyone once, locks the chat and sends no later prompt', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  const { threadId } = await see(ana, moment);
  await say(ana, threadId);
  await host.call('POST /moments/:id/cancel', moment);
  await host.call('POST /moments/:id/cancel', moment);
  await refused(say(ana, threadId), 'thread_closed');
  await refused(ben.call('POST /moments/:id/join', moment), 'moment_over');
  for (const hours of [2, 2, 3]) await world.advance(hours * HOUR);
  expect(await toldOf(world, ana, moment)).toEqual(['moment_cancelled']);
  expect((await ana.call('GET /moments/mine')).items).toMatchObject([{ state: 'cancelled' }]);
  expect((await ana.call('GET /moments/prompts')).items).toEqual([]);
});

test('the chat turns read-only 48 hours after the end, as last edited', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  const { threadId } = await edit(host, moment, { endsAt: fromNow(6 * HOUR) });
  await world.advance(54 * HOUR - MINUTE);
  await say(ana, threadId);
  await world.advance(MINUTE);
  await refused(say(ana, threadId), 'thread_closed');
});

test('leaving a Moment clears its unread badge, and puts it after those still coming', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  await say(host, (await see(host, moment)).threadId);
  expect(await ana.call('GET /threads/unread')).toEqual({ unread: 1 });
  await ana.call('POST /moments/:id/leave', moment);
  expect(await ana.call('GET /threads/unread')).toEqual({ unread: 0 });
  const later = await hostMoment(world, host, { startsInMs: DAY }, [ana]);
  expect((await ana.call('GET /moments/mine')).items).toMatchObject([later.params, moment.params]);
});

test('a Moment is handed over only once the guest agrees', async () => {
  const moment = await hostMoment(world, host, {}, [ana, ben]);
  await host.call('PUT /moments/:id/handover', { ...moment, body: { personId: ana.id } });
  expect(await see(ana, moment)).toMatchObject({ host: { id: host.id }, offeredTo: ana.id });
  expect(await see(ben, moment)).not.toHaveProperty('offeredTo');
  await refused(ben.call('POST /moments/:id/handover/accept', moment), 'forbidden');

  await ana.call('POST /moments/:id/handover/accept', moment);
  await host.call('POST /moments/:id/leave', moment);
  expect(await see(ben, moment)).toMatchObject({ host: { id: ana.id }, spotsLeft: 2 });
  expect(await toldOf(world, ana, moment)).toEqual(['handover_offered']);
  expect(await toldOf(world, ben, moment)).toEqual(['handed_over']);
});

test('a new host does not inherit a guest whom they blocked', async () => {
  const moment = await hostMoment(world, host, {}, [ana, ben]);
  await ana.call('PUT /people/:id/block', { params: { id: ben.id } });
  expect(await see(ben, moment)).toMatchObject({ myState: 'accepted' });
  await host.call('PUT /moments/:id/handover', { ...moment, body: { personId: ana.id } });
  expect(await ana.call('POST /moments/:id/handover/accept', moment)).toMatchObject({
    spotsLeft: 2,
  });
  await refused(see(ben, moment), 'not_found');
});

test('"Host again" copies a Moment, invites the guests who are Connections, and is its next edition unless cancelled', async () => {
  const kept = {
    title: 'Chess',
    description: 'Bring a clock.',
    activity: 'games',
    spots: 5,
    language: 'fr',
    audience: 'public',
  };
  const moment = await hostMoment(world, host, { ...kept, endsAt: fromNow(4 * HOUR) }, [ana, ben]);
  await world.connect(host, ana);
  await world.advance(DAY);
  const again = { ...moment, body: { startsAt: fromNow(6 * DAY) } };
  await refused(ana.call('POST /moments/:id/again', again), 'host_only');
  const next = await host.call('POST /moments/:id/again', again);
  expect(next).toMatchObject({ ...kept, ...PARIS, endsAt: fromNow(6 * DAY + HOUR), spotsLeft: 4 });
  expect(next.pending).toMatchObject([{ state: 'invited', person: { id: ana.id } }]);
  expect((await see(ben, moment)).next).toEqual({ id: next.id, startsAt: next.startsAt });
  expect(await see(await world.member(), moment)).not.toHaveProperty('next');

  await host.call('POST /moments/:id/cancel', { params: { id: next.id } });
  for (const member of [host, ben]) expect(await see(member, moment)).not.toHaveProperty('next');
});

test('a next edition invites only the Connections who are ticked, and a private one is hidden from the rest', async () => {
  const moment = await hostMoment(world, host, {}, [ana, ben]);
  await world.connect(host, ana);
  const again = (guest) =>
    host.call('POST /moments/:id/again', {
      ...moment,
      body: { startsAt: fromNow(7 * DAY), audience: 'invite', personIds: [guest.id] },
    });
  await refused(again(ben), 'not_a_connection');
  expect((await host.call('GET /moments/mine')).items).toHaveLength(1);

  await world.connect(host, ben);
  const { id } = await again(ben);
  expect(await see(ben, moment)).toMatchObject({ next: { id } });
  expect(await see(ana, moment)).not.toHaveProperty('next');
});

test("deleting the host's account cancels the Moment and drops what they wrote", async () => {
  const moment = await hostMoment(
    world,
    host,
    { title: 'At my place', description: 'Third floor' },
    [ana],
  );
  expect(await see(ana, moment)).toHaveProperty('description');
  await host.call('DELETE /me');
  expect(await see(ana, moment)).toMatchObject({
    state: 'cancelled',
    title: 'Coffee',
    placeName: '',
    host: null,
  });
  expect(await see(ana, moment)).not.toHaveProperty('description');
  expect(await toldOf(world, ana, moment)).toEqual(['moment_cancelled']);
});
