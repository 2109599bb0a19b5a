import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Evidence, ReportDetail } from '#core/moderation/contract.ts';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { dayAndTime } from '@/i18n/times';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loaded } from '@/ui/Loaded';
import { Photo } from '@/ui/Photo';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/tokens';
import { DecisionSheet, type Decision } from './DecisionSheet';
import { ReportRow } from './ReportRow';

const KINDS = {
  dismiss: 'secondary',
  suspend: 'danger',
  remove_photo: 'quietDanger',
  remove_moment: 'quietDanger',
  reinstate: 'secondary',
} as const;

function EvidenceCard({ name, bio, message, moment }: Evidence) {
  const { t } = useTranslation();
  const now = useNow();
  const words = bio ?? message?.body ?? moment?.title;
  const detail = message ? dayAndTime(message.sentAt, now) : moment?.placeName;
  return (
    <Card>
      <Text variant="strong">{name ?? t('moderation.console.unnamed')}</Text>
      {!!words && <Text selectable>{words}</Text>}
      {!!detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
}

type Offer = (decision: Decision) => ReactElement;

function Case({ report, offer }: { report: ReportDetail; offer: Offer }) {
  const { t } = useTranslation();
  return (
    <>
      <Card flush>
        <ReportRow report={report} linked={false} />
      </Card>
      {!!report.note && (
        <Section title={t('moderation.console.note')}>
          <Text selectable>{report.note}</Text>
        </Section>
      )}
      <Section title={t('moderation.console.evidence')} hint={t('moderation.console.evidenceHint')}>
        <EvidenceCard {...report.evidence} />
        <Stack row wrap align="flex-start">
          {report.photos.map(({ id, url, removable }) => (
            <Stack key={id} gap="sm" style={styles.photoColumn}>
              <Photo url={url} label={t('moderation.console.photo')} style={styles.photo} />
              {removable && offer({ action: 'remove_photo', photoId: id })}
            </Stack>
          ))}
        </Stack>
      </Section>
      <Section title={t('moderation.console.earlier')}>
        {report.earlier.length === 0 ? (
          <Text color="muted">{t('moderation.console.noEarlier')}</Text>
        ) : (
          <Card flush>
            {report.earlier.map((earlier) => (
              <ReportRow key={earlier.id} report={earlier} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('GET /moderation/reports/:id', { params: { id } }, { staleTime: 0 });
  const [decision, setDecision] = useState<Decision>();
  const offer: Offer = (offered) => (
    <Button
      key={offered.action}
      kind={KINDS[offered.action]}
      small={offered.action === 'remove_photo'}
      label={t(`moderation.actions.${offered.action}.label`)}
      style={styles.action}
      onPress={() => setDecision(offered)}
    />
  );
  const actions = read.data?.actions.filter((action) => action !== 'remove_photo') ?? [];

  return (
    <Screen
      title={t('moderation.console.report')}
      back="/moderation"
      footer={
        actions.length > 0 && (
          <Stack row wrap gap="sm">
            {actions.map((action) => offer({ action }))}
          </Stack>
        )
      }
    >
      <Loaded read={read}>{(report) => <Case report={report} offer={offer} />}</Loaded>
      {decision && (
        <DecisionSheet
          {...decision}
          reportId={id}
          name={read.data?.evidence.name}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  photoColumn: { width: 168 },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.card },
});
