import { SECOND } from '../time.ts';

/** One-tap messages for a Moment's chat. Each reader sees them in their own language. */
export const PRESETS = ['on_my_way', 'running_late'] as const;
export type Preset = (typeof PRESETS)[number];

/** `disconnected` stands for a block, a suspension and a removed Connection alike. */
export const CLOSED_REASONS = ['disconnected', 'deleted', 'cancelled', 'ended'] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export const MESSAGES_PER_PAGE = 100;

/** A queued message is marked failed after this long without an answer from the server. */
export const SEND_PATIENCE_MS = 30 * SECOND;

export const hasClosed = (closesAt: number | null, now: number) =>
  closesAt !== null && now >= closesAt;
