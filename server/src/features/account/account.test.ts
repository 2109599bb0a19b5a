import { MINUTE, toInstant } from '#core/time.ts';
import { directChat } from '#dev/testing/chats.ts';
import { unzip } from '#dev/testing/unzip.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld({
  env: { OPERATOR_NAME: 'Amis <du> quartier', OPERATOR_EMAIL: 'hello@example.org' },
});

test('"how others see me" is exactly what they get', async () => {
  const [ann, bob] = [await world.member({ bio: 'Hi', visibility: 'open' }), await world.member()];
  const { views } = await ann.call('GET /me/privacy');
  for (const [step, more] of [1, 2, 2].entries()) {
    await world.cross(ann, bob, more);
    expect((await bob.call('GET /crossings')).items[0].person).toEqual(views[step]);
  }
  await ann.ping();
  const { dot, pings } = await ann.call('GET /me/privacy');
  expect((await bob.call('GET /map', { query: PARIS })).people).toEqual([{ id: ann.id, ...dot }]);
  expect(pings).toBe(6);
});

test("an export holds the member's profile, photos, chats and messages, and not others' messages", async () => {
  const { ann, bob, threadId } = await directChat(world);
  await ann.say('Written by Ann');
  await bob.say('Written by Bob');
  await world.advance();
  const files = await unzip(await ann.call('GET /me/export'));
  expect(JSON.parse(files['profile.json'])).toMatchObject({ firstName: 'Ann', address: ann.email });
  expect(files['photos/1.jpg'].toString('hex', 0, 2)).toBe('ffd8');
  const joinedAt = toInstant(world.clock.now());
  expect(JSON.parse(files['chats.json'])).toEqual([{ threadId, joinedAt, leftAt: null }]);
  expect(Object.values(files).join()).toContain('Written by Ann');
  expect(Object.values(files).join()).not.toContain('Written by Bob');
});

test('the public page deletes an account for whoever has its code, and the address can start afresh', async () => {
  const { ann, bob } = await directChat(world);
  await ann.say('Goodbye');
  world.clock.advance(MINUTE);
  const submit = async (fields) =>
    (
      await fetch(`${world.url}/delete-account`, {
        method: 'POST',
        body: new URLSearchParams(fields),
      })
    ).text();

  expect(await submit({ address: '"><b>@' })).toContain('value="&quot;&gt;&lt;b&gt;@"');
  const [, challenge] = /name="challenge" value="(.+?)"/.exec(
    await submit({ address: ann.email.toUpperCase() }),
  );
  expect(await submit({ challenge, code: '1' })).toContain('This is not the code');
  expect((await ann.fetch('/api/me')).status).toBe(200);
  expect(await submit({ challenge, code: world.outbox.codeSentTo(ann.email) })).toContain(
    'No account remains',
  );

  expect((await ann.fetch('/api/me')).status).toBe(401);
  expect(await bob.bodies()).toEqual(['Goodbye']);
  world.clock.advance(MINUTE);
  expect((await world.member({ email: ann.email })).id).not.toBe(ann.id);
});

test.each(['terms', 'privacy', 'child-safety'])(
  "the %s page names the operator, in the browser's language",
  async (name) => {
    const answer = await fetch(`${world.url}/legal/${name}`, {
      headers: { 'accept-language': 'de, fr-CH;q=0.9' },
    });
    expect(await answer.text()).toMatch(
      /lang="fr"[^]*Amis &lt;du&gt; quartier[^]*mailto:hello@example.org/,
    );
  },
);
