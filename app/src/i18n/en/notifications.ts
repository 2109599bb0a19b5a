export const notifications = {
  title: 'Notifications',
  settings: 'Notification settings',
  dismiss: 'Dismiss notification',
  newAt: 'New · {{time}}',
  empty: {
    title: 'Nothing new',
    text: 'Requests, invitations and news of your Moments will show here.',
    action: 'Find a Moment',
  },
  tellMe: 'Tell me about',
  stillInInbox: 'What you switch off still reaches your inbox, quietly.',
  topics: {
    messages: 'Messages',
    requests: 'Requests',
    acceptances: 'Answers and new guests',
    invitations: 'Invitations',
    changes: 'Changes and cancellations',
    reminders: 'Reminders',
    stayInTouch: 'Staying in touch after a Moment',
    alerts: 'Nearby alerts I asked for',
    account: 'My account',
  },
  push: {
    offer: 'Hear about messages and changes of plan while the app is closed.',
    allow: 'Turn on notifications',
    denied: 'Notifications are blocked on this phone, so you see them only in the app.',
    deniedInBrowser:
      'Notifications are blocked, so you see them only in the app. Allow them for this site in your browser’s settings.',
    unsupported: 'Here, notifications show only while the app is open.',
    install:
      'This browser shows notifications only while the app is open. On an iPhone, tap Share, then Add to Home Screen, to get them at any time.',
  },
  release: { ready: 'A new version is ready.', reload: 'Reload' },
} as const;
