import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import { KINDS } from '#core/notifications/kinds.ts';
import { SECOND } from '#core/time.ts';
import type { Delivery, Push } from '#server/ports/push.ts';

const PUSHES_A_SECOND = 600;

/** Says how long a chunk must wait, so that the chunks of all calls stay under Expo's rate. */
export function createPacer() {
  let freeAt = 0;
  return (pushes: number, now: number) => {
    const turn = Math.max(now, freeAt);
    freeAt = turn + (pushes * SECOND) / PUSHES_A_SECOND;
    return turn - now;
  };
}

const toMessage = ({ ttlSeconds, ...push }: Push): ExpoPushMessage => ({
  ...push,
  ttl: ttlSeconds,
  // Android holds any other priority back while it dozes, and iOS is silent without a sound.
  priority: 'high',
  sound: 'default',
  channelId: KINDS[push.data.kind].channel,
  threadId: push.data.id || undefined,
});

function toDelivery(ticket: ExpoPushTicket): Delivery {
  if (ticket.status === 'ok') return { status: 'sent', ticket: ticket.id };
  const cause = ticket.details?.error ?? 'ExpoError';
  if (cause === 'DeviceNotRegistered') return { status: 'invalid' };
  return { status: cause === 'MessageRateExceeded' ? 'retry' : 'failed', cause };
}

/** Expo's messages quote tokens, so only the status and the code are kept. */
function toFailure(error: unknown): Delivery {
  const { statusCode, code } = error as { statusCode?: number; code?: string };
  if (statusCode === undefined) return { status: 'retry', cause: 'Expo gave no answer' };
  const passing = statusCode === 429 || statusCode >= 500;
  return { status: passing ? 'retry' : 'failed', cause: `Expo answered ${code ?? statusCode}` };
}

interface Options {
  accessToken?: string;
  timeoutMs?: number;
}

export function expoPushSender({ accessToken, timeoutMs = 15 * SECOND }: Options) {
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });
  const waitFor = createPacer();

  /** The SDK has no timeout of its own. */
  const inTime = <T>(request: Promise<T>) =>
    Promise.race([
      request,
      sleep(timeoutMs, null, { ref: false }).then(() => {
        throw new Error("Expo's push service did not answer in time.");
      }),
    ]);

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<Delivery[]> {
    await sleep(waitFor(chunk.length, performance.now()));
    return inTime(expo.sendPushNotificationsAsync(chunk)).then(
      (tickets) => tickets.map(toDelivery),
      (error: unknown) => chunk.map(() => toFailure(error)),
    );
  }

  return {
    async send(pushes: Push[]): Promise<Delivery[]> {
      const chunks = expo.chunkPushNotifications(pushes.map(toMessage));
      return (await Promise.all(chunks.map(sendChunk))).flat();
    },

    async invalidTickets(tickets: string[]): Promise<string[]> {
      const invalid = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(tickets)) {
        const receipts = await inTime(expo.getPushNotificationReceiptsAsync(chunk));
        for (const [ticket, receipt] of Object.entries(receipts))
          if (receipt.status === 'error' && receipt.details?.error === 'DeviceNotRegistered')
            invalid.push(ticket);
      }
      return invalid;
    },
  };
}

/** Asks for a receipt that does not exist, which tries the service and sends nothing. */
export async function checkExpoPush(accessToken?: string): Promise<void> {
  await expoPushSender({ accessToken }).invalidTickets([randomUUID()]);
}
