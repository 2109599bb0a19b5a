import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const freeRoutes = {} satisfies RouteTable;

export const freeErrors = {} satisfies ErrorTable;
