import { sql as raw } from 'kysely';
import { reachable } from '#server/access/reachable.ts';
import type { Context } from '#server/context.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';
import { messageRows, toMessage } from '../messages.ts';
import { visibleTo } from '../visible.ts';
import { encode, type Peer } from './peer.ts';

const reader = raw.ref<number>('reader.memberKey');

const selectNew = prepared((sql, $: Slots<{ threadKey: number; after: number }>) =>
  messageRows(sql)
    .select(
      raw<string | null>`(
        select string_agg(cast(${reader} as text), ',') from "threadMembers" reader
        where reader."threadKey" = threads.key
          and ${reachable(reader, reader)} and ${visibleTo(reader)}
      )`.as('readers'),
    )
    .where('messages.threadKey', '=', $('threadKey'))
    .where('sentAt', '>', $('after'))
    .orderBy('sentAt'),
);

interface Room {
  peers: Set<Peer>;
  deliveredUpTo: number;
  /** How many deliveries were asked for since the one under way began, itself included. */
  due: number;
}

/** The subscribers of each thread on this node. */
export function createRooms(ctx: Context) {
  const rooms = new Map<number, Room>();

  // Events can arrive out of order. Reading all that is new keeps the frames in order, with no gap.
  async function sendNew(threadKey: number, room: Room) {
    for (const row of await selectNew(ctx.db.read, { threadKey, after: room.deliveredUpTo })) {
      const readers = row.readers?.split(',').map(Number) ?? [];
      const channel = `thread:${row.threadId}`;
      const frame = encode({ type: 'message', channel, data: toMessage(row) });
      for (const peer of room.peers) {
        if (peer.member && readers.includes(peer.member.key)) peer.send(frame);
      }
      room.deliveredUpTo = row.sentAt;
    }
  }

  return {
    join(peer: Peer, thread: { key: number; lastSentAt: number }) {
      const room = rooms.get(thread.key);
      if (room) room.peers.add(peer);
      else
        rooms.set(thread.key, { peers: new Set([peer]), deliveredUpTo: thread.lastSentAt, due: 0 });
    },

    leave(peer: Peer, threadKey: number) {
      const room = rooms.get(threadKey);
      room?.peers.delete(peer);
      if (room?.peers.size === 0) rooms.delete(threadKey);
    },

    async deliver(threadKey: number) {
      const room = rooms.get(threadKey);
      if (!room || room.due++ > 0) return;
      try {
        do {
          room.due = 1;
          await sendNew(threadKey, room);
        } while (room.due > 1);
      } catch (err) {
        ctx.log.warn({ err }, 'Messages were not delivered; their readers will reconnect');
        for (const peer of room.peers) peer.close('unavailable');
      }
      room.due = 0;
    },
  };
}
