export const requests = {
  title: 'Requests',
  waiting_one: 'Requests, {{count}} waiting',
  waiting_other: 'Requests, {{count}} waiting',
  unanswered_one: '{{count}} is waiting for your answer',
  unanswered_other: '{{count}} are waiting for your answer',
  kinds: {
    unlock: 'Would like to connect',
    join: 'Asks to join your Moment',
    invitation: 'Invites you to a Moment',
    meetNow: 'Is free now, and would like to meet',
  },
  accept: 'Accept',
  acceptFrom: 'Accept: {{name}}',
  decline: 'Decline',
  declineFrom: 'Decline: {{name}}',
  accepted: {
    join: '{{name}} has a spot.',
    invitation: 'You have a spot.',
  },
  empty: {
    title: 'No requests waiting',
    text: 'Requests to connect, requests to join your Moments and invitations arrive here.',
    action: 'See your crossings',
  },
} as const;
