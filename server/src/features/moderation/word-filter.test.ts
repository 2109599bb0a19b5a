import { assertClean } from './word-filter.ts';

// prettier-ignore
test.each([
  'Dick', 'Fanny', 'Cassandra', 'Kike', 'Dominique', 'Yoshito', 'Shital', 'Hitchcock', 'Analise',
  'Scunthorpe', 'Penistone', 'Cockermouth', 'Sussex', 'Bitche', 'Condom', 'Pornic', 'Montcuq', 'Puteaux',
  'Niger', 'Nigeria', 'Arsenal', 'Je serai en retard', 'On va pique-niquer',
  'Une salopette', 'Le député', 'Grab a bite', 'Cocktails', 'Shiitake', 'Magna cum laude', 'Mer de Glace',
])('"%s" passes', (text) => {
  expect(() => assertClean({ text })).not.toThrow();
});

test.each([
  'FUCK you',
  'fuuuck',
  'sh1t',
  'f\u200buck',
  'Sale pute',
  'Enculé',
  'connnnard',
  'send nudes',
  'you bitch!',
])('"%s" is refused, beside its field', (bio) => {
  expect(() => assertClean({ firstName: 'Ada', bio })).toThrow(
    expect.objectContaining({ body: expect.objectContaining({ fields: { bio: 'offensive' } }) }),
  );
});
