export const requests = {
  errors: {},
} as const;
