import type { RouteOutput } from '#core/contract/types.ts';

export type Nearby = RouteOutput<'GET /map'>;

export const NOTHING: Nearby = { people: [], moments: [] };

export const isQuiet = ({ people, moments }: Nearby) => people.length + moments.length === 0;
