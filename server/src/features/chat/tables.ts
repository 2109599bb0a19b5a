import type { Generated } from 'kysely';
import type { Preset } from '#core/chat/rules.ts';

export interface ChatTables {
  /** Either a Moment's, or the direct thread of `memberA` < `memberB`. */
  threads: {
    key: Generated<number>;
    id: string;
    momentKey: number | null;
    memberA: number | null;
    memberB: number | null;
    closesAt: number | null;
    /** 0 before the first message. */
    lastSentAt: number;
  };
  threadMembers: {
    threadKey: number;
    memberKey: number;
    /** The `sentAt` of the last message read, or 0. */
    readUpTo: number;
    /** Orders the member's list. A message hidden from them does not move it. */
    activeAt: number;
  };
  /** A stretch of time that a member spent in a thread. It tells who has dealt with whom. */
  threadSpells: {
    key: Generated<number>;
    /** Names the member to their acquaintances. In a direct thread, both take the thread's id. */
    id: string;
    threadKey: number;
    memberKey: number;
    joinedAt: number;
    leftAt: number | null;
  };
  messages: {
    key: Generated<number>;
    id: string;
    threadKey: number;
    senderKey: number | null;
    body: string;
    preset: Preset | null;
    sentAt: number;
  };
  /** What a block hid from a member stays hidden once its sender, and so the block, is deleted. */
  hiddenMessages: { memberKey: number; messageKey: number };
}
