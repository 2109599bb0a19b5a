import type { AuthTables } from '#server/features/auth/tables.ts';
import type { ChatTables } from '#server/features/chat/tables.ts';
import type { CrossingsTables } from '#server/features/crossings/tables.ts';
import type { FreeTables } from '#server/features/free/tables.ts';
import type { ModerationTables } from '#server/features/moderation/tables.ts';
import type { MomentsTables } from '#server/features/moments/tables.ts';
import type { NotificationsTables } from '#server/features/notifications/tables.ts';
import type { PeopleTables } from '#server/features/people/tables.ts';
import type { PlacesTables } from '#server/features/places/tables.ts';
import type { PresenceTables } from '#server/features/presence/tables.ts';
import type { ProfileTables } from '#server/features/profile/tables.ts';

interface ServerTables {
  migrations: { name: string };
  /** Whether the demo or a real town owns this database. */
  purpose: { name: 'demo' | 'serve' };
  /** One row: the digest of the town's secret and, once that has changed, the first one's key for addresses. */
  secret: { key: 1; digest: string; sealedAddressKey: string | null };
  jobs: { name: string; dueAt: number; runner: string | null; leaseUntil: number };
  rateLimits: { name: string; subject: string; used: number; resetsAt: number };
}

export type Tables = ServerTables &
  ProfileTables &
  AuthTables &
  PeopleTables &
  PresenceTables &
  CrossingsTables &
  MomentsTables &
  FreeTables &
  ChatTables &
  PlacesTables &
  NotificationsTables &
  ModerationTables;
