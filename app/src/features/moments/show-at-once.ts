import type { QueryKey } from '@tanstack/react-query';
import { produce, type Draft } from 'immer';
import { cache } from '@/data/cache';

/** Shows a change to a stored answer at once, and takes it back if the server does not make it. */
export async function showAtOnce<Answer>(
  key: QueryKey,
  change: (answer: Draft<Answer>) => void,
  save: () => Promise<unknown>,
) {
  const before = cache.getQueryData<Answer>(key);
  if (before) cache.setQueryData(key, produce<Answer>(before, change));
  try {
    await save();
  } catch (error) {
    cache.setQueryData(key, before);
    throw error;
  }
}
