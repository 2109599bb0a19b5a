import { useNow } from '@/data/now';
import { useRead } from '@/data/read';

/** Who is free nearby. `mine` ends on time, also with no word from the server. */
export function useFree(options?: { refetchInterval: number | false }) {
  const read = useRead('GET /free', undefined, options);
  const now = useNow();
  const mine = read.data?.mine;
  return { read, mine: mine && Date.parse(mine.until) > now ? mine : null };
}
