export const profile = {
  errors: {},
} as const;
