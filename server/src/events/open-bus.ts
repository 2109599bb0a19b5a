import type { Logger } from 'pino';
import type { Settings } from '#server/settings.ts';
import { localBus, type EventBus } from './bus.ts';

export async function openBus({ DATABASE_URL }: Settings, log: Logger): Promise<EventBus> {
  if (!DATABASE_URL) return localBus();
  const { postgresBus } = await import('./postgres-bus.ts');
  return postgresBus(DATABASE_URL, log);
}
