import type { Migration } from '../migration.ts';
import { server } from './001-server.ts';
import { profile } from './002-profile.ts';
import { auth } from './003-auth.ts';
import { people } from './004-people.ts';
import { presence } from './005-presence.ts';
import { crossings } from './006-crossings.ts';
import { moments } from './007-moments.ts';
import { chat } from './008-chat.ts';
import { places } from './009-places.ts';
import { notifications } from './010-notifications.ts';
import { moderation } from './011-moderation.ts';
import { momentVersions } from './012-moment-versions.ts';
import { momentEditions } from './013-moment-editions.ts';
import { safety } from './014-safety.ts';
import { secret } from './015-secret.ts';
import { placeSources } from './016-place-sources.ts';

/** In order. A released migration is never edited: add another. */
export const migrations: Record<string, Migration> = {
  '001-server': server,
  '002-profile': profile,
  '003-auth': auth,
  '004-people': people,
  '005-presence': presence,
  '006-crossings': crossings,
  '007-moments': moments,
  '008-chat': chat,
  '009-places': places,
  '010-notifications': notifications,
  '011-moderation': moderation,
  '012-moment-versions': momentVersions,
  '013-moment-editions': momentEditions,
  '014-safety': safety,
  '015-secret': secret,
  '016-place-sources': placeSources,
};
