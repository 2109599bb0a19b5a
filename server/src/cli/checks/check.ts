import type { Settings } from '#server/settings.ts';

export interface Recipients {
  mailTo?: string;
  smsTo?: string;
}

interface Finding {
  level: 'ok' | 'note';
  text: string;
}

export interface Check {
  name: string;
  /** What to do when it throws. */
  advice: string;
  /** What a server cannot start without. Both `serve` and `doctor` run it. */
  require?: (settings: Settings) => unknown;
  /** The trial that `doctor` adds. A server outlasts such faults, so `serve` does not stop at them. */
  run: (settings: Settings, recipients: Recipients) => Finding | Promise<Finding>;
}

export const ok = (text: string): Finding => ({ level: 'ok', text });
export const note = (text: string): Finding => ({ level: 'note', text });
