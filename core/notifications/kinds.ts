/** What a member switches on and off. Each is also an Android notification channel. */
export const TOPICS = [
  'messages',
  'requests',
  'acceptances',
  'invitations',
  'changes',
  'reminders',
  'stayInTouch',
  'alerts',
] as const;
export type Topic = (typeof TOPICS)[number];

/** A moderator's notice cannot be switched off. */
export type Channel = Topic | 'account';

interface KindFacts {
  channel: Channel;
  /** What `data.id` names, and so the screen that a tap opens. */
  about: 'person' | 'moment' | 'thread' | 'account';
  /** Its text names a member, so it is gone for whoever can no longer reach them. */
  personal?: true;
}

const facts = {
  unlock_request: { channel: 'requests', about: 'person', personal: true },
  unlock_accepted: { channel: 'acceptances', about: 'person', personal: true },
  connection: { channel: 'acceptances', about: 'person', personal: true },
  message: { channel: 'messages', about: 'thread', personal: true },
  join_request: { channel: 'requests', about: 'moment', personal: true },
  join_accepted: { channel: 'acceptances', about: 'moment' },
  join_declined: { channel: 'acceptances', about: 'moment' },
  guest_joined: { channel: 'acceptances', about: 'moment', personal: true },
  waitlist_promoted: { channel: 'acceptances', about: 'moment' },
  invitation: { channel: 'invitations', about: 'moment', personal: true },
  meet_now: { channel: 'invitations', about: 'moment', personal: true },
  handover_offered: { channel: 'invitations', about: 'moment', personal: true },
  moment_changed: { channel: 'changes', about: 'moment' },
  moment_cancelled: { channel: 'changes', about: 'moment' },
  guest_removed: { channel: 'changes', about: 'moment' },
  handed_over: { channel: 'changes', about: 'moment' },
  reminder: { channel: 'reminders', about: 'moment' },
  stay_in_touch: { channel: 'stayInTouch', about: 'moment' },
  friend_free: { channel: 'alerts', about: 'person', personal: true },
  moment_nearby: { channel: 'alerts', about: 'moment' },
  moderation: { channel: 'account', about: 'account' },
} satisfies Record<string, KindFacts>;

export type Kind = keyof typeof facts;
export const KINDS: Record<Kind, KindFacts> = facts;
export const KIND_NAMES = Object.keys(facts) as Kind[];
