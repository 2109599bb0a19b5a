import type { FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';
import { isLoopback } from '#server/loopback.ts';
import { isSameSecret } from '#server/same-secret.ts';

/** The demo's routes give away every sign-in code, so other machines must show its key. */
export function assertDemoKey(key: string, { ip, headers, query }: FastifyRequest) {
  const shown = headers['x-demo-key'] || (query as { key?: string }).key;
  if (isLoopback(ip) || isSameSecret(String(shown), key)) return;
  throw refusal('forbidden', {
    message: 'Send the key that the demo printed at start, as X-Demo-Key or ?key=.',
  });
}
