import { useTranslation } from 'react-i18next';
import type { Moment } from '#core/moments/contract.ts';
import { Tag } from '@/ui/Tag';
import { STATUS_TONES, statusOf } from './status';

export function StatusTag({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const status = statusOf(moment);
  return status && <Tag label={t(`moments.status.${status}`)} tone={STATUS_TONES[status]} />;
}
