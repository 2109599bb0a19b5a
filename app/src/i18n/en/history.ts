export const history = {
  title: 'History',
  show: 'Show',
  filters: {
    all: 'All',
    moment: 'Moments',
    meetup: 'Meetups',
    connection: 'Connections',
    crossing: 'Crossings',
  },
  kinds: {
    crossing_one: 'First crossing',
    crossing_other: '{{count}} crossings so far',
    moment: 'Took part',
    meetup: 'Met up',
    connection: 'New Connection',
  },
  empty: {
    title: 'Nothing to look back on yet',
    text: 'Your crossings, Moments, meetups and new Connections are kept here, by date. Only you see them.',
  },
} as const;
