import type { moments as english } from '../en/moments';
import type { Translation } from '../translation';

export const moments: Translation<typeof english> = {
  errors: {},
};
