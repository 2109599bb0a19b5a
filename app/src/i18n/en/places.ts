export const places = {
  errors: {},
} as const;
