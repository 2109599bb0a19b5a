import type { Activity } from '#core/moments/activities.ts';
import { Icon } from '@/ui/Icon';
import type { Color } from '@/ui/tokens';
import { ACTIVITY_ICONS } from './activities';

export function ActivityIcon({
  activity,
  ...look
}: {
  activity: Activity;
  color?: Color;
  size?: number;
}) {
  return <Icon icon={ACTIVITY_ICONS[activity]} {...look} />;
}
