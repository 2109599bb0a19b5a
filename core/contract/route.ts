import type { z } from 'zod';

/** Who may call a route. `signedIn` admits those still onboarding; `member` does not. */
export type Access = 'public' | 'signedIn' | 'member' | 'moderator';

export interface Route {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request's body is a file's bytes. */
  upload?: true;
  /** The answer keeps only the fields named here. With neither this nor `download` it is a 204. */
  response?: z.ZodType;
  /** The answer is a file of this media type. */
  download?: string;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type RouteTable = Record<`${Method} /${string}`, Route>;

export type ErrorTable = Record<string, readonly [status: number, message: string]>;
