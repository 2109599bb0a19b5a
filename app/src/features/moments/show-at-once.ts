import type { QueryKey } from '@tanstack/react-query';
import { produce, type Draft } from 'immer';
import { cache } from '@/data/cache';

/** What each change that failed was taken back to. A later change may have built on it. */
const takenBack = new WeakMap<object, unknown>();

/** Shows a change to a stored answer at once, and takes it back if the server does not make it. */
export async function showAtOnce<Answer extends object>(
  key: QueryKey,
  change: (answer: Draft<Answer>) => void,
  save: () => Promise<unknown>,
) {
  const before = cache.getQueryData<Answer>(key);
  const shown = before && cache.setQueryData<Answer>(key, produce<Answer>(before, change));
  try {
    await save();
  } catch (error) {
    if (shown) takenBack.set(shown, cache.setQueryData(key, takenBack.get(before) ?? before));
    throw error;
  }
}
