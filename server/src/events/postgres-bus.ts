import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { SECOND } from '#core/time.ts';
import { localBus, type EventBus, type ServerEvent } from './bus.ts';
import { openChannel, type Channel } from './postgres-channel.ts';

const SILENT_BEATS_UNTIL_DEAD = 5;

/** Numbered, so that a node can tell when it missed one. With no events it is a heartbeat. */
interface Batch {
  node: string;
  number: number;
  events: ServerEvent[];
  last: boolean;
}

/**
 * Carries events between nodes by LISTEN and NOTIFY. Those store nothing, so wherever an event may
 * have been lost (our connection dropped, a batch is missing, a node died) listeners get a `gap`.
 */
export async function postgresBus(
  url: string,
  log: Logger,
  heartbeatMs = 2 * SECOND,
): Promise<EventBus> {
  const local = localBus();
  const node = randomUUID();
  const peers = new Map<string, { number: number; silentBeats: number }>();
  const unsent: ServerEvent[] = [];
  let batches = 0;
  let sending: Promise<void> | undefined;
  let closed = false;
  let channel: Channel | undefined;

  function receive(text: string) {
    const batch = JSON.parse(text) as Batch;
    const before = peers.get(batch.node);
    if (before && batch.number !== before.number + 1) local.publish({ type: 'gap' });
    if (batch.last) peers.delete(batch.node);
    else peers.set(batch.node, { number: batch.number, silentBeats: 0 });
    for (const event of batch.events) local.publish(event);
  }

  function drop(err: unknown) {
    if (channel) log.warn({ err }, 'Lost the connection that carries events between nodes');
    void channel?.close();
    channel = undefined;
  }

  async function sendBatch(last = false) {
    const batch: Batch = { node, number: ++batches, events: unsent.splice(0), last };
    try {
      if (!channel) {
        channel = await openChannel(url, receive, drop);
        log.info('Events cross nodes again');
        local.publish({ type: 'gap' });
      }
      await channel.send(JSON.stringify(batch));
    } catch (error) {
      drop(error);
    }
  }

  /** One batch is in flight at a time, so batches grow with the load and NOTIFYs do not. */
  async function sendAll() {
    do await sendBatch();
    while (unsent.length > 0);
    sending = undefined;
  }

  function beat() {
    sending ??= sendAll();
    for (const [name, peer] of peers) {
      if (++peer.silentBeats <= SILENT_BEATS_UNTIL_DEAD) continue;
      peers.delete(name);
      local.publish({ type: 'gap' });
    }
  }

  channel = await openChannel(url, receive, drop);
  await sendBatch();
  const heartbeat = setInterval(beat, heartbeatMs);

  return {
    listen: local.listen,
    publish(event) {
      if (closed) return;
      unsent.push(event);
      sending ??= sendAll();
      local.publish(event);
    },
    async close() {
      closed = true;
      clearInterval(heartbeat);
      await local.close();
      await sending;
      if (channel) await sendBatch(true);
      await channel?.close();
    },
  };
}
