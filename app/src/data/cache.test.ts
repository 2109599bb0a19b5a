import { QueryObserver } from '@tanstack/react-query';
import { cache, refresh } from './cache';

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
