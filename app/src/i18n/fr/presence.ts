import type { presence as english } from '../en/presence';
import type { Translation } from '../translation';

export const presence: Translation<typeof english> = {
  errors: {},
};
