import { HOUR } from '#core/time.ts';
import * as acts from './acts.ts';
import { openSocket } from './socket.ts';
import type { Member, World } from './world.ts';

/** A member, with short ways to act in one thread. */
function inThread(world: World, member: Member, id: string) {
  const params = { id };
  return {
    ...member,
    say: (body: string, messageId?: string) => acts.say(member, id, body, messageId),
    read: (upTo: string) => member.call('PUT /threads/:id/read', { params, body: { upTo } }),
    thread: () => member.call('GET /threads/:id', { params }),
    unread: async () => (await member.call('GET /threads/unread')).unread,
    async bodies() {
      const { items } = await member.call('GET /threads/:id/messages', { params });
      return items.map(({ body }) => body);
    },
    /** A socket subscribed to both of the member's channels. */
    async listen() {
      const socket = await openSocket(world.url, member);
      await socket.subscribe(`user:${member.id}`);
      await socket.subscribe(`thread:${id}`);
      return socket;
    },
  };
}

export async function directChat(world: World) {
  const ann = await world.member({ firstName: 'Ann' });
  const bob = await world.member({ firstName: 'Bob' });
  const { threadId } = await world.connect(ann, bob);
  return { threadId, ann: inThread(world, ann, threadId), bob: inThread(world, bob, threadId) };
}

/** A Moment that starts in an hour and lasts two, with its host and two guests. */
export async function groupChat(world: World) {
  const host = await world.member({ firstName: 'Hana' });
  const ann = await world.member({ firstName: 'Ann' });
  const bob = await world.member({ firstName: 'Bob' });
  const { id, threadId = '' } = await acts.host(host, world.clock.now() + HOUR, { spots: 5 });
  for (const guest of [ann, bob]) await acts.join(guest, { id });
  const seat = (member: Member) => inThread(world, member, threadId);
  return { threadId, momentId: id, host: seat(host), ann: seat(ann), bob: seat(bob) };
}
