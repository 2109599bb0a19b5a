import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hand from 'lucide-react-native/icons/hand';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users';
import { KINDS, type Channel, type Kind } from '#core/notifications/kinds.ts';
import type { Glyph } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

const ICONS: Record<Channel, Glyph> = {
  messages: MessageCircle,
  requests: Hand,
  acceptances: UserRoundCheck,
  invitations: Mail,
  changes: CalendarClock,
  reminders: AlarmClock,
  stayInTouch: Users,
  alerts: MapPin,
  account: ShieldCheck,
};

const PLANS_OFF: Kind[] = ['join_declined', 'guest_removed', 'moment_cancelled'];

export const lookOf = (kind: Kind): { icon: Glyph; tone: Tone } => ({
  icon: PLANS_OFF.includes(kind) ? CalendarX : ICONS[KINDS[kind].channel],
  tone: KINDS[kind].about === 'moment' ? 'marigold' : 'teal',
});
