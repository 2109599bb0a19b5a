import Gavel from 'lucide-react-native/icons/gavel';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE } from '#core/time.ts';
import { useNow } from '@/data/now';
import { usePages } from '@/data/pages';
import { dayAndTime } from '@/i18n/times';
import { Empty } from '@/ui/Empty';
import { Segmented } from '@/ui/fields/Segmented';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { ReportRow } from './ReportRow';

const VIEWS = ['open', 'decided', 'log'] as const;
/** Other members' reports and other moderators' actions come with no hint. */
const FRESH = { staleTime: 0, refetchInterval: MINUTE };

function Nothing({ view }: { view: (typeof VIEWS)[number] }) {
  const { t } = useTranslation();
  return (
    <Empty
      icon={ShieldCheck}
      title={t(`moderation.console.empty.${view}`)}
      text={t('moderation.console.mailed')}
    />
  );
}

function Reports({ state }: { state: 'open' | 'decided' }) {
  return (
    <List
      pages={usePages('GET /moderation/reports', { query: { state } }, FRESH)}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportRow report={report} />}
      empty={<Nothing view={state} />}
    />
  );
}

function Log() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <List
      pages={usePages('GET /moderation/log', {}, FRESH)}
      keyOf={(_entry, index) => String(index)}
      renderItem={({ action, reason, moderator, reportId, at }) => (
        <Row
          href={`/moderation/${reportId}`}
          icon={Gavel}
          title={t(`moderation.actions.${action}.done`)}
          subtitle={`${moderator ?? t('moderation.console.unnamed')} · ${dayAndTime(at, now)}`}
        >
          {!!reason && <Text variant="small">{reason}</Text>}
        </Row>
      )}
      empty={<Nothing view="log" />}
    />
  );
}

export function ConsoleScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const options = VIEWS.map((value) => ({ value, label: t(`moderation.console.views.${value}`) }));
  return (
    <Screen title={t('moderation.console.title')} back="/settings" layout="fixed">
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          label={t('moderation.console.title')}
          hideLabel
          options={options}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'log' ? <Log /> : <Reports state={view} />}
    </Screen>
  );
}
