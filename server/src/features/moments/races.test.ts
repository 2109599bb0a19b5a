import { hostMoment } from '#dev/testing/moments.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const see = (moment) => host.call('GET /moments/:id', moment);
const ids = (people) => people.map(({ id }) => id);
const each = (members, verb, moment) =>
  members.map((member) => member.call(`POST /moments/:id/${verb}`, moment));

async function outcomes(calls) {
  const settled = await Promise.allSettled(calls);
  const groups = Object.groupBy(settled, ({ reason }) => reason?.code ?? 'done');
  return Object.fromEntries(Object.entries(groups).map(([code, group]) => [code, group.length]));
}

async function expectExactlyFull(moment) {
  const { participants, spotsLeft, threadId } = await see(moment);
  const { others } = await host.call('GET /threads/:id', { params: { id: threadId } });
  expect([participants.length, spotsLeft]).toEqual([3, 0]);
  expect(others.map(({ person }) => person.id).sort()).toEqual(ids(participants.slice(1)).sort());
}

let host, crowd, friends, strangers;
beforeAll(async () => {
  [host, ...crowd] = await Promise.all(Array.from({ length: 51 }, () => world.member()));
  [friends, strangers] = [crowd.slice(0, 25), crowd.slice(25)];
  for (const friend of friends) await world.connect(host, friend);
});

const inviteFriends = (moment) =>
  host.call('POST /moments/:id/invitations', { ...moment, body: { personIds: ids(friends) } });

test('50 joins and invitation acceptances at once fill 3 spots and no more', async () => {
  const moment = await hostMoment(world, host, { spots: 3 });
  await inviteFriends(moment);
  expect(await outcomes(each(crowd, 'join', moment))).toEqual({ done: 2, moment_full: 48 });
  await expectExactlyFull(moment);
});

test("50 of the host's acceptances and invitation acceptances at once fill 3 spots and no more", async () => {
  const moment = await hostMoment(world, host, { spots: 3, acceptance: 'manual' }, strangers);
  const { pending } = await inviteFriends(moment);
  const accepting = pending
    .toSorted((a, b) => a.id.localeCompare(b.id))
    .map(({ id, state, person }) => {
      const answerer =
        state === 'invited' ? friends.find((friend) => friend.id === person.id) : host;
      return answerer.call('POST /requests/:id/accept', { params: { id } });
    });
  expect(await outcomes(accepting)).toEqual({ done: 2, moment_full: 48 });
  await expectExactlyFull(moment);
});

test('freed spots go to the head of the waitlist, whoever else rushes for them', async () => {
  const [leaving, waiting, rushing] = [crowd.slice(0, 2), crowd.slice(2, 5), crowd.slice(5)];
  const moment = await hostMoment(world, host, { spots: 3 }, leaving);
  for (const member of waiting) await member.call('POST /moments/:id/waitlist', moment);
  const rush = [
    ...each(rushing.slice(0, 20), 'join', moment),
    ...each(leaving, 'leave', moment),
    ...each(rushing.slice(20), 'waitlist', moment),
  ];
  expect(await outcomes(rush)).toEqual({ done: 27, moment_full: 20 });
  expect(ids((await see(moment)).participants)).toEqual(ids([host, ...waiting.slice(0, 2)]));
  await expectExactlyFull(moment);
});

test('a block that races a join never leaves the two in one Moment', async () => {
  const moment = await hostMoment(world, host, { spots: 20 });
  await Promise.allSettled(
    strangers.flatMap((member) => [
      member.call('POST /moments/:id/join', moment),
      member.call('PUT /moments/:id/block', moment),
    ]),
  );
  expect(await see(moment)).toMatchObject({ spotsLeft: 19 });
});
