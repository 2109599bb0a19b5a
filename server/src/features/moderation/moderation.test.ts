import { MINUTE } from '#core/time.ts';
import { directChat, groupChat } from '#dev/testing/chats.ts';
import { deskOf } from '#dev/testing/reports.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld({ env: { OPERATOR_EMAIL: 'hello@example.org' } });
let moderator;
beforeAll(async () => {
  moderator = deskOf(await world.member({ moderator: true, language: 'fr' }));
});

const lastMailTo = ({ email }) => world.outbox.sent.mail.findLast(({ to }) => to === email);

function signInAgain({ email }) {
  world.clock.advance(MINUTE);
  return world.member({ email });
}

test('"unsafe" heads the queue, moderators are mailed in their language, earlier reports show, and the reporter hears the outcome', async () => {
  const { ann, bob } = await directChat(world);
  const first = await moderator.report(ann, 'people', bob.id, 'fake');
  const second = await moderator.report(ann, 'people', bob.id, 'unsafe');
  expect((await moderator.queue()).map(({ id }) => id)).toEqual([second.id, first.id]);
  expect(second.earlier).toMatchObject([{ id: first.id }]);
  await world.advance();
  expect(lastMailTo(moderator).subject).toContain('Nouveau signalement');

  await moderator.decide(first, 'dismiss', { reason: '' });
  expect((await moderator.queue()).map(({ id }) => id)).toEqual([second.id]);
  await expect(moderator.decide(first, 'dismiss')).rejects.toMatchObject({
    code: 'already_handled',
  });

  await moderator.decide(second, 'suspend');
  await world.advance();
  const told = JSON.stringify(world.outbox.sent.push.filter(({ to }) => to === ann.pushToken));
  expect(told).toMatch(/read your report.*acted on your report/);
  expect(told).not.toContain('Threats');
});

test('a suspension signs out, hides, cancels Moments and says why; reinstating undoes it; both are logged', async () => {
  const { host, ann, momentId: id } = await groupChat(world);
  const seeHost = async () => (await ann.fetch(`/api/people/${host.id}`)).status;
  const found = await moderator.report(ann, 'moments', id);
  expect(await seeHost()).toBe(200);
  await expect(moderator.decide(found, 'suspend', { reason: ' ' })).rejects.toMatchObject({
    body: { fields: { reason: 'required' } },
  });

  expect(await moderator.decide(found, 'suspend')).toMatchObject({
    state: 'actioned',
    suspended: true,
  });
  await world.advance();
  expect([(await host.fetch('/api/me')).status, await seeHost()]).toEqual([401, 404]);
  expect(await ann.call('GET /moments/:id', { params: { id } })).toMatchObject({
    state: 'cancelled',
  });
  expect(lastMailTo(host).text).toMatch(/Threats[^]*hello@example.org/);
  const why = { code: 'suspended', body: { reason: 'Threats' } };
  await expect(host.call('GET /me')).rejects.toMatchObject(why);
  await expect(signInAgain(host)).rejects.toMatchObject(why);

  await moderator.decide(found, 'reinstate', { reason: 'Appeal' });
  expect(await (await host.fetch('/api/me')).json()).toMatchObject({ code: 'signed_out' });
  expect((await signInAgain(host)).id).toBe(host.id);
  const { items } = await moderator.call('GET /moderation/log');
  expect(items.slice(0, 2)).toMatchObject([
    { action: 'reinstate', reason: 'Appeal', moderator: moderator.email, reportId: found.id },
    { action: 'suspend', reason: 'Threats' },
  ]);
});

test('a removed photo or Moment is gone, its owner is told why, and the report keeps its copy', async () => {
  const { host, ann, momentId: id } = await groupChat(world);
  const found = await moderator.report(ann, 'moments', id);
  await moderator.decide(found, 'remove_photo', { photoId: found.photos[0].id, reason: 'Not you' });
  const after = await moderator.decide(found, 'remove_moment', { reason: 'An advert' });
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
  const found = await moderator.report(ann, 'people', bob.id);
  await bob.call('DELETE /me');
  const reborn = await signInAgain(bob);
  expect((await moderator.read(found)).evidence.name).toBe('Bob');
  expect((await moderator.fetch(found.photos[0].url)).status).toBe(200);

  const decided = await moderator.decide(found, 'suspend');
  expect([decided.evidence, decided.photos]).toEqual([{}, []]);
  expect((await reborn.fetch('/api/me')).status).toBe(401);
  await expect(signInAgain(bob)).rejects.toMatchObject({ code: 'suspended' });
  await moderator.decide(found, 'reinstate');
  expect((await signInAgain(bob)).id).toBe(reborn.id);
});

test('a moderator neither sees nor decides a report about themselves', async () => {
  const [ann, accused] = [await world.member(), await world.member({ moderator: true })];
  await world.connect(ann, accused);
  const { id } = await moderator.report(ann, 'people', accused.id);
  expect((await deskOf(accused).queue()).map((found) => found.id)).not.toContain(id);
  await expect(deskOf(accused).decide({ id }, 'dismiss')).rejects.toMatchObject({ status: 404 });
  await moderator.decide({ id }, 'dismiss');
  const logOf = async (reader) => JSON.stringify(await reader.call('GET /moderation/log'));
  expect(await logOf(moderator)).toContain(id);
  expect(await logOf(accused)).not.toContain(id);
});

const lookUp = (who, by = moderator) =>
  by.call('POST /moderation/reports', { body: { who, note: 'By mail' } });

test('a moderator finds a member by address or link, learns only an initial, and is logged', async () => {
  const { host, momentId } = await groupChat(world);
  const links = [`${world.url}/people/${host.id}`, `${world.url}/m/${momentId}?lang=fr`];
  for (const [before, who] of [` ${host.email.toUpperCase()}`, ...links].entries()) {
    const found = await lookUp(who);
    expect([found.evidence, found.earlier.length]).toEqual([{ name: 'H.' }, before]);
    expect(found.log[0]).toMatchObject({
      action: 'look_up',
      reason: 'By mail',
      moderator: moderator.email,
    });
    expect(JSON.stringify(found)).not.toMatch(new RegExp(`Hana|${host.id}|${host.email}`));
    await moderator.decide(found, 'dismiss');
  }
});

test('a name or a part of an address finds nobody, and misses count towards the daily limit', async () => {
  const curious = await world.member({ moderator: true, firstName: 'Cleo' });
  const guesses = ['Hana', 'member', '@example.org', 'nobody@example.org', curious.email];
  for (const who of Array(4).fill(guesses).flat()) {
    await expect(lookUp(who, curious)).rejects.toMatchObject({ code: 'no_such_member' });
  }
  await expect(lookUp(moderator.email, curious)).rejects.toMatchObject({ code: 'rate_limited' });
});

test.each([
  ['eve@example.org', 'eve+1@example.org', 'e.ve@example.org'],
  ['max+a@example.org', 'max@example.org', 'max@example.com'],
  ['jo.doe@gmail.com', 'j.o.doe+x@googlemail.com', 'jo.doe2@gmail.com'],
])('while %s is suspended, %s opens no account and %s does', async (email, alias, unrelated) => {
  const member = await world.member({ email });
  const housemate = await world.member({ email: email.replace('@', '+home@') });
  const found = await lookUp(email);
  await member.call('DELETE /me');
  expect((await moderator.decide(found, 'suspend')).log).toMatchObject([
    { action: 'suspend', reason: 'Threats' },
    { action: 'look_up', reason: '' },
  ]);
  await expect(signInAgain({ email: alias })).rejects.toMatchObject({ code: 'suspended' });
  await signInAgain({ email: unrelated });
  expect((await signInAgain(housemate)).id).toBe(housemate.id);

  const appeal = await moderator.decide(await lookUp(email), 'reinstate');
  expect(appeal).toMatchObject({ state: 'actioned', suspended: false });
  await signInAgain({ email: alias });
});

test('a member files twenty reports a day', async () => {
  const { ann, bob } = await directChat(world);
  const { id } = await bob.say('Hello');
  const file = () =>
    ann.call('POST /messages/:id/report', { params: { id }, body: { reason: 'other' } });
  for (let sent = 0; sent < 20; sent++) await file();
  await expect(file()).rejects.toMatchObject({ body: { limit: 'reports' } });
});
