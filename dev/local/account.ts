import { OPEN_FOR_MS } from '#core/presence/visibility.ts';
import { toInstant } from '#core/time.ts';
import { find, page, type Answers, type Store } from './answers.ts';
import { self, toPerson } from './people.ts';
import { toUri } from './pictures.ts';

const settings = ({ muted }: Store) => ({ muted, webPushKey: null });

export const account = {
  'GET /server': () => ({ name: 'Proximity', contact: null, phoneSignIn: false }),
  'GET /me': ({ me }) => me,
  'PUT /me/profile': ({ me }, { body }) => Object.assign(me, body),
  'PUT /me/language': ({ me }, { body }) => Object.assign(me, body),
  'PUT /me/visibility': (
    { me },
    { body: { mode, until = toInstant(Date.now() + OPEN_FOR_MS) } },
  ) => {
    const openUntil = mode === 'open' ? until : null;
    return Object.assign(me, {
      visibility: mode,
      openUntil,
      lastingVisibility: openUntil ? me.lastingVisibility : mode,
    });
  },
  'POST /pings': (_, { body }) => ({ accepted: body.pings.length, refused: 0, refusals: [] }),

  'POST /me/photos': ({ me, pictures }, { file, query }) => {
    const id = `photo-${Object.keys(pictures).length}`;
    pictures[id] = toUri(file);
    if (query?.replaces) Object.assign(find(me.photos, query.replaces), { id, url: id });
    else me.photos.push({ id, url: id });
    me.onboarded = true;
    return { id, url: id };
  },
  'PUT /me/photos/order': ({ me }, { body }) =>
    Object.assign(me, { photos: body.ids.map((id) => find(me.photos, id)) }),
  'DELETE /me/photos/:id': ({ me }, { params }) =>
    Object.assign(me, { photos: me.photos.filter(({ id }) => id !== params.id) }),

  'GET /me/sign-ins': ({ me: { id, createdAt } }) =>
    page([{ id, device: null, createdAt, lastUsedAt: createdAt, current: true }]),
  'GET /me/privacy': (store) => {
    const crossed = [1, 3, 5].map((crossings) => ({ ...self(store), crossings, connected: false }));
    const views = [...crossed, self(store)].map((view) => toPerson(view));
    return { views, dot: null, pings: 0, oldestPingAt: null };
  },

  'GET /notifications': ({ notifications }) => ({ ...page(notifications), unread: 0 }),
  'PUT /notifications/read': ({ notifications }) =>
    void notifications.forEach((one) => (one.read = true)),
  'GET /me/notification-settings': settings,
  'PUT /me/notification-settings': (store, { body: { topic, on } }) => {
    store.muted = [...store.muted.filter((other) => other !== topic), ...(on ? [] : [topic])];
    return settings(store);
  },
  'PUT /me/push-token': () => undefined,

  'GET /moderation/reports': ({ reports }, { query }) =>
    page(query?.state === 'decided' ? [] : reports),
  'GET /moderation/reports/:id': ({ reports }, { params }) => find(reports, params.id),
  'GET /moderation/log': () => page([]),
} satisfies Answers;
