import { ApiError } from '#core/api-error.ts';
import type { ClientFrame } from '#core/chat/contract.ts';
import { id as uuid } from '#core/contract/fields.ts';
import type { Hint } from '#core/hints.ts';
import { LIMITS } from '#core/limits.ts';
import type { Context } from '#server/context.ts';
import type { ServerEvent } from '#server/events/bus.ts';
import { authenticate } from '#server/features/auth/authenticate.ts';
import { findThread } from '../membership.ts';
import { encode, type Peer } from './peer.ts';
import { createRooms } from './rooms.ts';

type Member = NonNullable<Peer['member']>;

const threadIdOf = (channel: string) => uuid.safeParse(/^thread:(.+)$/.exec(channel)?.[1]).data;

export type Hub = ReturnType<typeof createHub>;

/** Knows who is behind each socket of this node and what they may hear. */
export function createHub(ctx: Context) {
  const rooms = createRooms(ctx);
  const byMember = new Map<number, Peer[]>();
  let accessChanges = 0;

  const peersOf = (memberKeys: number[]) => memberKeys.flatMap((key) => byMember.get(key) ?? []);

  const enqueue = (peer: Peer, work: () => Promise<void> | void) =>
    peer
      .inTurn(async () => (peer.open ? work() : undefined))
      .catch((err: unknown) => {
        if (err instanceof ApiError && err.status < 500) return peer.close('signed_out');
        ctx.log.warn({ err }, 'A socket was closed because its access could not be checked');
        peer.close('unavailable');
      });

  function leaveThread(peer: Peer, id: string) {
    const threadKey = peer.threads.get(id);
    peer.threads.delete(id);
    if (threadKey !== undefined) rooms.leave(peer, threadKey);
  }

  async function recheck(peer: Peer) {
    const viewer = await authenticate(ctx, peer.token);
    if (!viewer) return peer.close('signed_out');
    for (const id of peer.threads.keys()) {
      if (await findThread(ctx.db.read, viewer.key, id)) continue;
      leaveThread(peer, id);
      peer.send(encode({ type: 'refused', channel: `thread:${id}` }));
    }
  }

  async function greet(peer: Peer) {
    const changesBefore = accessChanges;
    const viewer = await authenticate(ctx, peer.token);
    if (!viewer || !peer.open) return peer.close('signed_out');
    const others = peersOf([viewer.key]);
    if (others.length >= LIMITS.socket.perMember) return peer.close('too_many_sockets');
    peer.member = { key: viewer.key, id: viewer.id };
    byMember.set(viewer.key, [...others, peer]);
    // A change during that read could not yet find this peer.
    if (accessChanges !== changesBefore) await recheck(peer);
  }

  async function subscribe(peer: Peer, member: Member, channel: string) {
    if (channel === `user:${member.id}`) return (peer.wantsHints = true);
    const id = threadIdOf(channel);
    const thread = id && (await findThread(ctx.db.read, member.key, id));
    if (!thread || !peer.open) return false;
    peer.threads.set(id, thread.key);
    rooms.join(peer, thread);
    return true;
  }

  async function answer(peer: Peer, frame: ClientFrame) {
    const { member } = peer;
    if (frame.type === 'hello') {
      if (member) return peer.close('invalid');
      peer.token = frame.token ?? peer.token;
      return greet(peer);
    }
    if (!member) return peer.close('no_hello');
    const { channel } = frame;
    if (frame.type === 'subscribe') {
      const allowed = await subscribe(peer, member, channel);
      return peer.send(encode({ type: allowed ? 'subscribed' : 'refused', channel }));
    }
    if (channel === `user:${member.id}`) peer.wantsHints = false;
    leaveThread(peer, threadIdOf(channel) ?? '');
  }

  function hint(peer: Peer, data: Hint) {
    if (!peer.wantsHints || !peer.member) return;
    peer.send(encode({ type: 'hint', channel: `user:${peer.member.id}`, data }));
  }

  return {
    receive: (peer: Peer, frame: ClientFrame) => enqueue(peer, () => answer(peer, frame)),

    hear: (event: ServerEvent) => {
      if (event.type === 'message') void rooms.deliver(event.threadKey);
      if (event.type === 'hint') {
        for (const peer of peersOf(event.to)) void enqueue(peer, () => hint(peer, event.hint));
      }
      if (event.type === 'access') {
        accessChanges += 1;
        for (const peer of peersOf(event.members)) void enqueue(peer, () => recheck(peer));
      }
      if (event.type === 'gap') {
        for (const peer of [...byMember.values()].flat()) peer.close('events_missed');
      }
    },

    forget(peer: Peer) {
      if (!peer.member) return;
      for (const id of peer.threads.keys()) leaveThread(peer, id);
      const others = peersOf([peer.member.key]).filter((other) => other !== peer);
      if (others.length > 0) byMember.set(peer.member.key, others);
      else byMember.delete(peer.member.key);
    },
  };
}
