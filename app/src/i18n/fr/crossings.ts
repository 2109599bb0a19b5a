import type { crossings as english } from '../en/crossings';
import type { Translation } from '../translation';

export const crossings: Translation<typeof english> = {
  errors: {},
};
