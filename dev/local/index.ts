import { getRandomBytes } from 'expo-crypto';
import { createChat } from '#client/chat.ts';
import { emitter, watched } from '#client/watched.ts';
import { ApiError } from '#core/api-error.ts';
import type { ChannelEvent } from '#core/chat/socket.ts';
import type { Clients, KeyValueStore, Transport } from '#core/clients.ts';
import type { RouteKey, RouteOutput } from '#core/contract/types.ts';
import { toInstant } from '#core/time.ts';
import { account } from './account.ts';
import type { Answers, Store } from './answers.ts';
import { createLocalAuth } from './auth.ts';
import { chat } from './chat.ts';
import { moments } from './moments.ts';
import { people } from './people.ts';
import { drawnPicture } from './pictures.ts';
import { localPlaceSearch, places } from './places.ts';
import { localPushSender } from './push.ts';
import { seed } from './tables.ts';

type Read = {
  [K in RouteKey]: RouteOutput<K> extends Uint8Array ? never : K & `GET ${string}`;
}[RouteKey];

/** Every read has an answer, so every screen opens. A write with none fails as if offline. */
const answers: Answers & Required<Pick<Answers, Read>> = {
  ...account,
  ...people,
  ...moments,
  ...chat,
  ...places,
};

function createStore(address: string, emit: (event: ChannelEvent) => void): Store {
  const store: Store = {
    ...seed(address),
    insertMessage(draft) {
      const last = Date.parse(store.messages.at(-1)?.sentAt ?? '');
      const data = { ...draft, sentAt: toInstant(Math.max(Date.now(), last + 1)) };
      store.messages.push(data);
      emit({ type: 'message', channel: `thread:${data.threadId}`, data });
      emit({ type: 'hint', channel: `user:${address}`, data: { kind: 'thread' } });
      return data;
    },
    insertNotification(push) {
      const { notifications } = store;
      notifications.unshift({
        ...push,
        id: String(notifications.length),
        createdAt: toInstant(Date.now()),
        read: false,
      });
      emit({ type: 'hint', channel: `user:${address}`, data: { kind: 'notification' } });
      void localPushSender.send([{ ...push, to: address, badge: 0, ttlSeconds: 0 }]);
    },
  };
  return store;
}

/** The clients on in-memory tables, for work on the screens with no server. */
export function createLocalClients(storage: KeyValueStore): Clients {
  const auth = createLocalAuth(storage);
  const events = emitter<[ChannelEvent]>();
  let store = createStore('', events.emit);
  auth.onChange((session) => (store = createStore(session?.memberId ?? '', events.emit)));

  const call = (async (route: RouteKey, input: object = {}) => {
    const memberId = (await auth.restore())?.memberId ?? '';
    if (memberId !== store.me.id) store = createStore(memberId, events.emit);
    const answer = answers[route];
    if (!answer) throw new ApiError(0, { code: 'offline', message: `${route} needs a server.` });
    return structuredClone(answer(store, input as never));
  }) as Transport['call'];

  const subscribe: Transport['subscribe'] = (channel, listener) => {
    queueMicrotask(() => listener({ type: 'subscribed', channel }));
    return events.subscribe((event) => event.channel === channel && listener(event));
  };

  const { outbox, conversation } = createChat({
    call,
    subscribe,
    auth,
    storage,
    randomBytes: getRandomBytes,
  });
  return {
    auth,
    places: localPlaceSearch,
    data: {
      call,
      subscribe,
      outbox,
      conversation,
      now: () => Date.now(),
      online: watched(true),
      setActive: () => undefined,
      photoSource(url) {
        const [name = ''] = url.split('?');
        return { uri: store.pictures[name] ?? drawnPicture(name === 'blurred') };
      },
    },
  };
}
