import { randomUUID } from 'node:crypto';
import { routes } from '#core/contract/routes.ts';
import type { RouteInput, RouteKey } from '#core/contract/types.ts';
import type { Point } from '#core/geo.ts';
import { DAY, toInstant } from '#core/time.ts';
import { plainPhoto } from './members.ts';
import { momentDraft } from './moments.ts';
import type { RawInput } from './raw-call.ts';
import type { World } from './world.ts';

export const ROUTE_KEYS = Object.keys(routes) as RouteKey[];

export interface About {
  world: World;
  at: Point;
  /** What the route's `:id` names. */
  id?: string;
  /** The member to invite, tick, remove or hand over to. */
  personId: string;
}

const photo = await plainPhoto();
const here = ({ at }: About) => ({ query: at });
const people = ({ personId }: About) => ({ body: { personIds: [personId] } });
const report = () => ({ body: { reason: 'other', note: 'Please take a look.' } }) as const;
const now = ({ world }: About, laterMs = 0) => toInstant(world.clock.now() + laterMs);

const CONTENTS: { [K in RouteKey]?: (about: About) => Omit<RouteInput<K>, 'params'> } = {
  'POST /auth/code': () => ({ body: { email: `${randomUUID()}@example.org` } }),
  'POST /auth/session': () => ({ body: { challenge: randomUUID(), code: '00000000' } }),
  'PUT /me/profile': () => ({ body: { firstName: 'Alex', birthDate: '1990-04-23' } }),
  'PUT /me/language': () => ({ body: { language: 'en' } }),
  'POST /me/photos': () => ({ file: { bytes: photo, type: 'image/jpeg' } }),
  'PUT /me/photos/order': () => ({ body: { ids: [] } }),
  'POST /pings': (about) => ({ body: { pings: [{ ...about.at, recordedAt: now(about) }] } }),
  'PUT /me/visibility': () => ({ body: { mode: 'open' } }),
  'GET /map': here,
  'GET /moments': here,
  'GET /moments/suggestions': here,
  'POST /moments': ({ world, at }) => ({ body: momentDraft(world, at) }),
  'PATCH /moments/:id': () => ({ body: { spots: 6 } }),
  'POST /moments/:id/again': (about) => ({ body: { startsAt: now(about, DAY) } }),
  'POST /moments/:id/invitations': people,
  'PUT /moments/:id/handover': ({ personId }) => ({ body: { personId } }),
  'PUT /moments/:id/stay-in-touch': people,
  'PUT /me/alerts': ({ at }) => ({
    body: { activities: ['coffee'], point: at, friendsFree: true },
  }),
  'PUT /me/free': () => ({ body: { activity: 'coffee', minutes: 60 } }),
  'POST /free/:id/meet': ({ at }) => ({ body: { venue: { placeName: 'The fountain', ...at } } }),
  'PUT /threads/:id/messages/:messageId': () => ({ body: { body: 'On my way' } }),
  'PUT /threads/:id/read': (about) => ({ body: { upTo: now(about) } }),
  'GET /places': ({ at }) => ({ query: { ...at, q: 'jardin' } }),
  'GET /cities': ({ at }) => ({ query: { ...at, q: 'par' } }),
  'GET /time-zone': here,
  'PUT /notifications/read': () => ({ body: {} }),
  'PUT /me/notification-settings': () => ({ body: { topic: 'alerts', on: true } }),
  'PUT /me/push-token': () => ({
    body: { token: `ExponentPushToken[${randomUUID()}]`, platform: 'ios' },
  }),
  'POST /people/:id/report': report,
  'POST /messages/:id/report': report,
  'POST /moments/:id/report': report,
  'POST /acquaintances/:id/report': report,
  'POST /blocks/:id/report': report,
  'POST /moderation/reports': ({ personId }) => ({
    body: { who: `/people/${personId}`, note: 'A complaint by mail.' },
  }),
  'POST /moderation/reports/:id/actions': () => ({ body: { action: 'dismiss' } }),
};

/** A well-formed input for any route. Whether it is allowed depends on who sends it. */
export function inputFor(route: RouteKey, about: About): RawInput {
  const params = { id: about.id, personId: about.personId, messageId: randomUUID() };
  return { params, ...(CONTENTS[route]?.(about) as RawInput) };
}
