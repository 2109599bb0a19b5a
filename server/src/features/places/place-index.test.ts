import * as fc from 'fast-check';
import { distance, offset } from '#core/geo.ts';
import { matchesWords, searchableWords } from '#core/places/words.ts';
import { buildPlaceIndex } from './place-index.ts';

const ON_THE_DATE_LINE = { lat: -16.8, lng: 180 };
const word = fc.stringMatching(/^[abc]{1,4}$/);
const metres = fc.noBias(fc.integer({ min: -20_000, max: 20_000 }));
const point = fc
  .tuple(metres, metres)
  .map(([north, east]) => offset(ON_THE_DATE_LINE, north, east));

test('the index finds the same nearest matches as reading every place, for rare and common words', async () => {
  const named = fc.tuple(fc.array(word, { maxLength: 4 }), point);
  const places = (await fc.sample(named, { seed: 2, numRuns: 3000 })).map(([words, at]) => ({
    name: words.join(' '),
    category: 'cafe',
    ...at,
  }));
  const words = places.map(({ name }) => searchableWords(name));
  const index = await buildPlaceIndex([places]);

  await fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 2 }), point, (typed, near) => {
      const expected = places
        .filter((_, at) => matchesWords(typed, words[at]))
        .sort((a, b) => distance(a, near) - distance(b, near));
      expect(index.named(typed, near, { limit: 10 })).toEqual(expected.slice(0, 10));
    }),
    { seed: 3, numRuns: 150 },
  );
});
