import type { z } from 'zod';
import type { routes } from './routes.ts';

type Routes = typeof routes;

/** A method and a path, such as `GET /people/:id`. */
export type RouteKey = keyof Routes;

export interface Upload {
  bytes: Uint8Array<ArrayBuffer> | Blob;
  type: string;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** A part of a request, which may be left out when all of its fields may. */
type Part<R, Name extends string> =
  R extends Record<Name, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown;

export type RouteInput<K extends RouteKey> = Part<Routes[K], 'params'> &
  Part<Routes[K], 'query'> &
  Part<Routes[K], 'body'> &
  (Routes[K] extends { upload: true } ? { file: Upload } : unknown) & { signal?: AbortSignal };

export type RouteArguments<K extends RouteKey> =
  object extends RouteInput<K> ? [input?: RouteInput<K>] : [input: RouteInput<K>];

export type RouteBody<K extends RouteKey> = Routes[K] extends { body: infer Schema }
  ? z.input<Schema>
  : never;

export type RouteOutput<K extends RouteKey> = Routes[K] extends { response: infer Schema }
  ? z.output<Schema>
  : Routes[K] extends { download: string }
    ? Uint8Array<ArrayBuffer>
    : undefined;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
