import type { Generated } from 'kysely';
import type { Language } from '#core/languages.ts';
import type { Visibility } from '#core/presence/visibility.ts';

export interface ProfileTables {
  members: {
    key: Generated<number>;
    id: string;
    /** A case-folded e-mail address or an E.164 number. */
    address: string;
    language: Language;
    /** `About`, as JSON. */
    about: Generated<string>;
    birthDate: string | null;
    /** `HomeCity`, as JSON. */
    homeCity: string | null;
    visibility: Generated<Visibility>;
    openUntil: number | null;
    termsAcceptedAt: number | null;
    onboardedAt: number | null;
    suspendedAt: number | null;
    createdAt: number;
  };
  photos: {
    id: string;
    /** Unrelated to `id`, so that the blurred photo's URL does not lead to the clear one. */
    blurredId: string;
    memberKey: number;
    position: number;
  };
  /** Files that no row keeps. Listed first and deleted after, so that a crash leaves none behind. */
  strayFiles: { name: string; deleteAt: number };
}
