export const free = {
  title: 'Free now',
  until: 'Free until {{time}}',
  howLong: 'How long do you have?',
  whatFor: 'What are you up for?',
  makesOpen:
    'You’ll be Open for {{duration}}: on the map to within 200\u00a0m, and free members nearby see your activity. It ends by itself.',
  activityUntil: '{{activity}}, until {{time}}',
  youAreOpen: 'You’re Open until then.',
  stop: 'Stop',
  nearby_one: '{{count}} person is free nearby',
  nearby_other: '{{count}} people are free nearby',
  reveals:
    'Inviting shows your first name, photo and interests. Accepting shows your first name and photo.',
  nobody: 'Nobody else is free just now',
  nobodyText: 'Anyone who becomes free within 2\u00a0km appears here, and sees you too.',
  unlocated: 'Waiting for your position',
  unlocatedText: 'You see who is free once they can see you too.',
  meet: 'Meet now',
  meetWith: 'Meet now: {{name}}',
  meeting: { sent: 'Invitation sent', received: 'Wants to meet you there', accepted: 'Agreed' },
  place: {
    choose: 'Choose the place',
    title: 'Between the two of you',
    pin: 'Drop a pin',
  },
  errors: {
    not_free: 'One of you is no longer free nearby.',
    no_place_between: 'No public place is known between you. Drop a pin.',
  },
} as const;
