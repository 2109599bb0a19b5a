import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const momentsRoutes = {} satisfies RouteTable;

export const momentsErrors = {} satisfies ErrorTable;
