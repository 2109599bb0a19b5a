import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { HOUR } from '#core/time.ts';
import { host, join, said, say } from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { expoAccepts } from '#dev/testing/http-mock.ts';
import { startMachine } from '#dev/testing/machine.ts';
import { startPostgres } from '#dev/testing/postgres-server.ts';
import { openSocket } from '#dev/testing/socket.ts';

async function meet(hostsNode, guestsNode = hostsNode) {
  const [ana, ben] = [await hostsNode.member(), await guestsNode.member()];
  const moment = await host(ana, Date.now() + 5 * HOUR);
  await join(ben, moment);
  return { ana, ben, moment };
}

test('while the database restarts the answer is 503, and then two nodes go on as before', async () => {
  await using postgres = await startPostgres();
  await using machine = await startMachine({
    env: { DATABASE_URL: postgres.url, SECRET: 's'.repeat(32) },
  });
  const [a, b] = await Promise.all([machine.serve(), machine.serve()]);
  const { ana, ben, moment } = await meet(a, b);
  const chat = ben.clients.data.conversation(moment.threadId);
  chat.subscribe(() => {});
  const status = async (path) => (await fetch(a.url + path)).status;

  await postgres.stop();
  await expect(host(ana, Date.now() + HOUR)).rejects.toMatchObject({
    status: 503,
    body: { code: 'unavailable', retryAfterSeconds: expect.any(Number) },
  });
  expect([await status('/healthz'), await status('/readyz')]).toEqual([200, 503]);

  await postgres.start();
  await say(ana, moment.threadId, 'Back');
  expect(await status('/readyz')).toBe(200);
  await eventually(() => expect(chat.get().messages).toMatchObject([{ body: 'Back' }]));
});

test('with mail and push down, sign-in says so, the rest works, and both recover', async () => {
  await using machine = await startMachine();
  const { mail, push } = machine;
  const node = await machine.serve();
  const { ana, ben, moment } = await meet(node);
  const cancellations = () =>
    push.requests.filter(({ body }) => body.includes(ben.pushToken) && body.includes('cancel'));

  await mail.stop();
  push.answer = () => [503, 'Down'];
  await expect(node.member({ email: 'eve@example.org' })).rejects.toMatchObject({
    code: 'code_not_sent',
  });
  await say(ana, moment.threadId, 'Sorry');
  await ana.call('POST /moments/:id/cancel', { params: { id: moment.id } });
  expect(await said(ben, moment.threadId)).toEqual(['Sorry']);
  await eventually(() => expect(cancellations()).not.toEqual([]));
  await eventually(() => expect(node.printed.stdout).toContain('Expo answered 503'));

  push.requests.length = 0;
  push.answer = expoAccepts;
  await mail.start();
  await node.member({ email: 'eve@example.org' });
  await eventually(() => expect(cancellations()).toHaveLength(1));
});

test('on SIGTERM sockets close, a request under way is answered, and the exit code is 0', async () => {
  await using machine = await startMachine();
  const node = await machine.serve();
  const { closed } = await openSocket(node.url, await node.member());
  // Neither of these ever closes by itself.
  const [slow, unused] = [0, 1].map(() => connect(new URL(node.url).port, '127.0.0.1'));
  await once(unused.resume(), 'connect');
  const body = '{"email":"ana@example.org"}';
  const headers = `Host: town\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  slow.write(`POST /api/auth/code HTTP/1.1\r\n${headers}\r\nExpect: 100-continue\r\n\r\n`);
  await once(slow, 'data');

  const stopping = node.stop('SIGTERM');
  await closed;
  slow.write(body);
  expect(await text(slow)).toMatch(/200 OK.*challenge/s);

  const { code, stdout } = await stopping;
  expect(code).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
      .at(-1),
  ).toMatchObject({ level: 'info', msg: 'Stopped' });
});
