export const crossings = {
  errors: {},
} as const;
