import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { KINDS, type Channel, type Kind } from '#core/notifications/kinds.ts';
import type { Glyph } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

const ICONS: Record<Channel, Glyph> = {
  messages: MessageCircle,
  requests: Footprints,
  acceptances: Reply,
  invitations: Mail,
  changes: CalendarClock,
  reminders: AlarmClock,
  stayInTouch: Users,
  alerts: MapPin,
  account: ShieldCheck,
};

export const lookOf = (kind: Kind): { icon: Glyph; tone: Tone } => ({
  icon: ICONS[KINDS[kind].channel],
  tone: KINDS[kind].about === 'moment' ? 'marigold' : 'teal',
});
