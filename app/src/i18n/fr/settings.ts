import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  language: 'Langue',
  groups: {
    privacy: 'Vie privée et sécurité',
    activity: 'Activité',
    account: 'Compte',
  },
  legal: {
    terms: 'Conditions',
    privacy: 'Confidentialité',
    'child-safety': 'Protection des mineurs',
  },
};
