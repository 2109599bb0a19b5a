import type { Generated } from 'kysely';
import type { SignIn } from '#core/auth/contract.ts';
import type { Language } from '#core/languages.ts';

export interface AuthTables {
  challenges: {
    id: string;
    address: string;
    language: Language;
    codeHash: string;
    tries: number;
    expiresAt: number;
  };
  sessions: {
    key: Generated<number>;
    id: string;
    memberKey: number;
    device: SignIn['device'];
    createdAt: number;
    lastUsedAt: number;
  };
  /** By address, so that an operator can name a moderator who has not signed up yet. */
  moderators: { address: string };
  /** By the address's keyed hash, so that a suspension outlives the account and names nobody. */
  suspensions: {
    addressHash: string;
    mailboxHash: string;
    memberKey: number | null;
    reason: string;
  };
}
