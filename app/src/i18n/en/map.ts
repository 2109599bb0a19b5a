export const map = {
  errors: {},
} as const;
