import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const presenceRoutes = {} satisfies RouteTable;

export const presenceErrors = {} satisfies ErrorTable;
