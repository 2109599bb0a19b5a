import { decodeJwt } from 'jose';
import { DAY, MINUTE, SECOND } from '#core/time.ts';
import { useWorld } from '#dev/testing/world.ts';
import { codeTexts } from './texts.ts';

const world = useWorld({
  env: { SMS_COUNTRIES: 'FR', SMS_DAILY_BUDGET: '3', TRUST_PROXY: 'loopback' },
  lifted: { networkLimits: false },
});
beforeEach(() => world.clock.advance(DAY));

const ask = async (body) => (await world.call('POST /auth/code', { body })).challenge;
const redeem = (challenge, code) => world.call('POST /auth/session', { body: { challenge, code } });
const codeOf = (address) => world.outbox.codeSentTo(address);
const post = (path, body, headers) =>
  fetch(`${world.url}/api${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

test('an address is trimmed and case-folded, and a pasted code may hold spaces', async () => {
  const challenge = await ask({ email: '  Ada@Example.ORG ' });
  const first = await redeem(challenge, ` ${codeOf('ada@example.org').replace(/..../, '$& ')} `);
  expect(first.onboarded).toBe(false);
  expect(decodeJwt(first.token).sub).toBe(first.memberId);

  world.clock.advance(MINUTE);
  const again = await redeem(await ask({ email: 'ada@example.org' }), codeOf('ada@example.org'));
  expect(again.memberId).toBe(first.memberId);
});

test('a domain may hold accents', async () => {
  await ask({ email: 'a@München.de' });
  expect(world.outbox.sent.mail.at(-1).to).toBe('a@xn--mnchen-3ya.de');
});

test('a phone number signs in however it is spelled', async () => {
  const ids = new Set();
  for (const phone of ['06 12 34 56 78', '+33 (0)6.12.34.56.78', '0033612345678']) {
    world.clock.advance(MINUTE);
    ids.add((await redeem(await ask({ phone }), codeOf('+33612345678'))).memberId);
  }
  expect(ids.size).toBe(1);
});

test.each([
  [{ email: 'ada' }, { email: 'invalid_email' }],
  [{ email: 'a@example.org\r\nBcc: b@example.org' }, { email: 'invalid_email' }],
  [{ phone: '123' }, { phone: 'invalid_phone' }],
  [{ phone: '+1 202 555 0143' }, { phone: 'phone_not_offered' }],
])('%j is refused beside its field', async (body, fields) => {
  await expect(ask(body)).rejects.toMatchObject({ status: 400, body: { fields } });
});

test('a code works once, for ten minutes', async () => {
  const used = await ask({ email: 'once@example.org' });
  await redeem(used, codeOf('once@example.org'));
  await expect(redeem(used, codeOf('once@example.org'))).rejects.toMatchObject({
    code: 'code_expired',
  });

  const late = await ask({ email: 'late@example.org' });
  world.clock.advance(10 * MINUTE);
  await expect(redeem(late, codeOf('late@example.org'))).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('a code is not stored in clear', async () => {
  await ask({ email: 'hash@example.org' });
  const rows = JSON.stringify(
    await world.ctx.db.read.selectFrom('challenges').selectAll().execute(),
  );
  expect(rows).toContain('hash@example.org');
  expect(rows).not.toContain(codeOf('hash@example.org'));
});

test('a code takes five tries, even at once, and an address twenty failures a day', async () => {
  const email = 'guess@example.org';
  for (let round = 0; round < 4; round++) {
    const challenge = await ask({ email });
    const tries = await Promise.allSettled(
      Array.from({ length: 8 }, () => redeem(challenge, 'wrong')),
    );
    expect(tries.filter(({ reason }) => reason.code === 'wrong_code')).toHaveLength(5);
    await expect(redeem(challenge, codeOf(email))).rejects.toMatchObject({ code: 'code_expired' });
    world.clock.advance(MINUTE);
  }
  await expect(redeem(await ask({ email }), codeOf(email))).rejects.toMatchObject({
    status: 429,
    body: { limit: 'codeFailures' },
  });
});

test('codes to one address are 30 s apart and five in ten minutes', async () => {
  const email = 'eager@example.org';
  await ask({ email });
  await expect(ask({ email })).rejects.toMatchObject({
    body: { limit: 'codeSpacing', retryAfterSeconds: 30 },
  });
  for (let sent = 1; sent < 5; sent++) {
    world.clock.advance(30 * SECOND);
    await ask({ email });
  }
  world.clock.advance(30 * SECOND);
  await expect(ask({ email })).rejects.toMatchObject({ body: { limit: 'codesPerAddress' } });
  expect(world.outbox.sent.mail.filter(({ to }) => to === email)).toHaveLength(5);
});

test('one network address, or one IPv6 subscriber, asks for sixty codes an hour', async () => {
  const from = (ip, n) =>
    post('/auth/code', { email: `n${n}@example.org` }, { 'x-forwarded-for': ip });
  const answers = await Promise.all(
    Array.from({ length: 61 }, (_, n) => from(`2001:db8::${n}`, n)),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await from('2001:db8:0:1::1', 99)).status).toBe(200);
});

test('SMS stops at the daily budget', async () => {
  for (const last of [1, 2, 3]) await ask({ phone: `+3361234560${last}` });
  await expect(ask({ phone: '+33612345604' })).rejects.toMatchObject({
    body: { limit: 'smsBudget' },
  });
});

test.each(['en', 'fr'])('the SMS in %s is one GSM-7 segment', (language) => {
  expect(codeTexts[language]('12345678').sms).toMatch(/^[\w .,'éèàùÉÇ]{1,160}$/);
});

test('signing out, ending a sign-in from another device, and 90 idle days each revoke a token', async () => {
  const signIn = () => {
    world.clock.advance(MINUTE);
    return world.member({ email: 'three@example.org', onboarded: false });
  };
  const [phone, laptop, tablet] = [await signIn(), await signIn(), await signIn()];
  const { items } = await tablet.call('GET /me/sign-ins');
  expect(items.map(({ current }) => current)).toEqual([true, false, false]);

  await phone.call('DELETE /auth/session');
  await tablet.call('DELETE /me/sign-ins/:id', { params: items[1] });
  const statuses = () =>
    Promise.all([phone, laptop, tablet].map(async (on) => (await on.fetch('/api/me')).status));
  expect(await statuses()).toEqual([401, 401, 200]);
  world.clock.advance(89 * DAY);
  expect(await statuses()).toEqual([401, 401, 200]);
  world.clock.advance(90 * DAY);
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a token with another signature, or none, is refused', async () => {
  const { token, fetch: get } = await world.member({ onboarded: false });
  const [header, claims] = token.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const forged of [`${header}.${claims}.${'A'.repeat(43)}`, `${unsigned}.${claims}.`]) {
    expect((await get('/api/me', { headers: { authorization: `Bearer ${forged}` } })).status).toBe(
      401,
    );
  }
});

test('a browser gets an HttpOnly cookie in place of the token, and only our own pages can use it', async () => {
  const challenge = await ask({ email: 'web@example.org' });
  const body = { challenge, code: codeOf('web@example.org'), cookie: true };
  const answer = await post('/auth/session', body, { origin: world.url });
  expect(await answer.json()).not.toHaveProperty('token');
  const [setCookie] = answer.headers.getSetCookie();
  expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);

  const cookie = setCookie.split(';')[0];
  const signOut = async (headers) =>
    (
      await fetch(`${world.url}/api/auth/session`, {
        method: 'DELETE',
        headers: { cookie, ...headers },
      })
    ).status;
  expect((await fetch(`${world.url}/api/me`, { headers: { cookie } })).status).toBe(200);
  expect(await signOut({ origin: 'https://elsewhere.example' })).toBe(403);
  expect(await signOut({})).toBe(403);
  expect(await signOut({ origin: world.url })).toBe(204);
});
