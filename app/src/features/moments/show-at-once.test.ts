import { cache } from '@/data/cache';
import { showAtOnce } from './show-at-once';

const KEY = ['GET /me/alerts'];

const add = (activity, save) => showAtOnce(KEY, (chosen) => void chosen.push(activity), save);
const offline = () => Promise.reject(new Error('offline'));

afterEach(() => cache.clear());

test('quick changes that all fail are all taken back', async () => {
  cache.setQueryData(KEY, []);
  await add('games', () => Promise.resolve());
  const saving = ['coffee', 'walk', 'brunch'].map((activity) => add(activity, offline));
  expect(cache.getQueryData(KEY)).toHaveLength(4);
  await Promise.allSettled(saving);
  expect(cache.getQueryData(KEY)).toEqual(['games']);
});
