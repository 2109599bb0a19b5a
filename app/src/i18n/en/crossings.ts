export const crossings = {
  count_one: '{{count}} crossing',
  count_other: '{{count}} crossings',
  places: {
    street: 'in the street',
    cafe: 'at a café',
    gym: 'at the gym',
    other: 'out and about',
    home_area: 'near home',
  },
  empty: {
    title: 'No crossings yet — keep the app visible while you go about your day.',
    text: 'Each time you pass the same person, a little more of their profile comes clear.',
    action: 'Find a Moment nearby',
  },
} as const;
