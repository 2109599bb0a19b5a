import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportDetail } from '#core/moderation/contract.ts';
import { useRead } from '@/data/read';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { DecisionSheet, type Decision } from './DecisionSheet';
import { Evidence } from './Evidence';
import { LogRow } from './LogRow';
import { ReportRow } from './ReportRow';

const KINDS = {
  dismiss: 'secondary',
  suspend: 'danger',
  remove_photo: 'quietDanger',
  remove_moment: 'quietDanger',
  reinstate: 'secondary',
} as const;

function Past({ report: { id, earlier, log } }: { report: ReportDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('moderation.console.earlier')}>
        {earlier.length === 0 ? (
          <Text color="muted">{t('moderation.console.noEarlier')}</Text>
        ) : (
          <Card flush>
            {earlier.map((other) => (
              <ReportRow key={other.id} report={other} />
            ))}
          </Card>
        )}
      </Section>
      {log.length > 0 && (
        <Section title={t('moderation.console.past')}>
          <Card flush>
            {log.map((entry, index) => (
              <LogRow key={index} entry={entry} linked={entry.reportId !== id} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('GET /moderation/reports/:id', { params: { id } }, { staleTime: 0 });
  const [decision, setDecision] = useState<Decision>();
  const offer = (offered: Decision) => (
    <Button
      key={offered.action}
      kind={KINDS[offered.action]}
      small={KINDS[offered.action] === 'quietDanger'}
      label={t(`moderation.actions.${offered.action}.label`)}
      style={{ flexGrow: 1 }}
      onPress={() => setDecision(offered)}
    />
  );
  const besideEvidence = ['remove_photo', read.data?.evidence.moment && 'remove_moment'];
  const actions = read.data?.actions.filter((action) => !besideEvidence.includes(action)) ?? [];

  return (
    <Screen
      title={t('moderation.console.report')}
      back="/moderation"
      refreshable
      footer={
        actions.length > 0 && (
          <Stack row wrap gap="sm">
            {actions.map((action) => offer({ action }))}
          </Stack>
        )
      }
    >
      <Loaded read={read}>
        {(report) => (
          <>
            <Card flush>
              <ReportRow report={report} linked={false} />
            </Card>
            {!!report.note && (
              <Section title={t('moderation.console.note')}>
                <Text selectable>{report.note}</Text>
              </Section>
            )}
            <Evidence report={report} offer={offer} />
            <Past report={report} />
          </>
        )}
      </Loaded>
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
