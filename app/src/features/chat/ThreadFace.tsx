import type { Thread } from '#core/chat/contract.ts';
import { ACTIVITY_ICONS } from '@/features/moments/activities';
import { faceOf } from '@/features/people/PersonAvatar';
import { Avatar } from '@/ui/Avatar';
import { IconTile } from '@/ui/Icon';

export function ThreadFace({ thread, size }: { thread: Thread; size: number }) {
  const { moment, person, closed } = thread;
  if (!moment) return <Avatar {...faceOf(person)} size={size} />;
  const tone = closed ? 'neutral' : 'marigold';
  return <IconTile icon={ACTIVITY_ICONS[moment.activity]} tone={tone} size={size} />;
}
