import { HOUR } from '#core/time.ts';
import { startWorld } from '#dev/testing/world.ts';
import { checkData, claimData } from '#server/cli/claim.ts';
import { transact } from '#server/events/change.ts';
import { deleteAccount } from '#server/features/account/deletion.ts';
import { openKeyring } from '#server/keyring.ts';
import { newSecret } from '#server/secret.ts';
import { changeSecret } from './rekey.ts';

let world, moderator, kept, deleted;
const reports = new Map();

const act = (by, action, { email }) =>
  by.call('POST /moderation/reports/:id/actions', {
    params: { id: reports.get(email) },
    body: { action, reason: 'Insults' },
  });

function signIn({ email }) {
  world.clock.advance(HOUR);
  return world.member({ email, onboarded: false });
}
const SUSPENDED = { body: { code: 'suspended' } };

async function restartWith(SECRET, oldKeys) {
  const { ctx } = world;
  const outcome = await changeSecret(ctx.db, SECRET, oldKeys);
  ctx.keys = await openKeyring(ctx.db, { ...ctx.settings, SECRET });
  return outcome;
}

beforeAll(async () => {
  world = await startWorld({ env: { LOG_LEVEL: 'error' } });
  moderator = await world.member({ moderator: true });
  [kept, deleted] = [await world.member(), await world.member()];
  for (const target of [kept, deleted]) {
    await world.connect(moderator, target);
    await moderator.call('POST /people/:id/report', {
      params: { id: target.id },
      body: { reason: 'fake' },
    });
    const { items } = await moderator.call('GET /moderation/reports', { query: {} });
    reports.set(target.email, items[0].id);
    await act(moderator, 'suspend', target);
  }
  await transact(world.ctx, (change) => deleteAccount(change, world.ctx, deleted.key));
});
afterAll(() => world.close());

test("a secret that is not the town's opens nothing", async () => {
  const { db, settings, keys } = world.ctx;
  expect(await openKeyring(db, settings)).toEqual(keys);
  await expect(openKeyring(db, { ...settings, SECRET: newSecret() })).rejects.toThrow('Set SECRET');
});

test('a town with no record of its secret tells a wrong one by its reports', async () => {
  const { db, settings } = world.ctx;
  using _lock = await claimData(settings, 'serve');
  await db.write((sql) => sql.deleteFrom('secret').execute());

  await checkData(settings, 'serve');
  await expect(checkData({ ...settings, SECRET: newSecret() }, 'serve')).rejects.toThrow(
    'Set SECRET',
  );
  await openKeyring(db, settings);
});

test('each change of secret ends every sign-in and keeps every suspension', async () => {
  expect((await fetch(`${world.url}/readyz`)).status).toBe(200);
  for (const secret of [newSecret(), newSecret()]) {
    await restartWith(secret, world.ctx.keys);
    expect((await moderator.fetch('/api/me')).status).toBe(401);
    for (const member of [kept, deleted])
      await expect(signIn(member)).rejects.toMatchObject(SUSPENDED);
    moderator = await signIn(moderator);
  }
  // This node started with the first secret.
  expect((await fetch(`${world.url}/readyz`)).status).toBe(503);
});

test('a lost secret costs only the suspensions of deleted accounts, and counts them', async () => {
  expect(await restartWith(newSecret(), null)).toEqual({ liftedSuspensions: 1 });
  await expect(signIn(kept)).rejects.toMatchObject(SUSPENDED);
  expect((await signIn(deleted)).id).not.toBe(deleted.id);

  await act(await signIn(moderator), 'reinstate', kept);
  expect((await signIn(kept)).id).toBe(kept.id);
});
