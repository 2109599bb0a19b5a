import { isEmojiOnly } from './emoji.ts';

test('up to three emoji count, however they are composed', () => {
  const texts = ['👍', '👍🏽', '❤️', '🇫🇷', '👨‍👩‍👧‍👦🎉☕'];
  expect(texts.filter(isEmojiOnly)).toEqual(texts);
});

test('digits, words and longer rows do not', () => {
  expect(['', '19', '#', 'ok 👍', '🎉🎉🎉🎉'].filter(isEmojiOnly)).toEqual([]);
});
