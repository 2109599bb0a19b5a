import pg from 'pg';
import { pino } from 'pino';
import { createDatabase } from '#dev/testing/database.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { postgresBus } from './postgres-bus.ts';
import { openChannel } from './postgres-channel.ts';

const GAP = { type: 'gap' };
const NO_HEARTBEAT = 2 ** 30;
let held, database;

beforeEach(async () => {
  held = new AsyncDisposableStack();
  database = held.adopt(await createDatabase(process.env.TEST_DATABASE_URL), (it) => it.drop());
});
afterEach(() => held.disposeAsync());

async function node(heartbeatMs = NO_HEARTBEAT) {
  const bus = await postgresBus(database.url, pino({ level: 'silent' }), heartbeatMs);
  const heard = [];
  held.defer(bus.close);
  bus.listen((event) => heard.push(event));
  return { ...bus, heard };
}

/** A node that sends the batches it is told to, and no heartbeat. */
async function unreliableNode() {
  const channel = await openChannel(database.url, jest.fn(), jest.fn());
  held.defer(channel.close);
  return (number, event) => channel.send(JSON.stringify({ node: 'x', number, events: [event] }));
}

test('every node hears every event once and in order, however large', async () => {
  const [a, b] = [await node(), await node()];
  const events = Array.from({ length: 500 }, (_, key) => ({ type: 'access', members: [key] }));
  events.splice(250, 0, { type: 'access', members: Array(20_000).fill(7) });

  for (const event of events) a.publish(event);
  expect(a.heard).toEqual(events);
  await eventually(() => expect(b.heard).toHaveLength(events.length));
  b.publish({ type: 'mail' });
  await eventually(() => expect(a.heard.at(-1)).toEqual({ type: 'mail' }));
  expect(b.heard).toEqual(a.heard);
});

test('a missing batch is a gap', async () => {
  const [listener, send] = [await node(), await unreliableNode()];
  await send(1, { type: 'mail' });
  await send(3, { type: 'push' });
  await eventually(() => expect(listener.heard).toEqual([{ type: 'mail' }, GAP, { type: 'push' }]));
});

test('a node that falls silent is a gap, since it may have committed more than it told', async () => {
  const [listener, send] = [await node(20), await unreliableNode()];
  await send(1, { type: 'mail' });
  await eventually(() => expect(listener.heard).toEqual([{ type: 'mail' }, GAP]));
});

test('a lost connection is made again, and is a gap', async () => {
  const listener = await node(20);
  const admin = new pg.Pool({ connectionString: database.url });
  await admin.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await admin.end();
  await eventually(() => expect(listener.heard).toContainEqual(GAP));

  (await node()).publish({ type: 'push' });
  await eventually(() => expect(listener.heard).toContainEqual({ type: 'push' }));
});
