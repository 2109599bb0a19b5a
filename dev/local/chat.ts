import type { ThreadDetail } from '#core/chat/contract.ts';
import { find, page, type Answers, type Store } from './answers.ts';
import { toMoment } from './moments.ts';
import { toPerson } from './people.ts';
import type { Neighbour } from './tables.ts';

const messagesOf = ({ messages }: Store, id: string) =>
  messages.filter(({ threadId }) => threadId === id);

function thread(store: Store, id: string, other?: Neighbour) {
  const messages = messagesOf(store, id);
  const readUpTo = store.readUpTo[id] ?? null;
  const lastMessage = messages.at(-1);
  return {
    id,
    closed: false,
    readUpTo,
    lastMessage,
    unread: messages.filter(
      ({ senderId, sentAt }) => senderId !== store.me.id && sentAt > (readUpTo ?? ''),
    ).length,
    others: other ? [{ person: toPerson(other, true), readUpTo: lastMessage?.sentAt ?? null }] : [],
  };
}

const threads = (store: Store): ThreadDetail[] => [
  ...store.people
    .filter(({ connected }) => connected)
    .map((one) => ({
      ...thread(store, one.id, one),
      kind: 'direct' as const,
      person: toPerson(one),
    })),
  ...store.moments
    .filter(({ myState }) => myState === 'accepted')
    .map((row) => ({
      ...thread(store, row.id, row.host),
      kind: 'moment' as const,
      momentId: row.id,
      moment: toMoment(store, row),
    })),
];

export const chat = {
  'GET /threads': (store) => page(threads(store)),
  'GET /threads/unread': (store) => ({
    unread: threads(store).reduce((sum, { unread }) => sum + unread, 0),
  }),
  'GET /threads/:id': (store, { params }) => find(threads(store), params.id),
  'GET /threads/:id/messages': (store, { params, query: { after, before, order } = {} }) => {
    const found = messagesOf(store, params.id).filter(
      ({ sentAt }) => (!after || sentAt > after) && (!before || sentAt < before),
    );
    return page(order === 'desc' ? found.reverse() : found);
  },
  'PUT /threads/:id/read': (store, { params, body }) =>
    void (store.readUpTo[params.id] = body.upTo),
  /** The other member answers at once, which shows a message arriving and a push. */
  'PUT /threads/:id/messages/:messageId': (
    store,
    { params: { id: threadId, messageId }, body },
  ) => {
    const sent = store.insertMessage({ ...body, id: messageId, threadId, senderId: store.me.id });
    for (const { person } of find(threads(store), threadId).others) {
      const reply = 'Sounds good!';
      store.insertMessage({ id: `re-${messageId}`, threadId, senderId: person.id, body: reply });
      store.insertNotification({
        title: person.firstName ?? '',
        body: reply,
        data: { kind: 'message', id: threadId },
      });
    }
    return sent;
  },
} satisfies Answers;
