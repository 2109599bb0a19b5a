import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const crossingsRoutes = {} satisfies RouteTable;

export const crossingsErrors = {} satisfies ErrorTable;
