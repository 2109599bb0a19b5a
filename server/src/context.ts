import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { EventBus } from './events/bus.ts';
import type { Feature } from './feature.ts';
import type { Keyring } from './keyring.ts';
import type { Clock } from './ports/clock.ts';
import type { MailSender } from './ports/mail.ts';
import type { PhotoStore } from './ports/photo-store.ts';
import type { PushSender } from './ports/push.ts';
import type { SmsSender } from './ports/sms.ts';
import type { Settings } from './settings.ts';

/** The outside world, as the server sees it. */
export interface Ports {
  clock: Clock;
  mail: MailSender;
  /** Absent where the server cannot send SMS. */
  sms?: SmsSender;
  push: PushSender;
  photos: PhotoStore;
}

export interface Context extends Ports {
  settings: Settings;
  keys: Keyring;
  db: Database;
  events: EventBus;
  log: Logger;
  /** Export and deletion ask each feature for its part. */
  features: Feature[];
}
