import type { Moment } from '#core/moments/contract.ts';
import { act, send } from '@/data/act';
import { cache } from '@/data/cache';
import { refreshAfter } from '@/data/changes';
import { showAtOnce } from './show-at-once';

const keyOf = (id: string) => ['GET /moments/:id', { params: { id } }];

/** Lets a Moment's screen open on what a write has just answered. */
export const rememberMoment = (moment: Moment) => void cache.setQueryData(keyOf(moment.id), moment);

/** The answer is the Moment, so its screen need not wait for the lists to be read again. */
export async function changePart({ id }: Moment, how: 'join' | 'waitlist' | 'leave') {
  rememberMoment(await send(`POST /moments/:id/${how}`, { params: { id } }));
  void refreshAfter('moment');
}

// None of the changes below gives anyone a seat, so they need not wait for the server.

export const sayComing = ({ id }: Moment) =>
  showAtOnce<Moment>(
    keyOf(id),
    (moment) => void delete moment.prompt,
    () => act('POST /moments/:id/coming', { params: { id } }),
  );

export const sayHere = ({ id }: Moment) =>
  showAtOnce<Moment>(
    keyOf(id),
    (moment) => void (moment.attended = true),
    () => act('POST /moments/:id/here', { params: { id } }),
  );

/** Also takes back an invitation. */
export const removeGuest = ({ id }: Moment, personId: string) =>
  showAtOnce<Moment>(
    keyOf(id),
    (moment) => {
      const seat = moment.participants.findIndex((guest) => 'id' in guest && guest.id === personId);
      if (seat >= 0) moment.spotsLeft += moment.participants.splice(seat, 1).length;
      moment.pending = moment.pending?.filter(({ person }) => person.id !== personId);
    },
    () => act('DELETE /moments/:id/guests/:personId', { params: { id, personId } }),
  );
