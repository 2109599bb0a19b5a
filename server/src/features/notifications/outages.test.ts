import { HOUR, MINUTE } from '#core/time.ts';
import { say } from '#dev/testing/acts.ts';
import { useWorld } from '#dev/testing/world.ts';
import { transact } from '#server/events/change.ts';
import { notify } from './notify.ts';
import { queueMail } from './send-mail.ts';

let tried, answer, mailed, mailIsDown, asked;
beforeEach(() => {
  [tried, mailed, asked, mailIsDown] = [[], [], [], false];
  answer = () => ({ status: 'sent' });
});

const world = useWorld({
  env: { LOG_LEVEL: 'error' },
  ports: {
    push: {
      send: async (pushes) => pushes.map((push) => tried.push(push) && answer(push)),
      invalidTickets: async (tickets) =>
        tickets.filter((ticket) => asked.push(ticket) && ticket === 'dead'),
    },
    mail: {
      async send(mail) {
        if (!mail.to.startsWith('moderator')) return world.outbox.ports.mail.send(mail);
        if (mailIsDown || mail.subject === 'poison') throw new Error('down');
        mailed.push(mail.subject);
        return 'sent';
      },
    },
  },
});

const down = () => ({ status: 'retry', cause: 'down' });

async function tell(members, kind, more = {}) {
  const to = members.map(({ key }) => key);
  await transact(world.ctx, (change) => notify(change, { to, kind, ...more }));
  await world.advance();
}

async function recover(after = 5 * MINUTE) {
  [tried, answer] = [[], () => ({ status: 'sent' })];
  await world.advance(after);
}

test('after an outage each push goes once, except one that has outlived its use', async () => {
  const bob = await world.member();
  answer = down;
  await tell([bob], 'moment_cancelled');
  await tell([bob], 'reminder');
  expect(tried).toHaveLength(2);
  expect((await bob.call('GET /notifications')).unread).toBe(2);
  await recover(3 * HOUR);
  await world.advance(HOUR);
  expect(tried).toMatchObject([{ data: { kind: 'moment_cancelled' }, ttlSeconds: 21 * 3600 }]);
});

test('a push that waited is dropped after a block, or when its phone has a new user', async () => {
  const [ada, bob, eve, next] = await Promise.all([1, 2, 3, 4].map(() => world.member()));
  await world.cross(ada, bob);
  answer = down;
  await tell([bob, eve], 'unlock_request', { actorKey: ada.key });
  expect(tried).toHaveLength(2);
  await bob.call('PUT /people/:id/block', { params: { id: ada.id } });
  await next.call('PUT /me/push-token', { body: { token: eve.pushToken, platform: 'ios' } });
  await recover();
  expect(tried).toEqual([]);
});

test('a token goes when its ticket or, 15 minutes on, its receipt says that it is dead', async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => world.member()));
  const answers = [
    { status: 'invalid' },
    { status: 'sent', ticket: 'dead' },
    { status: 'sent', ticket: 'alive' },
    { status: 'failed', cause: 'MessageTooBig' },
  ];
  answer = ({ to }) => answers[members.findIndex(({ pushToken }) => pushToken === to)];
  await tell(members, 'reminder');
  expect(asked).toEqual([]);
  await recover(30 * MINUTE);
  await world.advance(30 * MINUTE);
  await tell(members, 'reminder');
  expect(asked.sort()).toEqual(['alive', 'dead']);
  expect(tried.map(({ to }) => to)).toEqual(members.slice(2).map(({ pushToken }) => pushToken));
});

test("a push's badge counts unread messages and notifications, and falls as they are read", async () => {
  const [ada, bob] = [await world.member(), await world.member()];
  const { threadId: id } = await world.connect(ada, bob);
  const badgeAfterMessage = async () => {
    await say(ada, id, 'Hi');
    await world.advance();
    return tried.at(-1).badge;
  };
  await world.advance();
  await bob.call('PUT /notifications/read', { body: {} });
  await tell([bob], 'reminder');
  await tell([bob], 'reminder');
  expect(await badgeAfterMessage()).toBe(3);
  await bob.call('PUT /notifications/read', { body: {} });
  expect(await badgeAfterMessage()).toBe(2);
});

test('mail waits out an outage, and one that always fails holds up no other', async () => {
  mailIsDown = true;
  for (const subject of ['poison', 'first', 'second']) {
    const mail = { to: 'moderator@example.org', subject, text: 'A report' };
    await transact(world.ctx, (change) => queueMail(change, mail));
  }
  await world.advance();
  expect(mailed).toEqual([]);
  mailIsDown = false;
  for (let round = 0; round < 3; round++) await world.advance(MINUTE);
  expect(mailed.sort()).toEqual(['first', 'second']);
});
