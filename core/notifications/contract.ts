import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const notificationsRoutes = {} satisfies RouteTable;

export const notificationsErrors = {} satisfies ErrorTable;
