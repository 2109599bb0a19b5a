export const free = {
  errors: {},
} as const;
