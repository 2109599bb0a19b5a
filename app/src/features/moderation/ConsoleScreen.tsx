import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE } from '#core/time.ts';
import { usePages } from '@/data/pages';
import { Empty } from '@/ui/Empty';
import { Segmented } from '@/ui/fields/Segmented';
import { IconButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/tokens';
import { LogRow } from './LogRow';
import { LookUpSheet } from './LookUpSheet';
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
  return (
    <List
      pages={usePages('GET /moderation/log', {}, FRESH)}
      keyOf={(_entry, index) => String(index)}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={<Nothing view="log" />}
    />
  );
}

export function ConsoleScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((one) => one === params.view) ?? 'open';
  const [lookingUp, setLookingUp] = useState(false);
  const options = VIEWS.map((value) => ({ value, label: t(`moderation.console.views.${value}`) }));
  return (
    <Screen
      title={t('moderation.console.title')}
      back="/settings"
      layout="fixed"
      actions={
        <IconButton
          icon={UserSearch}
          label={t('moderation.lookUp.title')}
          onPress={() => setLookingUp(true)}
        />
      }
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          label={t('moderation.console.title')}
          hideLabel
          options={options}
          value={view}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
      </View>
      {view === 'log' ? <Log /> : <Reports state={view} />}
      {lookingUp && <LookUpSheet onClose={() => setLookingUp(false)} />}
    </Screen>
  );
}
