import { KINDS, type Kind } from './kinds.ts';

export const INBOX_PATH = '/notifications';

const FOLDERS = { person: '/people', moment: '/moments', thread: '/chats' };

const isKind = (kind: unknown): kind is Kind =>
  typeof kind === 'string' && Object.hasOwn(KINDS, kind);

/** The screen that a notification opens. A kind from a newer server opens the inbox. */
export function notificationPath({ kind, id }: { kind?: unknown; id?: unknown }): string {
  if (!isKind(kind) || typeof id !== 'string' || id === '') return INBOX_PATH;
  const { about } = KINDS[kind];
  if (about === 'account') return INBOX_PATH;
  const path = `${FOLDERS[about]}/${encodeURIComponent(id)}`;
  return kind === 'stay_in_touch' ? `${path}/stay-in-touch` : path;
}
