import { useLocalSearchParams } from 'expo-router';
import { SECOND } from '#core/time.ts';
import { useRead } from '@/data/read';

/** Hints reach only those involved. For anyone else, seats and states change unannounced. */
export const BROWSING_REFRESH_MS = 30 * SECOND;

/** The Moment that the screen's address names. */
export function useMoment() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRead(
    'GET /moments/:id',
    { params: { id } },
    { staleTime: 0, refetchInterval: BROWSING_REFRESH_MS },
  );
}
