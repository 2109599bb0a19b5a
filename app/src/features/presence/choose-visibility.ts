import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Visibility } from '#core/presence/visibility.ts';
import { toInstant } from '#core/time.ts';
import { act } from '@/data/act';
import { services } from '@/data/services';

export const VISIBILITY_ICONS = { invisible: EyeOff, discreet: Footprints, open: Eye };

/** Open lasts `forMs`, until switched off with `null`, and otherwise as long as the server says. */
export function chooseVisibility(mode: Visibility, forMs?: number | null) {
  const until = typeof forMs === 'number' ? toInstant(services.data.now() + forMs) : forMs;
  return act('PUT /me/visibility', { body: { mode, until } });
}
