import type { Context } from '#server/context.ts';
import type { ServerEvent } from '#server/events/bus.ts';

/** Runs on one node at a time. It must be safe to run twice, and catch up after downtime. */
export interface Job {
  name: string;
  everyMs: number;
  /** Also run as soon as this event is published. */
  wakeOn?: ServerEvent['type'];
  /** It calls another service, which may hang. */
  callsOutside?: boolean;
  run(ctx: Context): Promise<void>;
}
