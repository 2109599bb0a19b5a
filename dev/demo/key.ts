import { hash, timingSafeEqual } from 'node:crypto';
import { BlockList, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { refusal } from '#core/contract/errors.ts';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

const digest = (text: string) => hash('sha256', text, 'buffer');

/** The demo's routes give away every sign-in code, so other machines must show its key. */
export function assertDemoKey(key: string, { ip, headers, query }: FastifyRequest) {
  if (loopback.check(ip, isIPv6(ip) ? 'ipv6' : 'ipv4')) return;
  const shown = headers['x-demo-key'] || (query as { key?: string }).key;
  if (timingSafeEqual(digest(String(shown)), digest(key))) return;
  throw refusal('forbidden', {
    message: 'Send the key that the demo printed at start, as X-Demo-Key or ?key=.',
  });
}
