import type { TFunction } from 'i18next';
import type { Draft, Message, Thread, ThreadDetail } from '#core/chat/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { capitalize, dayAndTime } from '@/i18n/times';

export function titleOf(t: TFunction, { moment, person, closedReason }: Thread) {
  if (moment) return moment.title;
  if (person) return nameOf(person);
  return closedReason === 'deleted' ? t('chat.names.deleted') : t('chat.names.closed');
}

export const textOf = (t: TFunction, { body, preset }: Draft) =>
  preset ? t(`chat.presets.${preset}`) : body;

export const senderOf = ({ others }: ThreadDetail, { senderId }: Message) =>
  others.find(({ person }) => person.id === senderId)?.person;

/** For another member's message. */
export function senderName(t: TFunction, thread: ThreadDetail, message: Message) {
  const sender = senderOf(thread, message);
  if (sender) return nameOf(sender);
  if (message.senderId === null) return t('chat.names.deleted');
  return thread.moment ? t('chat.names.formerGuest') : titleOf(t, thread);
}

/** For the member's own message. */
export function readState(t: TFunction, { others }: ThreadDetail, { sentAt }: Message) {
  const readers = others.filter(({ readUpTo }) => readUpTo !== null && readUpTo >= sentAt);
  if (readers.length === 0) return t('chat.status.sent');
  if (others.length === 1) return t('chat.status.read');
  if (readers.length === others.length) return t('chat.status.readByAll');
  return t('chat.status.readBy', { names: readers.map(({ person }) => nameOf(person)).join(', ') });
}

/** "Today 19:00 · Corner Café". A title that names the place already is not repeated. */
export function whenAndWhere(moment: NonNullable<Thread['moment']>, now: number) {
  const when = capitalize(dayAndTime(moment.startsAt, now, moment.timeZone));
  return moment.title.includes(moment.placeName) ? when : `${when} · ${moment.placeName}`;
}
