import type { FastifyInstance } from 'fastify';
import type { Viewer } from './access/viewer.ts';
import type { Context } from './context.ts';
import type { Change } from './events/change.ts';
import type { AllHandlers } from './http/handler.ts';
import type { Job } from './jobs/job.ts';

/** What a folder of `features/` adds to the server. */
export interface Feature {
  handlers: Partial<AllHandlers>;
  jobs?: Job[];
  /** What is not a route of the contract: a page, a socket, tiles, or work to end on close. */
  mount?(app: FastifyInstance, ctx: Context): void | Promise<void>;
  /** The member's own data for their export, by file name. Bytes go in as they are, the rest as JSON. */
  exportData?(ctx: Context, viewer: Viewer): Promise<Record<string, unknown>>;
  /** Runs before a member's row is deleted, for whatever a cascade does not cover. */
  erase?(change: Change, memberKey: number, ctx: Context): Promise<void>;
}
