import { fitsLength, initialOf } from './text.ts';

test.each(['a', 'e\u0301', '🇫🇷', '👩‍👩‍👧‍👦', '한'])('%s counts as one character', (character) => {
  expect(fitsLength(character.repeat(60), 60)).toBe(true);
  expect(fitsLength(character.repeat(61), 60)).toBe(false);
});

test('a pile of accents on one letter does not fit', () => {
  expect(fitsLength(`a${'\u0301'.repeat(5000)}`, 60)).toBe(false);
});

test('an initial is one whole character', () => {
  expect(['e\u0301lise', '👩‍🔬 Ada', 'ßo', '\u200eyan'].map(initialOf)).toEqual([
    'E\u0301',
    '👩‍🔬',
    'S',
    'Y',
  ]);
});
