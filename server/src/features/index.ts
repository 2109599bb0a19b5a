import type { Feature } from '#server/feature.ts';
import { account } from './account/index.ts';
import { auth } from './auth/index.ts';
import { chat } from './chat/index.ts';
import { crossings } from './crossings/index.ts';
import { free } from './free/index.ts';
import { history } from './history/index.ts';
import { moderation } from './moderation/index.ts';
import { moments } from './moments/index.ts';
import { notifications } from './notifications/index.ts';
import { people } from './people/index.ts';
import { places } from './places/index.ts';
import { presence } from './presence/index.ts';
import { profile } from './profile/index.ts';
import { requests } from './requests/index.ts';

/** Jobs that fall due together run in this order, so pings are examined before they are purged. */
export const features: Feature[] = [
  auth,
  profile,
  crossings,
  moments,
  history,
  presence,
  people,
  requests,
  free,
  chat,
  places,
  moderation,
  account,
  notifications,
];
