import { DAY, HOUR, MINUTE } from '#core/time.ts';
import { cast, hostMoment, toldOf } from '#dev/testing/moments.ts';
import { refused } from '#dev/testing/refused.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const see = (member, moment) => member.call('GET /moments/:id', moment);
const join = (member, moment) => member.call('POST /moments/:id/join', moment);
const invite = (moment, ...members) =>
  host.call('POST /moments/:id/invitations', {
    ...moment,
    body: { personIds: members.map(({ id }) => id) },
  });
const inbox = async (member) => (await member.call('GET /requests')).items;
const answer = async (member, verb) =>
  member.call(`POST /requests/:id/${verb}`, { params: { id: (await inbox(member))[0].id } });
const block = (member, { id }) => member.call('PUT /people/:id/block', { params: { id } });

let host, ana, ben, cleo;
beforeEach(async () => {
  [host, ana, ben, cleo] = await cast(world, 'Hugo', 'Ana', 'Ben', 'Cléo');
});

test('an auto Moment accepts until it is full, and opens again when someone leaves', async () => {
  const moment = await hostMoment(world, host, { spots: 3 }, [ana]);
  expect(await join(ben, moment)).toMatchObject({ myState: 'accepted', state: 'full' });
  expect(await join(ben, moment)).toMatchObject({ myState: 'accepted' });
  await expect(join(cleo, moment)).rejects.toMatchObject({ status: 409, code: 'moment_full' });
  expect(await ana.call('POST /moments/:id/leave', moment)).toMatchObject({
    myState: 'left',
    state: 'open',
  });
  expect(await toldOf(world, host, moment)).toEqual(['guest_joined', 'guest_joined']);
});

test('a host sees who asks at tier 3, and a declined member cannot ask again', async () => {
  const moment = await hostMoment(world, host, { acceptance: 'manual' }, [ana]);
  expect(await inbox(host)).toMatchObject([
    { kind: 'join', person: { id: ana.id, tier: 3, firstName: 'Ana' }, moment: moment.params },
  ]);
  await answer(host, 'decline');
  await refused(join(ana, moment), 'not_invited');
  await join(ben, moment);
  await answer(host, 'accept');
  expect(await inbox(host)).toEqual([]);
  expect((await ana.call('GET /moments/mine')).items).toMatchObject([{ myState: 'declined' }]);
  expect(await toldOf(world, ana, moment)).toEqual(['join_declined']);
  expect(await toldOf(world, ben, moment)).toEqual(['join_accepted']);
});

test('a request still pending at the start is declined, even before the job has run', async () => {
  const moment = await hostMoment(world, host, { acceptance: 'manual' }, [ana]);
  const [{ id }] = await inbox(host);
  world.clock.advance(3 * HOUR);
  expect(await see(ana, moment)).toMatchObject({ myState: 'declined', state: 'started' });
  await refused(host.call('POST /requests/:id/accept', { params: { id } }), 'not_found');
  await refused(join(ben, moment), 'moment_started');
  expect(await toldOf(world, ana, moment)).toEqual(['join_declined']);
});

test('an invitation holds no spot, and accepting it opens the chat', async () => {
  const moment = await hostMoment(world, host, {
    audience: 'invite',
    acceptance: 'manual',
    spots: 2,
  });
  for (const friend of [ana, ben]) await world.connect(host, friend);
  await invite(moment, ana, ben);
  expect(await invite(moment, ana)).toMatchObject({ spotsLeft: 1 });
  expect(await inbox(ana)).toMatchObject([{ kind: 'invitation', person: { id: host.id } }]);
  expect(await answer(ana, 'accept')).toEqual({ threadId: (await see(host, moment)).threadId });
  await refused(answer(ben, 'accept'), 'moment_full');
  await refused(join(cleo, moment), 'not_found');
  expect(await toldOf(world, ana, moment)).toEqual(['invitation']);
});

test('inviting a stranger, or a deleted, suspended or blocked member, fails alike and invites nobody', async () => {
  const [friend, stranger] = await cast(world, 'Fay', 'Sam');
  for (const member of [friend, ana, ben, cleo]) await world.connect(host, member);
  await ana.call('DELETE /me');
  await world.ctx.db.write((sql) =>
    sql.updateTable('members').set({ suspendedAt: 1 }).where('key', '=', ben.key).execute(),
  );
  await block(cleo, host);
  const moment = await hostMoment(world, host);
  for (const member of [ana, ben, cleo, stranger]) {
    await refused(invite(moment, friend, member), 'not_a_connection');
  }
  expect(await inbox(friend)).toEqual([]);
  await invite(moment, friend);
  expect(await inbox(friend)).toHaveLength(1);
});

test('the waitlist of an auto Moment is seated in order, and the Moment still says full', async () => {
  const moment = await hostMoment(world, host, { spots: 2 }, [ana]);
  await cleo.call('POST /moments/:id/waitlist', moment);
  const waiting = await ben.call('POST /moments/:id/waitlist', moment);
  expect(waiting).toMatchObject({ state: 'full', myState: 'waitlisted', waitlistPosition: 2 });
  await ana.call('POST /moments/:id/leave', moment);
  expect(await see(cleo, moment)).toMatchObject({ myState: 'accepted' });
  expect(await see(ben, moment)).toMatchObject({ state: 'full', waitlistPosition: 1 });
  expect(await toldOf(world, cleo, moment)).toEqual(['waitlist_promoted']);
});

test('the waitlist of a manual Moment reaches the host one request for each free spot', async () => {
  const moment = await hostMoment(world, host, { spots: 2, acceptance: 'manual' }, [ana]);
  await answer(host, 'accept');
  for (const member of [cleo, ben]) await member.call('POST /moments/:id/waitlist', moment);
  expect(await inbox(host)).toEqual([]);
  await ana.call('POST /moments/:id/leave', moment);
  expect(await inbox(host)).toMatchObject([{ person: { id: cleo.id } }]);
  await answer(host, 'decline');
  expect(await inbox(host)).toMatchObject([{ person: { id: ben.id } }]);
});

test('"Still coming?" is asked once, two hours before, of guests who joined earlier', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  await world.advance(59 * MINUTE);
  expect(await toldOf(world, ana, moment)).toEqual([]);
  await world.advance(MINUTE);
  expect(await join(ben, moment)).not.toHaveProperty('prompt');
  expect((await ana.call('GET /moments/prompts')).items).toMatchObject([
    { prompt: 'still_coming' },
  ]);
  await ana.call('POST /moments/:id/coming', moment);
  expect((await ana.call('GET /moments/prompts')).items).toEqual([]);
  expect((await see(host, moment)).participants.map(({ said }) => said)).toEqual([
    undefined,
    'coming',
    undefined,
  ]);
  await world.advance(HOUR);
  expect(await toldOf(world, ana, moment)).toEqual(['reminder']);
  expect(await toldOf(world, ben, moment)).toEqual([]);
});

test('a removed guest loses the chat, cannot come back, and does not follow a private Moment that moves', async () => {
  const moment = await hostMoment(world, host, {}, [ana]);
  const thread = { params: { id: (await see(ana, moment)).threadId } };
  await host.call('DELETE /moments/:id/guests/:personId', {
    params: { ...moment.params, personId: ana.id },
  });
  expect(await see(ana, moment)).toMatchObject({ myState: 'removed', approximate: true });
  expect(await toldOf(world, ana, moment)).toEqual(['guest_removed']);
  await refused(ana.call('GET /threads/:id', thread), 'not_found');
  await refused(join(ana, moment), 'not_invited');
  await host.call('PATCH /moments/:id', {
    ...moment,
    body: { audience: 'invite', placeName: 'Elsewhere' },
  });
  await refused(see(ana, moment), 'not_found');
});

test("a block takes a guest out of the other's Moment, and hides fellow guests who both stay", async () => {
  const moment = await hostMoment(world, host, {}, [ana, ben, cleo]);
  const names = async (member) =>
    (await see(member, moment)).participants.map(({ firstName }) => firstName);
  expect(await names(ben)).toEqual(['Hugo', 'Ana', 'Ben', 'Cléo']);
  expect((await block(ana, ben)).sharedMoments).toMatchObject([moment.params]);
  expect((await block(cleo, host)).sharedMoments).toEqual([]);
  expect(await names(ben)).toEqual(['Hugo', 'Ben']);
  expect(await names(host)).toEqual(['Hugo', 'Ana', 'Ben']);
  await refused(see(cleo, moment), 'not_found');
});

test('someone who withdrew does not follow a Moment that turns private and moves', async () => {
  const moment = await hostMoment(world, host, { acceptance: 'manual' }, [ana]);
  await ana.call('POST /moments/:id/leave', moment);
  await host.call('PATCH /moments/:id', { ...moment, body: { audience: 'invite' } });
  expect(await see(ana, moment)).toMatchObject({ myState: 'left' });
  await host.call('PATCH /moments/:id', { ...moment, body: { placeName: 'Elsewhere' } });
  await refused(see(ana, moment), 'not_found');
});

test.each([
  ['auto', 'guest_joined'],
  ['manual', 'join_request'],
])(
  'the host hears once a day, under %s acceptance, of a guest who comes and goes',
  async (acceptance, kind) => {
    const moment = await hostMoment(world, host, { acceptance, startsInMs: 2 * DAY }, [ana]);
    async function comeBack() {
      await ana.call('POST /moments/:id/leave', moment);
      await ana.call('POST /moments/:id/join', moment);
      return toldOf(world, host, moment);
    }
    expect(await comeBack()).toEqual([kind]);
    await world.advance(DAY);
    expect(await comeBack()).toEqual([kind, kind]);
  },
);
