import type { free as english } from '../en/free';
import type { Translation } from '../translation';

export const free: Translation<typeof english> = {
  errors: {},
};
