import { clientFrame } from '#core/chat/contract.ts';
import { chunks } from '#core/chunks.ts';
import { routes } from '#core/contract/routes.ts';
import { BROKEN_BODIES, spoil } from '#dev/testing/privacy/malformed.ts';
import { rawCall } from '#dev/testing/raw-call.ts';
import { ROUTE_KEYS } from '#dev/testing/route-inputs.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { forgetRates, setStage, validCall } from '#dev/testing/valid-calls.ts';
import { useWorld } from '#dev/testing/world.ts';
import { sealCursor } from '#server/http/paging.ts';

const SEED = 2027;
const errorsLogged = [];
const world = useWorld({
  env: { LOG_LEVEL: 'error' },
  logTo: { write: (line) => errorsLogged.push(line) },
});

let stage;
beforeAll(async () => {
  stage = await setStage(world, await world.member());
});

async function malformedInputs(route, valid) {
  const inputs =
    route.body || route.upload ? BROKEN_BODIES.map((file) => ({ ...valid, file })) : [];
  for (const part of ['params', 'query', 'body'].filter((name) => route[name])) {
    const values = await spoil(route[part], valid[part], SEED);
    const sendable = values.filter((value) => part === 'body' || value?.constructor === Object);
    inputs.push(...sendable.map((value) => ({ ...valid, [part]: value })));
  }
  // Cursors that this server did seal, but for other lists.
  for (const length of route.query?.shape.cursor ? [1, 2, 3] : []) {
    const cursor = sealCursor(world.ctx, Array(length).fill(world.clock.now()));
    inputs.push({ ...valid, query: { ...valid.query, cursor } });
  }
  return inputs;
}

test.each(ROUTE_KEYS)(
  '%s takes a valid call, and answers no malformed one with a 5xx',
  async (key) => {
    const control = await validCall(stage, key);
    const answer = await rawCall(world.url, control.caller.token, key, control.input);
    expect(answer.ok || String(answer.bytes)).toBe(true);

    const { caller, input: valid } = await validCall(stage, key);
    const faults = [];
    for (const inputs of chunks(await malformedInputs(routes[key], valid), 8)) {
      await forgetRates(world);
      const answers = await Promise.all(
        inputs.map((input) => rawCall(world.url, caller.token, key, input)),
      );
      for (const [at, { ok, status, bytes }] of answers.entries()) {
        const refused = status < 500 && /^{"code":"\w+","message":/.test(bytes);
        if (!ok && !refused)
          faults.push(`${status} for ${JSON.stringify(inputs[at]).slice(0, 400)}`);
      }
    }
    expect(faults).toEqual([]);
  },
);

test('a malformed frame is refused or closes its socket, and never as a fault of the server', async () => {
  const [hello, subscription] = clientFrame.options;
  const { token, id } = stage.me;
  const cases = [
    ...(await spoil(hello, { type: 'hello', token }, SEED)).map((frame) => [
      null,
      JSON.stringify(frame),
    ]),
    ...(await spoil(subscription, { type: 'subscribe', channel: 'user' }, SEED))
      .flatMap((frame) => [
        frame,
        { ...frame, channel: `thread:${JSON.stringify(frame?.channel)}\0` },
      ])
      .map((frame) => [{ token }, JSON.stringify(frame)]),
    ...BROKEN_BODIES.map(({ bytes }) => [{ token }, bytes]),
  ];
  const outcomes = new Set();
  for (const [greeting, frame] of cases) {
    const { socket, send, closed } = await openSocket(world.url, greeting);
    socket.on(
      'message',
      (bytes) => String(bytes).includes('"subscribed"') && socket.close(1000, 'survived'),
    );
    socket.send(frame ?? '');
    send({ type: 'subscribe', channel: `user:${id}` });
    outcomes.add((await closed).reason);
  }
  expect(outcomes).toEqual(new Set(['survived', 'invalid', 'signed_out', 'no_hello']));
});

test('the pages outside the API answer odd addresses with no 5xx', async () => {
  const ends = [
    '%00',
    '%ff',
    '..%2f..%2fpackage.json',
    'x?lang[]=1&lang=%00',
    '99/-1/1e99',
    'x'.repeat(3000),
  ];
  for (const start of [
    '/',
    '/m/',
    '/legal/',
    '/tiles/',
    '/delete-account?',
    `/m/${stage.momentId}?lang=`,
  ]) {
    for (const end of ends) {
      const { status } = await stage.me.fetch(start + end, {
        headers: { 'accept-language': ';q=,*', cookie: '%=%' },
      });
      expect([start + end, status < 500]).toEqual([start + end, true]);
    }
  }
});

test('whatever odd input was accepted, every read and every job still works', async () => {
  for (const key of ROUTE_KEYS.filter((one) => one.startsWith('GET'))) {
    const { caller, input } = await validCall(stage, key);
    expect([key, (await rawCall(world.url, caller.token, key, input)).status]).toEqual([key, 200]);
  }
  await world.server.jobs.runAll();
  expect(errorsLogged).toEqual([]);
});
