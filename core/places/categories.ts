// prettier-ignore
export const PLACE_CATEGORIES = ['cafe', 'bar', 'restaurant', 'park', 'gym', 'museum', 'other'] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
