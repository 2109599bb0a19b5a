import type { Message } from '#core/chat/contract.ts';
import type { UnsentMessage } from '#core/clients.ts';
import { MINUTE } from '#core/time.ts';

/** A line of a thread: a message, or one of the member's that the server has yet to confirm. */
export type Entry = Message & Partial<Pick<UnsentMessage, 'localState' | 'refusal'>>;

const RUN_GAP_MS = 5 * MINUTE;

const localDay = ({ sentAt }: Entry) => new Date(sentAt).setHours(0, 0, 0, 0);

export const startsDay = (entry: Entry, previous: Entry | undefined) =>
  !previous || localDay(previous) !== localDay(entry);

/** Messages that one member sends in a row share a name, a face and a time. */
export const inOneRun = (earlier: Entry | undefined, later: Entry | undefined) =>
  !!earlier &&
  earlier.senderId === later?.senderId &&
  Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < RUN_GAP_MS &&
  !startsDay(later, earlier);
