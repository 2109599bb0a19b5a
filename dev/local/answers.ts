import { ApiError } from '#core/api-error.ts';
import type { Message } from '#core/chat/contract.ts';
import type { RouteInput, RouteKey, RouteOutput } from '#core/contract/types.ts';
import type { Push } from '#server/ports/push.ts';
import type { Tables } from './tables.ts';

/** The tables, and the inserts that subscribers hear of. */
export interface Store extends Tables {
  insertMessage: (message: Omit<Message, 'sentAt'>) => Message;
  insertNotification: (push: Pick<Push, 'title' | 'body' | 'data'>) => void;
}

export type Answers = { [K in RouteKey]?: (store: Store, input: RouteInput<K>) => RouteOutput<K> };

export const page = <Item>(items: Item[]) => ({ items, next: null });

export function find<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((one) => one.id === id);
  if (!row) throw new ApiError(404, { code: 'not_found', message: 'There is nothing here.' });
  return row;
}
