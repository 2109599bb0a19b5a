import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const moderationRoutes = {} satisfies RouteTable;

export const moderationErrors = {} satisfies ErrorTable;
