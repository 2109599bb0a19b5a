export const REPORT_REASONS = ['unsafe', 'harassment', 'fake', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATOR_ACTIONS = [
  'dismiss',
  'suspend',
  'remove_photo',
  'remove_moment',
  'reinstate',
] as const;
export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number];

/** How many of the messages before a reported one go with it. */
export const QUOTED_MESSAGES = 10;
