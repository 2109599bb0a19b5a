import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import type { Preset } from '#core/chat/rules.ts';
import type { Glyph } from '@/ui/Icon';

export const PRESET_ICONS: Record<Preset, Glyph> = { on_my_way: Footprints, running_late: Clock };
