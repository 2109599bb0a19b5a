export const people = {
  errors: {},
} as const;
