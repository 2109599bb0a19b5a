import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { SECOND } from '#core/time.ts';

const LINGER_MS = 20 * SECOND;

const isStillArriving = ({ complete, headers }: IncomingMessage) =>
  !complete && (Number(headers['content-length']) > 0 || 'transfer-encoding' in headers);

async function* thenDiscardBody(text: string, request: IncomingMessage) {
  yield text;
  await finished(request.resume(), { signal: AbortSignal.timeout(LINGER_MS) }).catch(() =>
    request.destroy(),
  );
}

/**
 * Answers at once, but keeps the connection while the request's body arrives. Were it closed sooner,
 * a client or a proxy that is still writing would get a broken pipe in place of the answer.
 */
export function sendAndLinger(reply: FastifyReply, text: string) {
  const request = reply.request.raw;
  if (!isStillArriving(request)) return reply.send(text);
  return reply
    .header('content-length', Buffer.byteLength(text))
    .send(Readable.from(thenDiscardBody(text, request)));
}
