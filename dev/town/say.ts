import { hash } from 'node:crypto';
import type { Draft } from '#core/chat/contract.ts';
import type { Self } from './resident.ts';

/** The message's id comes from its occasion, so nothing is said twice, even after a restart. */
export async function say(self: Self, threadId: string, occasion: string, body: Draft) {
  const messageId = hash('sha256', [self.id, threadId, occasion].join()).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
  await self.call('PUT /threads/:id/messages/:messageId', {
    params: { id: threadId, messageId },
    body,
  });
}
