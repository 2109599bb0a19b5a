import { accountRoutes } from '../account/contract.ts';
import { authRoutes } from '../auth/contract.ts';
import { chatRoutes } from '../chat/contract.ts';
import { crossingsRoutes } from '../crossings/contract.ts';
import { freeRoutes } from '../free/contract.ts';
import { historyRoutes } from '../history/contract.ts';
import { moderationRoutes } from '../moderation/contract.ts';
import { momentsRoutes } from '../moments/contract.ts';
import { notificationsRoutes } from '../notifications/contract.ts';
import { peopleRoutes } from '../people/contract.ts';
import { placesRoutes } from '../places/contract.ts';
import { presenceRoutes } from '../presence/contract.ts';
import { profileRoutes } from '../profile/contract.ts';
import { requestsRoutes } from '../requests/contract.ts';

/** Every route under `/api`. The server, the clients' types, OpenAPI and the privacy tests read it. */
export const routes = {
  ...authRoutes,
  ...profileRoutes,
  ...presenceRoutes,
  ...crossingsRoutes,
  ...peopleRoutes,
  ...requestsRoutes,
  ...momentsRoutes,
  ...freeRoutes,
  ...chatRoutes,
  ...historyRoutes,
  ...placesRoutes,
  ...notificationsRoutes,
  ...moderationRoutes,
  ...accountRoutes,
};
