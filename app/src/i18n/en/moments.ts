export const moments = {
  errors: {},
} as const;
