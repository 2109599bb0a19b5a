export const requests = {
  title: 'Requests',
  waiting_one: 'Requests, {{count}} waiting',
  waiting_other: 'Requests, {{count}} waiting',
  kinds: {
    unlock: 'Would like to unlock profiles and chat',
    join: 'Asks to join your Moment',
    invitation: 'Invites you to a Moment',
    meetNow: 'Is free now, and would like to meet',
  },
  accept: 'Accept',
  acceptFrom: 'Accept: {{name}}',
  decline: 'Decline',
  declineFrom: 'Decline: {{name}}',
  accepted: {
    unlock: 'You’re now connected.',
    join: '{{name}} has a spot.',
    invitation: 'You have a spot.',
  },
  empty: {
    title: 'No requests waiting',
    text: 'Requests to unlock, requests to join your Moments and invitations arrive here.',
    action: 'See your crossings',
  },
} as const;
