// prettier-ignore
export const INTERESTS = [
  'coffee', 'cooking', 'food', 'wine', 'running', 'cycling', 'hiking', 'climbing', 'swimming', 'yoga',
  'football', 'tennis', 'dancing', 'music', 'concerts', 'cinema', 'theatre', 'museums', 'books', 'writing',
  'drawing', 'photography', 'crafts', 'gardening', 'board_games', 'video_games', 'chess', 'languages',
  'travel', 'science', 'technology', 'volunteering', 'dogs', 'parenting',
] as const;

export type Interest = (typeof INTERESTS)[number];
