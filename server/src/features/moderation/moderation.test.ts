import { MINUTE } from '#core/time.ts';
import { directChat, groupChat } from '#dev/testing/chats.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld({ env: { OPERATOR_EMAIL: 'hello@example.org' } });
let moderator;
beforeAll(async () => {
  moderator = await world.member({ moderator: true, language: 'fr' });
});

const queue = async (viewer = moderator) => (await viewer.call('GET /moderation/reports')).items;
const detailOf = ({ id }) => moderator.call('GET /moderation/reports/:id', { params: { id } });
const decide = ({ id }, action, more) =>
  moderator.call('POST /moderation/reports/:id/actions', {
    params: { id },
    body: { action, reason: 'Threats', ...more },
  });
const lastMailTo = ({ email }) => world.outbox.sent.mail.findLast(({ to }) => to === email);

let filed = 0;
async function report(reporter, what, id, reason = 'harassment') {
  const note = `note ${++filed}`;
  await reporter.call(`POST /${what}/:id/report`, { params: { id }, body: { reason, note } });
  return detailOf((await queue()).find((found) => found.note === note));
}

function signInAgain({ email }) {
  world.clock.advance(MINUTE);
  return world.member({ email });
}

test('"unsafe" heads the queue, moderators are mailed in their language, and earlier reports show', async () => {
  const { ann, bob } = await directChat(world);
  const first = await report(ann, 'people', bob.id, 'fake');
  const second = await report(ann, 'people', bob.id, 'unsafe');
  expect((await queue()).map(({ id }) => id)).toEqual([second.id, first.id]);
  expect(second.earlier).toMatchObject([{ id: first.id }]);
  await world.advance();
  expect(lastMailTo(moderator).subject).toContain('Nouveau signalement');

  await decide(first, 'dismiss', { reason: '' });
  expect((await queue()).map(({ id }) => id)).toEqual([second.id]);
  await expect(decide(first, 'dismiss')).rejects.toMatchObject({ code: 'already_handled' });
});

test('a report holds only what the reporter could see', async () => {
  const [ann, bob] = [
    await world.member(),
    await world.member({ firstName: 'Bob', bio: 'Hidden' }),
  ];
  await world.cross(ann, bob);
  const { evidence, photos } = await report(ann, 'people', bob.id);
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
  expect((await report(ann, 'messages', message.id)).evidence.message.body).toBe(
    'You will regret this',
  );
  expect((await report(bob, 'people', ann.id)).evidence).toEqual({ name: 'Ann' });
});

test('a guest who writes and then leaves can still be blocked', async () => {
  const { ann, bob, momentId: id } = await groupChat(world);
  const message = await bob.say('Rude');
  await bob.call('POST /moments/:id/leave', { params: { id } });
  expect(await ann.bodies()).toEqual(['Rude']);
  await ann.call('PUT /messages/:id/block', { params: { id: message.id } });
  expect(await ann.bodies()).toEqual([]);
});

test('a suspension signs out, hides, cancels Moments and says why; reinstating undoes it; both are logged', async () => {
  const { host, ann, momentId: id } = await groupChat(world);
  const seeHost = async () => (await ann.fetch(`/api/people/${host.id}`)).status;
  const found = await report(ann, 'moments', id);
  expect(await seeHost()).toBe(200);
  await expect(decide(found, 'suspend', { reason: ' ' })).rejects.toMatchObject({
    body: { fields: { reason: 'required' } },
  });

  expect(await decide(found, 'suspend')).toMatchObject({ state: 'actioned', suspended: true });
  await world.advance();
  expect([(await host.fetch('/api/me')).status, await seeHost()]).toEqual([401, 404]);
  expect(await ann.call('GET /moments/:id', { params: { id } })).toMatchObject({
    state: 'cancelled',
  });
  expect(lastMailTo(host).text).toMatch(/Threats[^]*hello@example.org/);
  await expect(signInAgain(host)).rejects.toMatchObject({
    code: 'suspended',
    body: { reason: 'Threats' },
  });

  await decide(found, 'reinstate', { reason: 'Appeal' });
  expect((await signInAgain(host)).id).toBe(host.id);
  const { items } = await moderator.call('GET /moderation/log');
  expect(items.slice(0, 2)).toMatchObject([
    { action: 'reinstate', reason: 'Appeal', moderator: moderator.email, reportId: found.id },
    { action: 'suspend', reason: 'Threats' },
  ]);
});

test('a removed photo or Moment is gone, its owner is told why, and the report keeps its copy', async () => {
  const { host, ann, momentId: id } = await groupChat(world);
  const found = await report(ann, 'moments', id);
  await decide(found, 'remove_photo', { photoId: found.photos[0].id, reason: 'Not you' });
  const after = await decide(found, 'remove_moment', { reason: 'An advert' });
  await world.advance();

  expect((await host.call('GET /me')).photos).toEqual([]);
  expect(await ann.call('GET /moments/:id', { params: { id } })).toMatchObject({
    state: 'cancelled',
    title: 'Coffee',
  });
  expect(JSON.stringify(world.outbox.sent.push.filter(({ to }) => to === host.pushToken))).toMatch(
    /Not you.*An advert/,
  );
  expect(after).toMatchObject({
    evidence: { moment: { title: 'Coffee by the river' } },
    actions: ['suspend'],
  });
  expect((await moderator.fetch(after.photos[0].url)).status).toBe(200);
});

test('deleting an account escapes neither an open report nor a suspension, and the evidence goes once decided', async () => {
  const { ann, bob } = await directChat(world);
  const found = await report(ann, 'people', bob.id);
  await bob.call('DELETE /me');
  const reborn = await signInAgain(bob);
  expect((await detailOf(found)).evidence.name).toBe('Bob');
  expect((await moderator.fetch(found.photos[0].url)).status).toBe(200);

  const decided = await decide(found, 'suspend');
  expect([decided.evidence, decided.photos]).toEqual([{}, []]);
  expect((await reborn.fetch('/api/me')).status).toBe(401);
  await expect(signInAgain(bob)).rejects.toMatchObject({ code: 'suspended' });
  await decide(found, 'reinstate');
  expect((await signInAgain(bob)).id).toBe(reborn.id);
});

test('a moderator neither sees nor decides a report about themselves', async () => {
  const [ann, accused] = [await world.member(), await world.member({ moderator: true })];
  await world.connect(ann, accused);
  const { id } = await report(ann, 'people', accused.id);
  expect((await queue(accused)).map((found) => found.id)).not.toContain(id);
  await expect(
    accused.call('POST /moderation/reports/:id/actions', {
      params: { id },
      body: { action: 'dismiss' },
    }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a member files twenty reports a day', async () => {
  const { ann, bob } = await directChat(world);
  const { id } = await bob.say('Hello');
  const file = () =>
    ann.call('POST /messages/:id/report', { params: { id }, body: { reason: 'other' } });
  for (let sent = 0; sent < 20; sent++) await file();
  await expect(file()).rejects.toMatchObject({ body: { limit: 'reports' } });
});
