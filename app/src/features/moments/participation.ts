import { produce, type Draft } from 'immer';
import type { Moment } from '#core/moments/contract.ts';
import { act } from '@/data/act';
import { cache } from '@/data/cache';

const keyOf = (id: string) => ['GET /moments/:id', { params: { id } }];

/** Lets a Moment's screen open on what a write has just answered. */
export const rememberMoment = (moment: Moment) => void cache.setQueryData(keyOf(moment.id), moment);

/**
 * Shows a change at once, and takes it back if the server does not make it. Only for changes that
 * give nobody a seat: a seat shows as taken when the server says so.
 */
async function showAtOnce(
  id: string,
  change: (moment: Draft<Moment>) => void,
  send: () => Promise<unknown>,
) {
  const before = cache.getQueryData<Moment>(keyOf(id));
  cache.setQueryData(keyOf(id), before && produce(before, change));
  try {
    await send();
  } catch (error) {
    cache.setQueryData(keyOf(id), before);
    throw error;
  }
}

export const sayComing = ({ id }: Moment) =>
  showAtOnce(
    id,
    (moment) => void delete moment.prompt,
    () => act('POST /moments/:id/coming', { params: { id } }),
  );

export const sayHere = ({ id }: Moment) =>
  showAtOnce(
    id,
    (moment) => void (moment.attended = true),
    () => act('POST /moments/:id/here', { params: { id } }),
  );

/** Also takes back an invitation. */
export const removeGuest = ({ id }: Moment, personId: string) =>
  showAtOnce(
    id,
    (moment) => {
      const seat = moment.participants.findIndex((guest) => 'id' in guest && guest.id === personId);
      if (seat >= 0) moment.spotsLeft += moment.participants.splice(seat, 1).length;
      moment.pending = moment.pending?.filter(({ person }) => person.id !== personId);
    },
    () => act('DELETE /moments/:id/guests/:personId', { params: { id, personId } }),
  );
