import type { ThreadDetail } from '#core/chat/contract.ts';
import { isGone } from '@/data/failures';
import { usePages } from '@/data/pages';
import { useRead, type Read } from '@/data/read';

/** Offline, a thread that was never opened is known from the list, and can be written in. */
export function useThread(id: string): Read<ThreadDetail> {
  const read = useRead('GET /threads/:id', { params: { id } });
  const { items } = usePages('GET /threads', undefined, { enabled: false });
  const listed = items.find((thread) => thread.id === id);
  if (read.data || !read.error || isGone(read.error) || !listed) return read;
  return { ...read, data: { ...listed, readUpTo: null, others: [] } };
}
