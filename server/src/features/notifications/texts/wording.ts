import type { Preset } from '#core/chat/rules.ts';
import type { Kind } from '#core/notifications/kinds.ts';
import type { Detail } from '../notify.ts';

/** The parts of a sentence, each already reduced to what the reader may see. */
export interface Parts {
  name: string;
  /** The Moment's title. Absent for a direct chat. */
  moment?: string;
  /** Its time and place, or nothing. */
  plan: string;
  message: string;
  activity: string;
  action: string;
  reason: string;
}

export interface Wording {
  someone: string;
  aMoment: string;
  presets: Record<Preset, string>;
  actions: Record<NonNullable<Detail['action']>, string>;
  /** The title is the Moment's unless one is given. */
  kinds: Record<Kind, (parts: Parts) => { title?: string; body: string }>;
}

export const message: Wording['kinds']['message'] = (parts) => ({
  title: parts.moment ? `${parts.name} · ${parts.moment}` : parts.name,
  body: parts.message,
});
