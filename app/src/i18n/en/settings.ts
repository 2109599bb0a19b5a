export const settings = {
  language: 'Language',
  groups: {
    privacy: 'Privacy and safety',
    activity: 'Activity',
    account: 'Account',
  },
  rows: {
    history: 'History',
    notifications: 'Notification settings',
    alerts: 'Moments near me',
  },
  legal: {
    terms: 'Terms',
    privacy: 'Privacy policy',
    'child-safety': 'Child safety',
  },
} as const;
