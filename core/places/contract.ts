import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const placesRoutes = {} satisfies RouteTable;

export const placesErrors = {} satisfies ErrorTable;
