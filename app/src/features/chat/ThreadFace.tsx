import type { Thread } from '#core/chat/contract.ts';
import { Poster } from '@/features/moments/Poster';
import { faceOf } from '@/features/people/PersonAvatar';
import { clockTime } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';

export function ThreadFace({ thread, size }: { thread: Thread; size: number }) {
  const { moment, person, closed } = thread;
  if (!moment) return <Avatar {...faceOf(person)} size={size} />;
  const time = clockTime(moment.startsAt, moment.timeZone);
  return <Poster square activity={moment.activity} time={time} height={size} faded={closed} />;
}
