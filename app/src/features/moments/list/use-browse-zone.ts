import { useRead } from '@/data/read';
import { useBrowsePoint } from '@/features/presence/use-position';
import { deviceZone } from '../days';

/** The time zone of the place being browsed, which decides what "today" is. */
export function useBrowseZone() {
  const point = useBrowsePoint();
  const zone = useRead('GET /time-zone', point && { query: point }, { staleTime: Infinity });
  return zone.data?.timeZone ?? deviceZone();
}
