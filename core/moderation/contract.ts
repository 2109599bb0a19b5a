import type { ErrorTable, RouteTable } from '../contract/route.ts';

export const moderationRoutes = {} satisfies RouteTable;

export const moderationErrors = {
  offensive: [400, 'Others can read this text. Please word it more kindly.'],
} satisfies ErrorTable;
