import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const chatRoutes = {} satisfies RouteTable;

export const chatErrors = {} satisfies ErrorTable;
