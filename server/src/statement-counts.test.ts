import { LIMITS } from '#core/limits.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { seedMembers } from '#dev/testing/seeded-members.ts';
import { READS, seedYear, signInSeeded, WRITES } from '#dev/testing/seeded-year.ts';
import { setStage, validCall } from '#dev/testing/valid-calls.ts';
import { useWorld } from '#dev/testing/world.ts';
import MOST from './statement-counts.json' with { type: 'json' };

function useTown(year) {
  let statements = 0;
  let stage;
  const world = useWorld({ onQuery: (text) => /^(begin|commit)/.test(text) || statements++ });
  beforeAll(async () => {
    await world.server.jobs.stop();
    await seedMembers(world.ctx.db, year.members, world.clock.now());
    await seedYear(world, { sideM: 2000, ...year });
    stage = await setStage(world, await signInSeeded(world, year.members / 2));
  });
  return async (route) => {
    const { caller, input } = await validCall(stage, route);
    statements = 0;
    const { ok, bytes } = await rawCall(world.url, caller.token, route, input);
    expect({ route, ok }).toEqual({ route, ok: true });
    return { statements, items: () => JSON.parse(bytes).items.length };
  };
}

const inVillage = useTown({
  members: 32,
  crossings: 4,
  connections: 2,
  hosted: 1,
  messagesPerThread: 1,
});
const inTown = useTown({
  members: 320,
  crossings: 40,
  connections: 32,
  hosted: 8,
  messagesPerThread: 2,
});

test.each([
  'GET /crossings',
  'GET /connections',
  'GET /acquaintances',
  'GET /moments',
  'GET /moments/mine',
  'GET /threads',
  'GET /history',
  'GET /notifications',
])('a full page of %s takes no more statements than a short one', async (route) => {
  const [short, full] = [await inVillage(route), await inTown(route)];
  expect(short.items()).toBeLessThan(LIMITS.pageSize);
  expect(full.items()).toBeGreaterThanOrEqual(LIMITS.pageSize);
  expect(full.statements).toBeLessThanOrEqual(short.statements);
});

test('no route takes more SQL statements than statement-counts.json allows it', async () => {
  const over = {};
  for (const route of [...READS, ...WRITES]) {
    const { statements } = await inTown(route);
    if (!(statements <= MOST[route])) over[route] = statements;
  }
  expect(over).toEqual({});
});
