import { randomUUID } from 'node:crypto';
import type { Transport } from '#core/clients.ts';
import type { RouteBody } from '#core/contract/types.ts';
import { toInstant } from '#core/time.ts';
import { plainPhoto } from './members.ts';
import { PARIS } from './world.ts';

// What members do, through the public API alone, so that it suits a server in any process.

export type Caller = Pick<Transport, 'call'>;

export const ping = ({ call }: Caller, at: number, { lat, lng } = PARIS) =>
  call('POST /pings', { body: { pings: [{ lat, lng, recordedAt: toInstant(at) }] } });

export const host = (
  { call }: Caller,
  startsAt: number,
  more?: Partial<RouteBody<'POST /moments'>>,
) =>
  call('POST /moments', {
    body: {
      ...PARIS,
      activity: 'coffee',
      title: 'Coffee by the river',
      placeName: 'Corner Café',
      startsAt: toInstant(startsAt),
      spots: 20,
      acceptance: 'auto',
      audience: 'public',
      ...more,
    },
  });

export const join = ({ call }: Caller, { id }: { id: string }) =>
  call('POST /moments/:id/join', { params: { id } });

export const addPhoto = async ({ call }: Caller) =>
  call('POST /me/photos', { file: { bytes: await plainPhoto('orange'), type: 'image/jpeg' } });

export const say = ({ call }: Caller, id: string, body: string, messageId: string = randomUUID()) =>
  call('PUT /threads/:id/messages/:messageId', { params: { id, messageId }, body: { body } });

/** The text of every message of a thread, oldest first. */
export async function said(member: Caller, id: string, cursor?: string): Promise<string[]> {
  const { items, next } = await member.call('GET /threads/:id/messages', {
    params: { id },
    query: { cursor },
  });
  return [...items.map(({ body }) => body), ...(next ? await said(member, id, next) : [])];
}
