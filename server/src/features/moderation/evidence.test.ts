import { offset } from '#core/geo.ts';
import { SECOND } from '#core/time.ts';
import { say } from '#dev/testing/acts.ts';
import { directChat, groupChat } from '#dev/testing/chats.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { beFree, block } from '#dev/testing/privacy/relationships.ts';
import { deskOf } from '#dev/testing/reports.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
let moderator;
beforeAll(async () => {
  moderator = deskOf(await world.member({ moderator: true }));
});

/** The test clock stands still, and these rules compare times. */
async function later(act) {
  world.clock.advance(SECOND);
  const result = await act();
  world.clock.advance(SECOND);
  return result;
}

const move = (member, way, id) =>
  later(() => member.call(`POST /moments/:id/${way}`, { params: { id } }));
const acquaintancesOf = async (member, query) =>
  (await member.call('GET /acquaintances', { query })).items;
const namesKnownTo = async (member, query) =>
  (await acquaintancesOf(member, query)).map(({ name }) => name);
const transcript = ({ conversation, evidence }) => [
  ...conversation.map(({ from, body }) => `${from}: ${body}`),
  evidence.message?.body,
];

test('a report holds only what the reporter could see', async () => {
  const [ann, bob] = [
    await world.member(),
    await world.member({ firstName: 'Bob', bio: 'Hidden' }),
  ];
  await world.cross(ann, bob);
  const { evidence, photos } = await moderator.report(ann, 'people', bob.id);
  expect(evidence).toEqual({ name: 'B.' });
  const seen = await ann.call('GET /people/:id', { params: { id: bob.id } });
  expect(await (await moderator.fetch(photos[0].url)).bytes()).toEqual(
    await (await ann.fetch(seen.photos[0].url)).bytes(),
  );
});

test('a block by either side does not stop a report', async () => {
  const { ann, bob } = await directChat(world);
  const message = await bob.say('You will regret this');
  await bob.call('PUT /people/:id/block', { params: { id: ann.id } });
  expect((await moderator.report(ann, 'messages', message.id)).evidence.message.body).toBe(
    'You will regret this',
  );
  expect((await moderator.report(bob, 'people', ann.id)).evidence).toEqual({ name: 'Ann' });
});

test('a guest who writes and then leaves can still be blocked', async () => {
  const { ann, bob, momentId: id } = await groupChat(world);
  const message = await bob.say('Rude');
  await bob.call('POST /moments/:id/leave', { params: { id } });
  expect(await ann.bodies()).toEqual(['Rude']);
  await ann.call('PUT /messages/:id/block', { params: { id: message.id } });
  expect(await ann.bodies()).toEqual([]);
});

test('a reported message, person or closed chat carries the ten messages before, and none after', async () => {
  const { ann, bob, threadId } = await directChat(world);
  for (let line = 1; line <= 11; line++) await (line % 2 ? ann : bob).say(`${line}`);
  const message = await bob.say('Or else');
  await ann.say('Stop');
  const found = await moderator.report(ann, 'messages', message.id);
  expect(transcript(found)).toHaveLength(11);
  expect(transcript(found).join()).toMatch(/^reported: 2,reporter: 3,.*,reporter: 11,Or else$/);
  expect(transcript(await moderator.report(ann, 'people', bob.id))).toEqual(transcript(found));

  await block(bob, ann);
  const closed = await moderator.report(ann, 'acquaintances', threadId);
  expect([closed.evidence.name, closed.photos, transcript(closed)]).toEqual([
    'B.',
    [],
    transcript(found),
  ]);
  const { id } = await ann.call('PUT /acquaintances/:id/block', { params: { id: threadId } });
  expect(transcript(await moderator.report(ann, 'blocks', id))).toEqual(transcript(found));

  await ann.call('DELETE /me');
  expect((await moderator.read(found)).conversation).toHaveLength(10);
  expect((await moderator.decide(found, 'dismiss')).conversation).toEqual([]);
});

test('a guest who writes and then blocks is reported with what the reporter read, and no more', async () => {
  const { host, ann, bob, momentId, threadId } = await groupChat(world);
  const shunned = await world.member();
  await move(shunned, 'join', momentId);
  await block(shunned, ann);
  await say(shunned, threadId, 'Never for Ann');
  await host.say('Welcome');
  await bob.say('Rude');
  await bob.say('Ruder');
  const before = (await acquaintancesOf(ann)).find(({ name }) => name === 'Bob');
  await later(() => block(bob, ann));
  await bob.say('Behind her back');

  expect(await ann.bodies()).toEqual(['Welcome']);
  expect(await acquaintancesOf(ann)).toContainEqual({ ...before, name: 'B.', photoUrl: undefined });
  const found = await moderator.report(ann, 'acquaintances', before.id);
  expect(transcript(found)).toEqual(['other: Welcome', 'reported: Rude', 'Ruder']);
});

test('a host and the guest they removed can each report the other, up to the removal', async () => {
  const { host, ann, momentId } = await groupChat(world);
  await host.say('Rude');
  const params = { id: momentId, personId: ann.id };
  await later(() => host.call('DELETE /moments/:id/guests/:personId', { params }));
  await host.say('She is gone');
  await move(await world.member({ firstName: 'Zoe' }), 'join', momentId);

  expect(await namesKnownTo(host)).toEqual(['Zoe', 'Bob', 'A.']);
  expect(await namesKnownTo(ann)).toEqual(['B.', 'H.']);
  const { id } = (await acquaintancesOf(ann))[1];
  expect(transcript(await moderator.report(ann, 'acquaintances', id))).toEqual(['Rude']);
  const [zoe] = await acquaintancesOf(host);
  await expect(moderator.report(ann, 'acquaintances', zoe.id)).rejects.toMatchObject({
    status: 404,
  });
});

test('a host who blocks a guest stays listed, without the title of the Moment that the guest lost', async () => {
  const { host, ann, momentId: id } = await groupChat(world);
  const moments = async () => (await acquaintancesOf(ann)).map(({ moment }) => moment);
  expect(await moments()).toMatchObject(Array(2).fill({ title: 'Coffee by the river' }));
  await block(host, ann);
  expect(await moments()).toEqual(Array(2).fill({ id, activity: 'coffee' }));
});

test('whoever sends a "Meet now" and then blocks can be reported', async () => {
  const [ann, bob] = [await world.member(), await world.member({ firstName: 'Bob' })];
  for (const member of [ann, bob]) {
    await member.ping(offset(PARIS, member === ann ? 0 : 400, 0));
    await beFree(member);
  }
  await bob.call('POST /free/:id/meet', { params: { id: ann.id }, body: {} });
  await block(bob, ann);
  const [{ id }] = await acquaintancesOf(ann);
  expect((await moderator.report(ann, 'acquaintances', id)).evidence).toEqual({ name: 'B.' });
});

test('neither the list nor blocking back tells a blocked member where the blocker has gone since', async () => {
  const { ann, bob, threadId } = await directChat(world);
  await later(() => block(ann, bob));
  const { params } = await hostMoment(world, await world.member({ firstName: 'Hana' }), {}, [
    ann,
    bob,
  ]);
  expect(await namesKnownTo(bob)).toEqual(['Hana', 'A.']);
  expect(await namesKnownTo(bob, { momentId: params.id })).toEqual(['Hana']);
  const back = await bob.call('PUT /acquaintances/:id/block', { params: { id: threadId } });
  expect(back.sharedMoments).toEqual([]);
});

test('a late joiner gets no id of a guest who had left, and those who met that guest keep it', async () => {
  const { ann, bob, momentId, threadId } = await groupChat(world);
  await ann.say('Hello');
  const { id } = await bob.say('Goodbye');
  await move(bob, 'leave', momentId);
  const late = await world.member({ firstName: 'Alex' });
  await move(late, 'join', momentId);
  async function sendersFor(member) {
    const params = { id: threadId };
    const { items } = await member.call('GET /threads/:id/messages', { params });
    const { lastMessage } = await member.call('GET /threads/:id', { params });
    return [...items, lastMessage].map(({ senderId }) => senderId);
  }
  expect(await sendersFor(ann)).toEqual([ann.id, bob.id, bob.id]);
  expect(await sendersFor(late)).toEqual([ann.id, id, id]);
  expect(await namesKnownTo(late)).toEqual(['Ann', 'Hana']);

  await move(bob, 'join', momentId);
  expect(await namesKnownTo(ann)).toEqual(['Alex', 'Bob', 'Hana']);
});
