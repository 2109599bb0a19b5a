import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  visibility: 'Visibilité',
  language: 'Langue',
  moderation: 'Console de modération',
  groups: {
    privacy: 'Vie privée et sécurité',
    activity: 'Activité',
    account: 'Compte',
  },
  rows: {
    seenAs: 'Ce que les autres voient',
    location: 'Position et zones privées',
    blocked: 'Personnes bloquées',
    history: 'Historique',
    notifications: 'Réglages des notifications',
    alerts: 'Moments près de moi',
    signIns: 'Appareils connectés',
    account: 'Exporter ou supprimer mon compte',
  },
  legal: {
    terms: 'Conditions',
    privacy: 'Confidentialité',
    'child-safety': 'Protection des mineurs',
  },
};
