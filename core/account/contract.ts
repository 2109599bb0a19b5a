import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const accountRoutes = {} satisfies RouteTable;

export const accountErrors = {} satisfies ErrorTable;
