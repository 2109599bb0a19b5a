import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const requestsRoutes = {} satisfies RouteTable;

export const requestsErrors = {} satisfies ErrorTable;
