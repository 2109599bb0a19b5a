export const settings = {
  visibility: 'Visibility',
  language: 'Language',
  moderation: 'Moderation console',
  groups: {
    privacy: 'Privacy and safety',
    activity: 'Activity',
    account: 'Account',
  },
  rows: {
    seenAs: 'How others see me',
    location: 'Location and private zones',
    blocked: 'Blocked people',
    history: 'History',
    notifications: 'Notification settings',
    alerts: 'Moments near me',
    signIns: 'Signed-in devices',
    account: 'Export or delete my account',
  },
  legal: {
    terms: 'Terms',
    privacy: 'Privacy policy',
    'child-safety': 'Child safety',
  },
} as const;
