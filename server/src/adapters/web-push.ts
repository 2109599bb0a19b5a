import { createECDH, hkdfSync } from 'node:crypto';
import { Agent } from 'node:https';
import { sendNotification, WebPushError } from 'web-push';
import { z } from 'zod';
import { notificationPath } from '#core/notifications/path.ts';
import { SECOND } from '#core/time.ts';
import { errorCode } from '#server/db/faults.ts';
import type { Delivery, Push } from '#server/ports/push.ts';

const PUSH_SERVICES =
  /^(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[\w.-]+\.push\.apple\.com|[\w.-]+\.notify\.windows\.com)$/;

/** A member chooses the endpoint, so the server posts only to the browser makers' own services. */
export const isPushService = ({ protocol, host }: URL) =>
  protocol === 'https:' && PUSH_SERVICES.test(host);

const bytes = (length: number) =>
  z.string().refine((key) => Buffer.from(key, 'base64url').length === length);
const subscription = z.object({
  endpoint: z.url(),
  keys: z.object({ p256dh: bytes(65), auth: bytes(16) }),
});

function readSubscription(token: string) {
  try {
    return subscription.parse(JSON.parse(token));
  } catch {
    return null;
  }
}

/** The same on every node and after a restore, with no setting of their own. */
function deriveVapidKeys(secret: string) {
  const privateKey = Buffer.from(hkdfSync('sha256', secret, '', 'vapid', 32));
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  return {
    publicKey: curve.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}

function toFailure(error: unknown): Delivery {
  if (error instanceof WebPushError) {
    const { statusCode } = error;
    if (statusCode === 404 || statusCode === 410) return { status: 'invalid' };
    const passing = statusCode === 429 || statusCode >= 500;
    return { status: passing ? 'retry' : 'failed', cause: `Web Push answered ${statusCode}` };
  }
  return errorCode(error) === 'ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY'
    ? { status: 'invalid' }
    : { status: 'retry', cause: 'Web Push gave no answer' };
}

export interface WebPushOptions {
  secret: string;
  /** A `mailto:` or `https:` URL at which the push services can reach the operator. */
  contact: string;
  allows?: (endpoint: URL) => boolean;
  agent?: Agent;
  timeoutMs?: number;
}

export function webPushSender({
  secret,
  contact,
  allows = isPushService,
  agent = new Agent({ keepAlive: true, maxSockets: 50 }),
  timeoutMs = 10 * SECOND,
}: WebPushOptions) {
  const vapidDetails = { subject: contact, ...deriveVapidKeys(secret) };
  return {
    publicKey: vapidDetails.publicKey,

    async send({ to, ttlSeconds, ...content }: Push): Promise<Delivery> {
      const target = readSubscription(to);
      if (!target || !allows(new URL(target.endpoint))) return { status: 'invalid' };
      const payload = JSON.stringify({ ...content, path: notificationPath(content.data) });
      return sendNotification(target, payload, {
        vapidDetails,
        agent,
        timeout: timeoutMs,
        TTL: ttlSeconds,
        urgency: 'high',
      }).then(() => ({ status: 'sent' }) as const, toFailure);
    },
  };
}
