export const settings = {
  language: 'Language',
  groups: {
    privacy: 'Privacy and safety',
    activity: 'Activity',
    account: 'Account',
  },
  legal: {
    terms: 'Terms',
    privacy: 'Privacy policy',
    'child-safety': 'Child safety',
  },
} as const;
