import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '@/features/moments/activities';
import { clockTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { shadow, space } from '@/ui/tokens';
import { useFree } from './use-free';

export function FreeNowButton() {
  const { t } = useTranslation();
  const { mine } = useFree();
  return (
    <Button
      kind="marigold"
      icon={mine ? ACTIVITY_ICONS[mine.activity] : Zap}
      label={mine ? t('free.until', { time: clockTime(mine.until) }) : t('free.title')}
      href="/free"
      style={{ boxShadow: shadow.floating, paddingHorizontal: space.lg }}
    />
  );
}
