import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { cache, refresh } from './cache';
import { provideServices } from './services';
import { openStoredCache } from './stored-cache';

afterEach(() => cache.clear());

test('a change announced during the first read of a route is not lost', async () => {
  const answers = ['before the change', 'after it'];
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 10, answers.shift()));
  const screen = new QueryObserver(cache, { queryKey: ['GET /crossings'], queryFn });
  const leave = screen.subscribe(() => undefined);

  await refresh('/crossings');
  leave();
  expect(screen.getCurrentResult().data).toBe('after it');
});

test("the stored copy leaves reports out, and an earlier release's is not read", async () => {
  provideServices({ storage: AsyncStorage });
  async function restart() {
    cache.clear();
    (await openStoredCache('ana'))();
    return cache.getQueriesData({}).map(([[route]]) => route);
  }
  const stop = await openStoredCache('ana');
  cache.setQueryData(['GET /moderation/reports'], { items: [] });
  cache.setQueryData(['GET /me'], { id: 'ana' });
  await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toContain('GET /me'), {
    timeout: 20_000,
  });
  stop();
  expect(await restart()).toEqual(['GET /me']);

  const copy = JSON.parse(await AsyncStorage.getItem('cache'));
  await AsyncStorage.setItem('cache', JSON.stringify({ ...copy, buster: '1 ana' }));
  expect(await restart()).toEqual([]);
});
