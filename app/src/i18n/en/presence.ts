export const presence = {
  errors: {},
} as const;
