import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import type { Report } from '#core/moderation/contract.ts';
import { useNow } from '@/data/now';
import { when } from '@/i18n/times';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

const ICONS = {
  unsafe: TriangleAlert,
  harassment: Flag,
  fake: Flag,
  other: Flag,
  lookup: UserSearch,
};

export function ReportRow({ report, linked = true }: { report: Report; linked?: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const reason = report.about === 'lookup' ? 'lookup' : report.reason;
  const name = report.evidence.name ?? t('moderation.console.unnamed');
  return (
    <Row
      href={linked ? `/moderation/${report.id}` : undefined}
      icon={ICONS[reason]}
      tone={reason === 'unsafe' ? 'danger' : undefined}
      title={t(`moderation.reasons.${reason}`)}
      subtitle={`${t(`moderation.console.about.${report.about}`)} · ${name} · ${when(report.createdAt, now)}`}
    >
      {linked && !!report.note && (
        <Text variant="small" numberOfLines={2}>
          {report.note}
        </Text>
      )}
      {(report.state !== 'open' || report.suspended) && (
        <Stack row wrap gap="xs">
          {report.state !== 'open' && (
            <Tag label={t(`moderation.console.states.${report.state}`)} />
          )}
          {report.suspended && <Tag tone="danger" label={t('moderation.console.suspended')} />}
        </Stack>
      )}
    </Row>
  );
}
