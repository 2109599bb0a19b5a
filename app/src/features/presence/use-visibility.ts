import { currentVisibility } from '#core/presence/visibility.ts';
import { useMe } from '@/data/me';
import { useNow } from '@/data/now';

/** The member's mode at this moment: a timed Open ends on time, with or without a network. */
export function useVisibility() {
  const me = useMe();
  const lasting = me.lastingVisibility;
  const openUntil = me.openUntil === null ? null : Date.parse(me.openUntil);
  const mode = currentVisibility({ visibility: lasting, openUntil }, useNow());
  return { mode, lasting, openUntil };
}
