import type { Language } from '#core/languages.ts';
import type { VisibilityFacts } from '#core/presence/visibility.ts';

/** The signed-in member behind a request or a socket. */
export interface Viewer extends VisibilityFacts {
  key: number;
  id: string;
  sessionKey: number;
  language: Language;
  onboarded: boolean;
  moderator: boolean;
}
