import type { Message } from '#core/chat/contract.ts';
import type { FreeNow } from '#core/free/contract.ts';
import { offset } from '#core/geo.ts';
import type { ReportDetail } from '#core/moderation/contract.ts';
import type { Alerts, Moment, MomentDraft } from '#core/moments/contract.ts';
import type { Notification } from '#core/notifications/contract.ts';
import type { Topic } from '#core/notifications/kinds.ts';
import type { PersonDetail } from '#core/people/contract.ts';
import { PARIS } from '#core/places/paris.ts';
import { EMPTY_ABOUT, type About } from '#core/profile/about.ts';
import type { Me } from '#core/profile/contract.ts';
import { HOUR, toInstant } from '#core/time.ts';

export interface Neighbour
  extends About, Pick<PersonDetail, 'id' | 'crossings' | 'connected' | 'unlock'> {
  age: number;
}

export interface MomentRow extends MomentDraft, Pick<Moment, 'id' | 'myState'> {
  /** Absent when the member hosts it. */
  host?: Neighbour;
}

/** A thread has the id of its Moment, or of the other member. */
export interface Tables {
  me: Me;
  people: Neighbour[];
  moments: MomentRow[];
  messages: Message[];
  readUpTo: Record<string, string>;
  notifications: Notification[];
  muted: Topic[];
  alerts: Alerts;
  free: FreeNow['mine'];
  reports: ReportDetail[];
  /** Uploaded pictures, by URL. */
  pictures: Record<string, string>;
}

const inHours = (hours: number) => toInstant(Date.now() + hours * HOUR);

const neighbour = (firstName: string, crossings: number, more?: Partial<Neighbour>): Neighbour => ({
  ...EMPTY_ABOUT,
  id: firstName.toLowerCase(),
  firstName,
  bio: 'Always up for a walk by the river.',
  interests: ['coffee', 'books'],
  age: 28 + crossings,
  crossings,
  connected: false,
  unlock: 'none',
  ...more,
});

const moment = (
  activity: Moment['activity'],
  title: string,
  hours: number,
  more: Partial<MomentRow>,
): MomentRow => ({
  ...offset(PARIS, 20 * hours, 300),
  id: activity,
  activity,
  title,
  placeName: 'Corner Café',
  startsAt: inHours(hours),
  spots: 4,
  acceptance: 'auto',
  audience: 'public',
  myState: null,
  ...more,
});

export const isNewcomer = (address: string) => address.startsWith('new');

const account = (address: string): Me => ({
  ...EMPTY_ABOUT,
  id: address,
  address,
  birthDate: null,
  homeCity: { name: 'Paris', ...PARIS },
  photos: [],
  visibility: 'discreet',
  lastingVisibility: 'discreet',
  openUntil: null,
  zoneKey: '0'.repeat(64),
  language: 'en',
  onboarded: false,
  moderator: true,
  termsAcceptedAt: null,
  createdAt: inHours(-48),
  ...(!isNewcomer(address) && {
    firstName: 'Sam',
    birthDate: '1990-04-23',
    photos: [{ id: 'sam', url: 'sam' }],
    onboarded: true,
  }),
});

/** A model-written neighbourhood. */
export function seed(address: string): Tables {
  const lea = neighbour('Lea', 5, { connected: true });
  const omar = neighbour('Omar', 3, { unlock: 'received' });
  const sentAt = inHours(-1);
  return {
    me: account(address),
    people: [lea, omar, neighbour('Yuki', 1)],
    moments: [
      moment('coffee', 'Coffee before work', 3, { host: omar }),
      moment('games', 'Board games', 26, { myState: 'accepted' }),
      moment('walk', 'Walk by the Seine', -5, { host: omar, myState: 'accepted' }),
    ],
    messages: [
      { id: 'hello', threadId: lea.id, senderId: lea.id, body: 'Good to meet you!', sentAt },
    ],
    readUpTo: {},
    notifications: [],
    muted: [],
    alerts: { activities: [], point: null, friendsFree: false },
    free: null,
    reports: [
      {
        id: 'report',
        about: 'message',
        reason: 'fake',
        note: 'This looks like an advert.',
        state: 'open',
        createdAt: sentAt,
        evidence: { name: 'Max', message: { body: 'Cheap watches!', sentAt } },
        suspended: false,
        photos: [],
        actions: ['dismiss', 'suspend'],
        conversation: [],
        earlier: [],
        log: [],
      },
    ],
    pictures: {},
  };
}
