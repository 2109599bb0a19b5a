import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Blocked } from '#core/people/contract.ts';
import { initialOf } from '#core/text.ts';
import { act } from '@/data/act';
import { usePages } from '@/data/pages';
import { fullDate } from '@/i18n/times';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { confirm } from '@/ui/confirm';
import { Empty } from '@/ui/Empty';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { ReportSheet } from './ReportSheet';

function BlockedRow({ block, onReport }: { block: Blocked; onReport: () => void }) {
  const { id, label: name, day, sharedMoments } = block;
  const { t } = useTranslation();
  const label = t('moderation.blocked.unblock');

  async function unblock() {
    const title = t('moderation.blocked.unblockTitle', { name });
    if (
      await confirm({ title, message: t('moderation.blocked.unblockWhat'), confirmLabel: label })
    ) {
      await act('DELETE /blocks/:id', { params: { id } });
    }
  }

  return (
    <Card flush style={{ marginHorizontal: space.lg, marginBottom: space.md }}>
      <Row
        leading={<Avatar initial={initialOf(name)} size={44} />}
        title={name}
        subtitle={t('moderation.blocked.since', { date: fullDate(day) })}
        actions={
          <>
            <IconButton
              icon={Flag}
              label={t('moderation.report.title.person', { name })}
              onPress={onReport}
            />
            <Button
              small
              kind="secondary"
              label={label}
              spokenLabel={`${label} ${name}`}
              onPress={unblock}
            />
          </>
        }
      >
        {sharedMoments.map((moment) => (
          <Text key={moment.id} variant="small" color="danger">
            {t('moderation.blocked.alsoAt', { title: moment.title })}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const [reporting, setReporting] = useState<Blocked>();
  const close = () => setReporting(undefined);
  return (
    <Screen title={t('moderation.blocked.title')} back="/settings" layout="fixed">
      <List
        pages={usePages('GET /blocks')}
        keyOf={({ id }) => id}
        renderItem={(block) => <BlockedRow block={block} onReport={() => setReporting(block)} />}
        empty={
          <Empty
            icon={ShieldCheck}
            title={t('moderation.blocked.none')}
            text={t('moderation.blocked.how')}
          />
        }
      />
      {reporting && (
        <ReportSheet
          subject={{ kind: 'block', id: reporting.id, name: reporting.label }}
          onClose={close}
          onSent={() => {
            close();
            toast(t('moderation.report.sent'));
          }}
        />
      )}
    </Screen>
  );
}
