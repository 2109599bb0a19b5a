import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const historyRoutes = {} satisfies RouteTable;

export const historyErrors = {} satisfies ErrorTable;
