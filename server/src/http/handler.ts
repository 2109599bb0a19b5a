import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { routes } from '#core/contract/routes.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';

export interface Download {
  content: Buffer | string | NodeJS.ReadableStream;
  /** With it the browser saves the file; without it, shows it. */
  fileName?: string;
}

type Parsed<R, Part extends string> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A request that has passed its route's access rule and schemas. */
export interface Call<R> {
  viewer: R extends { access: 'public' } ? undefined : Viewer;
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: R extends { upload: true } ? Buffer : Parsed<R, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<R> = R extends { response: infer Schema }
  ? Promise<z.input<Schema>> | z.input<Schema>
  : R extends { download: string }
    ? Promise<Download>
    : Promise<void>;

export type Handlers<Table> = {
  [K in keyof Table]: (ctx: Context, call: Call<Table[K]>) => Answer<Table[K]>;
};

export type AllHandlers = Handlers<typeof routes>;

/** A route's body, once parsed. */
export type Body<K extends keyof typeof routes> = Call<(typeof routes)[K]>['body'];
