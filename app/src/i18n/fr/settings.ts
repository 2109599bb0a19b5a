import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  language: 'Langue',
  groups: {
    privacy: 'Vie privée et sécurité',
    activity: 'Activité',
    account: 'Compte',
  },
  rows: {
    history: 'Historique',
    notifications: 'Réglages des notifications',
    alerts: 'Moments près de moi',
  },
  legal: {
    terms: 'Conditions',
    privacy: 'Confidentialité',
    'child-safety': 'Protection des mineurs',
  },
};
